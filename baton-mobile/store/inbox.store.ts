import type { InboxFilterName, InboxTab } from '@baton/core/conversation/inbox-filters';
import { create } from 'zustand';
import { getBlockIndex } from '../utils/inbox-rows';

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
  /** For each scrolled list, the index of the row block at the top of its viewport. */
  topBlockIndexes: Partial<Record<InboxFilterName, number>>;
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
  topBlockIndexes: {},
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

export function recordTopRow(name: InboxFilterName, rowIndex: number): void {
  const { topBlockIndexes } = useInboxStore.getState();
  const blockIndex = getBlockIndex(rowIndex);
  if (blockIndex === (topBlockIndexes[name] ?? 0)) return;
  useInboxStore.setState({ topBlockIndexes: { ...topBlockIndexes, [name]: blockIndex } });
}

export function updateList(name: InboxFilterName, fields: Partial<InboxListState>): void {
  useInboxStore.setState((state) => ({
    lists: { ...state.lists, [name]: { ...selectList(state, name), ...fields } },
  }));
}
