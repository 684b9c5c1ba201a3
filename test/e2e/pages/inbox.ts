import type { Locator, Page } from '@playwright/test';

export const TAB_NAMES = ['New', 'Unassigned', 'Mine', 'Active', 'All', 'Resolved'] as const;
type TabName = (typeof TAB_NAMES)[number];

export class InboxPage {
  readonly page: Page;
  readonly heading: Locator;
  readonly list: Locator;
  readonly rows: Locator;
  readonly emptyState: Locator;
  readonly needsHumanStrip: Locator;
  readonly searchField: Locator;
  readonly offlineBanner: Locator;
  readonly reconnectingBanner: Locator;

  constructor(page: Page) {
    this.page = page;
    this.heading = page.getByRole('heading', { name: 'Inbox' });
    this.list = page.getByRole('region', { name: /^(Conversations|Search results)$/ });
    this.rows = this.list.getByRole('button');
    this.emptyState = page.getByText(
      'No conversations here yet. New website chats will appear live.',
    );
    this.needsHumanStrip = page.getByRole('button', { name: /^\d+\+? needs? a human/ });
    this.searchField = page.getByLabel('Search name, email or message');
    const statuses = page.getByRole('status');
    this.offlineBanner = statuses.filter({ hasText: 'Offline — showing saved conversations.' });
    this.reconnectingBanner = statuses.filter({ hasText: 'Reconnecting…' });
  }

  getTab(name: TabName): Locator {
    return this.page.getByRole('tab', { name: new RegExp(`^${name}\\b`) });
  }

  /** A row of the current tab, or a search hit. */
  getRow(visitorName: string): Locator {
    return this.rows.filter({ has: this.page.getByText(visitorName, { exact: true }) });
  }

  getUnreadDot(visitorName: string): Locator {
    return this.getRow(visitorName).getByRole('img', { name: 'Unread' });
  }

  async selectTab(name: TabName): Promise<void> {
    await this.getTab(name).click();
  }

  async openConversation(visitorName: string): Promise<void> {
    await this.getRow(visitorName).click();
  }

  /** Long-presses a row and returns its sheet. */
  async openQuickActions(visitorName: string): Promise<Locator> {
    const sheet = this.page.getByRole('dialog', { name: visitorName });
    await this.getRow(visitorName).hover();
    await this.page.mouse.down();
    await sheet.waitFor();
    await this.page.mouse.up();
    return sheet;
  }

  async runQuickAction(
    visitorName: string,
    name: 'Take over' | 'Assign to me' | 'Resolve',
  ): Promise<void> {
    const sheet = await this.openQuickActions(visitorName);
    await sheet.getByRole('button', { name }).click();
    await sheet.waitFor({ state: 'hidden' });
  }
}
