import { expect, type Locator, type Page } from '@playwright/test';

/** The message list and the composer of the Conversation screen. */
export class ThreadPage {
  readonly page: Page;
  readonly list: Locator;
  readonly bubbles: Locator;
  readonly aiBubbles: Locator;
  readonly highlightedRow: Locator;
  readonly aiDraft: Locator;
  readonly visitorTypingIndicator: Locator;
  readonly jumpButton: Locator;
  readonly retryButton: Locator;
  readonly input: Locator;
  readonly sendButton: Locator;
  readonly suggestButton: Locator;
  readonly mentionSuggestions: Locator;

  constructor(page: Page) {
    this.page = page;
    this.list = page.getByRole('region', { name: 'Messages' });
    this.bubbles = this.list.getByRole('article');
    this.aiBubbles = this.list.getByRole('article', { name: /^AI:/ });
    this.highlightedRow = this.list.locator('[aria-current="true"]');
    this.aiDraft = this.list.getByRole('group', { name: 'AI draft' });
    this.visitorTypingIndicator = this.list.getByRole('img', { name: 'The visitor is typing' });
    this.jumpButton = this.list.getByRole('button', { name: 'Jump to latest' });
    this.retryButton = this.list.getByRole('button', { name: 'Retry' });
    this.input = page.getByRole('textbox', { name: /^Write a (reply|note)$/ });
    this.sendButton = page.getByRole('button', { name: 'Send', exact: true });
    this.suggestButton = page.getByRole('button', { name: 'Suggest' });
    this.mentionSuggestions = page.getByRole('group', { name: 'Teammates' }).getByRole('button');
  }

  /** Its accessible name is `{sender}: {body}, {time}`, then the delivery state if it is outgoing. */
  getBubble(body: string): Locator {
    return this.bubbles.filter({ has: this.page.getByText(body, { exact: true }) });
  }

  getSystemLine(text: string): Locator {
    return this.list.getByRole('note').filter({ hasText: text });
  }

  getKindOption(name: 'Reply' | 'Note'): Locator {
    return this.page.getByRole('radio', { name });
  }

  async submitText(text: string): Promise<void> {
    await this.input.fill(text);
    await this.sendButton.click();
  }

  async sendReply(text: string): Promise<void> {
    await this.getKindOption('Reply').click();
    await this.submitText(text);
  }

  async sendNote(text: string): Promise<void> {
    await this.getKindOption('Note').click();
    await this.submitText(text);
  }

  async takeOverAndSend(text: string): Promise<void> {
    await this.sendReply(text);
    await this.answerDialog('Take over and send?', 'Take over and send');
  }

  async answerDialog(title: string, buttonName: string): Promise<void> {
    await this.page
      .getByRole('dialog', { name: title })
      .getByRole('button', { name: buttonName })
      .click();
  }

  async scrollBy(distance: number): Promise<void> {
    await this.list.hover();
    await this.page.mouse.wheel(0, distance);
  }

  /** Scrolls in steps of `stepDistance`, negative for up, until the bubble is on screen. */
  async scrollToBubble(body: string, stepDistance: number): Promise<void> {
    await expect(async () => {
      await this.scrollBy(stepDistance);
      await expect(this.getBubble(body)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0], timeout: 15_000 });
  }

  /** The rendered bubbles and system lines from top to bottom. The list recycles its DOM nodes. */
  getRowTexts(): Promise<string[]> {
    return this.bubbles
      .or(this.list.getByRole('note'))
      .evaluateAll((rows) =>
        rows
          .sort(
            (first, second) =>
              first.getBoundingClientRect().top - second.getBoundingClientRect().top,
          )
          .map((row) => row.getAttribute('aria-label') ?? row.textContent),
      );
  }
}
