import {
  compareConversations,
  filterConversations,
  type InboxFilter,
} from '@baton/core/conversation/inbox-filters';
import type { Conversation } from '@baton/core/models/conversation';
import { buildConversation } from '@baton/core/test/conversation-builder';
import type { ChangeSource, PageSource } from '../../services/inbox.service';
import type { Observer, Unsubscribe } from '../../types/subscription';
import { createEmitter } from '../../utils/emitter';

const WRITE_INTERVAL_MS = 60_000;

/** An in-memory conversation collection, queried through one filter. */
export class FakeConversationServer implements PageSource, ChangeSource {
  private readonly filter: InboxFilter;
  private readonly conversationsById = new Map<string, Conversation>();
  private readonly snapshots = createEmitter();
  private isConnected = true;
  private time = 0;

  constructor(filter: InboxFilter) {
    this.filter = filter;
  }

  /** Creates or replaces a conversation, which becomes the newest one. */
  writeConversation(id: string, fields: Partial<Conversation> = {}): void {
    this.time += WRITE_INTERVAL_MS;
    this.conversationsById.set(id, buildConversation(id, this.time, fields));
    if (this.isConnected) this.snapshots.emit();
  }

  setIsConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    if (isConnected) this.snapshots.emit();
  }

  getMatches(): Conversation[] {
    return filterConversations([...this.conversationsById.values()], this.filter);
  }

  listenToFirstPage(size: number, observer: Observer<Conversation[]>): Unsubscribe {
    return this.listenToQuery(() => this.getMatches().slice(0, size), observer);
  }

  fetchPageAfter(cursor: Conversation, size: number): Promise<Conversation[]> {
    const rows = this.getMatches().filter(
      (row) => compareConversations(row, cursor, this.filter.order) > 0,
    );
    return this.sendResponse(rows.slice(0, size));
  }

  listenToLatestChanges(size: number, observer: Observer<Conversation[]>): Unsubscribe {
    return this.listenToQuery(() => this.getChangesSince(0).slice(0, size), observer);
  }

  fetchChangesSince(time: number, size: number): Promise<Conversation[]> {
    return this.sendResponse(this.getChangesSince(time).slice(0, size));
  }

  private getChangesSince(time: number): Conversation[] {
    return [...this.conversationsById.values()]
      .filter((conversation) => conversation.updated_at >= time)
      .sort((first, second) => second.updated_at - first.updated_at);
  }

  private sendResponse(rows: Conversation[]): Promise<Conversation[]> {
    return this.isConnected ? Promise.resolve(rows) : Promise.reject(new Error('Disconnected.'));
  }

  private listenToQuery(
    runQuery: () => Conversation[],
    observer: Observer<Conversation[]>,
  ): Unsubscribe {
    const emitSnapshot = (): void => observer.onValue(runQuery());
    queueMicrotask(() => this.isConnected && emitSnapshot());
    return this.snapshots.subscribe(emitSnapshot);
  }
}
