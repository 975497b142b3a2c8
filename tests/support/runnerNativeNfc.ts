import { flushNativeCalls, setUpNfcTransport, trackPromise } from './nfcManagerHarness';
import { createApplet, createDraft, getKeyAccount } from './runnerAccounts';

const NATIVE_TRANSCEIVE_METHODS = { android: 'transceive', ios: 'sendCommandAPDUBytes' };

/** A native tag answers synchronously, so the applet computes each response before the call. */
function createAppletTag(turboModule, methodName, applet) {
  const callNativeMethod = turboModule[methodName];
  let responseApdu;
  turboModule[methodName] = async (commandApdu, callback) => {
    responseApdu = [...(await applet.processApdu(Uint8Array.from(commandApdu)))];
    callNativeMethod(commandApdu, callback);
  };
  return { supportsIsoDep: true, processApdu: () => responseApdu };
}

/** Creates a runner over a real NFC transport, with the app's own system sheet text. */
export async function setUpNativeRunner(platform, appletOptions) {
  const { bridge, phone, transport } = await setUpNfcTransport(platform);
  // Loaded from the transport's new module registry, so that both share one KeyError class.
  const { getSystemSheetText } = jest.requireActual('@/components/prompt/promptText');
  const { createDeleteOperation } = jest.requireActual('@/oath/operations/deleteOperation');
  const { createGenerateOperation } = jest.requireActual('@/oath/operations/generateOperation');
  const { createReadOperation } = jest.requireActual('@/oath/operations/readOperation');
  const { createSaveOperation } = jest.requireActual('@/oath/operations/saveOperation');
  const { OperationRunner } = jest.requireActual('@/oath/runner/operationRunner');

  const runner = new OperationRunner({ nfc: transport }, getSystemSheetText);
  const applet = createApplet('first', { touchMode: 'nfcTap', ...appletOptions });
  const tag = createAppletTag(bridge.turboModule, NATIVE_TRANSCEIVE_METHODS[platform], applet);

  /** Returns the tracked promise of the outcome. */
  async function startOperation(operation) {
    const request = trackPromise(runner.runOperation(operation, 'nfc'));
    await flushNativeCalls();
    return request;
  }

  return {
    applet,
    phone,
    runner,
    startRead: () => startOperation(createReadOperation()),
    startGenerate: (credentialId) =>
      startOperation(createGenerateOperation(getKeyAccount(applet, credentialId), applet.keyId)),
    startDelete: (credentialId) =>
      startOperation(createDeleteOperation(getKeyAccount(applet, credentialId), applet.keyId)),
    startSave: () => startOperation(createSaveOperation(createDraft())),
    async presentKey() {
      applet.powerOn();
      phone.presentTag(tag);
      await flushNativeCalls();
    },
    runAfterNextExchange: (hook) =>
      bridge.runAfterNextCall(NATIVE_TRANSCEIVE_METHODS[platform], hook),
  };
}
