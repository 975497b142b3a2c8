import type { RowState } from '@/oath/codeList';

export const ROW_STATUS_TEXT: Record<Exclude<RowState, 'ready'>, string> = {
  needsGeneration: 'Tap to generate',
  expired: 'Tap key to refresh',
  unsupported: 'Steam codes are not supported',
};

/** Groups 6 digits as 3+3, 7 as 3+4 and 8 as 4+4. */
export function groupCodeDigits(code: string): string {
  const splitIndex = Math.floor(code.length / 2);
  return `${code.slice(0, splitIndex)} ${code.slice(splitIndex)}`;
}

/** Makes a screen reader say each digit instead of one large number. */
export function spellCodeDigits(code: string): string {
  return [...code].join(' ');
}
