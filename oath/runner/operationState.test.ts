import { KeyError } from '../keyError';
import { IDLE_STATE, reduceOperationState } from './operationState';

const KEY_ID = '0102030405060708';
const CONNECTED = { type: 'connected' };
const RETRIED = { type: 'retried' };
const TOUCH_REQUESTED = { type: 'touchRequested', deadlineMs: 15_000 };

function createStart(transport = 'nfc') {
  return { type: 'started', subject: { kind: 'read' }, transport };
}

function createFailure(code, details) {
  return { type: 'failed', error: new KeyError(code, 'Test error', details), keyId: KEY_ID };
}

function reduceEvents(...events) {
  return events.reduce(reduceOperationState, IDLE_STATE);
}

test.each([
  [CONNECTED, { status: 'talking' }],
  [TOUCH_REQUESTED, { status: 'awaitingTouch', deadlineMs: 15_000 }],
  [{ type: 'succeeded' }, { status: 'done' }],
  [{ type: 'ended' }, { status: 'idle' }],
])('%j leads to %j', (event, expectedState) => {
  expect(reduceEvents(createStart(), event)).toMatchObject(expectedState);
});

test.each([
  ['tagLost', { status: 'failed', errorCode: 'tagLost' }],
  ['passwordBlocked', { status: 'failed', errorCode: 'passwordBlocked' }],
  ['passwordRequired', { status: 'needsPassword', keyId: KEY_ID, wasRejected: false }],
  ['wrongPassword', { status: 'needsPassword', wasRejected: true, retryCount: null }],
  ['overwriteUnconfirmed', { status: 'needsOverwriteConfirmation', keyId: KEY_ID }],
])('error %s leads to %j', (code, expectedState) => {
  expect(reduceEvents(createStart(), CONNECTED, createFailure(code))).toMatchObject(expectedState);
});

test.each([CONNECTED, RETRIED, { type: 'succeeded' }, createFailure('tagLost')])(
  'the idle state ignores $type',
  (event) => {
    expect(reduceOperationState(IDLE_STATE, event)).toBe(IDLE_STATE);
  },
);

test.each([
  ['tagLost', 'retried'],
  ['passwordRequired', 'passwordSubmitted'],
  ['overwriteUnconfirmed', 'overwriteConfirmed'],
])('after %s, a repeated %s event changes nothing', (code, type) => {
  const state = reduceEvents(createStart(), CONNECTED, createFailure(code), { type });
  expect(state.status).toBe('waiting');
  expect(reduceOperationState(state, { type })).toBe(state);
});

test('a retry does not answer the overwrite question', () => {
  const state = reduceEvents(createStart(), CONNECTED, createFailure('overwriteUnconfirmed'));
  expect(reduceOperationState(state, RETRIED)).toBe(state);
});

test('a new operation inherits no overwrite permission', () => {
  const state = reduceEvents(createStart(), { type: 'writeSent', keyId: KEY_ID }, createStart());
  expect(state.details).toMatchObject({ overwriteKeyId: null, wasWriteSent: false });
});

describe('a refused touch', () => {
  const TOUCH_TIMEOUT = createFailure('touchTimeout');
  const LAPSED_TAP_EVENTS = [createStart(), CONNECTED, TOUCH_TIMEOUT];

  test('waits for a new discovery over NFC', () => {
    expect(reduceEvents(...LAPSED_TAP_EVENTS)).toMatchObject({
      status: 'waiting',
      details: { requiresNewDiscovery: true },
    });
  });

  test('fails when the new discovery is refused too', () => {
    expect(reduceEvents(...LAPSED_TAP_EVENTS, CONNECTED, TOUCH_TIMEOUT).status).toBe('failed');
  });

  test('fails after a touch prompt', () => {
    const state = reduceEvents(createStart(), CONNECTED, TOUCH_REQUESTED, TOUCH_TIMEOUT);
    expect(state).toMatchObject({ status: 'failed', errorCode: 'touchTimeout' });
  });

  test('fails over a reader, with no request for a new discovery', () => {
    expect(reduceEvents(createStart('reader'), CONNECTED, TOUCH_TIMEOUT)).toMatchObject({
      status: 'failed',
      details: { requiresNewDiscovery: false },
    });
  });

  test('still requires a new discovery after a scan timeout', () => {
    const state = reduceEvents(...LAPSED_TAP_EVENTS, createFailure('scanTimeout'), RETRIED);
    expect(state.details.requiresNewDiscovery).toBe(true);
  });

  test('requires no further discovery once the key has connected again', () => {
    const state = reduceEvents(...LAPSED_TAP_EVENTS, CONNECTED, createFailure('tagLost'), RETRIED);
    expect(state.details.requiresNewDiscovery).toBe(false);
  });
});
