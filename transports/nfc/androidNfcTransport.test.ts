import { createTag } from '@/tests/support/nfcManagerBridge';
import {
  COMMAND_APDU,
  EXCHANGE_TIMEOUT_MS,
  flushNativeCalls,
  getOutcome,
  setUpNfcTransport,
} from '@/tests/support/nfcManagerHarness';

describe('reader mode', () => {
  it('starts with NFC-A, NFC-B and no NDEF check', async () => {
    const { phone } = await setUpNfcTransport('android');

    expect(phone.getRegistration()).toMatchObject({
      isReaderModeEnabled: true,
      readerModeFlags: 0x83,
    });
  });

  it('starts on the first foreground event when no activity existed at creation', async () => {
    const { enterForeground, phone } = await setUpNfcTransport('android', { hasActivity: false });

    phone.createActivity();
    await enterForeground();

    expect(phone.getRegistration()).not.toBeNull();
  });

  it('is restored after activity destruction', async () => {
    const { connectToTag, enterForeground, phone } = await setUpNfcTransport('android');

    phone.destroyActivity();
    phone.createActivity();
    await enterForeground();

    expect(await connectToTag()).toBeDefined();
  });

  it('is restored when NFC is switched on', async () => {
    const { connectToTag, phone } = await setUpNfcTransport('android', { isNfcOn: false });

    phone.switchNfc('on');
    await flushNativeCalls();

    expect(await connectToTag()).toBeDefined();
  });

  it('stays on after a connection closes', async () => {
    const { connectToTag, phone } = await setUpNfcTransport('android');

    await getOutcome((await connectToTag()).closeConnection());
    await jest.advanceTimersByTimeAsync(2000);

    expect(phone.getRegistration()).not.toBeNull();
  });
});

describe('availability', () => {
  it('is "disabled" while NFC is off', async () => {
    const { transport } = await setUpNfcTransport('android', { isNfcOn: false });

    expect((await getOutcome(transport.getAvailability())).value).toBe('disabled');
  });

  it('follows the adapter while no activity exists', async () => {
    const { transport } = await setUpNfcTransport('android', { hasActivity: false });

    expect((await getOutcome(transport.getAvailability())).value).toBe('available');
  });

  it('notifies on a foreground event', async () => {
    const { enterForeground, transport } = await setUpNfcTransport('android');
    const listener = jest.fn();
    transport.subscribeToAvailability(listener);

    await enterForeground();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('notifies of an adapter change, also after activity destruction', async () => {
    const { enterForeground, phone, transport } = await setUpNfcTransport('android');
    phone.destroyActivity();
    phone.createActivity();
    await enterForeground();
    const listener = jest.fn();
    transport.subscribeToAvailability(listener);

    phone.switchNfc('off');
    await flushNativeCalls();

    expect(listener).toHaveBeenCalled();
  });

  it('stops notifying after unsubscribe', async () => {
    const { enterForeground, phone, transport } = await setUpNfcTransport('android');
    const listener = jest.fn();
    const unsubscribe = transport.subscribeToAvailability(listener);

    unsubscribe();
    phone.switchNfc('off');
    await enterForeground();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('key-presented event', () => {
  async function setUpListener() {
    const harness = await setUpNfcTransport('android');
    const listener = jest.fn();
    harness.transport.subscribeToKeyPresented(listener);
    return { ...harness, listener };
  }

  it('lets its listener connect to the presented key', async () => {
    const { listener, presentTag, transport } = await setUpListener();
    listener.mockImplementation(() => transport.openConnection(new AbortController().signal));

    await presentTag();

    expect((await getOutcome(listener.mock.results[0].value)).status).toBe('fulfilled');
  });

  it('is not sent while a connection is requested', async () => {
    const { listener, presentTag, requestConnection } = await setUpListener();
    await requestConnection();

    await presentTag();

    expect(listener).not.toHaveBeenCalled();
  });

  it('is not sent while a connection is open', async () => {
    const { connectToTag, listener, presentTag } = await setUpListener();
    await connectToTag();

    await presentTag();

    expect(listener).not.toHaveBeenCalled();
  });

  it('is sent again after the connection closes', async () => {
    const { connectToTag, listener, presentTag } = await setUpListener();
    await getOutcome((await connectToTag()).closeConnection());

    await presentTag();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is sent again after a request is aborted', async () => {
    const { listener, presentTag, requestConnection } = await setUpListener();
    (await requestConnection()).abort();
    await flushNativeCalls();

    await presentTag();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('is not sent for a tag without ISO-DEP', async () => {
    const { listener, presentTag } = await setUpListener();

    await presentTag(createTag({ supportsIsoDep: false }));

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('openConnection', () => {
  it('keeps waiting when the last discovered key has been removed', async () => {
    const { phone, presentTag, requestConnection } = await setUpNfcTransport('android');
    await presentTag();
    phone.removeTag();

    expect((await requestConnection()).status).toBe('pending');
  });

  it('reaches a key that arrives before JavaScript learns that connect failed', async () => {
    const { bridge, phone, requestConnection } = await setUpNfcTransport('android');
    bridge.runAfterNextCall('connect', () => phone.presentTag(createTag()));

    expect((await requestConnection()).status).toBe('fulfilled');
  });

  it('with requiresNewDiscovery waits until the key is presented again', async () => {
    const { presentTag, requestConnection } = await setUpNfcTransport('android');
    await presentTag();

    const request = await requestConnection({ requiresNewDiscovery: true });
    expect(request.status).toBe('pending');
    await presentTag();
    expect(request.status).toBe('fulfilled');
  });

  it('rejects with unsupportedKey for a tag without ISO-DEP', async () => {
    const { presentTag, requestConnection } = await setUpNfcTransport('android');
    const request = await requestConnection();

    await presentTag(createTag({ supportsIsoDep: false }));

    expect(request.error.code).toBe('unsupportedKey');
  });

  it('rejects with tagLost when the key leaves between discovery and connect', async () => {
    const { phone, requestConnection } = await setUpNfcTransport('android');
    const request = await requestConnection();

    phone.presentTag(createTag());
    phone.removeTag();
    await flushNativeCalls();

    expect(request.error.code).toBe('tagLost');
  });

  it('rejects with nfcDisabled while NFC is off', async () => {
    const { requestConnection } = await setUpNfcTransport('android', { isNfcOn: false });

    expect((await requestConnection()).error.code).toBe('nfcDisabled');
  });

  it('rejects with nfcDisabled when NFC is switched off during the wait', async () => {
    const { phone, requestConnection } = await setUpNfcTransport('android');
    const request = await requestConnection();

    phone.switchNfc('off');
    await flushNativeCalls();

    expect(request.error.code).toBe('nfcDisabled');
  });

  it('rejects with transportBusy when the native module holds another request', async () => {
    const { bridge, requestConnection } = await setUpNfcTransport('android');
    bridge.failNextCall('connect', 'You can only issue one request at a time');

    expect((await requestConnection()).error.code).toBe('transportBusy');
  });

  it('closes the tag when a call after connect fails', async () => {
    const { bridge, connectToTag, phone } = await setUpNfcTransport('android');
    bridge.failNextCall('getMaxTransceiveLength', 'java.lang.SecurityException');

    await connectToTag();

    expect(phone.hasOpenSession()).toBe(false);
  });

  it.each([
    [261, false],
    [65279, true],
  ])(
    'with maxTransceiveLength %i has supportsExtendedApdu %s',
    async (maxTransceiveLength, expected) => {
      const { connectToTag } = await setUpNfcTransport('android', { maxTransceiveLength });

      expect((await connectToTag()).supportsExtendedApdu).toBe(expected);
    },
  );
});

describe('transmitApdu', () => {
  it('sets the native timeout only when timeoutMs changes', async () => {
    const { bridge, connectToTag } = await setUpNfcTransport('android');
    const connection = await connectToTag();

    for (const timeoutMs of [5000, 5000, 20_000, 20_000, 5000]) {
      await getOutcome(connection.transmitApdu(COMMAND_APDU, timeoutMs));
    }

    expect(bridge.getCallArguments('setTimeout')).toEqual([[5000], [20_000], [5000]]);
  });

  it('sets the native timeout again on each connection', async () => {
    const { bridge, connectToTag, phone } = await setUpNfcTransport('android');

    for (let connectionIndex = 0; connectionIndex < 2; connectionIndex++) {
      const connection = await connectToTag();
      await getOutcome(connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));
      await getOutcome(connection.closeConnection());
      phone.removeTag();
    }

    expect(bridge.getCallArguments('setTimeout')).toHaveLength(2);
  });

  it.each([
    ['transceive', 'transceive fail', 'tagLost'],
    ['transceive', 'no tech request available', 'tagLost'],
    ['transceive', 'cancelled', 'cancelled'],
    ['setTimeout', 'java.lang.SecurityException: Tag is out of date', 'tagLost'],
    ['setTimeout', 'java.lang.NullPointerException', 'unexpected'],
  ])('maps %s error "%s" to %s', async (methodName, nativeError, expectedCode) => {
    const { bridge, connectToTag } = await setUpNfcTransport('android');
    const connection = await connectToTag();
    bridge.failNextCall(methodName, nativeError);

    const exchange = await getOutcome(connection.transmitApdu(COMMAND_APDU, EXCHANGE_TIMEOUT_MS));

    expect(exchange.error.code).toBe(expectedCode);
  });
});

describe('openSystemSettings', () => {
  it('opens the NFC settings', async () => {
    const { bridge, linking, transport } = await setUpNfcTransport('android');

    await getOutcome(transport.openSystemSettings());

    expect(bridge.getCallArguments('goToNfcSetting')).toHaveLength(1);
    expect(linking.sendIntent).not.toHaveBeenCalled();
  });

  it('opens the main settings when the phone has no NFC settings screen', async () => {
    const { linking, transport } = await setUpNfcTransport('android', { hasNfc: false });

    await getOutcome(transport.openSystemSettings());

    expect(linking.sendIntent).toHaveBeenCalledWith('android.settings.SETTINGS');
  });
});
