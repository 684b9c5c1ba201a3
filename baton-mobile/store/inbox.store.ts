import type { InboxFilterName, InboxTab } from '@baton/core/conversation/inbox-filters';
import { create } from 'zustand';

export interface InboxListState {
  conversationIds: string[];
  /** `synced` from the first server snapshot on. Before that, `conversationIds` is saved data. */
  status: 'loading' | 'synced' | 'failed';
  nextPageStatus: 'available' | 'loading' | 'failed' | 'none';
}

interface InboxState {
  tab: InboxTab;
  /** While true, the needs-human list replaces the tab's list. */
  isNeedsHumanSelected: boolean;
  lists: Partial<Record<InboxFilterName, InboxListState>>;
}

const INITIAL_LIST_STATE: InboxListState = {
  conversationIds: [],
  status: 'loading',
  nextPageStatus: 'none',
};

export const useInboxStore = create<InboxState>(() => ({
  tab: 'new',
  isNeedsHumanSelected: false,
  lists: {},
}));

export function selectFilterName(state: InboxState): InboxFilterName {
  return state.isNeedsHumanSelected ? 'needs_human' : state.tab;
}

export function selectList(state: InboxState, name: InboxFilterName): InboxListState {
  return state.lists[name] ?? INITIAL_LIST_STATE;
}

export function setInboxTab(tab: InboxTab): void {
  useInboxStore.setState({ tab, isNeedsHumanSelected: false });
}

export function toggleNeedsHuman(): void {
  useInboxStore.setState((state) => ({ isNeedsHumanSelected: !state.isNeedsHumanSelected }));
}

export function updateList(name: InboxFilterName, fields: Partial<InboxListState>): void {
  useInboxStore.setState((state) => ({
    lists: { ...state.lists, [name]: { ...selectList(state, name), ...fields } },
  }));
}
