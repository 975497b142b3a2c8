import type { AppStateStatus } from 'react-native';

import type { AppLifecycle } from '@/types/appServices';
import { createListenerSet } from '@/utils/listenerSet';

/** Android can deliver a dialog's answer just before it resumes the app. */
const RESUME_GRACE_MS = 2_000;
const MAX_DIALOG_PAUSE_MS = 60_000;

/** The part of React Native's `AppState` that the lifecycle uses. */
export interface AppStateSource {
  currentState: AppStateStatus;
  addEventListener(type: 'change', listener: (state: AppStateStatus) => void): unknown;
}

/** `inactive` is not background: iOS reports it under the system NFC sheet and its own dialogs. */
export function createAppLifecycle(appState: AppStateSource): AppLifecycle {
  const listeners = createListenerSet<boolean>();
  const activeListeners = createListenerSet();
  let isActive = appState.currentState !== 'background' && appState.currentState !== 'inactive';
  let isInForeground = appState.currentState !== 'background';
  let pendingRequestCount = 0;
  /** Set during a pause that a permission dialog caused: the time by which it must end. */
  let pauseDeadlineMs: number | null = null;

  function setIsInForeground(newValue: boolean): void {
    if (newValue === isInForeground) return;
    isInForeground = newValue;
    listeners.notifyListeners(newValue);
  }

  appState.addEventListener('change', (state) => {
    if (state === 'background') {
      if (pendingRequestCount > 0) pauseDeadlineMs = Date.now() + MAX_DIALOG_PAUSE_MS;
      else setIsInForeground(false);
    } else if (state === 'active') {
      // Timers do not run during a pause, so a user who left from the dialog is noticed on return.
      if (pauseDeadlineMs !== null && Date.now() > pauseDeadlineMs) setIsInForeground(false);
      pauseDeadlineMs = null;
      setIsInForeground(true);
    }
    isActive = state === 'active';
    activeListeners.notifyListeners();
  });

  return {
    isInForeground: () => isInForeground,
    subscribeToForeground: listeners.subscribe,
    isActive: () => isActive,
    subscribeToActive: activeListeners.subscribe,
    async runPermissionRequest(requestPermission) {
      pendingRequestCount += 1;
      try {
        return await requestPermission();
      } finally {
        pendingRequestCount -= 1;
        if (pauseDeadlineMs !== null) {
          pauseDeadlineMs = Math.min(pauseDeadlineMs, Date.now() + RESUME_GRACE_MS);
        }
      }
    },
  };
}
