import type { NativeBridge, NativeCallback, NativeTag } from './nfcManagerBridge';

export const IOS_ERRORS = {
  tagConnectionLost: 'NFCError:100',
  sessionInvalidated: 'NFCError:103',
  userCancel: 'NFCError:200',
  timeout: 'NFCError:201',
  systemBusy: 'NFCError:203',
};

interface Session {
  sheet: { text?: string; status: 'open' | 'success' | 'error' | 'dismissed' };
  connectedTag?: NativeTag;
  requestCallback?: NativeCallback;
  commandCallback?: NativeCallback;
  invalidationCallback?: NativeCallback;
}

/**
 * The behavior of RNNfcManager.swift in react-native-nfc-manager 4.3.0, and the phone around it.
 * Core NFC's part is an assumption: the two durations, and error 103 for an interrupted command.
 */
export function createIosPhone(
  bridge: NativeBridge,
  { hasNfc = true, invalidationDelayMs = 10, busyDurationMs = 0 } = {},
) {
  let session: Session | null = null;
  let lastSheet: Session['sheet'] | null = null;
  let tagInField: NativeTag | null = null;
  let busyUntilMs = 0;

  function reportInvalidation(nativeError: string) {
    const { commandCallback, requestCallback, invalidationCallback } = session;
    session = null;
    commandCallback?.(IOS_ERRORS.sessionInvalidated);
    requestCallback?.(nativeError);
    invalidationCallback?.();
    bridge.emitEvent('onSessionClosed', { error: nativeError });
  }

  function invalidateSession(sheet: Session['sheet'], callback: NativeCallback) {
    if (!session) return callback('No active session');
    if (session.invalidationCallback) return callback('Duplicated registration');
    session.invalidationCallback = callback;
    Object.assign(session.sheet, sheet);
    setTimeout(() => {
      busyUntilMs = Date.now() + busyDurationMs;
      reportInvalidation(IOS_ERRORS.userCancel);
    }, invalidationDelayMs);
  }

  function connectToTagInField() {
    if (session?.requestCallback && !session.invalidationCallback && tagInField?.supportsIsoDep) {
      session.connectedTag = tagInField;
      session.requestCallback(null, 'IsoDep');
      session.requestCallback = undefined;
    }
  }

  bridge.defineMethods({
    isSupported: (_tech, callback: NativeCallback) => callback(null, hasNfc),
    requestTechnology(_techs, options, callback: NativeCallback) {
      if (session) return callback('Duplicated registration');
      session = {
        sheet: { text: options.alertMessage, status: 'open' },
        requestCallback: callback,
      };
      if (Date.now() < busyUntilMs) return reportInvalidation(IOS_ERRORS.systemBusy);
      lastSheet = session.sheet;
      connectToTagInField();
    },
    sendCommandAPDUBytes(commandApdu, callback: NativeCallback) {
      if (!session) return callback('Not even registered');
      if (!session.connectedTag) return callback('Not connected');
      if (session.connectedTag !== tagInField) return callback(IOS_ERRORS.tagConnectionLost);
      const responseApdu = tagInField.processApdu(commandApdu);
      if (responseApdu) {
        callback(null, responseApdu.slice(0, -2), ...responseApdu.slice(-2));
      } else {
        session.commandCallback = callback;
      }
    },
    setAlertMessage(text, callback: NativeCallback) {
      if (!session) return callback('Not even registered');
      session.sheet.text = text;
      callback();
    },
    invalidateSession: (callback) => invalidateSession({ status: 'success' }, callback),
    invalidateSessionWithError: (text, callback) =>
      invalidateSession({ text, status: 'error' }, callback),
  });

  return {
    getLastSheet: () => lastSheet,
    hasOpenSession: () => session !== null,
    presentTag(tag: NativeTag) {
      tagInField = tag;
      connectToTagInField();
    },
    removeTag() {
      tagInField = null;
    },
    /** The user or the system ends the session. */
    dismissSheet(nativeError: string) {
      session.sheet.status = 'dismissed';
      reportInvalidation(nativeError);
    },
  };
}
