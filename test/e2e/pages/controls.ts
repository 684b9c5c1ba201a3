import type { Locator, Page } from '@playwright/test';

type SheetName = 'Assign' | 'Status' | 'Tags' | 'Visitor info';

/** The header, the action bar and the sheets of the Conversation screen. */
export class ControlsPage {
  readonly page: Page;
  readonly header: Locator;
  readonly actionBar: Locator;
  readonly takeOverButton: Locator;
  readonly returnToAiButton: Locator;
  readonly summaryButton: Locator;
  readonly countdown: Locator;
  readonly resolveDialog: Locator;

  constructor(page: Page) {
    this.page = page;
    this.header = page.getByRole('banner', { name: 'Conversation details' });
    this.actionBar = page.getByRole('toolbar', { name: 'Conversation actions' });
    this.takeOverButton = this.actionBar.getByRole('button', { name: 'Take over' });
    this.returnToAiButton = this.actionBar.getByRole('button', { name: 'Return to AI' });
    this.summaryButton = this.header.getByRole('button', { name: 'Catch me up' });
    this.countdown = this.header.getByRole('timer');
    this.resolveDialog = page.getByRole('dialog', { name: 'New message arrived. Resolve anyway?' });
  }

  getHeaderText(text: string): Locator {
    return this.header.getByText(text, { exact: true });
  }

  getModeOption(name: 'AI' | 'Human'): Locator {
    return this.header.getByRole('radio', { name, exact: true });
  }

  getSheet(name: SheetName | 'Catch me up'): Locator {
    return this.page.getByRole('dialog', { name });
  }

  async openSheet(name: SheetName): Promise<Locator> {
    await this.actionBar.getByRole('button', { name }).click();
    return this.getSheet(name);
  }

  async closeSheet(name: SheetName): Promise<void> {
    await this.getSheet(name).getByRole('button', { name: 'Close' }).click();
    await this.getSheet(name).waitFor({ state: 'hidden' });
  }

  async selectAssignee(name: string): Promise<void> {
    const sheet = await this.openSheet('Assign');
    await sheet.getByRole('radio', { name }).click();
  }

  async selectStatus(name: 'Active' | 'Resolved'): Promise<void> {
    const sheet = await this.openSheet('Status');
    await sheet.getByRole('radio', { name }).click();
  }

  async navigateBack(): Promise<void> {
    await this.header.getByRole('button', { name: 'Back' }).click();
  }
}
