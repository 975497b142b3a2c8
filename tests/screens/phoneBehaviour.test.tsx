// Faults that only a phone's renderer or system UI would show.
import { screen } from '@testing-library/react-native';
import { FlatList, StyleSheet } from 'react-native';

import { advanceTime, fillField, pressAndTapKey, runAction } from '../support/renderApp';
import { renderCodes } from '../support/screenFlows';
import {
  createAccount,
  createNumberedAccounts,
  HOTP_ACCOUNT,
  TOTP_ACCOUNT,
} from '../support/screenKeys';

test('text that shrinks to fit has no fixed line height, which would never fit', async () => {
  await renderCodes([TOTP_ACCOUNT, HOTP_ACCOUNT, createAccount('Steam:alice')]);
  const fittedTexts = screen.root.findAll(
    (element) => element.type === 'Text' && element.props.adjustsFontSizeToFit,
  );
  const lineHeights = fittedTexts.map((text) => StyleSheet.flatten(text.props.style).lineHeight);
  expect(lineHeights).toEqual([undefined, undefined, undefined]);
});

test('a toast outlasts a system sheet that covers the app', async () => {
  const app = await renderCodes([HOTP_ACCOUNT]);
  await runAction(() => app.appState.setState('inactive'));
  await pressAndTapKey(/^Bank/);
  await advanceTime(4_000);
  await runAction(() => app.appState.setState('active'));
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a search shows its matches from the top', async () => {
  await renderCodes(createNumberedAccounts(20));
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  await fillField('Search accounts', 'service');
  expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: false });
});
