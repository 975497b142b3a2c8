import type { CodeResult, KeyAccount } from '@/types/account';

import { KeyError } from '../keyError';
import { type KeyOperation, type OperationContext, TOUCH_WINDOW_MS } from '../runner/keyOperation';
import type { OathSession } from '../session';
import { createTotpResult, findCurrentCode, getTimeStep, isStepEnding } from '../timeStep';

/** Longer than the touch window, so that the key reports the timeout before the transport does. */
const CALCULATE_TIMEOUT_MS = TOUCH_WINDOW_MS + 5_000;

async function generateCodes(
  session: OathSession,
  context: OperationContext,
  { credentialId, rawCredentialId, period }: KeyAccount,
): Promise<CodeResult[]> {
  const calculateCode = (timeStep: number | null): ReturnType<typeof context.watchForTouch> =>
    context.watchForTouch(session.calculateCode(rawCredentialId, timeStep, CALCULATE_TIMEOUT_MS));
  const startSeconds = context.getUnixSeconds();

  if (period === null) {
    const { code } = await calculateCode(null);
    const validFrom = Math.floor(startSeconds);
    return [{ credentialId, code, validFrom, validTo: null, state: 'ready' }];
  }

  const timeStep = getTimeStep(startSeconds, period);
  const { code, didWaitForTouch } = await calculateCode(timeStep);
  const results = [createTotpResult(credentialId, code, timeStep, period)];
  // Where a code costs a button press, the next step would cost a second one.
  if (!didWaitForTouch && isStepEnding(startSeconds, period)) {
    const { code: nextCode } = await calculateCode(timeStep + 1);
    results.push(createTotpResult(credentialId, nextCode, timeStep + 1, period));
  }
  if (!findCurrentCode(results, context.getUnixSeconds())) {
    throw new KeyError('codeExpired', `Time step ${timeStep} ended before the key answered`);
  }
  return results;
}

/** Calculates one HOTP or touch account on the key that listed it. */
export function createGenerateOperation(
  account: KeyAccount,
  keyId: string,
): KeyOperation<CodeResult[]> {
  return {
    subject: { kind: 'generate', label: account },
    requiredKeyId: keyId,
    execute: (session, context) => generateCodes(session, context, account),
  };
}
