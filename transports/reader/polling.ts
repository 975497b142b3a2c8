import { runUnlessAborted } from '@/oath/abort';
import { hasErrorCode } from '@/oath/keyError';

export const POLL_INTERVAL_MS = 250;

/** The system can still list a reader or a card this long after its removal failed a transfer. */
export const REMOVAL_LATENCY_MS = 500;

/** A key cannot cancel a touch wait, so an abandoned command keeps it busy for up to 15 s. */
export const BUSY_TIMEOUT_MS = 20_000;

export async function waitForDelay(delayMs: number, abortSignal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const delay = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, delayMs);
  });
  try {
    await runUnlessAborted(abortSignal, () => delay);
  } finally {
    clearTimeout(timer);
  }
}

/** Repeats `runAttempt` after each `readerFailed`, for at most `BUSY_TIMEOUT_MS`. */
export async function retryWhileBusy<Result>(
  runAttempt: () => Promise<Result>,
  abortSignal: AbortSignal,
): Promise<Result> {
  const deadlineMs = performance.now() + BUSY_TIMEOUT_MS;
  while (true) {
    try {
      return await runAttempt();
    } catch (error) {
      if (!hasErrorCode(error, 'readerFailed') || performance.now() >= deadlineMs) throw error;
    }
    await waitForDelay(POLL_INTERVAL_MS, abortSignal);
  }
}
