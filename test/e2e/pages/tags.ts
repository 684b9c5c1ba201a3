import type { Locator, Page } from '@playwright/test';

export class TagsPage {
  readonly page: Page;
  readonly newTagButton: Locator;
  readonly sheet: Locator;
  readonly nameField: Locator;
  readonly submitButton: Locator;

  constructor(page: Page) {
    this.page = page;
    this.newTagButton = page.getByRole('button', { name: 'New tag' });
    this.sheet = page.getByRole('dialog', { name: /^(New|Edit) tag$/ });
    this.nameField = this.sheet.getByLabel('Tag name');
    this.submitButton = this.sheet.getByRole('button', { name: /^(Create tag|Save)$/ });
  }

  getRow(name: string): Locator {
    return this.page.getByRole('button', { name: `Edit ${name}`, exact: true });
  }

  async createTag(name: string): Promise<void> {
    await this.newTagButton.click();
    await this.nameField.fill(name);
    await this.submitButton.click();
  }

  async deleteTag(name: string): Promise<void> {
    await this.page.getByRole('button', { name: `Delete ${name}`, exact: true }).click();
    await this.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  }
}
