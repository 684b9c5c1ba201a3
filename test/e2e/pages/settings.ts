import type { Locator, Page } from '@playwright/test';
import { SignInPage } from './sign-in';

/** Settings and the two forms that it opens: Profile and Workspace Settings. */
export class SettingsPage {
  readonly page: Page;
  readonly profileCard: Locator;
  readonly permissionWarning: Locator;
  readonly saveButton: Locator;

  constructor(page: Page) {
    this.page = page;
    this.profileCard = page.getByRole('button', { name: /^Edit profile/ });
    this.permissionWarning = page.getByText('Notifications are off in system settings');
    this.saveButton = this.getButton('Save');
  }

  /** Switches to the Settings tab. */
  static async open(page: Page): Promise<SettingsPage> {
    await page.getByRole('tab', { name: 'Settings' }).click();
    return new SettingsPage(page);
  }

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getOption(name: string): Locator {
    return this.page.getByRole('radio', { name, exact: true });
  }

  getSwitch(name: string): Locator {
    return this.page.getByRole('switch', { name, exact: true });
  }

  async pickPhoto(buffer: Buffer): Promise<void> {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.getButton('Add photo').click();
    await (await fileChooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
  }

  async requestDeletion(): Promise<void> {
    await this.getButton('Request data deletion').click();
    await this.getButton('Request deletion').click();
  }

  async signOut({ hasUnsentText = false } = {}): Promise<void> {
    await this.getButton('Sign out').click();
    if (hasUnsentText) await this.getButton('Discard and sign out').click();
    await new SignInPage(this.page).submitButton.waitFor();
  }
}
