import { expect, type Locator, type Page } from '@playwright/test';

/** The visitor's chat widget on a page of the demo shop. */
export class WidgetPage {
  readonly page: Page;
  readonly launcher: Locator;
  readonly panel: Locator;
  readonly thread: Locator;
  readonly composer: Locator;
  readonly sendButton: Locator;
  readonly retryButton: Locator;
  /** The messages that the server has stored, oldest first. */
  readonly messages: Locator;
  readonly aiMessages: Locator;
  readonly typingIndicator: Locator;
  readonly waitingNotice: Locator;

  constructor(page: Page) {
    this.page = page;
    this.launcher = page.getByRole('button', { name: 'Chat with us' });
    this.panel = page.getByRole('dialog', { name: 'Chat' });
    this.thread = this.panel.getByRole('group', { name: 'Conversation' });
    this.composer = this.getField('Message');
    this.sendButton = this.getButton('Send');
    this.retryButton = this.getButton('Retry');
    this.messages = this.panel.getByRole('log').getByRole('article');
    this.aiMessages = this.messages.filter({
      has: page.getByText('AI assistant', { exact: true }),
    });
    this.typingIndicator = this.panel.getByRole('img', { name: 'Typing a reply' });
    this.waitingNotice = this.panel.getByRole('status').getByText('A person will follow up');
  }

  getButton(name: string): Locator {
    return this.panel.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.panel.getByRole('textbox', { name, exact: true });
  }

  /** Matches stored messages and those that are still in the outbox. */
  getMessage(text: string | RegExp): Locator {
    return this.thread.getByRole('article').filter({ hasText: text });
  }

  async open(): Promise<void> {
    if ((await this.launcher.getAttribute('aria-expanded')) !== 'true') await this.launcher.click();
    await expect(this.panel).toBeVisible();
  }

  async openSecondTab(): Promise<WidgetPage> {
    const page = await this.page.context().newPage();
    await page.goto(this.page.url());
    return new WidgetPage(page);
  }

  async close(): Promise<void> {
    await this.getButton('Close chat').click();
    await expect(this.launcher).toHaveAttribute('aria-expanded', 'false');
  }

  /** Opens the panel and sends `text`, without waiting for the server. */
  async submitMessage(text: string): Promise<void> {
    await this.open();
    await this.composer.fill(text);
    await this.sendButton.click();
  }

  /** Opens the panel, sends `text` and waits until the server has stored it. */
  async sendMessage(text: string): Promise<void> {
    await this.submitMessage(text);
    await expect(this.messages.filter({ hasText: text }).last()).toBeVisible();
    await expect(this.thread.getByText('Sending…', { exact: true })).toHaveCount(0);
  }

  async askForHuman(): Promise<void> {
    await this.getButton('Talk to a person').click();
    await expect(this.waitingNotice).toBeVisible();
  }

  async saveContact({ name = '', email = '' }: { name?: string; email?: string }): Promise<void> {
    await this.open();
    await this.panel.getByRole('button', { name: 'name and email' }).click();
    await this.getField('Name').fill(name);
    await this.getField('Email').fill(email);
    await this.getButton('Save').click();
  }
}
