import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { useReducedMotion, withRepeat } from 'react-native-reanimated';

import {
  getButton,
  openDeleteDialog,
  pressButton,
  renderApp,
  runAction,
  waitUntilEnabled,
} from '../support/renderApp';
import {
  advanceToSecond,
  longPressButton,
  openFilledForm,
  pressAndroidBack,
  renderCodes,
  renderWithKey,
  submitPassword,
} from '../support/screenFlows';
import {
  calculateTotp,
  createAccount,
  createNumberedAccounts,
  HOTP_ACCOUNT,
  PASSWORD,
  TOTP_ACCOUNT,
  TOUCH_ACCOUNT,
} from '../support/screenKeys';
import {
  getAnnouncements,
  getField,
  getRow,
  getStyle,
  HOLD_KEY_TEXT,
  queryPrompt,
} from '../support/screenQueries';

const ACCOUNTS = [TOTP_ACCOUNT, TOUCH_ACCOUNT, HOTP_ACCOUNT, createAccount('Steam:alice')];

const OPEN_SCREEN_BY_NAME = {
  'first launch': () => renderWithKey(),
  'code list': () => renderCodes([...ACCOUNTS, ...createNumberedAccounts(4)]),
  'password prompt': () => renderCodes([], { appletOptions: { password: PASSWORD } }),
  async 'account menu'() {
    await renderCodes(ACCOUNTS);
    await longPressButton(/^GitHub/);
  },
  async 'delete dialog'() {
    await renderCodes(ACCOUNTS);
    await openDeleteDialog(/^GitHub/);
  },
  'method choice': () => renderApp({ initialUrl: '/add' }),
  scanner: () => renderApp({ initialUrl: '/add/scan' }),
  'link field': () => renderApp({ initialUrl: '/add/paste' }),
  'account form': () => renderApp({ initialUrl: '/add/manual' }),
  settings: () => renderApp({ initialUrl: '/settings' }),
  'theme picker': () => renderApp({ initialUrl: '/settings/theme' }),
};

/** The pressable views and text fields that a screen reader stops at. */
function getControls() {
  return screen.root.findAll(
    (element) =>
      typeof element.type === 'string' &&
      element.props.accessible !== false &&
      Boolean(element.props.onClick ?? element.props.onChangeText) &&
      !isHiddenFromAccessibility(element),
  );
}

describe('screen readers', () => {
  test.each(Object.keys(OPEN_SCREEN_BY_NAME))(
    'every control of the %s has a role and a label',
    async (screenName) => {
      await OPEN_SCREEN_BY_NAME[screenName]();
      const controls = getControls();
      expect(controls).not.toHaveLength(0);

      for (const control of controls) {
        const { role, accessibilityRole } = control.props;
        expect(control).toHaveAccessibleName();
        expect(role ?? accessibilityRole ?? control.type).toMatch(
          /^(button|radio|switch|searchbox|TextInput)$/,
        );
      }
    },
  );

  test('a code is read digit by digit', async () => {
    await renderCodes([TOTP_ACCOUNT]);
    const spelledCode = [...calculateTotp(TOTP_ACCOUNT)].join(' ');
    expect(getRow('GitHub')).toHaveAccessibleName(`GitHub, alice, ${spelledCode}`);
  });

  test('a touch row says that it requires touch', async () => {
    await renderCodes([TOUCH_ACCOUNT]);
    expect(getRow('AWS')).toHaveAccessibleName(/requires touch/);
  });

  test('the refresh buttons of two accounts of one issuer can be told apart', async () => {
    await renderCodes([HOTP_ACCOUNT, { ...HOTP_ACCOUNT, id: 'Bank:erin' }]);
    expect(getButton(/^Generate a new code.*erin/)).toBeOnTheScreen();
  });

  test('the last second of a ring is read in the singular', async () => {
    await renderCodes([TOTP_ACCOUNT]);
    await advanceToSecond(29);
    expect(screen.getByRole('timer')).toHaveAccessibleName('1 second left');
  });

  test('each state of the prompt is announced', async () => {
    await renderCodes([TOTP_ACCOUNT], { keyOptions: { exchangeDelayMs: 150 } });
    expect(getAnnouncements()).toEqual([HOLD_KEY_TEXT, 'Reading your key', 'Codes are ready']);
  });

  test('a wrong password is announced last, so that the title does not cut it off', async () => {
    await renderCodes([], { appletOptions: { password: PASSWORD } });
    await submitPassword('wrong');
    expect(getAnnouncements().at(-1)).toMatch(/Wrong password/);
  });

  test('a toast is announced', async () => {
    await renderCodes([TOTP_ACCOUNT]);
    await pressButton(/^GitHub/);
    expect(getAnnouncements().at(-1)).toMatch(/^Copied/);
  });

  test('a field error is announced', async () => {
    await renderWithKey();
    await openFilledForm({ secret: 'abc1' });
    await pressButton('Save');
    expect(getAnnouncements()).toContain('Secret is not valid Base32');
  });

  test.each([
    ['prompt', () => pressButton(/^Read key/)],
    ['menu', () => longPressButton(/^GitHub/)],
    ['dialog', () => openDeleteDialog(/^GitHub/)],
  ])('the screen is hidden for as long as the %s covers it', async (_name, openModal) => {
    await renderCodes([TOTP_ACCOUNT]);
    await openModal();
    expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull();

    await pressButton('Cancel');
    expect(getButton('Settings')).toBeOnTheScreen();
  });
});

describe('enlarged text', () => {
  const initialDimensions = { window: Dimensions.get('window'), screen: Dimensions.get('screen') };

  function getRowHeight(title) {
    let element = getRow(title);
    while (getStyle(element).height === undefined) element = element.parent;
    return getStyle(element).height;
  }

  afterEach(() => runAction(() => Dimensions.set(initialDimensions)));

  test.each([
    [1, 80],
    // The design's label line and code line, both doubled.
    [2, 2 * (20 + 36)],
  ])(
    'at a font scale of %i, every row state has one height of at least %i',
    async (fontScale, minHeight) => {
      Dimensions.set({ ...initialDimensions, window: { ...initialDimensions.window, fontScale } });
      await renderCodes(ACCOUNTS);
      const heights = ['AWS', 'Bank', 'GitHub', 'Steam'].map(getRowHeight);

      expect(new Set(heights).size).toBe(1);
      expect(heights[0]).toBeGreaterThanOrEqual(minHeight);
    },
  );
});

describe('motion', () => {
  afterEach(() => jest.mocked(useReducedMotion).mockReturnValue(false));

  test('the tap prompt is animated by default', async () => {
    await renderWithKey();
    expect(withRepeat).toHaveBeenCalled();
  });

  test('reduced motion starts no loop on Home or in the prompt', async () => {
    jest.mocked(useReducedMotion).mockReturnValue(true);
    await renderCodes([TOTP_ACCOUNT], { keyOptions: { exchangeDelayMs: 150 } });
    expect(withRepeat).not.toHaveBeenCalled();
  });
});

describe(Platform.select({ android: 'the back button', ios: 'the VoiceOver escape' }), () => {
  /** Goes back from the sheet or dialog that contains the button. */
  async function goBackFrom(buttonName) {
    if (Platform.OS === 'android') await pressAndroidBack();
    else {
      await waitUntilEnabled(buttonName);
      await runAction(() => fireEvent(getButton(buttonName), 'accessibilityEscape'));
    }
  }

  test('closes the prompt and stays on the form', async () => {
    await renderWithKey();
    await openFilledForm();
    await pressButton('Save');
    await goBackFrom('Cancel');

    expect(queryPrompt()).toBeNull();
    expect(getField('Issuer')).toHaveDisplayValue('Dropbox');
  });

  test.each([
    ['menu', longPressButton],
    ['delete dialog', openDeleteDialog],
  ])('closes the %s and stays in the app', async (_name, openModal) => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await renderCodes([TOTP_ACCOUNT]);
    await openModal(/^GitHub/);
    await goBackFrom('Cancel');

    expect(getRow('GitHub')).toBeOnTheScreen();
    expect(exitApp).not.toHaveBeenCalled();
  });

  test('closes the discard question and keeps the form', async () => {
    await renderWithKey();
    await openFilledForm();
    await pressButton('Back');
    await goBackFrom('Discard');
    expect(getField('Issuer')).toHaveDisplayValue('Dropbox');
  });

  if (Platform.OS === 'android') {
    test('asks before it drops a filled form', async () => {
      await renderWithKey();
      await openFilledForm();
      await pressAndroidBack();
      expect(screen.getByText('Discard this account?')).toBeOnTheScreen();
    });
  }
});
