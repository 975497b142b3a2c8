import type { KeyError } from '@/oath/keyError';

import { mapNfcError } from './nfcErrors';

/**
 * The cancellation scope of one NFC session, from `openConnection` to `closeConnection`. Unlike
 * React Native's `AbortSignal`, it records why it ended.
 */
export interface SessionScope {
  /** Rejects pending and later steps with `reason`. The first reason wins. */
  endScope(reason: KeyError): void;
  /** Calls `startStep` unless the scope has ended. Rejects only with a `KeyError`. */
  runStep<Result>(startStep: () => Promise<Result>): Promise<Result>;
  /** Rejects with the reason when the scope ends. */
  waitForEnd(): Promise<never>;
  /** Calls `cleanUp` after the scope ends. */
  addCleanup(cleanUp: () => void): void;
}

export function createSessionScope(): SessionScope {
  let endReason: KeyError | null = null;
  let resolveEnded: (reason: KeyError) => void;
  const ended = new Promise<KeyError>((resolve) => {
    resolveEnded = resolve;
  });

  async function waitForEnd(): Promise<never> {
    throw await ended;
  }

  return {
    waitForEnd,
    endScope(reason) {
      endReason ??= reason;
      resolveEnded(endReason);
    },
    async runStep(startStep) {
      if (endReason !== null) {
        throw endReason;
      }
      try {
        return await Promise.race([startStep(), waitForEnd()]);
      } catch (error) {
        throw endReason ?? mapNfcError(error);
      }
    },
    addCleanup(cleanUp) {
      void ended.then(cleanUp);
    },
  };
}
