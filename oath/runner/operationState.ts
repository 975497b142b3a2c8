import type { TransportKind } from '@/types/keyTransport';

import type { KeyError, KeyErrorCode } from '../keyError';
import type { OperationSubject } from './keyOperation';

/** What holds for every attempt of one operation. */
export interface OperationDetails {
  subject: OperationSubject;
  transport: TransportKind;
  /** The key on which the user confirmed an overwrite, or to which this save already sent PUT. */
  overwriteKeyId: string | null;
  /** A PUT or DELETE was sent, so the key may have changed even if the operation fails. */
  wasWriteSent: boolean;
  /** Over NFC, presenting the key is the touch. Once that lapses, it must be presented again. */
  requiresNewDiscovery: boolean;
}

export type OperationPhase =
  | { status: 'waiting' }
  | { status: 'talking' }
  | { status: 'awaitingTouch'; deadlineMs: number }
  | { status: 'needsPassword'; keyId: string; wasRejected: boolean; retryCount: number | null }
  | { status: 'needsOverwriteConfirmation'; keyId: string }
  | { status: 'done' }
  | { status: 'failed'; errorCode: KeyErrorCode };

export type ActiveOperation = OperationPhase & { details: OperationDetails };
export type OperationState = { status: 'idle' } | ActiveOperation;

export type OperationEvent =
  | { type: 'started'; subject: OperationSubject; transport: TransportKind }
  | { type: 'connected' }
  | { type: 'touchRequested'; deadlineMs: number }
  | { type: 'writeSent'; keyId: string }
  | { type: 'succeeded' }
  /** `keyId` is null when the attempt failed before SELECT was answered. */
  | { type: 'failed'; error: KeyError; keyId: string | null }
  | { type: 'retried' }
  | { type: 'passwordSubmitted' }
  | { type: 'overwriteConfirmed' }
  | { type: 'ended' };

export const IDLE_STATE: OperationState = { status: 'idle' };

function reduceFailure(
  state: ActiveOperation,
  error: KeyError,
  keyId: string | null,
): OperationState {
  const { code: errorCode, retryCount } = error;
  // A connection fulfils the request for a new discovery.
  const requiresNewDiscovery = state.details.requiresNewDiscovery && state.status === 'waiting';
  const details = { ...state.details, requiresNewDiscovery };

  if (keyId !== null && (errorCode === 'passwordRequired' || errorCode === 'wrongPassword')) {
    const wasRejected = errorCode === 'wrongPassword';
    return { status: 'needsPassword', keyId, wasRejected, retryCount, details };
  }
  if (keyId !== null && errorCode === 'overwriteUnconfirmed') {
    return { status: 'needsOverwriteConfirmation', keyId, details };
  }
  if (errorCode === 'touchTimeout' && details.transport === 'nfc') {
    const newDetails = { ...details, requiresNewDiscovery: true };
    // A refusal without a touch wait means that the key has been on the phone for too long.
    const hasTapLapsed = state.status === 'talking' && !state.details.requiresNewDiscovery;
    return hasTapLapsed
      ? { status: 'waiting', details: newDetails }
      : { status: 'failed', errorCode, details: newDetails };
  }
  return { status: 'failed', errorCode, details };
}

/** Returns `state` itself for an event that does not apply to it, such as a second press. */
export function reduceOperationState(state: OperationState, event: OperationEvent): OperationState {
  if (event.type === 'started') {
    const { subject, transport } = event;
    return {
      status: 'waiting',
      details: {
        subject,
        transport,
        overwriteKeyId: null,
        wasWriteSent: false,
        requiresNewDiscovery: false,
      },
    };
  }
  if (state.status === 'idle') return state;

  const { details } = state;
  switch (event.type) {
    case 'connected':
      return { status: 'talking', details };
    case 'touchRequested':
      return { status: 'awaitingTouch', deadlineMs: event.deadlineMs, details };
    case 'writeSent':
      return { ...state, details: { ...details, wasWriteSent: true, overwriteKeyId: event.keyId } };
    case 'succeeded':
      return { status: 'done', details };
    case 'failed':
      return reduceFailure(state, event.error, event.keyId);
    case 'retried':
      return state.status === 'failed' ? { status: 'waiting', details } : state;
    case 'passwordSubmitted':
      return state.status === 'needsPassword' ? { status: 'waiting', details } : state;
    case 'overwriteConfirmed':
      return state.status === 'needsOverwriteConfirmation'
        ? { status: 'waiting', details: { ...details, overwriteKeyId: state.keyId } }
        : state;
    case 'ended':
      return IDLE_STATE;
  }
}
