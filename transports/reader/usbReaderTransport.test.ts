import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';

import { FakeOathApplet } from '@/dev/fakeOathApplet';
import { RFC_SECRET } from '@/dev/sampleKeys';
import { SimulatedUsbReader } from '@/dev/simulatedUsbReader';
import { readCodes } from '@/oath/readCodes';
import { openOathSession } from '@/oath/session';

import { BUSY_TIMEOUT_MS } from './polling';
import { createUsbReaderTransport } from './usbReaderTransport';

const SELECT = hexToBytes('00a4040007a0000005272101');
/** PUT and DELETE of the ID `b`, and CALCULATE of the ID `a` at step 1. */
const PUT = hexToBytes(`000100001b71016273162106${bytesToHex(RFC_SECRET)}`);
const DELETE = hexToBytes('0002000003710162');
const CALCULATE = hexToBytes('00a200010d71016174080000000000000001');
/** 287082, the code of RFC 4226 for counter 1. */
const CALCULATE_RESPONSE = hexToBytes('7605060004616a9000');
const SELECT_RESPONSE_TAG = 0x79;
const TOUCH_ACCOUNT = { id: 'a', secret: RFC_SECRET, requireTouch: true };
const SUPPORTED_MODELS = ['yubiKey', 'acr122u', 'omnikey5022'];
const TIMEOUT_MS = 5000;
const TOUCH_TIMEOUT_MS = 17_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

function createFixture({ model = 'yubiKey', ...appletOptions } = {}) {
  const applet = new FakeOathApplet({ accounts: [TOUCH_ACCOUNT], ...appletOptions });
  const reader = new SimulatedUsbReader(applet);
  reader.attachReader(model);
  const lifecycle = { runPermissionRequest: jest.fn((request) => request()) };
  const transport = createUsbReaderTransport(reader, lifecycle);
  const abortController = new AbortController();
  const openConnection = () => transport.openConnection(abortController.signal);
  return { applet, reader, lifecycle, transport, abortController, openConnection };
}

/** Resolves with the value or the error, so that a rejection is handled while timers advance. */
function captureOutcome(promise) {
  return promise.catch((error) => error);
}

async function advanceUntilSettled(promise, durationMs) {
  const outcome = captureOutcome(promise);
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

async function startTouchWait(fixture, timeoutMs = TOUCH_TIMEOUT_MS) {
  const connection = await fixture.openConnection();
  await connection.transmitApdu(SELECT, TIMEOUT_MS);
  const outcome = captureOutcome(connection.transmitApdu(CALCULATE, timeoutMs));
  await jest.advanceTimersByTimeAsync(1000);
  return { connection, outcome };
}

async function abandonTouchWait(fixture) {
  const { connection } = await startTouchWait(fixture);
  await connection.closeConnection();
}

async function expectSelectResponse(connection) {
  const response = await connection.transmitApdu(SELECT, TIMEOUT_MS);
  expect(response[0]).toBe(SELECT_RESPONSE_TAG);
}

describe('availability', () => {
  test('follows the attached reader', async () => {
    const { reader, transport } = createFixture();
    expect(await transport.getAvailability()).toBe('available');
    reader.detachReader();
    expect(await transport.getAvailability()).toBe('absent');
  });

  test('is absent when enumeration fails', async () => {
    const { reader, transport } = createFixture();
    jest.spyOn(reader, 'listDevices').mockRejectedValue(new Error('No USB service'));
    expect(await transport.getAvailability()).toBe('absent');
  });

  test('notifies a listener until it unsubscribes', () => {
    const { reader, transport } = createFixture();
    const listener = jest.fn();
    const unsubscribe = transport.subscribeToAvailability(listener);
    reader.detachReader();
    unsubscribe();
    reader.attachReader();
    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('permission', () => {
  test('is requested once, inside runPermissionRequest', async () => {
    const { lifecycle, openConnection } = createFixture();
    await (await openConnection()).closeConnection();
    await openConnection();
    expect(lifecycle.runPermissionRequest).toHaveBeenCalledTimes(1);
  });

  test('reports a refusal', async () => {
    const { reader, openConnection } = createFixture();
    reader.setPermissionGranted(false);
    await expect(openConnection()).rejects.toMatchObject({ code: 'readerPermissionDenied' });
  });

  test('reports a detach during the dialog as a disconnection', async () => {
    const { reader, openConnection } = createFixture();
    jest.spyOn(reader, 'requestPermission').mockImplementation(async () => {
      reader.detachReader();
      return false;
    });
    await expect(openConnection()).rejects.toMatchObject({ code: 'readerDisconnected' });
  });
});

describe('openConnection', () => {
  test('reports that no reader is attached', async () => {
    const { reader, openConnection } = createFixture();
    reader.detachReader();
    await expect(openConnection()).rejects.toMatchObject({ code: 'readerDisconnected' });
  });

  test('refuses a TPDU reader and closes it', async () => {
    const { reader, openConnection } = createFixture({ model: 'tpdu' });
    await expect(openConnection()).rejects.toMatchObject({ code: 'readerUnsupported' });
    expect(reader.isOpen).toBe(false);
  });

  test('refuses an endpoint with a packet size of 0', async () => {
    const { reader, openConnection } = createFixture();
    jest.spyOn(reader, 'openDevice').mockResolvedValue({ interfaceNumber: 2, maxPacketSize: 0 });
    await expect(openConnection()).rejects.toMatchObject({ code: 'readerUnsupported' });
  });

  test('polls until a key is presented', async () => {
    const { reader, openConnection } = createFixture({ model: 'acr122u' });
    reader.removeKey();
    setTimeout(() => reader.presentKey(), 29_000);
    await expectSelectResponse(await advanceUntilSettled(openConnection(), 29_500));
  });

  test('keeps polling when the key leaves before power-on', async () => {
    const { applet, reader, openConnection } = createFixture({ model: 'acr122u' });
    jest.spyOn(applet, 'powerOff').mockImplementationOnce(() => {
      void Promise.resolve().then(() => reader.removeKey());
    });
    setTimeout(() => reader.presentKey(), 1000);
    await expectSelectResponse(await advanceUntilSettled(openConnection(), 1500));
  });

  test('reports a detach while it polls', async () => {
    const { reader, openConnection } = createFixture({ model: 'acr122u' });
    reader.removeKey();
    setTimeout(() => reader.detachReader(), 1000);
    const outcome = await advanceUntilSettled(openConnection(), 1500);
    expect(outcome).toMatchObject({ code: 'readerDisconnected' });
  });

  test('reports a reader that never answers', async () => {
    const { reader, openConnection } = createFixture();
    jest.spyOn(reader, 'writeBulk').mockResolvedValue(true);
    const outcome = await advanceUntilSettled(openConnection(), BUSY_TIMEOUT_MS + 5000);
    expect(outcome).toMatchObject({ code: 'readerFailed' });
  });

  test('restarts the NFC touch window of a key that stays on the reader', async () => {
    const { openConnection } = createFixture({ model: 'acr122u', touchMode: 'nfcTap' });
    await (await openConnection()).closeConnection();
    await jest.advanceTimersByTimeAsync(60_000);
    const connection = await openConnection();
    await connection.transmitApdu(SELECT, TIMEOUT_MS);
    expect(await connection.transmitApdu(CALCULATE, TIMEOUT_MS)).toEqual(CALCULATE_RESPONSE);
  });
});

describe('abort', () => {
  test('makes no native call when the signal has already aborted', async () => {
    const { reader, abortController, openConnection } = createFixture();
    const listDevices = jest.spyOn(reader, 'listDevices');
    abortController.abort();
    await expect(openConnection()).rejects.toMatchObject({ code: 'cancelled' });
    expect(listDevices).not.toHaveBeenCalled();
  });

  test.each([
    'listDevices',
    'requestPermission',
    'openDevice',
    'getRawDescriptors',
    'writeBulk',
    'readBulk',
  ])('cancels during %s and leaves the device closed', async (functionName) => {
    const { reader, abortController, openConnection } = createFixture();
    jest.spyOn(reader, functionName).mockReturnValue(new Promise(() => {}));
    setTimeout(() => abortController.abort(), 100);
    expect(await advanceUntilSettled(openConnection(), 100)).toMatchObject({ code: 'cancelled' });
    expect(reader.isOpen).toBe(false);
  });

  test('cancels polling and leaves no timer', async () => {
    const { reader, abortController, openConnection } = createFixture();
    reader.removeKey();
    setTimeout(() => abortController.abort(), 1100);
    expect(await advanceUntilSettled(openConnection(), 1100)).toMatchObject({ code: 'cancelled' });
    expect(jest.getTimerCount()).toBe(0);
  });

  test('does not close a connection that is requested right after the abort', async () => {
    const { reader, transport, abortController, openConnection } = createFixture();
    reader.removeKey();
    captureOutcome(openConnection());
    await jest.advanceTimersByTimeAsync(100);
    abortController.abort();
    reader.presentKey();
    await expectSelectResponse(await transport.openConnection(new AbortController().signal));
  });
});

describe.each(SUPPORTED_MODELS)('operations on model %s', (model) => {
  test('reads the codes of a full key', async () => {
    const accounts = Array.from({ length: 64 }, (_, index) => ({
      id: `Issuer:${index}`.padEnd(64, 'x'),
      secret: RFC_SECRET,
    }));
    const { openConnection } = createFixture({ model, accounts });
    const { codes } = await readCodes(await openOathSession(await openConnection()), 30);
    expect(codes.map(({ code }) => code)).toEqual(new Array(64).fill('287082'));
  });

  test('reads responses of every length across a packet boundary', async () => {
    for (let idLength = 1; idLength <= 64; idLength++) {
      const accounts = [{ id: 'x'.repeat(idLength), secret: RFC_SECRET }];
      const connection = await createFixture({ model, accounts }).openConnection();
      const { codes } = await readCodes(await openOathSession(connection), 30);
      expect(codes).toMatchObject([{ code: '287082' }]);
      await expectSelectResponse(connection);
    }
  });

  test('saves and deletes an account', async () => {
    const { applet, openConnection } = createFixture({ model, accounts: [] });
    const connection = await openConnection();
    await connection.transmitApdu(SELECT, TIMEOUT_MS);
    await connection.transmitApdu(PUT, TIMEOUT_MS);
    expect(applet.getAccounts()).toHaveLength(1);
    await connection.transmitApdu(DELETE, TIMEOUT_MS);
    expect(applet.getAccounts()).toHaveLength(0);
  });
});

describe('transmitApdu', () => {
  test('takes 4 transfers to connect, 2 for a one-packet response and none to close', async () => {
    const { reader, openConnection } = createFixture();
    const connection = await openConnection();
    await connection.transmitApdu(SELECT, TIMEOUT_MS);
    await connection.closeConnection();
    expect(reader.transferCount).toBe(6);
  });

  test('wraps bSeq after 256 commands', async () => {
    const connection = await createFixture().openConnection();
    for (let index = 0; index < 300; index++) await expectSelectResponse(connection);
  });

  test('zeroes its copy of the command', async () => {
    const { reader, openConnection } = createFixture();
    const connection = await openConnection();
    const writeBulk = jest.spyOn(reader, 'writeBulk');
    await connection.transmitApdu(PUT, TIMEOUT_MS);
    expect(writeBulk.mock.calls[0][0]).toEqual(new Uint8Array(10 + PUT.length));
  });

  test('omits the native message from its error', async () => {
    const { reader, openConnection } = createFixture();
    const connection = await openConnection();
    jest.spyOn(reader, 'writeBulk').mockRejectedValue(new Error(bytesToHex(PUT)));
    const outcome = await advanceUntilSettled(connection.transmitApdu(PUT, TIMEOUT_MS), 1000);
    expect(outcome.message).toBe('The native function writeBulk failed');
  });

  test('waits through time extensions for a touch', async () => {
    const fixture = createFixture();
    const { outcome } = await startTouchWait(fixture);
    await jest.advanceTimersByTimeAsync(13_000);
    fixture.applet.pressButton();
    expect(await outcome).toEqual(CALCULATE_RESPONSE);
  });

  test("returns the key's status word when no touch comes", async () => {
    const { outcome } = await startTouchWait(createFixture());
    expect(await advanceUntilSettled(outcome, 14_000)).toEqual(hexToBytes('6982'));
  });

  test('ends a touch wait at timeoutMs', async () => {
    const { outcome } = await startTouchWait(createFixture(), 2000);
    expect(await advanceUntilSettled(outcome, 1500)).toMatchObject({ code: 'readerFailed' });
  });

  test('reports a key that leaves the reader', async () => {
    const fixture = createFixture({ model: 'omnikey5022' });
    const { outcome } = await startTouchWait(fixture);
    fixture.reader.removeKey();
    expect(await outcome).toMatchObject({ code: 'tagLost' });
  });

  test('reports a detach', async () => {
    const fixture = createFixture();
    const { outcome } = await startTouchWait(fixture);
    fixture.reader.detachReader();
    expect(await outcome).toMatchObject({ code: 'readerDisconnected' });
  });

  test('reports a detach that the device list shows only after the transfer fails', async () => {
    const { reader, openConnection } = createFixture();
    const connection = await openConnection();
    jest.spyOn(reader, 'writeBulk').mockResolvedValue(false);
    setTimeout(() => reader.detachReader(), 200);
    const outcome = await advanceUntilSettled(connection.transmitApdu(SELECT, TIMEOUT_MS), 1000);
    expect(outcome).toMatchObject({ code: 'readerDisconnected' });
  });
});

describe('closeConnection', () => {
  test('cancels a pending exchange and closes the device', async () => {
    const fixture = createFixture();
    const { connection, outcome } = await startTouchWait(fixture);
    await connection.closeConnection();
    expect(await outcome).toMatchObject({ code: 'cancelled' });
    expect(fixture.reader.isOpen).toBe(false);
  });

  test('resolves when the native close fails', async () => {
    const { reader, openConnection } = createFixture();
    const connection = await openConnection();
    jest.spyOn(reader, 'closeDevice').mockRejectedValue(new Error('Closed'));
    await expect(connection.closeConnection()).resolves.toBeUndefined();
  });

  test('does not close the next connection when it is called again', async () => {
    const { reader, openConnection } = createFixture();
    const connection = await openConnection();
    await connection.closeConnection();
    await openConnection();
    await connection.closeConnection();
    expect(reader.isOpen).toBe(true);
  });
});

describe('the connection after an abandoned touch wait', () => {
  test('skips the reply that the key queued in between', async () => {
    const fixture = createFixture();
    await abandonTouchWait(fixture);
    fixture.applet.pressButton();
    await jest.advanceTimersByTimeAsync(0);
    await expectSelectResponse(await fixture.openConnection());
  });

  test('waits for a key that reports a busy slot', async () => {
    const fixture = createFixture();
    await abandonTouchWait(fixture);
    await expectSelectResponse(await advanceUntilSettled(fixture.openConnection(), 15_000));
  });

  test.each([
    ['refuses', false],
    ['silently drops', true],
  ])('waits for a key that %s commands until its reply is read', async (_verb, writeResult) => {
    const fixture = createFixture();
    const { reader } = fixture;
    await abandonTouchWait(fixture);
    const writeBulk = jest.spyOn(reader, 'writeBulk').mockResolvedValue(writeResult);
    const readBulk = reader.readBulk.bind(reader);
    jest.spyOn(reader, 'readBulk').mockImplementation(async (...parameters) => {
      const bytes = await readBulk(...parameters);
      if (bytes && bytesToHex(bytes).endsWith('6982')) writeBulk.mockRestore();
      return bytes;
    });
    await expectSelectResponse(await advanceUntilSettled(fixture.openConnection(), 20_000));
  });

  test('skips the rest of a message whose first packet was already read', async () => {
    const { reader, openConnection } = createFixture();
    jest.spyOn(reader, 'readBulk').mockResolvedValueOnce(new Uint8Array(30).fill(0x71));
    await expectSelectResponse(await advanceUntilSettled(openConnection(), 1000));
  });

  test('skips a stale reply with an equal bSeq after an app restart', async () => {
    const fixture = createFixture();
    const connection = await fixture.openConnection();
    // Two power commands precede these, so the CALCULATE gets bSeq 0 like the first new command.
    for (let index = 0; index < 254; index++) await connection.transmitApdu(SELECT, TIMEOUT_MS);
    captureOutcome(connection.transmitApdu(CALCULATE, TIMEOUT_MS));
    await jest.advanceTimersByTimeAsync(100);
    await connection.closeConnection();
    fixture.applet.pressButton();
    await jest.advanceTimersByTimeAsync(0);

    const restartedTransport = createUsbReaderTransport(fixture.reader, fixture.lifecycle);
    const request = restartedTransport.openConnection(new AbortController().signal);
    await expectSelectResponse(await advanceUntilSettled(request, 2000));
  });
});
