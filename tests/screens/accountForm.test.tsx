import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  advanceTime,
  fillField,
  getButton,
  simulateBackgroundCycle,
  openAddMethod,
  pressAndTapKey,
  pressButton,
  pressControl,
  runAction,
} from '../support/renderApp';
import {
  doublePressButton,
  fillAccountForm,
  openFilledForm,
  renderCodes,
  renderWithKey,
  submitPassword,
} from '../support/screenFlows';
import {
  calculateTotp,
  createAccount,
  createApplet,
  createNumberedAccounts,
  getStoredAccount,
  getStoredIds,
  NEW_ACCOUNT,
  PASSWORD,
  RFC_SECRET,
  RFC_SECRET_BASE32,
  TOTP_ACCOUNT,
} from '../support/screenKeys';
import {
  getField,
  getPromptTitle,
  getRowCode,
  UNLEARNED_INPUT_PROPS,
} from '../support/screenQueries';

/** A save sends SELECT, LIST, PUT and CALCULATE ALL. */
const LIST_INDEX = 1;
const PUT_INDEX = 2;
const CALCULATE_ALL_INDEX = 3;
/** Has the ID of `NEW_ACCOUNT` and another secret. */
const EXISTING_ACCOUNT = createAccount(NEW_ACCOUNT.id);
const FILLED_TEXTS = ['Dropbox', 'dave', RFC_SECRET_BASE32];
const WIPED_TEXTS = ['', '', ''];

async function openEmptyForm() {
  const app = await renderWithKey();
  await openAddMethod('Enter manually');
  return app;
}

async function renderFilledForm(accounts = [], appletOptions = {}) {
  const app = await renderWithKey(accounts, { appletOptions });
  await openFilledForm();
  return app;
}

function getFormTexts() {
  return ['Issuer', 'Account name', 'Secret'].map((label) => getField(label).props.value);
}

function getStoredSecret(applet) {
  return Buffer.from(getStoredAccount(applet, NEW_ACCOUNT.id).secret);
}

describe('fields', () => {
  test('the defaults are TOTP, 6 digits, SHA-1, 30 s and no touch', async () => {
    await openEmptyForm();
    for (const name of ['Type: TOTP', 'Digits: 6', 'Algorithm: SHA-1']) {
      expect(screen.getByRole('radio', { name })).toBeChecked();
    }
    expect(getField('Period')).toHaveDisplayValue('30');
    expect(screen.getByRole('switch', { name: 'Require touch' })).not.toBeChecked();
  });

  test('HOTP replaces the period with a counter of 0', async () => {
    await openEmptyForm();
    await pressControl('radio', 'Type: HOTP');

    expect(getField('Counter')).toHaveDisplayValue('0');
    expect(screen.queryByLabelText('Period')).toBeNull();
  });

  test('the secret is masked until it is shown', async () => {
    await openEmptyForm();
    expect(getField('Secret').props.secureTextEntry).toBe(true);
    await pressButton('Show secret');
    expect(getField('Secret').props.secureTextEntry).toBe(false);
  });

  test('a shown secret is kept from autocorrect, autofill and keyboard learning', async () => {
    await openEmptyForm();
    await pressButton('Show secret');
    expect(getField('Secret').props).toMatchObject(UNLEARNED_INPUT_PROPS);
  });

  test('the period and the counter use the number pad', async () => {
    await openEmptyForm();
    expect(getField('Period').props.keyboardType).toBe('number-pad');
    await pressControl('radio', 'Type: HOTP');
    expect(getField('Counter').props.keyboardType).toBe('number-pad');
  });

  test('Paste fills the secret', async () => {
    const app = await openEmptyForm();
    app.clipboard.text = RFC_SECRET_BASE32;
    await pressButton('Paste secret');
    expect(getField('Secret')).toHaveDisplayValue(RFC_SECRET_BASE32);
  });

  test('Paste reports an empty clipboard', async () => {
    await openEmptyForm();
    await pressButton('Paste secret');
    expect(screen.getByText('There is no text to paste')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test.each([
    ['Issuer', 'Drop:box', /Issuer cannot contain a colon/],
    ['Issuer', 'Steam', /Steam codes are not supported/],
    ['Account name', '', /Account name is missing/],
    ['Secret', '', /Secret is missing/],
    ['Secret', 'abc1', 'Secret is not valid Base32'],
    ['Secret', 'GEZDGNBV', /Secret is too short/],
    ['Period', '14', /Period must be .* 15 to 120/],
    ['Period', '121', /Period must be .* 15 to 120/],
  ])('%s "%s" is refused, and the key is never contacted', async (label, text, expectedMessage) => {
    const app = await renderFilledForm();
    await fillField(label, text);
    await pressAndTapKey('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(app.key.connectionCount).toBe(0);
  });

  test('a negative counter is refused', async () => {
    await renderFilledForm();
    await pressControl('radio', 'Type: HOTP');
    await fillField('Counter', '-1');
    await pressButton('Save');
    expect(screen.getByText(/Counter must be/)).toBeOnTheScreen();
  });

  test('no error is shown before the first Save', async () => {
    await openEmptyForm();
    await fillField('Secret', 'abc1');
    expect(screen.queryByText(/is missing|not valid/)).toBeNull();
  });

  test('an error disappears when its field is corrected', async () => {
    await renderFilledForm();
    await fillField('Secret', 'abc1');
    await pressButton('Save');
    await fillField('Secret', RFC_SECRET_BASE32);
    expect(screen.queryByText('Secret is not valid Base32')).toBeNull();
  });

  test('an invalid secret is revealed for correction', async () => {
    await openEmptyForm();
    await fillAccountForm({ secret: 'abc1' });
    await pressButton('Save');
    expect(getField('Secret')).toHaveProp('secureTextEntry', false);
  });

  test('an ID of 64 bytes in UTF-8 is saved', async () => {
    const app = await renderFilledForm();
    await fillField('Account name', 'é'.repeat(28));
    await pressAndTapKey('Save');
    expect(getStoredIds(app.applet)).toEqual([`Dropbox:${'é'.repeat(28)}`]);
  });

  test('an ID of 65 bytes in UTF-8 must be shortened', async () => {
    await renderFilledForm();
    await fillField('Account name', `${'é'.repeat(28)}a`);
    await pressButton('Save');
    expect(screen.getByText(/Shorten the issuer or account name/)).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('one tap saves the account and shows its code on Home', async () => {
    const app = await renderFilledForm();
    await pressControl('radio', 'Digits: 8');
    await pressControl('radio', 'Algorithm: SHA-512');
    await fillField('Period', '60');
    await pressAndTapKey('Save');

    const account = { ...NEW_ACCOUNT, digits: 8, algorithm: 'SHA512', period: 60 };
    expect(getRowCode('Dropbox')).toBe(calculateTotp(account));
    expect(app.key.connectionCount).toBe(1);
  });

  test('a double press on Save writes the secret once', async () => {
    const app = await renderFilledForm();
    await doublePressButton('Save');
    await advanceTime(3_000);

    expect(getStoredSecret(app.applet)).toEqual(RFC_SECRET);
    expect(app.key.connectionCount).toBe(1);
  });

  test('Home scrolls to the saved account', async () => {
    const scrollToIndex = jest.spyOn(FlatList.prototype, 'scrollToIndex');
    await renderWithKey(createNumberedAccounts(20));
    await openFilledForm({ issuer: 'Zoom' });
    await pressAndTapKey('Save');
    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index: 20 }));
  });

  test('an earlier search does not hide the saved account', async () => {
    await renderCodes(createNumberedAccounts(8));
    await fillField('Search accounts', 'service');
    await openFilledForm();
    await pressAndTapKey('Save');
    expect(getRowCode('Dropbox')).toBe(calculateTotp(NEW_ACCOUNT));
  });

  test('a locked key asks for its password, then saves', async () => {
    const app = await renderFilledForm([], { password: PASSWORD });
    await pressAndTapKey('Save');
    await submitPassword(PASSWORD);
    expect(getStoredSecret(app.applet)).toEqual(RFC_SECRET);
  });

  test('a full key is reported in the prompt, then on the form', async () => {
    await renderFilledForm([TOTP_ACCOUNT], { capacity: 1 });
    await pressAndTapKey('Save');
    expect(getPromptTitle()).toBe('Key storage full. Delete an account first.');

    await pressAndTapKey('Close');
    expect(screen.getByText('Key storage full. Delete an account first.')).toBeOnTheScreen();
  });

  test.each([
    ['switch', 'Require touch', 'This key cannot require touch'],
    ['radio', 'Algorithm: SHA-512', 'This key has no SHA-512'],
  ])('old firmware refuses the %s "%s"', async (role, name, expectedTitle) => {
    const app = await renderFilledForm([], { firmwareVersion: [4, 2, 0] });
    await pressControl(role, name);
    await pressAndTapKey('Save');

    expect(getPromptTitle()).toBe(expectedTitle);
    expect(getStoredIds(app.applet)).toEqual([]);
  });

  test.each(['before', 'after'])(
    '"Try again" saves without an overwrite question when the tag was lost %s PUT',
    async (timing) => {
      const app = await renderFilledForm();
      app.key.loseTagAt({ exchangeIndex: PUT_INDEX, timing });
      await pressAndTapKey('Save');
      await pressAndTapKey('Try again');
      expect(getRowCode('Dropbox')).toBe(calculateTotp(NEW_ACCOUNT));
    },
  );

  test('the account is "Saved" when only the read after PUT fails', async () => {
    const app = await renderFilledForm();
    app.key.loseTagAt({ exchangeIndex: CALCULATE_ALL_INDEX, timing: 'before' });
    await pressAndTapKey('Save');

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(app.view.getPathname()).toBe('/');
  });
});

describe('overwriting', () => {
  test('a confirmed overwrite replaces the secret', async () => {
    await renderFilledForm([EXISTING_ACCOUNT]);
    await pressAndTapKey('Save');
    expect(getPromptTitle()).toBe('Replace Dropbox?');

    await pressAndTapKey('Replace');
    expect(getRowCode('Dropbox')).toBe(calculateTotp(NEW_ACCOUNT));
  });

  test('a declined overwrite keeps the stored secret and the form', async () => {
    const app = await renderFilledForm([EXISTING_ACCOUNT]);
    await pressAndTapKey('Save');
    await pressAndTapKey('Cancel');

    expect(getStoredSecret(app.applet)).toEqual(EXISTING_ACCOUNT.secret);
    expect(getFormTexts()).toEqual(FILLED_TEXTS);
  });

  test('a press that lands as the question appears replaces nothing', async () => {
    const app = await renderFilledForm([EXISTING_ACCOUNT]);
    await runAction(() => app.key.presentKey());
    await pressButton('Save');
    await runAction(() => fireEvent.press(getButton('Replace')));
    await advanceTime(2_000);

    expect(getStoredSecret(app.applet)).toEqual(EXISTING_ACCOUNT.secret);
  });

  test('a confirmation does not hold for another key', async () => {
    const app = await renderFilledForm([EXISTING_ACCOUNT]);
    await pressAndTapKey('Save');
    const otherApplet = createApplet([EXISTING_ACCOUNT]);
    app.setApplet(otherApplet);
    await pressAndTapKey('Replace');

    expect(getPromptTitle()).toBe('Replace Dropbox?');
    expect(getStoredSecret(otherApplet)).toEqual(EXISTING_ACCOUNT.secret);
  });

  test('a code generated from the replaced secret is dropped', async () => {
    await renderCodes([{ ...EXISTING_ACCOUNT, type: 'hotp' }]);
    await pressAndTapKey(/^Dropbox/);
    await openFilledForm();
    await pressControl('radio', 'Type: HOTP');
    await pressAndTapKey('Save');
    await pressAndTapKey('Replace');
    expect(getRowCode('Dropbox')).toBeNull();
  });
});

describe('the form is wiped', () => {
  test('after a successful save', async () => {
    await renderFilledForm();
    await pressAndTapKey('Save');
    await openAddMethod('Enter manually');
    expect(getFormTexts()).toEqual(WIPED_TEXTS);
  });

  test('after the key refused PUT', async () => {
    await renderFilledForm([TOTP_ACCOUNT], { capacity: 1 });
    await pressAndTapKey('Save');
    await pressButton('Close');
    expect(getFormTexts()).toEqual(WIPED_TEXTS);
  });

  test('with an explanation when a save is cancelled after PUT', async () => {
    const app = await renderFilledForm();
    app.key.loseTagAt({ exchangeIndex: PUT_INDEX, timing: 'after' });
    await pressAndTapKey('Save');
    await pressButton('Cancel');

    expect(getFormTexts()).toEqual(WIPED_TEXTS);
    expect(screen.getByText('The save was interrupted')).toBeOnTheScreen();
  });

  test('with an explanation by the background', async () => {
    const app = await renderFilledForm();
    await simulateBackgroundCycle(app);

    expect(getFormTexts()).toEqual(WIPED_TEXTS);
    expect(screen.getByText('Cleared for your safety')).toBeOnTheScreen();
  });

  test('and its secret masked again by each visit to the background', async () => {
    const app = await renderFilledForm();
    await simulateBackgroundCycle(app);
    await fillAccountForm();
    await pressButton('Show secret');
    await simulateBackgroundCycle(app);
    expect(getField('Secret').props.secureTextEntry).toBe(true);
  });
});

describe('the form is kept', () => {
  test('when the prompt is cancelled before a key arrives', async () => {
    await renderFilledForm();
    await pressButton('Save');
    await pressButton('Cancel');
    expect(getFormTexts()).toEqual(FILLED_TEXTS);
  });

  test('with the error when the tag was lost before PUT', async () => {
    const app = await renderFilledForm();
    app.key.loseTagAt({ exchangeIndex: LIST_INDEX, timing: 'after' });
    await pressAndTapKey('Save');
    await pressButton('Cancel');

    expect(getFormTexts()).toEqual(FILLED_TEXTS);
    expect(screen.getByText('Key moved too soon, try again')).toBeOnTheScreen();
  });

  test('after a timeout, and a second Save writes the same secret', async () => {
    const app = await renderFilledForm();
    app.key.setAutoPresent(false);
    await pressButton('Save');
    await advanceTime(30_000);
    await pressButton('Cancel');
    app.key.setAutoPresent(true);
    await pressAndTapKey('Save');
    expect(getStoredSecret(app.applet)).toEqual(RFC_SECRET);
  });

  test('while the app is only inactive', async () => {
    const app = await renderFilledForm();
    await runAction(() => app.appState.setState('inactive'));
    await runAction(() => app.appState.setState('active'));
    expect(getFormTexts()).toEqual(FILLED_TEXTS);
  });
});

describe('going back', () => {
  test('an empty form closes without a question', async () => {
    const app = await openEmptyForm();
    await pressButton('Back');
    expect(app.view.getPathname()).toBe('/add');
  });

  test('"Keep editing" keeps what was entered', async () => {
    await renderFilledForm();
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(getFormTexts()).toEqual(FILLED_TEXTS);
  });

  test('a double press on "Discard" leaves only the form', async () => {
    const app = await renderFilledForm();
    await pressButton('Back');
    await doublePressButton('Discard');
    expect(app.view.getPathname()).toBe('/add');
  });

  test('"Discard" drops what was entered', async () => {
    await renderFilledForm();
    await pressButton('Back');
    await pressButton('Discard');
    await pressButton('Enter manually');
    expect(getFormTexts()).toEqual(WIPED_TEXTS);
  });
});
