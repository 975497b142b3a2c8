import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { DOUBLE_TAP_GUARD_MS } from '@/components/ui/GuardedButton';
import { ServicesProvider } from '@/contexts/ServicesContext';
import { createStandIns } from '@/dev/standIns/createStandIns';

import { setSystemColorScheme } from './systemColorScheme';

/** The first second of a step, for periods of 15, 30 and 60 s. */
export const START_SECONDS = 1_893_456_000;
/** Long enough for the key to present itself and for the prompt to show success and close. */
const TAP_DURATION_MS = 1_500;

export async function advanceTime(durationMs) {
  // Short steps let React commit between timers, as it does on a phone.
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 250) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(250, durationMs - elapsedMs)));
  }
}

/** Runs `action` outside React, such as a control of a stand-in, and applies its effects. */
export async function runAction(action) {
  await act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(0);
  });
}

/**
 * Renders the real routes on the stand-in services. `prepare` adjusts the stand-ins before the
 * first render.
 */
export async function renderApp({ applet, keyOptions, storedSettings, initialUrl, prepare } = {}) {
  const storedItems = new Map(storedSettings ? [['settings', JSON.stringify(storedSettings)]] : []);
  const storage = {
    getItem: async (key) => storedItems.get(key) ?? null,
    setItem: async (key, value) => void storedItems.set(key, value),
  };
  const clipboard = {
    text: '',
    getStringAsync: async () => clipboard.text,
    setStringAsync: async (text) => (clipboard.text = text),
  };
  jest.useFakeTimers({ now: START_SECONDS * 1000 });
  setSystemColorScheme('light');
  const standIns = createStandIns({ applet, keyOptions, storage, systemClipboard: clipboard });
  prepare?.(standIns);

  const view = renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesProvider services={standIns.services}>{children}</ServicesProvider>
    ),
  });
  await runAction(() => undefined);
  await runAction(() => undefined);
  return { ...standIns, view, storage, storedItems, clipboard };
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

/** A guarded button is disabled for a moment after it appears. */
export async function waitUntilEnabled(name) {
  if (getButton(name).props.accessibilityState?.disabled) await advanceTime(DOUBLE_TAP_GUARD_MS);
}

export async function pressButton(name) {
  await waitUntilEnabled(name);
  await runAction(() => fireEvent.press(getButton(name)));
}

export async function pressControl(role, name) {
  await runAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export async function fillField(label, text) {
  await runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Presses a button that opens the prompt, and waits until the key has answered. */
export async function pressAndTapKey(name) {
  await pressButton(name);
  await advanceTime(TAP_DURATION_MS);
}

export async function readKey() {
  await pressAndTapKey(/^Read key/);
}

export async function openAddMethod(method) {
  await runAction(() => fireEvent.press(screen.getAllByRole('button', { name: 'Add account' })[0]));
  await pressButton(method);
}

export async function openDeleteDialog(rowName) {
  await runAction(() => fireEvent(getButton(rowName), 'longPress'));
  await pressButton('Delete');
  await advanceTime(250);
}

export async function simulateBackgroundCycle(app) {
  await runAction(() => app.appState.setState('background'));
  await runAction(() => app.appState.setState('active'));
}
