import type { AppStateStatus } from 'react-native';

import { createAppLifecycle } from './appLifecycle';

function createHarness(currentState: AppStateStatus = 'active') {
  const addEventListener = jest.fn();
  const lifecycle = createAppLifecycle({ currentState, addEventListener });
  const changes: boolean[] = [];
  const unsubscribe = lifecycle.subscribeToForeground((isInForeground) =>
    changes.push(isInForeground),
  );

  function emitStates(...states: AppStateStatus[]) {
    states.forEach((state) => addEventListener.mock.lastCall[1](state));
  }

  /** Returns a function that answers the dialog. */
  function openPermissionDialog() {
    let resolveRequest;
    const request = lifecycle.runPermissionRequest(
      () => new Promise((resolve) => (resolveRequest = resolve)),
    );
    return () => {
      resolveRequest(true);
      return request;
    };
  }

  return { lifecycle, changes, unsubscribe, emitStates, openPermissionDialog };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('app state', () => {
  test.each([
    ['active', true],
    ['inactive', true],
    ['unknown', true],
    ['background', false],
  ] as const)('an app that starts as %s is in the foreground: %s', (state, expected) => {
    expect(createHarness(state).lifecycle.isInForeground()).toBe(expected);
  });

  test('reports each change once', () => {
    const { changes, emitStates } = createHarness();
    emitStates('active', 'inactive', 'background', 'background', 'inactive', 'active');
    expect(changes).toEqual([false, true]);
  });

  test('ignores inactive', () => {
    const { changes, emitStates } = createHarness();
    emitStates('inactive', 'active');
    expect(changes).toEqual([]);
  });

  test('updates isInForeground before it calls a listener', () => {
    const { lifecycle, emitStates } = createHarness();
    const listener = jest.fn(() => lifecycle.isInForeground());
    lifecycle.subscribeToForeground(listener);
    emitStates('background');
    expect(listener).toHaveLastReturnedWith(false);
  });

  test('does not call a listener that unsubscribed', () => {
    const { changes, unsubscribe, emitStates } = createHarness();
    unsubscribe();
    emitStates('background');
    expect(changes).toEqual([]);
  });
});

describe('permission dialog', () => {
  test('resolves with the answer', async () => {
    expect(await createHarness().lifecycle.runPermissionRequest(async () => 'denied')).toBe(
      'denied',
    );
  });

  test('ignores a pause that ends before the answer arrives', async () => {
    const { changes, emitStates, openPermissionDialog } = createHarness();
    const answerDialog = openPermissionDialog();
    emitStates('background');
    jest.advanceTimersByTime(60_000);
    emitStates('active');
    await answerDialog();
    expect(changes).toEqual([]);
  });

  test.each([
    ['ignores a pause that ends 2 s after the answer', 2_000, []],
    ['reports a pause that outlasts the answer by more than 2 s', 2_001, [false, true]],
  ])('%s', async (_description, delayMs, expectedChanges) => {
    const { changes, emitStates, openPermissionDialog } = createHarness();
    const answerDialog = openPermissionDialog();
    emitStates('background');
    await answerDialog();
    jest.advanceTimersByTime(delayMs);
    emitStates('active');
    expect(changes).toEqual(expectedChanges);
  });

  test('reports a pause of more than a minute when it ends', () => {
    const { changes, emitStates, openPermissionDialog } = createHarness();
    openPermissionDialog();
    emitStates('background');
    jest.advanceTimersByTime(60_001);
    emitStates('active');
    expect(changes).toEqual([false, true]);
  });

  test('reports the background again after the dialog', async () => {
    const { changes, emitStates, openPermissionDialog } = createHarness();
    const answerDialog = openPermissionDialog();
    emitStates('background', 'active');
    await answerDialog();
    emitStates('background');
    expect(changes).toEqual([false]);
  });

  test('reports the background again after a request that failed', async () => {
    const { lifecycle, changes, emitStates } = createHarness();
    const error = new Error('No activity is attached');
    await expect(lifecycle.runPermissionRequest(() => Promise.reject(error))).rejects.toBe(error);
    emitStates('background');
    expect(changes).toEqual([false]);
  });
});
