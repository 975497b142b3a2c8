import { test as baseTest, expect, type Locator, type Page } from '@playwright/test';

/** 9 s into a 30 s step. */
export const START_TIME = new Date('2030-01-01T09:41:09Z');

/** Drives the development entry point as a user does. */
export class PreviewApp {
  readonly phone: Locator;

  constructor(readonly page: Page) {
    this.phone = page.getByTestId('phone');
  }

  async openApp(path = '/'): Promise<void> {
    await this.page.goto(path, { timeout: 100_000 });
    await this.phone.getByRole('heading').first().waitFor();
  }

  async useControl(label: string): Promise<void> {
    await this.page.getByTestId('panel-tab').click();
    await this.page
      .getByTestId('control-panel')
      .getByRole('button', { name: label, exact: true })
      .click();
  }

  getButton(name: string | RegExp): Locator {
    return this.phone.getByRole('button', { name, exact: true });
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async longPressButton(name: RegExp): Promise<void> {
    await this.getButton(name).click({ delay: 700 });
  }

  async fillField(label: string, text: string): Promise<void> {
    await this.phone.getByLabel(label, { exact: true }).fill(text);
  }

  async expectText(text: string | RegExp): Promise<void> {
    await expect(this.phone.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async waitForPromptToClose(): Promise<void> {
    await expect(this.phone.getByTestId('key-prompt')).toBeHidden();
  }

  async readKey(buttonName: string | RegExp = /^Read key/): Promise<void> {
    await this.pressButton(buttonName);
    await this.phone.getByRole('button', { name: 'Read key again', includeHidden: true }).waitFor();
    await this.waitForPromptToClose();
  }

  async openAddMethod(method: string): Promise<void> {
    await this.getButton('Add account').first().click();
    await this.pressButton(method);
  }
}

/** Fails any test during which the preview logs a warning or an error. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });
    await runTest(new PreviewApp(page));
    expect(problems).toEqual([]);
  },
});
