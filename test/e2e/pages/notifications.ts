import type { Locator, Page } from '@playwright/test';

/** The Notifications tab, and the push banner that appears over any screen. */
export class NotificationsPage {
  readonly page: Page;
  /** Its accessible name includes the unread count. */
  readonly tab: Locator;
  readonly list: Locator;
  readonly unreadDots: Locator;
  readonly markAllReadButton: Locator;
  readonly emptyState: Locator;

  constructor(page: Page) {
    this.page = page;
    this.tab = page.getByRole('tab', { name: 'Notifications' });
    this.list = page.getByRole('region', { name: 'Notifications' });
    this.unreadDots = this.list.getByRole('img', { name: 'Unread' });
    this.markAllReadButton = page.getByRole('button', { name: 'Mark all read' });
    this.emptyState = page.getByText('No notifications yet.');
  }

  getRow(text: string): Locator {
    return this.list.getByRole('button').filter({ hasText: text });
  }

  getBanner(text: string): Locator {
    return this.page.getByRole('alert').getByRole('button').filter({ hasText: text });
  }
}
