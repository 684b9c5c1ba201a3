import type { Locator, Page } from '@playwright/test';

export class SignInPage {
  readonly emailField: Locator;
  readonly passwordField: Locator;
  readonly submitButton: Locator;

  constructor(readonly page: Page) {
    this.emailField = page.getByRole('textbox', { name: 'Email', exact: true });
    this.passwordField = page.getByLabel('Password', { exact: true });
    this.submitButton = page.getByRole('button', { name: 'Sign in', exact: true });
  }

  async signIn({ email, password }: { email: string; password: string }): Promise<void> {
    await this.emailField.fill(email);
    await this.passwordField.fill(password);
    await this.submitButton.click();
  }

  /** The reset form takes its address from the sign-in form. */
  async requestPasswordReset(email: string): Promise<void> {
    await this.emailField.fill(email);
    await this.page.getByRole('link', { name: 'Forgot password' }).click();
    await this.page.getByRole('button', { name: 'Send reset link' }).click();
  }

  /** Returns the popup that shows the account chooser. */
  async openGoogleChooser(): Promise<Page> {
    const popup = this.page.waitForEvent('popup');
    await this.page.getByRole('button', { name: 'Continue with Google' }).click();
    return popup;
  }

  async signInWithGoogle(email: string): Promise<void> {
    const chooser = await this.openGoogleChooser();
    await chooser.getByLabel('Another address').fill(email);
    await chooser.getByRole('button', { name: 'Continue' }).click();
  }
}
