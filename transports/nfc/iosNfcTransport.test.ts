import { createTag } from '@/tests/support/nfcManagerBridge';
import {
  COMMAND_APDU,
  EXCHANGE_TIMEOUT_MS,
  flushNativeCalls,
  getOutcome,
  setUpNfcTransport,
  trackPromise,
} from '@/tests/support/nfcManagerHarness';
import { IOS_ERRORS } from '@/tests/support/nfcManagerIos';

describe('system sheet', () => {
  it('opens with systemMessage', async () => {
    const { phone, requestConnection } = await setUpNfcTransport('ios');

    await requestConnection({ systemMessage: 'Hold key to the top of the phone' });

    expect(phone.getLastSheet()).toEqual({
      text: 'Hold key to the top of the phone',
      status: 'open',
    });
  });

  it('is updated by showSystemMessage', async () => {
    const { connectToTag, phone } = await setUpNfcTransport('ios');

    (await connectToTag()).showSystemMessage('Reading');
    await flushNativeCalls();

    expect(phone.getLastSheet().text).toBe('Reading');
  });

  it('is not updated by a closed connection', async () => {
    const { connectToTag, phone, requestConnection } = await setUpNfcTransport('ios');
    const closedConnection = await connectToTag();
    await getOutcome(closedConnection.closeConnection());
    await requestConnection({ systemMessage: 'Second session' });

    closedConnection.showSystemMessage('First session');
    await flushNativeCalls();

    expect(phone.getLastSheet().text).toBe('Second session');
  });

  it.each([
    [false, 'success'],
    [true, 'error'],
  ])('closes with isError %s as %s', async (isError, status) => {
    const { connectToTag, phone } = await setUpNfcTransport('ios');

    await getOutcome((await connectToTag()).closeConnection({ text: 'Last message', isError }));

    expect(phone.getLastSheet()).toEqual({ text: 'Last message', status });
  });

  it('closes without the success mark when the wait is aborted', async () => {
    const { phone, requestConnection } = await setUpNfcTransport('ios');

    (await requestConnection()).abort();
    await flushNativeCalls();

    expect(phone.getLastSheet()).toEqual({ text: 'No key found', status: 'error' });
  });
});

describe("the user's cancel on the system sheet", () => {
  it('rejects openConnection with cancelled', async () => {
    const { phone, requestConnection } = await setUpNfcTransport('ios');
    const request = await requestConnection();

    phone.dismissSheet(IOS_ERRORS.userCancel);
    await flushNativeCalls();

    expect(request.error.code).toBe('cancelled');
  });

  it('rejects a pending exchange with cancelled', async () => {
    const { connectToTag, phone } = await setUpNfcTransport('ios');
    const connection = await connectToTag(createTag({ processApdu: () => null }));
    const exchange = await getOutcome(connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));

    phone.dismissSheet(IOS_ERRORS.userCancel);
    await flushNativeCalls();

    expect(exchange.error.code).toBe('cancelled');
  });

  it('rejects the next exchange with cancelled', async () => {
    const { connectToTag, phone } = await setUpNfcTransport('ios');
    const connection = await connectToTag();
    phone.dismissSheet(IOS_ERRORS.userCancel);

    const exchange = await getOutcome(connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));

    expect(exchange.error.code).toBe('cancelled');
  });

  it.each([false, true])(
    'does not make closeConnection reject with isError %s',
    async (isError) => {
      const { connectToTag, phone } = await setUpNfcTransport('ios');
      const connection = await connectToTag();
      phone.dismissSheet(IOS_ERRORS.userCancel);

      const closing = await getOutcome(
        connection.closeConnection({ text: 'Last message', isError }),
      );

      expect(closing.status).toBe('fulfilled');
    },
  );
});

describe('a request right after a closed session', () => {
  async function reopenConnection(phoneOptions: { busyDurationMs: number }) {
    const harness = await setUpNfcTransport('ios', phoneOptions);
    const abortController = new AbortController();
    const closing = (await harness.connectToTag()).closeConnection();
    const request = trackPromise(
      closing.then(() => harness.transport.openConnection(abortController.signal)),
    );
    await flushNativeCalls();
    return { ...harness, abortController, request };
  }

  it('ignores the SessionClosed event of that session', async () => {
    const { request } = await reopenConnection({ busyDurationMs: 0 });

    const exchange = await getOutcome(
      request.value.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS),
    );

    expect(exchange.status).toBe('fulfilled');
  });

  it('is repeated until the system is no longer busy', async () => {
    const { request } = await reopenConnection({ busyDurationMs: 2000 });

    await jest.advanceTimersByTimeAsync(2500);

    expect(request.status).toBe('fulfilled');
  });

  it('rejects with transportBusy when the system stays busy', async () => {
    const { request } = await reopenConnection({ busyDurationMs: 60_000 });

    await jest.advanceTimersByTimeAsync(6000);

    expect(request.error.code).toBe('transportBusy');
  });

  it('is not repeated after an abort', async () => {
    const { abortController, phone } = await reopenConnection({ busyDurationMs: 100 });

    abortController.abort();
    await jest.advanceTimersByTimeAsync(2500);

    expect(phone.hasOpenSession()).toBe(false);
  });
});

describe('connection', () => {
  it('uses short APDUs only', async () => {
    const { connectToTag } = await setUpNfcTransport('ios');

    expect((await connectToTag()).supportsExtendedApdu).toBe(false);
  });

  it('closes even when Core NFC does not report the invalidation', async () => {
    const { connectToTag } = await setUpNfcTransport('ios', { invalidationDelayMs: 60_000 });
    const closing = trackPromise((await connectToTag()).closeConnection());

    await jest.advanceTimersByTimeAsync(5000);

    expect(closing.status).toBe('fulfilled');
  });

  it('reports the session time limit as scanTimeout', async () => {
    const { connectToTag, phone } = await setUpNfcTransport('ios');
    const connection = await connectToTag();
    phone.dismissSheet(IOS_ERRORS.timeout);

    const exchange = await getOutcome(connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));

    expect(exchange.error.code).toBe('scanTimeout');
  });
});

describe('error codes', () => {
  it.each([
    ['NFCError:1', 'nfcUnavailable'],
    ['NFCError:2', 'unexpected'],
    ['NFCError:6', 'nfcDisabled'],
    ['NFCError:103', 'scanTimeout'],
    ['NFCError:201', 'scanTimeout'],
    ['NFCError:202,NSCocoaErrorDomain:4097', 'scanTimeout'],
    ['Not support in this device', 'nfcUnavailable'],
    ['Failed to create NFC session', 'unexpected'],
  ])('maps request error "%s" to %s', async (nativeError, expectedCode) => {
    const { bridge, requestConnection } = await setUpNfcTransport('ios');
    bridge.failNextCall('requestTechnology', nativeError);

    expect((await requestConnection()).error.code).toBe(expectedCode);
  });

  it.each([
    ['NFCError:100', 'tagLost'],
    ['NFCError:101', 'tagLost'],
    ['NFCError:102', 'tagLost'],
    ['NFCError:104', 'tagLost'],
    ['NFCError:105', 'unexpected'],
    ['Not connected', 'tagLost'],
    ['Not even registered', 'tagLost'],
    ['Duplicated registration', 'transportBusy'],
    ['RNNfcTechSwiftService:5', 'unexpected'],
  ])('maps exchange error "%s" to %s', async (nativeError, expectedCode) => {
    const { bridge, connectToTag } = await setUpNfcTransport('ios');
    const connection = await connectToTag();
    bridge.failNextCall('sendCommandAPDUBytes', nativeError);

    const exchange = await getOutcome(connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));

    expect(exchange.error.code).toBe(expectedCode);
  });
});
