// Sequences of user actions that several screen tests start with.
import { fireEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  advanceTime,
  fillField,
  getButton,
  openAddMethod,
  openDeleteDialog,
  pressAndTapKey,
  readKey,
  renderApp,
  runAction,
  START_SECONDS,
  waitUntilEnabled,
} from './renderApp';
import { createApplet, RFC_SECRET_BASE32 } from './screenKeys';

/** The time that the prompt takes to show success and close. */
export const PROMPT_CLOSE_MS = 750;

export async function renderWithKey(accounts = [], { appletOptions, ...appOptions } = {}) {
  const applet = createApplet(accounts, appletOptions);
  return { ...(await renderApp({ applet, ...appOptions })), applet };
}

export async function renderCodes(accounts, options = {}) {
  const app = await renderWithKey(accounts, options);
  await readKey();
  return app;
}

export async function fillAccountForm({
  issuer = 'Dropbox',
  name = 'dave',
  secret = RFC_SECRET_BASE32,
} = {}) {
  await fillField('Issuer', issuer);
  await fillField('Account name', name);
  await fillField('Secret', secret);
}

/** Opens manual entry and types `NEW_ACCOUNT`, or `values` in its place. */
export async function openFilledForm(values = {}) {
  await openAddMethod('Enter manually');
  await fillAccountForm(values);
}

export async function showQrCode(app, text) {
  await runAction(() => app.camera.showCode(text));
}

export async function submitPassword(password) {
  await fillField('Password', password);
  await pressAndTapKey('Unlock');
}

export async function deleteAccount(rowName) {
  await openDeleteDialog(rowName);
  await pressAndTapKey('Delete');
}

export async function longPressButton(name) {
  await runAction(() => fireEvent(getButton(name), 'longPress'));
}

/** Both presses land before the next render. */
export async function doublePressButton(name) {
  await waitUntilEnabled(name);
  const button = getButton(name);
  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export async function pressKeyButton(app) {
  await runAction(() => app.key.pressButton());
  await advanceTime(PROMPT_CLOSE_MS);
}

export async function presentKey(app) {
  await runAction(() => app.key.presentKey());
  await advanceTime(PROMPT_CLOSE_MS);
}

export async function pressAndroidBack() {
  await runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Lets time pass until `offsetSeconds` after `START_SECONDS`. */
export async function advanceToSecond(offsetSeconds) {
  await advanceTime((START_SECONDS + offsetSeconds) * 1000 - Date.now());
}
