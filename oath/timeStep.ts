import type { CodeResult } from '@/types/account';

import { toDataView } from '../utils/bytes';

export const DEFAULT_PERIOD = 30;
/** With less than this left in a step, its code is shown as expiring and the next one is read. */
export const EXPIRY_MARGIN_SECONDS = 5;

export function getTimeStep(unixSeconds: number, period: number): number {
  return Math.floor(unixSeconds / period);
}

export function isStepEnding(unixSeconds: number, period: number): boolean {
  return period - (unixSeconds % period) < EXPIRY_MARGIN_SECONDS;
}

/** The TOTP challenge: the step as a big-endian 64-bit integer. */
export function encodeTimeStep(timeStep: number): Uint8Array {
  const challenge = new Uint8Array(8);
  toDataView(challenge).setBigUint64(0, BigInt(timeStep));
  return challenge;
}

export function createTotpResult(
  credentialId: string,
  code: string,
  timeStep: number,
  period: number,
): CodeResult {
  const validFrom = timeStep * period;
  return { credentialId, code, validFrom, validTo: validFrom + period, state: 'ready' };
}

export type ReadyCode = CodeResult & { code: string };

/** An HOTP code has no step, so it stays current until it is replaced. */
export function findCurrentCode(
  results: readonly CodeResult[],
  unixSeconds: number,
): ReadyCode | undefined {
  return results.find(
    (result): result is ReadyCode =>
      result.code !== null &&
      (result.validTo === null ||
        (result.validFrom <= unixSeconds && unixSeconds < result.validTo)),
  );
}
