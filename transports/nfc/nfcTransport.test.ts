import { createTag } from '@/tests/support/nfcManagerBridge';
import {
  COMMAND_APDU,
  EXCHANGE_TIMEOUT_MS,
  flushNativeCalls,
  getOutcome,
  setUpNfcTransport,
  trackPromise,
} from '@/tests/support/nfcManagerHarness';

const SILENT_TAG = createTag({ processApdu: () => null });

describe.each(['android', 'ios'] as const)('NFC transport on %s', (platform) => {
  describe('availability', () => {
    it.each([
      [true, 'available'],
      [false, 'absent'],
    ])('with hasNfc %s is "%s"', async (hasNfc, expectedAvailability) => {
      const { transport } = await setUpNfcTransport(platform, { hasNfc });

      expect((await getOutcome(transport.getAvailability())).value).toBe(expectedAvailability);
    });
  });

  describe('openConnection', () => {
    it('has no timeout of its own', async () => {
      const { requestConnection } = await setUpNfcTransport(platform);
      const request = await requestConnection();

      await jest.advanceTimersByTimeAsync(45_000);

      expect(request.status).toBe('pending');
    });

    it('reaches a key that is already on the phone', async () => {
      const { presentTag, requestConnection } = await setUpNfcTransport(platform);
      await presentTag();

      expect((await requestConnection()).status).toBe('fulfilled');
    });

    it('rejects with nfcUnavailable on a phone without NFC', async () => {
      const { requestConnection } = await setUpNfcTransport(platform, { hasNfc: false });

      expect((await requestConnection()).error.code).toBe('nfcUnavailable');
    });

    it('rejects with cancelled when the signal has already aborted', async () => {
      const { presentTag, transport } = await setUpNfcTransport(platform);
      await presentTag();
      const abortController = new AbortController();
      abortController.abort();

      const request = await getOutcome(transport.openConnection(abortController.signal));

      expect(request.error.code).toBe('cancelled');
    });

    // Opening takes two native round trips of 2 ms each, so these delays cover every await.
    describe.each([0, 1, 2, 3])('when aborted after %i ms', (abortDelayMs) => {
      async function abortOpening() {
        const harness = await setUpNfcTransport(platform);
        await harness.presentTag();
        const abortController = new AbortController();
        const request = trackPromise(harness.transport.openConnection(abortController.signal));
        await jest.advanceTimersByTimeAsync(abortDelayMs);
        abortController.abort();
        return { ...harness, request };
      }

      it('rejects with cancelled before the native call returns', async () => {
        const { request } = await abortOpening();

        await jest.advanceTimersByTimeAsync(0);

        expect(request.error.code).toBe('cancelled');
      });

      it('leaves no native session open', async () => {
        const { phone } = await abortOpening();

        await flushNativeCalls();

        expect(phone.hasOpenSession()).toBe(false);
      });

      it('does not close a connection that is requested immediately afterwards', async () => {
        const { requestConnection } = await abortOpening();

        const connection = (await requestConnection()).value;

        const exchange = await getOutcome(
          connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS),
        );
        expect(exchange.status).toBe('fulfilled');
      });
    });

    it('rejects with cancelled when aborted while no key is present', async () => {
      const { requestConnection } = await setUpNfcTransport(platform);
      const request = await requestConnection();

      request.abort();
      await flushNativeCalls();

      expect(request.error.code).toBe('cancelled');
    });

    it('leaves an open connection to closeConnection when the signal aborts', async () => {
      const { phone, presentTag, requestConnection } = await setUpNfcTransport(platform);
      const request = await requestConnection();
      await presentTag();

      request.abort();
      await flushNativeCalls();

      expect(phone.hasOpenSession()).toBe(true);
    });
  });

  describe('transmitApdu', () => {
    it('resolves with the response data followed by the status word', async () => {
      const { connectToTag } = await setUpNfcTransport(platform);
      const connection = await connectToTag();

      const exchange = await getOutcome(connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));

      expect(exchange.value).toEqual(Uint8Array.of(...COMMAND_APDU, 0x90, 0x00));
    });

    it('rejects with tagLost after the key is removed', async () => {
      const { connectToTag, phone } = await setUpNfcTransport(platform);
      const connection = await connectToTag();
      phone.removeTag();

      const exchange = await getOutcome(connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));

      expect(exchange.error.code).toBe('tagLost');
    });

    it('rejects with tagLost when timeoutMs elapses, and not earlier', async () => {
      const { connectToTag } = await setUpNfcTransport(platform);
      const connection = await connectToTag(SILENT_TAG);
      const exchange = trackPromise(connection.transmitApdu(COMMAND_APDU, 20_000));

      await jest.advanceTimersByTimeAsync(19_999);
      expect(exchange.status).toBe('pending');
      await flushNativeCalls();
      expect(exchange.error.code).toBe('tagLost');
    });

    it('does not apply the timeout of a completed exchange to the next one', async () => {
      const { connectToTag } = await setUpNfcTransport(platform);
      const connection = await connectToTag();
      await getOutcome(connection.transmitApdu(COMMAND_APDU, 100));
      await jest.advanceTimersByTimeAsync(200);

      const exchange = await getOutcome(connection.transmitApdu(COMMAND_APDU, 100));

      expect(exchange.status).toBe('fulfilled');
    });

    it('keeps the APDU out of the message of a runtime error', async () => {
      const { bridge, connectToTag } = await setUpNfcTransport(platform);
      const connection = await connectToTag();
      bridge.turboModule[platform === 'ios' ? 'sendCommandAPDUBytes' : 'transceive'] = (bytes) => {
        throw new TypeError(`Invalid argument ${bytes}`);
      };

      const exchange = await getOutcome(connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));

      expect(exchange.error.message).toBe('Key operation threw TypeError');
    });
  });

  describe('closeConnection', () => {
    it('rejects a pending exchange without waiting for its timeout', async () => {
      const { connectToTag } = await setUpNfcTransport(platform);
      const connection = await connectToTag(SILENT_TAG);
      const exchange = await getOutcome(connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));

      void connection.closeConnection();
      await jest.advanceTimersByTimeAsync(0);

      expect(exchange.error.code).toBe('cancelled');
    });

    it('resolves only after the native session has ended', async () => {
      const { connectToTag, phone } = await setUpNfcTransport(platform);
      const connection = await connectToTag(SILENT_TAG);
      await getOutcome(connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));

      const hasOpenSession = trackPromise(connection.closeConnection().then(phone.hasOpenSession));
      await jest.advanceTimersByTimeAsync(EXCHANGE_TIMEOUT_MS);

      expect(hasOpenSession.value).toBe(false);
    });

    it('keeps a closed connection from sending to the next key', async () => {
      const { connectToTag, phone } = await setUpNfcTransport(platform);
      const closedConnection = await connectToTag();
      await getOutcome(closedConnection.closeConnection());
      phone.removeTag();
      const processApdu = jest.fn();
      await connectToTag(createTag({ processApdu }));

      await getOutcome(closedConnection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));

      expect(processApdu).not.toHaveBeenCalled();
    });
  });
});
