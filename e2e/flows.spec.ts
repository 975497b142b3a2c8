import { expect } from '@playwright/test';

import { type PreviewApp, START_TIME, test } from './previewApp';
import { SAMPLE_KEYS, SAMPLE_PASSWORD } from '../dev/sampleKeys';
import { SAMPLE_LINKS } from '../dev/sampleLinks';
import { computeReferenceCode } from '../tests/support/oathReference';

/** The 6-digit RFC 6238 code of a sample account at `START_TIME`. */
function calculateSampleCode(credentialId: string): string {
  const account = SAMPLE_KEYS.sample()
    .getAccounts()
    .find(({ id }) => id === credentialId);
  if (!account) throw new Error(`The sample key has no credentialId ${credentialId}`);
  const timeStep = Math.floor(START_TIME.getTime() / 30_000);
  return computeReferenceCode(timeStep, { secret: Uint8Array.from(account.secret) });
}

async function expectSampleCode(app: PreviewApp, credentialId: string): Promise<void> {
  const code = calculateSampleCode(credentialId);
  await app.expectText(`${code.slice(0, 3)} ${code.slice(3)}`);
}

test.beforeEach(async ({ app, page }) => {
  // Timers still run, but no time step ends, however slow the machine is.
  await page.clock.setFixedTime(START_TIME);
  await app.openApp();
});

test('a code is read and copied', async ({ app, page }) => {
  await app.readKey();
  await expectSampleCode(app, 'GitHub:alice-dev');

  await app.pressButton(/^GitHub/);
  await app.expectText('Copied');
  const clipboardText = await page.evaluate(() => navigator.clipboard.readText());
  expect(clipboardText).toBe(calculateSampleCode('GitHub:alice-dev'));
});

test('an account is added by link, gives its first code and is deleted', async ({ app }) => {
  await app.useControl('Empty');
  await app.openAddMethod('Paste link');
  await app.fillField('Setup link', SAMPLE_LINKS.hotp);
  await app.pressButton('Next');
  await app.pressButton('Save');
  await app.expectText(/^Saved$/);
  await app.waitForPromptToClose();

  await app.pressButton(/^Warehouse/);
  await app.expectText('8475 5224');
  await app.waitForPromptToClose();

  await app.longPressButton(/^Warehouse/);
  await app.pressButton('Delete');
  await app.expectText('Delete Warehouse?');
  await app.pressButton('Delete');
  await app.expectText('This key has no accounts yet. Tap + to add one.');
});

test('a locked key refuses a wrong password and accepts the right one', async ({ app }) => {
  await app.useControl('Locked');
  await app.pressButton('Read key');
  await app.fillField('Password', 'wrong');
  await app.pressButton('Unlock');
  await app.expectText('Wrong password. 4 tries left.');

  await app.fillField('Password', SAMPLE_PASSWORD);
  await app.readKey('Unlock');
  await expectSampleCode(app, 'GitHub:alice-dev');
});

test('a phone without NFC reads through a card reader', async ({ app }) => {
  await app.useControl('No NFC');
  await app.expectText('This phone has no NFC. Attach a card reader.');

  await app.useControl('ACR122U');
  await app.readKey('Use card reader');
  await expectSampleCode(app, 'GitHub:alice-dev');
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('the side panel presses the key for a touch account', async ({ app, page }) => {
    await app.readKey();
    await app.pressButton(/^AWS/);
    await app.expectText('Touch your key');

    await page.getByTestId('control-panel').getByRole('button', { name: 'Press button' }).click();
    await app.waitForPromptToClose();
    await expectSampleCode(app, 'AWS:admin@example.com');
  });
});
