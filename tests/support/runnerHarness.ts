import { decodeCommandApdu } from '@/dev/applet/commandApdu';
import { getCommandName } from '@/dev/applet/commandName';
import { FakeKey } from '@/dev/fakeKey';
import { SimulatedUsbReader } from '@/dev/simulatedUsbReader';
import { createDeleteOperation } from '@/oath/operations/deleteOperation';
import { createGenerateOperation } from '@/oath/operations/generateOperation';
import { createReadOperation } from '@/oath/operations/readOperation';
import { createSaveOperation } from '@/oath/operations/saveOperation';
import { OperationRunner } from '@/oath/runner/operationRunner';
import { createUsbReaderTransport } from '@/transports/reader/usbReaderTransport';

import { createApplet, createDraft, getKeyAccount } from './runnerAccounts';

/** The first second of a step, for periods of 15, 30 and 60 s. */
export const START_SECONDS = 1_893_456_000;
export const TRANSPORT_KINDS = ['nfc', 'reader'];
export const SUCCESS_DISPLAY_MS = 400;

/** With the default of 0, runs everything that does not wait for a timer. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Sets the phone's clock without running timers. */
export function setClockOffset(offsetSeconds) {
  jest.setSystemTime((START_SECONDS + offsetSeconds) * 1000);
}

export function getApduName(commandApdu) {
  return getCommandName(decodeCommandApdu(commandApdu));
}

/**
 * Creates a runner on fake timers, over the fake NFC key and over the real CCID transport with a
 * simulated reader. The key is present and answers at once. The system sheet shows state names.
 */
export function setUpRunner({
  transport = 'nfc',
  applet = createApplet('first'),
  keyOptions,
  readerModel,
} = {}) {
  jest.useFakeTimers({ now: START_SECONDS * 1000, doNotFake: ['nextTick'] });
  jest.clearAllTimers();

  const key = new FakeKey(applet, { presentDelayMs: 0, ...keyOptions });
  const reader = new SimulatedUsbReader(applet);
  reader.attachReader(readerModel);
  const lifecycle = { runPermissionRequest: (requestPermission) => requestPermission() };
  const runner = new OperationRunner(
    { nfc: key, reader: createUsbReaderTransport(reader, lifecycle) },
    (state) => state.errorCode ?? state.status,
  );
  const device = transport === 'nfc' ? key : reader;

  /** Returns an object whose `outcome` is undefined until the operation ends. */
  async function startOperation(operation) {
    const request = { outcome: undefined };
    runner.runOperation(operation, transport).then((outcome) => (request.outcome = outcome));
    await advanceTime();
    return request;
  }

  async function runAction(action) {
    action();
    await advanceTime();
  }

  return {
    applet,
    key,
    reader,
    runner,
    /** The stand-in of `transport`. */
    device,
    startOperation,
    startRead: () => startOperation(createReadOperation()),
    startGenerate: (credentialId) =>
      startOperation(createGenerateOperation(getKeyAccount(applet, credentialId), applet.keyId)),
    startDelete: (credentialId) =>
      startOperation(createDeleteOperation(getKeyAccount(applet, credentialId), applet.keyId)),
    startSave: (overrides) => startOperation(createSaveOperation(createDraft(overrides))),
    retryOperation: () => runAction(runner.retryOperation),
    cancelOperation: () => runAction(runner.cancelOperation),
    resetRunner: () => runAction(runner.resetRunner),
    confirmOverwrite: () => runAction(runner.confirmOverwrite),
    submitPassword: (password) => runAction(() => runner.submitPassword(password)),
    pressButton: () => runAction(() => applet.pressButton()),
    isConnected: () => key.isConnected || reader.isOpen,
    /** Returns the names of the commands since the previous call. */
    takeCommandNames: () => device.commandLog.splice(0).map(getApduName),
  };
}
