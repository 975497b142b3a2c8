import { KeyError } from './keyError';

/** Starts `task` unless `abortSignal` has aborted, and rejects with `cancelled` as soon as it does. */
export function runUnlessAborted<Result>(
  abortSignal: AbortSignal,
  task: () => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void =>
      reject(new KeyError('cancelled', 'abortSignal was aborted'));
    if (abortSignal.aborted) return rejectAsCancelled();
    abortSignal.addEventListener('abort', rejectAsCancelled);
    task()
      .then(resolve, reject)
      .finally(() => abortSignal.removeEventListener('abort', rejectAsCancelled));
  });
}
