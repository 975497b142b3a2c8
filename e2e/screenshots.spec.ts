// Captures every screen and state into screenshots/<width>-<scheme>/. Run `npm run screenshots`.
import { type PreviewApp, START_TIME, test } from './previewApp';
import { SAMPLE_PASSWORD } from '../dev/sampleKeys';

type CaptureScreen = (name: string) => Promise<void>;
type Scenario = (app: PreviewApp, captureScreen: CaptureScreen) => Promise<void>;

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const ANIMATION_WAIT_MS = 450;
const HIDE_DEVELOPMENT_UI = `
  [data-testid="panel-tab"], .__expo_fast_refresh { display: none }
  * { scrollbar-width: none }`;

async function scrollList(app: PreviewApp, top: number): Promise<void> {
  await app.phone.getByTestId('account-list').evaluate((list, scrollTop) => {
    list.scrollTop = scrollTop;
  }, top);
}

async function scanSampleCode(app: PreviewApp, control: string): Promise<void> {
  await app.openAddMethod('Scan QR');
  await app.phone.getByTestId('camera-view').waitFor();
  await app.useControl(control);
  await app.expectText('Confirm account');
}

const SCENARIOS: Record<string, Scenario> = {
  async codes(app, captureScreen) {
    await captureScreen('home-first-launch');
    await app.readKey();
    await app.page.clock.setSystemTime(START_TIME);
    await captureScreen('home-codes');
    await app.pressButton(/^Discord/);
    await captureScreen('home-copied');
    await app.pressButton(/^Harbor Bank/);
    await app.expectText('8475 5224');
    await app.waitForPromptToClose();
    await scrollList(app, 5000);
    await captureScreen('home-codes-end');
    await app.fillField('Search accounts', 'git');
    await captureScreen('home-search');
    await app.fillField('Search accounts', 'zebra');
    await captureScreen('home-no-matches');
  },
  async expiry(app, captureScreen) {
    await app.useControl('7 minutes fast');
    await app.expectText('7 minutes fast');
    await captureScreen('home-clock-warning');
    await app.readKey();
    await app.page.clock.setSystemTime(START_TIME.getTime() + 16_000);
    await app.page.waitForTimeout(600);
    await captureScreen('home-last-seconds');
    await app.page.clock.fastForward(10_000);
    await captureScreen('home-expired');
    await app.useControl('Automatic time off');
    await captureScreen('home-automatic-time-off');
  },
  async fullKey(app, captureScreen) {
    await app.useControl('Full');
    await app.readKey();
    await scrollList(app, 160);
    await captureScreen('home-64-accounts');
    await scrollList(app, 4300);
    await app.page.waitForTimeout(600);
    await scrollList(app, 6000);
    await captureScreen('home-64-accounts-end');
    await app.fillField('Search accounts', 'northern');
    await app.longPressButton(/^Northern/);
    await captureScreen('menu-long-name');
    await app.pressButton('Delete');
    await captureScreen('delete-long-name');
    await app.pressButton('Cancel');
    await scanSampleCode(app, 'TOTP code');
    await app.pressButton('Save');
    await app.expectText('Key storage full');
    await captureScreen('prompt-storage-full');
    await app.pressButton('Close');
    await captureScreen('form-storage-full');
  },
  async capabilities(app, captureScreen) {
    await app.useControl('NFC off');
    await captureScreen('home-nfc-off');
    await app.useControl('No NFC');
    await captureScreen('home-no-nfc');
    await app.useControl('NFC on');
    await app.useControl('Empty');
    await app.readKey();
    await captureScreen('home-empty-key');
  },
  async prompts(app, captureScreen) {
    await app.useControl('Withheld');
    await app.pressButton('Read key');
    await app.page.waitForTimeout(700);
    await captureScreen('prompt-waiting');
    await app.page.clock.fastForward(30_000);
    await captureScreen('prompt-timeout');
    await app.useControl('Presents itself');
    await app.useControl('Unsupported');
    await app.pressButton('Try again');
    await app.expectText('Unsupported key');
    await captureScreen('prompt-unsupported');
    await app.useControl('Sample');
    await app.useControl('Lose at 2nd command');
    await app.pressButton('Try again');
    await app.expectText('Key moved too soon');
    await captureScreen('prompt-tag-lost');
  },
  async progress(app, captureScreen) {
    await app.useControl('Withheld');
    await app.pressButton('Read key');
    await app.page.waitForTimeout(ANIMATION_WAIT_MS);
    await app.page.clock.pauseAt((await app.page.evaluate(() => Date.now())) + 3_000);
    await app.useControl('Present key');
    await app.page.clock.runFor(100);
    await captureScreen('prompt-progress');
    while (!(await app.phone.getByText('Codes are ready').isVisible()))
      await app.page.clock.runFor(60);
    await captureScreen('prompt-success');
  },
  async touch(app, captureScreen) {
    await app.readKey();
    await app.pressButton(/^AWS/);
    await app.expectText('Touch your key');
    await app.page.clock.fastForward(2_000);
    await captureScreen('prompt-touch');
    await app.page.clock.fastForward(13_000);
    await captureScreen('prompt-touch-timeout');
    await app.useControl('Withheld');
    await app.pressButton('Try again');
    await captureScreen('prompt-lift-key');
    await app.page.clock.setSystemTime(START_TIME);
    await app.useControl('Presents itself');
    await app.expectText('Touch your key');
    await app.useControl('Press button');
    await app.waitForPromptToClose();
    await app.page.clock.fastForward(3_000);
    await captureScreen('home-touch-code');
    await app.useControl('Second');
    await app.pressButton(/^Harbor Bank/);
    await app.expectText('different key');
    await captureScreen('prompt-different-key');
  },
  async password(app, captureScreen) {
    await app.useControl('Locked');
    await app.pressButton('Read key');
    await app.expectText('Enter the key’s password');
    await captureScreen('prompt-password');
    for (const message of [
      '4 tries left',
      '3 tries left',
      '2 tries left',
      '1 try left',
      'blocked',
    ]) {
      await app.fillField('Password', `not ${SAMPLE_PASSWORD}`);
      await app.pressButton('Unlock');
      await app.expectText(message);
      if (message === '4 tries left') await captureScreen('prompt-wrong-password');
    }
    await captureScreen('prompt-blocked');
  },
  async reader(app, captureScreen) {
    await app.useControl('Unsupported reader');
    await captureScreen('home-reader-attached');
    await app.pressButton('Use card reader');
    await captureScreen('prompt-reader-unsupported');
    await app.useControl('ACR122U');
    await app.useControl('USB refused');
    await app.pressButton('Try again');
    await captureScreen('prompt-reader-denied');
    await app.useControl('USB allowed');
    await app.useControl('Remove key');
    await app.pressButton('Try again');
    await app.page.waitForTimeout(700);
    await captureScreen('prompt-reader-waiting');
    await app.page.clock.fastForward(30_000);
    await captureScreen('prompt-reader-empty');
    await app.pressButton('Try again');
    await app.useControl('No reader');
    await app.expectText('unplugged');
    await captureScreen('prompt-reader-unplugged');
    await app.useControl('USB-C key');
    await app.readKey('Try again');
    await captureScreen('home-reader-codes');
  },
  async deletion(app, captureScreen) {
    await app.readKey();
    await app.longPressButton(/^GitHub/);
    await captureScreen('menu');
    await app.pressButton('Delete');
    await captureScreen('delete-confirmation');
    await app.pressButton('Delete');
    await app.expectText('Deleted');
    await app.waitForPromptToClose();
    await captureScreen('home-deleted');
  },
  async scanning(app, captureScreen) {
    await app.pressButton('Add account');
    await captureScreen('add-method');
    await app.pressButton('Scan QR');
    await captureScreen('scan');
    await app.useControl('Website code');
    await captureScreen('scan-not-a-setup-code');
    await app.useControl('7-digit code');
    await captureScreen('scan-refused-value');
    await app.useControl('Duplicate code');
    await captureScreen('form-confirm');
    await app.pressButton('Save');
    await app.expectText('Replace GitHub?');
    await captureScreen('prompt-overwrite');
    await app.pressButton('Replace');
    await app.expectText(/^Saved$/);
    await app.waitForPromptToClose();
    await captureScreen('home-saved');
  },
  async camera(app, captureScreen) {
    await app.useControl('Camera denied');
    await app.openAddMethod('Scan QR');
    await captureScreen('scan-denied');
    await app.pressButton('Back');
    await app.useControl('No camera');
    await app.pressButton('Scan QR');
    await captureScreen('scan-no-camera');
  },
  async link(app, captureScreen) {
    await app.openAddMethod('Paste link');
    await captureScreen('paste');
    await app.fillField('Setup link', 'otpauth://totp/Test?secret=abc1');
    await app.pressButton('Next');
    await captureScreen('paste-error');
    await app.pressButton('Back');
    await captureScreen('discard-confirmation');
  },
  async manualEntry(app, captureScreen) {
    await app.openAddMethod('Enter manually');
    await captureScreen('form-manual');
    await app.pressButton('Save');
    await captureScreen('form-errors');
    await app.fillField('Issuer', 'Example');
    await app.useControl('Background and return');
    await captureScreen('form-cleared');
    await app.phone.getByRole('switch').click();
    await app.phone.getByRole('radio', { name: 'HOTP' }).click();
    await app.fillField('Counter', '12');
    await captureScreen('form-hotp');
  },
  async longName(app, captureScreen) {
    await scanSampleCode(app, 'Long name code');
    await captureScreen('form-long-name');
  },
  async settings(app, captureScreen) {
    await app.pressButton('Settings');
    await captureScreen('settings');
    for (const title of ['Theme', 'Connection', 'Clear clipboard']) {
      await app.pressButton(new RegExp(`^${title}`));
      await captureScreen(`settings-${title.toLowerCase().replace(' ', '-')}`);
      await app.pressButton('Back');
    }
    await app.pressButton(/About Lazuli/);
    await captureScreen('about');
    await app.pressButton(/Licences/);
    await captureScreen('licences');
    await app.pressButton(/^@noble\/hashes/);
    await captureScreen('licence-text');
    await app.openApp('/missing');
    await captureScreen('not-found');
  },
};

for (const viewport of VIEWPORTS) {
  for (const colorScheme of ['light', 'dark'] as const) {
    const variantName = `${viewport.width}-${colorScheme}`;
    test.describe(variantName, () => {
      test.use({ viewport, colorScheme, deviceScaleFactor: 2 });
      for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
        test(scenarioName, async ({ app, page }) => {
          await page.clock.install({ time: START_TIME });
          await app.openApp();
          await page.clock.setSystemTime(START_TIME);
          await runScenario(app, async (name) => {
            await page.mouse.move(0, 0);
            await page.waitForTimeout(ANIMATION_WAIT_MS);
            await page.screenshot({
              path: `screenshots/${variantName}/${name}.png`,
              style: HIDE_DEVELOPMENT_UI,
            });
          });
        });
      }
    });
  }
}
