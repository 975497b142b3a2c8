import type { NoticeProps } from '@/components/ui/Notice';
import type { ClockStatus } from '@/types/appServices';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const MAX_OFFSET_MS = 5 * MINUTE_MS;

function formatDuration(durationMs: number): string {
  if (durationMs >= 2 * DAY_MS) return `${Math.round(durationMs / DAY_MS)} days`;
  if (durationMs >= 2 * HOUR_MS) return `${Math.round(durationMs / HOUR_MS)} hours`;
  return `${Math.round(durationMs / MINUTE_MS)} minutes`;
}

export function getClockWarningText({
  offsetMs,
  isAutomaticTimeEnabled,
}: ClockStatus): Pick<NoticeProps, 'tone' | 'title' | 'detail'> | null {
  if (offsetMs === null) {
    return isAutomaticTimeEnabled === false
      ? { tone: 'accent', title: 'Automatic time is off', detail: 'Codes may drift.' }
      : null;
  }
  if (Math.abs(offsetMs) <= MAX_OFFSET_MS) return null;
  const direction = offsetMs > 0 ? 'fast' : 'slow';
  return {
    tone: 'warning',
    title: `Your phone’s clock is ${formatDuration(Math.abs(offsetMs))} ${direction}`,
    detail: 'Codes may be refused.',
  };
}
