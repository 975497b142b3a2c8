import type { NativeBridge, NativeCallback, NativeTag } from './nfcManagerBridge';

const DEFAULT_TIMEOUT_MS = 618;
const NO_ACTIVITY_ERROR = 'fail to get current activity';

/** The behavior of NfcManager.java in react-native-nfc-manager 4.3.0, and the phone around it. */
export function createAndroidPhone(
  bridge: NativeBridge,
  { hasNfc = true, isNfcOn = true, hasActivity = true, maxTransceiveLength = 65279 } = {},
) {
  let hasStateReceiver = false;
  let registration: Record<string, unknown> | null = null;
  let tagInField: NativeTag | null = null;
  let lastDiscoveredTag: NativeTag | null = null;
  let connection: { tag: NativeTag; timeoutMs: number } | null = null;

  function requireConnection(method: (...args: any[]) => unknown) {
    return (...args) => (connection ? method(...args) : args.at(-1)('no tech request available'));
  }

  bridge.defineMethods({
    start(callback: NativeCallback) {
      if (!hasNfc) return callback('no nfc support');
      if (!hasActivity) return callback(NO_ACTIVITY_ERROR);
      hasStateReceiver = true;
      callback();
    },
    isSupported: (_tech, callback: NativeCallback) =>
      hasActivity ? callback(null, hasNfc) : callback(NO_ACTIVITY_ERROR),
    isEnabled: (callback: NativeCallback) => callback(null, hasNfc && isNfcOn),
    goToNfcSetting: (callback: NativeCallback) =>
      hasActivity ? callback(null, hasNfc) : callback(NO_ACTIVITY_ERROR),
    registerTagEvent(options, callback: NativeCallback) {
      registration = options;
      callback();
    },
    connect(_techs, callback: NativeCallback) {
      if (connection) return callback('You can only issue one request at a time');
      if (!lastDiscoveredTag) return callback('no reference available');
      if (lastDiscoveredTag !== tagInField || !tagInField.supportsIsoDep) {
        return callback('unsupported tag api');
      }
      connection = { tag: tagInField, timeoutMs: DEFAULT_TIMEOUT_MS };
      callback(null, null);
    },
    cancelTechnologyRequest(callback: NativeCallback) {
      connection = null;
      callback();
    },
    getMaxTransceiveLength: requireConnection((callback) => callback(null, maxTransceiveLength)),
    setTimeout: requireConnection((timeoutMs, callback) => {
      connection.timeoutMs = timeoutMs;
      callback();
    }),
    transceive: requireConnection(async (commandApdu, callback) => {
      const { tag, timeoutMs } = connection;
      if (tag !== tagInField) return callback('transceive fail');
      const responseApdu = tag.processApdu(commandApdu);
      if (responseApdu) return callback(null, responseApdu);
      await new Promise((resolve) => setTimeout(resolve, timeoutMs));
      callback('transceive fail');
    }),
  });

  return {
    getRegistration: () => registration,
    hasOpenSession: () => connection !== null,
    presentTag(tag: NativeTag) {
      tagInField = tag;
      if (isNfcOn && registration?.isReaderModeEnabled) {
        lastDiscoveredTag = tag;
        const isoDepTypes = tag.supportsIsoDep ? ['android.nfc.tech.IsoDep'] : [];
        bridge.emitEvent('onDiscoverTag', { techTypes: [...isoDepTypes, 'android.nfc.tech.NfcA'] });
      }
    },
    removeTag() {
      tagInField = null;
    },
    /** Assumes the worse case, in which reader mode does not survive the switch. */
    switchNfc(state: 'on' | 'off') {
      isNfcOn = state === 'on';
      registration = null;
      tagInField = null;
      if (hasStateReceiver) {
        bridge.emitEvent('onStateChanged', { state: `turning_${state}` });
        bridge.emitEvent('onStateChanged', { state });
      }
    },
    destroyActivity() {
      hasActivity = false;
      hasStateReceiver = false;
      registration = null;
      lastDiscoveredTag = null;
      connection = null;
    },
    createActivity() {
      hasActivity = true;
    },
  };
}
