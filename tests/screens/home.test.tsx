import { screen, within } from '@testing-library/react-native';

import {
  advanceTime,
  fillField,
  simulateBackgroundCycle,
  openDeleteDialog,
  pressAndTapKey,
  pressButton,
  readKey,
  runAction,
  START_SECONDS,
} from '../support/renderApp';
import {
  advanceToSecond,
  deleteAccount,
  presentKey,
  renderCodes,
  renderWithKey,
} from '../support/screenFlows';
import {
  calculateTotp,
  createAccount,
  createApplet,
  createNumberedAccounts,
  getStoredAccount,
  HOTP_ACCOUNT,
  OTHER_TOTP_ACCOUNT,
  RFC_HOTP_CODES,
  TOTP_ACCOUNT,
  TOUCH_ACCOUNT,
} from '../support/screenKeys';
import {
  getField,
  getRow,
  getRowCode,
  getRowTitles,
  INCLUDE_HIDDEN,
} from '../support/screenQueries';

const MINUTE_MS = 60_000;
const ACCENT_COLOR = '#1C16B4';
const WARNING_COLOR = '#A8420A';
const EXPIRED_TEXT_COLOR = '#696C82';

describe('without accounts', () => {
  test('a first launch shows the tap prompt', async () => {
    await renderWithKey();
    expect(screen.getByText('No key read yet')).toBeOnTheScreen();
    expect(screen.getByText('Tap your key')).toBeOnTheScreen();
  });

  test('an empty key says how to add an account', async () => {
    await renderCodes([]);
    expect(screen.getByText('This key has no accounts yet. Tap + to add one.')).toBeOnTheScreen();
  });

  test('the tap prompt returns once NFC is turned on', async () => {
    const app = await renderWithKey([], { prepare: ({ key }) => key.setAvailability('disabled') });
    await runAction(() => app.key.setAvailability('available'));
    expect(screen.getByText('Tap your key')).toBeOnTheScreen();
  });

  test('a phone without NFC asks for a card reader', async () => {
    await renderWithKey([], { prepare: ({ key }) => key.setAvailability('absent') });
    expect(screen.getByText('This phone has no NFC. Attach a card reader.')).toBeOnTheScreen();
  });

  test('a settings page that cannot be opened is reported', async () => {
    const app = await renderWithKey([], { prepare: ({ key }) => key.setAvailability('disabled') });
    jest.spyOn(app.key, 'openSystemSettings').mockRejectedValue(new Error('No such activity'));
    await pressButton('Open NFC settings');
    expect(screen.getByText('Could not open settings')).toBeOnTheScreen();
  });
});

describe('rows', () => {
  test('a TOTP row shows its issuer, name, code and remaining seconds', async () => {
    await renderCodes([TOTP_ACCOUNT]);
    await advanceToSecond(9);

    expect(within(getRow('GitHub')).getByText('GitHub')).toBeOnTheScreen();
    expect(within(getRow('GitHub')).getByText('alice')).toBeOnTheScreen();
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
    expect(screen.getByText('21', INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  test.each([
    [6, 3, 3],
    [7, 3, 4],
    [8, 4, 4],
  ])('%i digits are grouped %i+%i', async (digits, firstLength, secondLength) => {
    const account = { ...TOTP_ACCOUNT, digits };
    await renderCodes([account]);
    const code = calculateTotp(account);
    const groupedCode = `${code.slice(0, firstLength)} ${code.slice(-secondLength)}`;
    expect(screen.getByText(groupedCode)).toBeOnTheScreen();
  });

  test('each period has its own time step', async () => {
    const shortAccount = createAccount('15/VPN:alice', { period: 15 });
    const longAccount = createAccount('60/Portal:alice', { period: 60 });
    await renderCodes([shortAccount, longAccount]);
    expect(getRowCode('VPN')).toBe(calculateTotp(shortAccount));

    await advanceToSecond(15);
    expect(getRowCode('VPN')).toBeNull();
    expect(getRowCode('Portal')).toBe(calculateTotp(longAccount));
  });

  test('a code takes the warning color for its last 5 s', async () => {
    await renderCodes([TOTP_ACCOUNT]);
    await advanceToSecond(24);
    expect(screen.getByText(/^\d{3} \d{3}$/)).toHaveStyle({ color: ACCENT_COLOR });
    await advanceToSecond(25);
    expect(screen.getByText(/^\d{3} \d{3}$/)).toHaveStyle({ color: WARNING_COLOR });
  });

  test('an expired row greys out and shows no code', async () => {
    await renderCodes([TOTP_ACCOUNT]);
    await advanceToSecond(30);

    expect(screen.getByText('Tap key to refresh')).toHaveStyle({ color: EXPIRED_TEXT_COLOR });
    expect(getRowCode('GitHub')).toBeNull();
  });

  test('pressing an expired row reads the key again', async () => {
    await renderCodes([TOTP_ACCOUNT]);
    await advanceToSecond(30);
    await pressAndTapKey(/^GitHub/);
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
  });

  test('a read leaves an HOTP row without a code and its counter unchanged', async () => {
    const app = await renderCodes([HOTP_ACCOUNT]);
    expect(within(getRow('Bank')).getByText('Tap to generate')).toBeOnTheScreen();
    expect(getStoredAccount(app.applet, HOTP_ACCOUNT.id).counter).toBe(0);
  });

  test('a Steam row explains why it has no code', async () => {
    await renderCodes([createAccount('Steam:alice')]);
    expect(within(getRow('Steam')).getByText('Steam codes are not supported')).toBeOnTheScreen();
    expect(getRowCode('Steam')).toBeNull();
  });

  test('rows are sorted by issuer, then name, with a lone name in place of the issuer', async () => {
    const ids = ['Zoom:amy', 'GitHub:zoe', 'router', 'aws:amy', 'GitHub:bob'];
    await renderCodes(ids.map((id) => createAccount(id)));

    expect(getRowTitles()).toEqual(['aws', 'GitHub', 'GitHub', 'router', 'Zoom']);
    const names = screen.getAllByText(/^(bob|zoe)$/).map((text) => text.props.children);
    expect(names).toEqual(['bob', 'zoe']);
  });

  test('control and direction-override characters in a name are not rendered', async () => {
    await renderCodes([createAccount('Example:alice\u202Emoc\nsecond line')]);
    expect(within(getRow('Example')).getByText(/^alice/).props.children).toBe(
      'alicemoc second line',
    );
  });

  test('reading another key replaces the list', async () => {
    const app = await renderCodes([TOTP_ACCOUNT]);
    app.setApplet(createApplet([OTHER_TOTP_ACCOUNT]));
    await readKey();
    expect(getRowTitles()).toEqual(['Slack']);
  });
});

describe('time steps', () => {
  test('the step is taken when the key connects, not when the prompt opens', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    app.key.setAutoPresent(false);
    await advanceToSecond(20);
    await pressButton('Read key');
    await advanceToSecond(32);
    await presentKey(app);

    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT, START_SECONDS + 30));
  });

  test('a read late in a step rolls over to the next code without another tap', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    await advanceToSecond(26);
    await readKey();
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT, START_SECONDS));

    await advanceToSecond(30);
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT, START_SECONDS + 30));
    expect(app.key.connectionCount).toBe(1);
  });

  describe.each([
    ['forward', 10 * MINUTE_MS],
    ['back', -10 * MINUTE_MS],
  ])('after the clock jumps %s', (_direction, offsetMs) => {
    test('the code disappears within a second', async () => {
      await renderCodes([TOTP_ACCOUNT]);
      jest.setSystemTime(Date.now() + offsetMs);
      await advanceTime(1_000);
      expect(getRowCode('GitHub')).toBeNull();
    });

    test('a press before the next tick does not copy the outdated code', async () => {
      const app = await renderCodes([TOTP_ACCOUNT]);
      jest.setSystemTime(Date.now() + offsetMs);
      await pressButton(/^GitHub/);
      expect(app.clipboard.text).toBe('');
    });
  });
});

describe('generated codes', () => {
  test('a generated code is copied at once', async () => {
    const app = await renderCodes([HOTP_ACCOUNT]);
    await pressAndTapKey(/^Bank/);
    expect(app.clipboard.text).toBe(RFC_HOTP_CODES[0]);
  });

  test('a generated code survives a read of the same key', async () => {
    await renderCodes([HOTP_ACCOUNT]);
    await pressAndTapKey(/^Bank/);
    await readKey();
    expect(getRowCode('Bank')).toBe(RFC_HOTP_CODES[0]);
  });

  test('a generated code does not carry over to the same account on another key', async () => {
    const app = await renderCodes([HOTP_ACCOUNT]);
    await pressAndTapKey(/^Bank/);
    app.setApplet(createApplet([HOTP_ACCOUNT]));
    await readKey();
    expect(getRowCode('Bank')).toBeNull();
  });

  test('a touch row returns to "Tap to generate" when its code expires', async () => {
    await renderCodes([TOUCH_ACCOUNT], { appletOptions: { touchMode: 'nfcTap' } });
    await pressAndTapKey(/^AWS/);
    expect(getRowCode('AWS')).toBe(calculateTotp(TOUCH_ACCOUNT));

    await advanceToSecond(30);
    expect(within(getRow('AWS')).getByText('Tap to generate')).toBeOnTheScreen();
  });
});

describe('copying', () => {
  test('copying an HOTP code does not generate another', async () => {
    const app = await renderCodes([HOTP_ACCOUNT]);
    await pressAndTapKey(/^Bank/);
    app.clipboard.text = '';
    await pressAndTapKey(/^Bank/);

    expect(app.clipboard.text).toBe(RFC_HOTP_CODES[0]);
    expect(getStoredAccount(app.applet, HOTP_ACCOUNT.id).counter).toBe(1);
  });

  test.each([30, 60])('with a delay of %i s, the code stays for that long', async (seconds) => {
    const app = await renderCodes([TOTP_ACCOUNT], {
      storedSettings: { clipboardClearSeconds: seconds },
    });
    await pressButton(/^GitHub/);

    await advanceTime(seconds * 1000 - 250);
    expect(app.clipboard.text).toBe(calculateTotp(TOTP_ACCOUNT, START_SECONDS));
    await advanceTime(250);
    expect(app.clipboard.text).toBe('');
  });

  test('with clearing off, the code stays', async () => {
    const app = await renderCodes([TOTP_ACCOUNT], { storedSettings: { clipboardClearSeconds: 0 } });
    await pressButton(/^GitHub/);
    await advanceTime(61_000);
    expect(app.clipboard.text).toBe(calculateTotp(TOTP_ACCOUNT, START_SECONDS));
  });

  test('the toast disappears by itself', async () => {
    await renderCodes([TOTP_ACCOUNT]);
    await pressButton(/^GitHub/);
    expect(screen.getByText('Copied')).toBeOnTheScreen();
    await advanceTime(5_000);
    expect(screen.queryByText('Copied')).toBeNull();
  });

  test('a failed copy says so instead of "Copied"', async () => {
    const app = await renderCodes([TOTP_ACCOUNT]);
    jest.spyOn(app.clipboard, 'setStringAsync').mockRejectedValue(new Error('Clipboard is busy'));
    await pressButton(/^GitHub/);

    expect(screen.getByText('Could not copy')).toBeOnTheScreen();
    expect(screen.queryByText('Copied')).toBeNull();
  });
});

describe('search', () => {
  const EIGHT_ACCOUNTS = [TOTP_ACCOUNT, OTHER_TOTP_ACCOUNT, ...createNumberedAccounts(6)];

  test('is absent with 7 accounts', async () => {
    await renderCodes(createNumberedAccounts(7));
    expect(screen.queryByLabelText('Search accounts')).toBeNull();
  });

  test.each([
    ['issuer', 'GITH', 'GitHub'],
    ['name', 'bob', 'Slack'],
  ])('matches the %s from 8 accounts on', async (_field, query, expectedTitle) => {
    await renderCodes(EIGHT_ACCOUNTS);
    await fillField('Search accounts', query);
    expect(getRowTitles()).toEqual([expectedTitle]);
  });

  test('says when nothing matches', async () => {
    await renderCodes(EIGHT_ACCOUNTS);
    await fillField('Search accounts', 'zebra');
    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  test('shows every account again when cleared', async () => {
    await renderCodes(EIGHT_ACCOUNTS);
    await fillField('Search accounts', 'zebra');
    await pressButton('Clear search');
    expect(getRowTitles()).toHaveLength(8);
  });

  test('stops filtering when a deletion removes its field', async () => {
    await renderCodes(EIGHT_ACCOUNTS);
    await fillField('Search accounts', 'git');
    await deleteAccount(/^GitHub/);
    expect(getRowTitles()).toHaveLength(7);
  });

  test('is cleared by the background', async () => {
    const app = await renderCodes(EIGHT_ACCOUNTS);
    await fillField('Search accounts', 'git');
    await simulateBackgroundCycle(app);
    await readKey();
    expect(getField('Search accounts')).toHaveDisplayValue('');
  });
});

describe('a key presented without a button press', () => {
  test('is read on Home', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    await presentKey(app);
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
  });

  test('replaces a read that failed', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    app.key.loseTagAt({ exchangeIndex: 0, timing: 'after' });
    await readKey();
    await presentKey(app);
    expect(getRowCode('GitHub')).toBe(calculateTotp(TOTP_ACCOUNT));
  });

  test('is ignored on another screen', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    await pressButton('Settings');
    await presentKey(app);
    expect(app.key.connectionCount).toBe(0);
  });

  test('is ignored under the delete dialog', async () => {
    const app = await renderCodes([TOTP_ACCOUNT]);
    await openDeleteDialog(/^GitHub/);
    await presentKey(app);

    expect(app.key.connectionCount).toBe(1);
    expect(screen.getByText('Delete GitHub?')).toBeOnTheScreen();
  });

  test('is ignored in the background', async () => {
    const app = await renderWithKey([TOTP_ACCOUNT]);
    await runAction(() => app.appState.setState('background'));
    await presentKey(app);
    expect(app.key.connectionCount).toBe(0);
  });

  test('does not retry a failed HOTP request', async () => {
    const app = await renderCodes([HOTP_ACCOUNT]);
    app.key.loseTagAt({ exchangeIndex: 1, timing: 'after' });
    await pressAndTapKey(/^Bank/);
    await presentKey(app);
    expect(getStoredAccount(app.applet, HOTP_ACCOUNT.id).counter).toBe(1);
  });
});

describe('clock banner', () => {
  function renderWithClock(offsetMs, isAutomaticTimeEnabled = true) {
    return renderWithKey([], {
      prepare: ({ setClockStatus }) => setClockStatus({ offsetMs, isAutomaticTimeEnabled }),
    });
  }

  test.each([
    [7 * MINUTE_MS, /clock is 7 minutes fast/],
    [-7 * MINUTE_MS, /clock is 7 minutes slow/],
  ])('describes an offset of %i ms', async (offsetMs, expectedText) => {
    await renderWithClock(offsetMs);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is absent at exactly 5 minutes', async () => {
    await renderWithClock(5 * MINUTE_MS);
    expect(screen.queryByText(/clock is/)).toBeNull();
  });

  test('reports manual time when the offset is unknown', async () => {
    await renderWithClock(null, false);
    expect(screen.getByText('Automatic time is off')).toBeOnTheScreen();
  });

  test('is absent when the platform exposes nothing', async () => {
    await renderWithClock(null, null);
    expect(screen.queryByText(/clock is|Automatic time/)).toBeNull();
  });

  test('disappears after the user corrects the clock in the date settings', async () => {
    await renderWithClock(7 * MINUTE_MS);
    await pressButton(/Open date settings/);
    await advanceTime(250);
    expect(screen.queryByText(/clock is/)).toBeNull();
  });
});
