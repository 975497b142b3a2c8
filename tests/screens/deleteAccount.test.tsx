import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getButton,
  simulateBackgroundCycle,
  openDeleteDialog,
  pressAndTapKey,
  pressButton,
  runAction,
} from '../support/renderApp';
import { deleteAccount, longPressButton, renderCodes } from '../support/screenFlows';
import {
  createAccount,
  createApplet,
  getStoredIds,
  OTHER_TOTP_ACCOUNT,
  TOTP_ACCOUNT,
} from '../support/screenKeys';
import {
  getPromptTitle,
  getRenderedText,
  getRow,
  getRowTitles,
  INCLUDE_HIDDEN,
  queryPrompt,
} from '../support/screenQueries';

const ACCOUNTS = [TOTP_ACCOUNT, OTHER_TOTP_ACCOUNT];
const BOTH_IDS = [TOTP_ACCOUNT.id, OTHER_TOTP_ACCOUNT.id];

test('a long press opens a menu with Delete and copies nothing', async () => {
  const app = await renderCodes(ACCOUNTS);
  await longPressButton(/^GitHub/);

  expect(getButton('Delete')).toBeOnTheScreen();
  expect(app.clipboard.text).toBe('');
});

test('Cancel closes the menu', async () => {
  await renderCodes(ACCOUNTS);
  await longPressButton(/^GitHub/);
  await pressButton('Cancel');
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('the dialog names the issuer and the account', async () => {
  await renderCodes(ACCOUNTS);
  await openDeleteDialog(/^GitHub/);

  expect(screen.getByText('Delete GitHub?')).toBeOnTheScreen();
  expect(screen.getByText('alice')).toBeOnTheScreen();
});

test('the dialog renders no control or direction-override character of a name', async () => {
  await renderCodes([createAccount('Exam\u202Eple:alice\u0007')]);
  await openDeleteDialog(/^Example/);

  expect(screen.getByText('Delete Example?')).toBeOnTheScreen();
  expect(getRenderedText()).not.toMatch(/[\u202E\u0007]/);
});

test('the accessibility action opens the dialog', async () => {
  await renderCodes(ACCOUNTS);
  const row = getRow('GitHub');
  expect(row.props.accessibilityActions).toContainEqual({ name: 'delete', label: 'Delete' });

  await runAction(() =>
    fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } }),
  );
  expect(screen.getByText('Delete GitHub?')).toBeOnTheScreen();
});

test('a confirmed deletion removes the account from the key and its row from the list', async () => {
  const app = await renderCodes(ACCOUNTS);
  await deleteAccount(/^GitHub/);

  expect(getStoredIds(app.applet)).toEqual([OTHER_TOTP_ACCOUNT.id]);
  expect(getRowTitles()).toEqual(['Slack']);
});

test('deleting the last account shows the empty key', async () => {
  await renderCodes([TOTP_ACCOUNT]);
  await deleteAccount(/^GitHub/);
  expect(screen.getByText('This key has no accounts yet. Tap + to add one.')).toBeOnTheScreen();
});

test('an account without supported codes can be deleted', async () => {
  const app = await renderCodes([createAccount('Steam:alice')]);
  await deleteAccount(/^Steam/);
  expect(getStoredIds(app.applet)).toEqual([]);
});

test('Cancel in the dialog deletes nothing', async () => {
  const app = await renderCodes(ACCOUNTS);
  await openDeleteDialog(/^GitHub/);
  await pressAndTapKey('Cancel');

  expect(getStoredIds(app.applet)).toEqual(BOTH_IDS);
  expect(getRowTitles()).toEqual(['GitHub', 'Slack']);
});

test('a double tap on Delete in the menu does not confirm the dialog', async () => {
  const app = await renderCodes(ACCOUNTS);
  await longPressButton(/^GitHub/);
  await pressButton('Delete');
  await runAction(() => fireEvent.press(getButton('Delete')));
  await advanceTime(2_000);

  expect(getStoredIds(app.applet)).toEqual(BOTH_IDS);
});

test('Cancel in the prompt deletes nothing', async () => {
  const app = await renderCodes(ACCOUNTS);
  await openDeleteDialog(/^GitHub/);
  await pressButton('Delete');
  await pressAndTapKey('Cancel');

  expect(getStoredIds(app.applet)).toEqual(BOTH_IDS);
  expect(getRowTitles()).toEqual(['GitHub', 'Slack']);
});

test('another key with the same account is refused', async () => {
  const app = await renderCodes(ACCOUNTS);
  const otherApplet = createApplet(ACCOUNTS);
  app.setApplet(otherApplet);
  await deleteAccount(/^GitHub/);

  expect(getPromptTitle()).toBe('This is a different key');
  expect(getStoredIds(otherApplet)).toEqual(BOTH_IDS);
});

test('"Try again" after a lost response completes the deletion', async () => {
  const app = await renderCodes(ACCOUNTS);
  app.key.loseTagAt({ exchangeIndex: 1, timing: 'after' });
  await deleteAccount(/^GitHub/);
  await pressAndTapKey('Try again');

  expect(queryPrompt()).toBeNull();
  expect(getRowTitles()).toEqual(['Slack']);
});

test('cancelling after DELETE was sent clears the list and says why', async () => {
  const app = await renderCodes(ACCOUNTS);
  app.key.loseTagAt({ exchangeIndex: 1, timing: 'after' });
  await deleteAccount(/^GitHub/);
  await pressAndTapKey('Cancel');

  expect(screen.getByText('Delete interrupted')).toBeOnTheScreen();
  expect(getRowTitles()).toEqual([]);
});

test('the background closes the dialog', async () => {
  const app = await renderCodes(ACCOUNTS);
  await openDeleteDialog(/^GitHub/);
  await simulateBackgroundCycle(app);

  expect(screen.queryByText('Delete GitHub?', INCLUDE_HIDDEN)).toBeNull();
  expect(getButton('Read key')).toBeOnTheScreen();
});
