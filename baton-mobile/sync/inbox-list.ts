import {
  compareConversations,
  filterConversations,
  type InboxFilter,
} from '@baton/core/conversation/inbox-filters';
import type { Conversation } from '@baton/core/models/conversation';
import { shallow } from 'zustand/shallow';
import type { PageSource } from '../services/inbox.service';
import type { InboxListState } from '../store/inbox.store';
import type { Unsubscribe } from '../types/subscription';

const PAGE_SIZE = 30;

interface InboxListOptions {
  filter: InboxFilter;
  source: PageSource;
  firstPageSize: number;
  /** Resolves once every later change in the workspace is passed to `applyChanges`. */
  startChangeFeed: () => Promise<void>;
  onConversations: (conversations: Conversation[]) => void;
  onState: (fields: Partial<InboxListState>) => void;
}

/**
 * Maintains a prefix, without gaps or duplicates, of the conversations that match one filter.
 * A listener keeps the first page current. Later pages are fetched once, and the workspace's
 * change feed keeps them current.
 */
export class InboxList {
  private readonly options: InboxListOptions;
  private readonly unsubscribe: Unsubscribe;
  private rows: Conversation[] = [];
  private conversationIds: string[] = [];
  private nextPageStatus: InboxListState['nextPageStatus'] = 'none';
  private isSynced = false;
  /** True while rows after the first page are retained. */
  private isPaged = false;
  /** Incremented to discard the result of a page request in progress. */
  private generation = 0;

  constructor(options: InboxListOptions) {
    this.options = options;
    this.unsubscribe = options.source.listenToFirstPage(options.firstPageSize, {
      onValue: (page) => this.applyFirstPage(page),
      onError: () => options.onState({ status: this.isSynced ? 'synced' : 'failed' }),
    });
  }

  stop(): void {
    this.generation += 1;
    this.unsubscribe();
  }

  async loadNextPage(): Promise<void> {
    if (this.nextPageStatus === 'loading' || this.nextPageStatus === 'none') return;
    const { generation } = this;
    this.publish(this.rows, 'loading');
    await this.options.startChangeFeed();
    const cursor = this.rows.at(-1);
    if (!cursor || generation !== this.generation) return;

    this.isPaged = true;
    const page = await this.options.source.fetchPageAfter(cursor, PAGE_SIZE).catch(() => null);
    if (generation !== this.generation) return;
    if (page === null) {
      this.publish(this.rows, 'failed');
      return;
    }
    this.options.onConversations(page);
    this.publish(this.mergeRows(this.rows, page), page.length < PAGE_SIZE ? 'none' : 'available');
  }

  /** Inserts, moves or removes the row of each changed conversation. */
  applyChanges(changes: Conversation[]): void {
    const lastRow = this.rows.at(-1);
    if (!this.isPaged || !lastRow) return;
    // Unloaded rows may lie between the last row and a conversation that follows it.
    const rows = this.mergeRows(this.rows, changes).filter(
      (row) => this.nextPageStatus === 'none' || !this.isAfter(row, lastRow),
    );
    this.publish(rows, this.nextPageStatus);
  }

  /** Called when the change feed has lost changes, so that later pages may be stale. */
  discardLaterPages(): void {
    if (!this.isPaged) return;
    this.stopPaging();
    this.publish(this.rows.slice(0, this.options.firstPageSize), 'available');
  }

  private applyFirstPage(page: Conversation[]): void {
    this.isSynced = true;
    this.options.onConversations(page);
    const pageEnd = page[this.options.firstPageSize - 1];
    if (!pageEnd) {
      this.stopPaging();
      this.publish(page, 'none');
    } else if (this.isPaged) {
      const laterRows = this.rows.filter((row) => this.isAfter(row, pageEnd));
      this.publish(this.mergeRows(laterRows, page), this.nextPageStatus);
    } else {
      this.publish(page, this.nextPageStatus === 'loading' ? 'loading' : 'available');
    }
    // A snapshot follows every reconnect.
    if (this.nextPageStatus === 'failed') void this.loadNextPage();
  }

  private stopPaging(): void {
    this.isPaged = false;
    this.generation += 1;
  }

  private isAfter(first: Conversation, second: Conversation): boolean {
    return compareConversations(first, second, this.options.filter.order) > 0;
  }

  private mergeRows(rows: Conversation[], updates: Conversation[]): Conversation[] {
    const rowsById = new Map([...rows, ...updates].map((row) => [row.id, row]));
    return filterConversations([...rowsById.values()], this.options.filter);
  }

  private publish(rows: Conversation[], nextPageStatus: InboxListState['nextPageStatus']): void {
    const conversationIds = rows.map(({ id }) => id);
    // An unchanged array identity prevents a render of the list when only a row's content changed.
    if (!shallow(conversationIds, this.conversationIds)) this.conversationIds = conversationIds;
    this.rows = rows;
    this.nextPageStatus = nextPageStatus;
    this.options.onState({
      conversationIds: this.conversationIds,
      status: 'synced',
      nextPageStatus,
    });
  }
}
