import type { ClipboardService } from '@/types/appServices';

/** The part of `expo-clipboard` that the stand-in uses. */
export interface SystemClipboard {
  getStringAsync(): Promise<string>;
  setStringAsync(text: string): Promise<unknown>;
}

/** Stands in for the secure-clipboard module, with a JavaScript timer as its delayed job. */
export function createTimedClipboard(systemClipboard: SystemClipboard): ClipboardService {
  let clearTimer: ReturnType<typeof setTimeout> | undefined;
  return {
    async copyCode(code, clearDelaySeconds) {
      await systemClipboard.setStringAsync(code);
      clearTimeout(clearTimer);
      if (clearDelaySeconds === 0) return;
      clearTimer = setTimeout(
        () => void systemClipboard.setStringAsync(''),
        clearDelaySeconds * 1000,
      );
    },
    readText: () => systemClipboard.getStringAsync(),
  };
}
