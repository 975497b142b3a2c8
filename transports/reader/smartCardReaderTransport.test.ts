import { BUSY_TIMEOUT_MS } from './polling';
import { createSmartCardReaderTransport } from './smartCardReaderTransport';

const COMMAND_APDU = Uint8Array.of(0x00, 0xa1, 0x00, 0x00);
const RESPONSE_APDU = Uint8Array.of(0x90, 0x00);
const OCCUPIED_SLOT = { name: 'Contactless', hasCard: true };
const EMPTY_SLOT = { name: 'Contactless', hasCard: false };
const TIMEOUT_MS = 5000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createFixture(slots = [OCCUPIED_SLOT]) {
  const smartCardModule = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    listSlots: jest.fn().mockResolvedValue(slots),
    beginSession: jest.fn().mockResolvedValue(true),
    transmitApdu: jest.fn().mockResolvedValue(RESPONSE_APDU),
    endSession: jest.fn().mockResolvedValue(undefined),
  };
  const transport = createSmartCardReaderTransport(smartCardModule);
  const abortController = new AbortController();
  const openConnection = () => transport.openConnection(abortController.signal);
  return { smartCardModule, transport, abortController, openConnection };
}

/** Resolves with the value or the error of `promise`. */
async function advanceUntilSettled(promise, durationMs) {
  const outcome = promise.catch((error) => error);
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

test.each([
  [[EMPTY_SLOT], 'available'],
  [[], 'absent'],
])('with slots %j the reader is %s', async (slots, expected) => {
  expect(await createFixture(slots).transport.getAvailability()).toBe(expected);
});

describe('openConnection', () => {
  test('reports that no reader is attached', async () => {
    const { openConnection } = createFixture([]);
    await expect(openConnection()).rejects.toMatchObject({ code: 'readerDisconnected' });
  });

  test('uses the slot that holds a card', async () => {
    const slots = [{ name: 'SAM', hasCard: false }, OCCUPIED_SLOT];
    const { smartCardModule, openConnection } = createFixture(slots);
    await openConnection();
    expect(smartCardModule.beginSession.mock.calls).toEqual([['Contactless']]);
  });

  test('polls until a card is presented', async () => {
    const { smartCardModule, openConnection } = createFixture([EMPTY_SLOT]);
    setTimeout(() => smartCardModule.listSlots.mockResolvedValue([OCCUPIED_SLOT]), 29_000);
    expect(await advanceUntilSettled(openConnection(), 29_500)).toHaveProperty('transmitApdu');
  });

  test('keeps polling when the card leaves before its session begins', async () => {
    const { smartCardModule, openConnection } = createFixture();
    smartCardModule.beginSession.mockResolvedValueOnce(false);
    await advanceUntilSettled(openConnection(), 500);
    expect(smartCardModule.beginSession).toHaveBeenCalledTimes(2);
  });

  test('reports a detach while it polls', async () => {
    const { smartCardModule, openConnection } = createFixture([EMPTY_SLOT]);
    setTimeout(() => smartCardModule.listSlots.mockResolvedValue([]), 1000);
    const outcome = await advanceUntilSettled(openConnection(), 1500);
    expect(outcome).toMatchObject({ code: 'readerDisconnected' });
  });

  test('waits for a card that is busy with an abandoned command', async () => {
    const { smartCardModule, openConnection } = createFixture();
    smartCardModule.beginSession.mockRejectedValue(new Error('Busy'));
    setTimeout(() => smartCardModule.beginSession.mockResolvedValue(true), 15_000);
    expect(await advanceUntilSettled(openConnection(), 15_500)).toHaveProperty('transmitApdu');
  });

  test('reports a card that never accepts a session', async () => {
    const { smartCardModule, openConnection } = createFixture();
    smartCardModule.beginSession.mockRejectedValue(new Error('Communication error'));
    const outcome = await advanceUntilSettled(openConnection(), BUSY_TIMEOUT_MS);
    expect(outcome).toMatchObject({ code: 'readerFailed' });
  });

  test.each(['listSlots', 'beginSession'])('is cancelled during %s', async (functionName) => {
    const { smartCardModule, abortController, openConnection } = createFixture();
    smartCardModule[functionName].mockReturnValue(new Promise(() => {}));
    setTimeout(() => abortController.abort(), 100);
    expect(await advanceUntilSettled(openConnection(), 100)).toMatchObject({ code: 'cancelled' });
  });

  test('ends a session that begins after the abort, before it begins the next', async () => {
    const { smartCardModule, transport, abortController, openConnection } = createFixture();
    const { beginSession, endSession } = smartCardModule;
    beginSession.mockReturnValueOnce(resolveAfter(2000, true));
    setTimeout(() => abortController.abort(), 100);
    await advanceUntilSettled(openConnection(), 100);
    await advanceUntilSettled(transport.openConnection(new AbortController().signal), 2000);
    expect(endSession.mock.invocationCallOrder[0]).toBeLessThan(
      beginSession.mock.invocationCallOrder[1],
    );
  });
});

describe('transmitApdu', () => {
  test('exchanges an APDU and leaves no timer', async () => {
    const { smartCardModule, openConnection } = createFixture();
    const connection = await openConnection();
    expect(await connection.transmitApdu(COMMAND_APDU, TIMEOUT_MS)).toEqual(RESPONSE_APDU);
    expect(smartCardModule.transmitApdu).toHaveBeenCalledWith(COMMAND_APDU);
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    [[], 'readerDisconnected'],
    [[EMPTY_SLOT], 'tagLost'],
    [[OCCUPIED_SLOT], 'readerFailed'],
  ])('reports a failure followed by slots %j as %s', async (slots, code) => {
    const { smartCardModule, openConnection } = createFixture();
    const connection = await openConnection();
    smartCardModule.transmitApdu.mockRejectedValue(new Error('Communication error'));
    setTimeout(() => smartCardModule.listSlots.mockResolvedValue(slots), 200);
    const exchange = connection.transmitApdu(COMMAND_APDU, TIMEOUT_MS);
    expect(await advanceUntilSettled(exchange, 1000)).toMatchObject({ code });
  });

  test('fails when no response arrives within timeoutMs', async () => {
    const { smartCardModule, openConnection } = createFixture();
    const connection = await openConnection();
    smartCardModule.transmitApdu.mockReturnValue(resolveAfter(TIMEOUT_MS + 1, RESPONSE_APDU));
    const exchange = connection.transmitApdu(COMMAND_APDU, TIMEOUT_MS);
    const outcome = await advanceUntilSettled(exchange, TIMEOUT_MS + 1000);
    expect(outcome).toMatchObject({ code: 'readerFailed' });
  });
});

describe('closeConnection', () => {
  test('cancels a pending exchange and ends the session', async () => {
    const { smartCardModule, openConnection } = createFixture();
    const connection = await openConnection();
    smartCardModule.transmitApdu.mockReturnValue(new Promise(() => {}));
    const outcome = connection.transmitApdu(COMMAND_APDU, TIMEOUT_MS).catch((error) => error);
    await connection.closeConnection();
    expect(await outcome).toMatchObject({ code: 'cancelled' });
    expect(smartCardModule.endSession).toHaveBeenCalledTimes(1);
  });

  test('resolves when endSession fails', async () => {
    const { smartCardModule, openConnection } = createFixture();
    smartCardModule.endSession.mockRejectedValue(new Error('No session'));
    await expect((await openConnection()).closeConnection()).resolves.toBeUndefined();
  });
});
