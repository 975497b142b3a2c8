import type { ClosingMessage, KeyTransport, TransportKind } from '@/types/keyTransport';

import { createListenerSet } from '../../utils/listenerSet';
import type { KeyErrorCode } from '../keyError';
import { AccessKeyStore } from './accessKeyStore';
import type { KeyOperation, OperationSubject } from './keyOperation';
import {
  type ActiveOperation,
  IDLE_STATE,
  type OperationDetails,
  type OperationEvent,
  type OperationState,
  reduceOperationState,
} from './operationState';
import { runAttempt } from './runAttempt';

const SUCCESS_DISPLAY_MS = 400;

export interface CancelledOutcome {
  status: 'cancelled';
  /** The error that the prompt showed when it was closed. */
  errorCode: KeyErrorCode | null;
  wasWriteSent: boolean;
}

export type OperationOutcome<Result> =
  | { status: 'succeeded'; result: Result }
  | CancelledOutcome
  /** Another operation was running, or had only just succeeded. */
  | { status: 'ignored' };

interface PendingOperation {
  abortController: AbortController;
  startAttempt(details: OperationDetails): Promise<void>;
  resolveAsCancelled(outcome: CancelledOutcome): void;
}

/**
 * Runs one key operation at a time. An operation stays pending across errors, password prompts
 * and overwrite questions, until it succeeds or is cancelled. Each entry into the `waiting` state
 * starts one attempt.
 */
export class OperationRunner {
  private state: OperationState = IDLE_STATE;
  private pendingOperation: PendingOperation | null = null;
  /** Resolves when the latest attempt has closed its connection. */
  private attemptQueue: Promise<void> = Promise.resolve();
  private successTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly accessKeys = new AccessKeyStore();
  private readonly listeners = createListenerSet<OperationState>();

  constructor(
    private readonly transports: Record<TransportKind, KeyTransport>,
    private readonly getSystemText: (state: ActiveOperation) => string,
  ) {}

  readonly getState = (): OperationState => this.state;
  readonly subscribe = this.listeners.subscribe;

  runOperation<Result>(
    operation: KeyOperation<Result>,
    transport: TransportKind,
  ): Promise<OperationOutcome<Result>> {
    if (!this.canStartOperation(operation.subject)) return Promise.resolve({ status: 'ignored' });
    clearTimeout(this.successTimer);

    return new Promise((resolve) => {
      const abortController = new AbortController();
      const abortSignal = abortController.signal;
      this.pendingOperation = {
        abortController,
        resolveAsCancelled: resolve,
        // After an abort, the state belongs to the next operation: late events are discarded.
        startAttempt: (details) =>
          runAttempt({
            operation,
            details,
            abortSignal,
            transport: this.transports[transport],
            accessKeys: this.accessKeys,
            getSystemMessage: () => (abortSignal.aborted ? undefined : this.getSystemMessage()),
            dispatchEvent: (event) => {
              if (!abortSignal.aborted) this.handleAttemptEvent(event);
            },
            reportResult: (result) => {
              if (abortSignal.aborted) return;
              this.finishWithSuccess();
              resolve({ status: 'succeeded', result });
            },
          }),
      };
      this.dispatchEvent({ type: 'started', subject: operation.subject, transport });
    });
  }

  readonly retryOperation = (): void => this.dispatchEvent({ type: 'retried' });

  readonly confirmOverwrite = (): void => this.dispatchEvent({ type: 'overwriteConfirmed' });

  readonly submitPassword = (password: string): void => {
    if (this.state.status !== 'needsPassword') return;
    this.accessKeys.addPassword(this.state.keyId, password);
    this.dispatchEvent({ type: 'passwordSubmitted' });
  };

  /** Closes the prompt in any state. */
  readonly cancelOperation = (): void => {
    const { state, pendingOperation } = this;
    if (state.status === 'idle') return;
    clearTimeout(this.successTimer);
    this.pendingOperation = null;
    pendingOperation?.abortController.abort();
    pendingOperation?.resolveAsCancelled({
      status: 'cancelled',
      errorCode: state.status === 'failed' ? state.errorCode : null,
      wasWriteSent: state.details.wasWriteSent,
    });
    this.dispatchEvent({ type: 'ended' });
  };

  /** Cancels the operation and locks every key again. */
  readonly resetRunner = (): void => {
    this.cancelOperation();
    this.accessKeys.clearAccessKeys();
  };

  /**
   * A key that is already present can answer between the two presses of a double press, and the
   * second would advance an HOTP counter again. Only a read may interrupt the success display.
   */
  private canStartOperation({ kind }: OperationSubject): boolean {
    return this.state.status === 'idle' || (this.state.status === 'done' && kind === 'read');
  }

  private handleAttemptEvent(event: OperationEvent): void {
    const wasSystemSheetCancelled = event.type === 'failed' && event.error.code === 'cancelled';
    if (wasSystemSheetCancelled) this.cancelOperation();
    else this.dispatchEvent(event);
  }

  private finishWithSuccess(): void {
    this.pendingOperation = null;
    this.successTimer = setTimeout(() => this.dispatchEvent({ type: 'ended' }), SUCCESS_DISPLAY_MS);
    this.dispatchEvent({ type: 'succeeded' });
  }

  private getSystemMessage(): ClosingMessage | undefined {
    if (this.state.status === 'idle') return undefined;
    return { text: this.getSystemText(this.state), isError: this.state.status !== 'done' };
  }

  private dispatchEvent(event: OperationEvent): void {
    const nextState = reduceOperationState(this.state, event);
    if (nextState === this.state) return;
    this.state = nextState;
    const { pendingOperation } = this;
    if (nextState.status === 'waiting' && pendingOperation) {
      this.attemptQueue = this.attemptQueue.then(() =>
        pendingOperation.startAttempt(nextState.details),
      );
    }
    this.listeners.notifyListeners(nextState);
  }
}
