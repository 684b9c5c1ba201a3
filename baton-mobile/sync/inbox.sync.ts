import {
  filterConversations,
  getInboxFilter,
  type InboxFilter,
  type InboxFilterName,
} from '@baton/core/conversation/inbox-filters';
import { COUNTED_FILTER_NAMES, MAX_ALERT_COUNT, MAX_TAB_COUNT } from '../constants/inbox';
import { createChangeSource, createPageSource } from '../services/inbox.service';
import {
  getConversations,
  upsertConversations,
  useConversationStore,
} from '../store/conversation.store';
import { selectFilterName, selectList, updateList, useInboxStore } from '../store/inbox.store';
import { useReadMarkerStore } from '../store/read-marker.store';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { combineUnsubscribes } from '../utils/subscriptions';
import { startCachedSync } from './cached-sync';
import { ChangeFeed } from './change-feed';
import { cachedInboxSchema, createCachedInbox, restoreInbox } from './inbox-cache';
import { InboxList } from './inbox-list';
import { startReadMarkerSync } from './read-marker.sync';

/** A list stays live until the session ends, so returning to its tab needs no request. */
const listsByName = new Map<InboxFilterName, InboxList>();

/** Fills a list that has no saved rows with the matching rows of the other lists. */
function prefillList(name: InboxFilterName, filter: InboxFilter): void {
  const state = useInboxStore.getState();
  if (selectList(state, name).conversationIds.length > 0) return;
  const loadedIds = new Set(Object.values(state.lists).flatMap((list) => list.conversationIds));
  const rows = filterConversations(getConversations([...loadedIds]), filter);
  updateList(name, { conversationIds: rows.map(({ id }) => id) });
}

function startList(session: Session, name: InboxFilterName, changeFeed: ChangeFeed): void {
  if (listsByName.has(name)) return;
  const filter = getInboxFilter(name, session.memberId);
  const maxCount = name === 'needs_human' ? MAX_ALERT_COUNT : MAX_TAB_COUNT;
  const list = new InboxList({
    filter,
    source: createPageSource(session.workspaceId, filter),
    // The first page also provides the count, and its extra row distinguishes "20" from "20+".
    firstPageSize: maxCount + 1,
    startChangeFeed: () => changeFeed.start(),
    onConversations: upsertConversations,
    onState: (fields) => updateList(name, fields),
  });
  listsByName.set(name, list);
  prefillList(name, filter);
}

function listenToInbox(session: Session): Unsubscribe {
  const changeFeed = new ChangeFeed({
    source: createChangeSource(session.workspaceId),
    onChanges: (changes) => {
      upsertConversations(changes);
      listsByName.forEach((list) => list.applyChanges(changes));
    },
    onOverflow: () => listsByName.forEach((list) => list.discardLaterPages()),
  });
  const startSelectedList = (): void =>
    startList(session, selectFilterName(useInboxStore.getState()), changeFeed);

  startSelectedList();
  for (const name of COUNTED_FILTER_NAMES) startList(session, name, changeFeed);
  const unsubscribeFromStore = useInboxStore.subscribe(startSelectedList);

  return () => {
    unsubscribeFromStore();
    changeFeed.stop();
    listsByName.forEach((list) => list.stop());
    listsByName.clear();
  };
}

export function loadNextPage(name: InboxFilterName): void {
  void listsByName.get(name)?.loadNextPage();
}

export function startInboxSync(session: Session): Unsubscribe {
  return combineUnsubscribes([
    startCachedSync(session, {
      entryName: 'inbox',
      schema: cachedInboxSchema,
      stores: [useInboxStore, useConversationStore, useReadMarkerStore],
      createValue: createCachedInbox,
      restoreValue: restoreInbox,
      startListeners: () => listenToInbox(session),
    }),
    startReadMarkerSync(session),
    () => useInboxStore.setState(useInboxStore.getInitialState()),
    () => useConversationStore.setState(useConversationStore.getInitialState()),
  ]);
}
