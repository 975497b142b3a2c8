import { runUnlessAborted } from '@/oath/abort';
import { KeyError } from '@/oath/keyError';

/**
 * Calls a function of a native module unless `abortSignal` has aborted. Rejects only with a
 * `KeyError`. The native message is dropped, because it could quote an argument such as an APDU.
 */
export async function callNative<Result>(
  functionName: string,
  callFunction: () => Promise<Result>,
  abortSignal: AbortSignal,
): Promise<Result> {
  try {
    return await runUnlessAborted(abortSignal, callFunction);
  } catch (error) {
    if (error instanceof KeyError) throw error;
    throw new KeyError('readerFailed', `The native function ${functionName} failed`);
  }
}
