import { expect, type Locator, type Page } from '@playwright/test';

export const TAB_NAMES = ['New', 'Unassigned', 'Mine', 'Active', 'All', 'Resolved'] as const;
type TabName = (typeof TAB_NAMES)[number];

export class InboxPage {
  readonly page: Page;
  readonly heading: Locator;
  readonly availabilityToggle: Locator;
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
    this.availabilityToggle = page.getByRole('button', { name: /Switch to (away|online)$/ });
    this.list = page.getByRole('region', { name: /^(Conversations|Search results)$/ });
    this.rows = this.list.getByRole('button').filter({ hasNotText: /^Load more$/ });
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

  /** The rendered visitor names from top to bottom. The list recycles its DOM nodes. */
  getVisitorNames(): Promise<string[]> {
    return this.rows.evaluateAll((rows) =>
      rows
        .map((row) => ({ row: row as HTMLElement, top: row.getBoundingClientRect().top }))
        .sort((first, second) => first.top - second.top)
        // The first line holds the avatar's initials.
        .map(({ row }) => row.innerText.split('\n')[1] ?? ''),
    );
  }

  /** Scrolls down to a row, and returns the visitor names on the way in their order. */
  async scrollToRow(visitorName: string): Promise<string[]> {
    const names = new Set(await this.getVisitorNames());
    await this.list.hover();
    await expect(async () => {
      await this.page.mouse.wheel(0, 400);
      for (const name of await this.getVisitorNames()) names.add(name);
      expect(names).toContain(visitorName);
      await expect(this.getRow(visitorName)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [50], timeout: 30_000 });
    return [...names];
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
