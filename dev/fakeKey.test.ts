import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import type { KeyConnection, OpenConnectionOptions } from '@/types/keyTransport';

import { encodeCalculate, EXTENDED_LIST, LIST, SELECT, sendCommand } from './applet/testCommands';
import { FakeKey, type FakeKeyOptions } from './fakeKey';
import { FakeOathApplet } from './fakeOathApplet';
import { RFC_SECRET } from './sampleKeys';

const TAG_LOST = { code: 'tagLost', message: 'Key moved too soon' };

function createKey(options: FakeKeyOptions = { presentDelayMs: 0 }) {
  const applet = new FakeOathApplet({
    accounts: [
      { id: 'hotp', secret: RFC_SECRET, type: 'hotp' },
      { id: 'touch', secret: RFC_SECRET, type: 'hotp', requireTouch: true },
    ],
  });
  return new FakeKey(applet, options);
}

function openConnection(key: FakeKey, options?: OpenConnectionOptions) {
  return key.openConnection(new AbortController().signal, options);
}

async function transmitHex(connection: KeyConnection, command: string, timeoutMs = 20_000) {
  return bytesToHex(await connection.transmitApdu(hexToBytes(command), timeoutMs));
}

async function openSelectedConnection(key: FakeKey) {
  const connection = await openConnection(key);
  await transmitHex(connection, SELECT);
  return connection;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('openConnection', () => {
  test('resolves after 700 ms by default', async () => {
    const key = createKey({});
    const connection = openConnection(key);
    await jest.advanceTimersByTimeAsync(699);
    expect(key.isConnected).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    await expect(connection).resolves.toMatchObject({ supportsExtendedApdu: true });
  });

  test('waits for presentKey when automatic presentation is off', async () => {
    const key = createKey();
    key.setAutoPresent(false);
    const connection = openConnection(key);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(key.isConnected).toBe(false);
    key.presentKey();
    await connection;
    expect(key.isConnected).toBe(true);
  });

  test('setAutoPresent(false) withholds the key from a waiting request', async () => {
    const key = createKey({});
    openConnection(key);
    key.setAutoPresent(false);
    await jest.advanceTimersByTimeAsync(60_000);
    expect(key.isConnected).toBe(false);
  });

  test('rejects on abort and leaves no timer', async () => {
    const controller = new AbortController();
    const connection = createKey({}).openConnection(controller.signal);
    controller.abort();
    await expect(connection).rejects.toMatchObject({ code: 'cancelled' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('rejects a signal that is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();
    const connection = createKey().openConnection(controller.signal);
    await expect(connection).rejects.toMatchObject({ code: 'cancelled' });
  });

  test.each([
    ['waiting', 700],
    ['open', 0],
  ])('rejects while another is %s', async (_state, presentDelayMs) => {
    const key = createKey({ presentDelayMs });
    openConnection(key);
    await expect(openConnection(key)).rejects.toMatchObject({ code: 'transportBusy' });
  });
});

describe('presentKey', () => {
  test('notifies listeners when no connection is open or requested', () => {
    const key = createKey();
    const listener = jest.fn();
    key.subscribeToKeyPresented(listener);
    key.presentKey();
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('notifies no listener while a connection is requested', () => {
    const key = createKey({});
    const listener = jest.fn();
    key.subscribeToKeyPresented(listener);
    openConnection(key);
    key.presentKey();
    expect(listener).not.toHaveBeenCalled();
  });

  test('keeps the key powered between connections', async () => {
    const key = createKey({});
    key.presentKey();
    await (await openSelectedConnection(key)).closeConnection();
    expect(await transmitHex(await openConnection(key), LIST)).toMatch(/9000$/);
  });

  test('requiresNewDiscovery waits for another presentation', async () => {
    const key = createKey();
    key.setAutoPresent(false);
    key.presentKey();
    openConnection(key, { requiresNewDiscovery: true });
    expect(key.isConnected).toBe(false);
    key.presentKey();
    expect(key.isConnected).toBe(true);
  });
});

describe('transmitApdu', () => {
  test('responds after exchangeDelayMs', async () => {
    const connection = await openConnection(createKey({ presentDelayMs: 0, exchangeDelayMs: 40 }));
    const handleResponse = jest.fn();
    transmitHex(connection, SELECT).then(handleResponse);
    await jest.advanceTimersByTimeAsync(39);
    expect(handleResponse).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(handleResponse).toHaveBeenCalledWith(expect.stringMatching(/9000$/));
  });

  test('rejects after timeoutMs and leaves no timer', async () => {
    const connection = await openSelectedConnection(createKey());
    const response = transmitHex(connection, encodeCalculate('touch'), 5000);
    jest.advanceTimersByTime(5000);
    await expect(response).rejects.toMatchObject(TAG_LOST);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('completes a touch CALCULATE after pressButton', async () => {
    const key = createKey();
    const response = transmitHex(await openSelectedConnection(key), encodeCalculate('touch'));
    key.pressButton();
    expect(await response).toMatch(/^7605.*9000$/);
  });

  test('rejects an extended APDU when unsupported', async () => {
    const key = createKey({ presentDelayMs: 0, supportsExtendedApdu: false });
    const response = transmitHex(await openSelectedConnection(key), EXTENDED_LIST);
    await expect(response).rejects.toMatchObject({ code: 'commandFailed' });
  });

  test('rejects while another exchange is pending', async () => {
    const connection = await openSelectedConnection(createKey());
    transmitHex(connection, encodeCalculate('touch'));
    await expect(transmitHex(connection, LIST)).rejects.toMatchObject({ code: 'transportBusy' });
  });

  test('logs a copy of each command', async () => {
    const key = createKey();
    const command = hexToBytes(SELECT);
    await (await openConnection(key)).transmitApdu(command, 5000);
    command.fill(0);
    expect(key.commandLog.map(bytesToHex)).toEqual([SELECT]);
  });
});

describe('closeConnection', () => {
  test('removes a key that presented itself', async () => {
    const key = createKey();
    await (await openSelectedConnection(key)).closeConnection();
    expect(await sendCommand(key.applet, LIST)).toBe('6d00');
  });

  test('makes later exchanges reject', async () => {
    const connection = await openConnection(createKey());
    await connection.closeConnection();
    await expect(transmitHex(connection, SELECT)).rejects.toMatchObject({ code: 'tagLost' });
  });

  test.each([false, true])('ends a touch wait (key held on the phone: %s)', async (isHeld) => {
    const key = createKey();
    if (isHeld) key.presentKey();
    const connection = await openSelectedConnection(key);
    const response = transmitHex(connection, encodeCalculate('touch'));
    connection.closeConnection();
    await expect(response).rejects.toMatchObject({ code: 'tagLost' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('does not affect a later connection when repeated', async () => {
    const key = createKey();
    const firstConnection = await openConnection(key);
    await firstConnection.closeConnection();
    await openConnection(key);
    await firstConnection.closeConnection();
    expect(key).toMatchObject({ isConnected: true, connectionCount: 2 });
  });

  test('records the closing message after the other system messages', async () => {
    const key = createKey();
    const connection = await openConnection(key, { systemMessage: 'Hold' });
    connection.showSystemMessage('Reading');
    await connection.closeConnection({ text: 'Done', isError: false });
    expect(key.systemMessages).toEqual(['Hold', 'Reading', 'Done']);
  });
});

describe('tag loss', () => {
  test('removeKey rejects the pending exchange', async () => {
    const key = createKey();
    const response = transmitHex(await openSelectedConnection(key), encodeCalculate('touch'));
    key.removeKey();
    await expect(response).rejects.toMatchObject(TAG_LOST);
  });

  test('the connection stays lost after the key returns', async () => {
    const key = createKey();
    const connection = await openConnection(key);
    key.removeKey();
    key.presentKey();
    await expect(transmitHex(connection, SELECT)).rejects.toMatchObject(TAG_LOST);
  });

  test.each([
    ['before', 0],
    ['after', 1],
  ] as const)('a loss %s CALCULATE leaves the counter at %d', async (timing, expectedCounter) => {
    const key = createKey();
    key.loseTagAt({ exchangeIndex: 1, timing });
    const response = transmitHex(await openSelectedConnection(key), encodeCalculate('hotp'));
    await expect(response).rejects.toMatchObject(TAG_LOST);
    expect(key.applet.getAccounts()[0].counter).toBe(expectedCounter);
  });

  test('loseTagAt applies to one connection only', async () => {
    const key = createKey();
    key.loseTagAt({ exchangeIndex: 0, timing: 'before' });
    await (await openConnection(key)).closeConnection();
    expect(await transmitHex(await openConnection(key), SELECT)).toMatch(/9000$/);
  });

  test('setApplet loses the open connection', async () => {
    const key = createKey();
    const connection = await openConnection(key);
    key.setApplet(new FakeOathApplet());
    await expect(transmitHex(connection, SELECT)).rejects.toMatchObject(TAG_LOST);
  });

  test('setApplet supplies the key of the next connection', async () => {
    const key = createKey();
    key.setApplet(new FakeOathApplet({ hasOathApplet: false }));
    expect(await transmitHex(await openConnection(key), SELECT)).toBe('6a82');
  });
});

describe('availability', () => {
  test.each([
    ['disabled', 'nfcDisabled'],
    ['absent', 'nfcUnavailable'],
  ] as const)('%s rejects openConnection with %s', async (availability, code) => {
    const key = createKey();
    key.setAvailability(availability);
    await expect(openConnection(key)).rejects.toMatchObject({ code });
  });

  test('disabling NFC rejects a waiting openConnection', async () => {
    const key = createKey({});
    const connection = openConnection(key);
    key.setAvailability('disabled');
    await expect(connection).rejects.toMatchObject({ code: 'nfcDisabled' });
  });

  test('setAvailability notifies listeners', () => {
    const key = createKey();
    const listener = jest.fn();
    key.subscribeToAvailability(listener);
    key.setAvailability('disabled');
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['disabled', 'available'],
    ['absent', 'absent'],
  ] as const)('after openSystemSettings, %s is %s', async (availability, expectedAvailability) => {
    const key = createKey();
    key.setAvailability(availability);
    await key.openSystemSettings();
    expect(await key.getAvailability()).toBe(expectedAvailability);
    expect(key.settingsOpenCount).toBe(1);
  });
});
