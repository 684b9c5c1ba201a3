import type { Locator, Page } from '@playwright/test';

type RoleLabel = 'Admin' | 'Operator';

export class TeamPage {
  readonly heading: Locator;
  readonly emailField: Locator;

  constructor(readonly page: Page) {
    this.heading = page.getByRole('heading', { name: 'Team', exact: true });
    this.emailField = page.getByRole('textbox', { name: 'Email', exact: true });
  }

  /** `label` is a member's name or an invitee's email address. */
  getRow(label: string): Locator {
    return this.page.getByRole('button', { name: new RegExp(`^${label}`) });
  }

  async inviteMember(email: string, role: RoleLabel = 'Operator'): Promise<void> {
    await this.page.getByRole('button', { name: 'Invite a teammate' }).click();
    await this.emailField.fill(email);
    await this.selectRole(role);
    await this.page.getByRole('button', { name: 'Send invitation' }).click();
  }

  async changeRole(label: string, role: RoleLabel): Promise<void> {
    await this.getRow(label).click();
    await this.selectRole(role);
  }

  /** Returns the button that confirms the removal. */
  async openRemovalDialog(label: string): Promise<Locator> {
    await this.getRow(label).click();
    await this.page.getByRole('button', { name: 'Remove from workspace' }).click();
    return this.page.getByRole('button', { name: 'Remove', exact: true });
  }

  private async selectRole(role: RoleLabel): Promise<void> {
    await this.page.getByRole('radio', { name: role }).click();
  }
}
