import type { Unsubscribe } from '../types';
import { INITIAL_CONVERSATION_STATE, type PageState, type State, type StoredState } from './state';
import { listKeys, readEntry, writeEntry } from './storage';

export interface Store {
  getState(): State;
  update(fields: Partial<PageState>): void;
  /** Writes `fields` to storage and then to the state. An undefined value removes its field. */
  persist(fields: StoredState): void;
  subscribe(listener: () => void): Unsubscribe;
}

export function createStore(widgetKey: string): Store {
  const keyPrefix = `baton.v1.${widgetKey}.`;
  // Per tab: the panel stays open across navigations without opening in other tabs.
  const isOpenKey = `${keyPrefix}isOpen`;
  const storedKeys = new Set<string>();
  const listeners = new Set<() => void>();
  let state: State = {
    ...INITIAL_CONVERSATION_STATE,
    isPageVisible: !document.hidden,
    isOpen: readEntry('sessionStorage', isOpenKey) === true,
  };

  function mergeState(fields: StoredState | Partial<PageState>): void {
    state = { ...state, ...fields };
    listeners.forEach((listener) => listener());
  }

  function loadEntry(key: string): void {
    if (!key.startsWith(keyPrefix) || key === isOpenKey) return;
    storedKeys.add(key);
    mergeState({ [key.slice(keyPrefix.length)]: readEntry('localStorage', key) });
  }

  function loadAllEntries(): void {
    [...storedKeys, ...listKeys('localStorage')].forEach(loadEntry);
  }

  loadAllEntries();
  addEventListener('storage', ({ key }) => (key === null ? loadAllEntries() : loadEntry(key)));
  // A page in the back/forward cache receives no storage events.
  addEventListener('pageshow', ({ persisted }) => persisted && loadAllEntries());
  addEventListener('visibilitychange', () => mergeState({ isPageVisible: !document.hidden }));

  return {
    getState: () => state,
    update(fields) {
      if ('isOpen' in fields) writeEntry('sessionStorage', isOpenKey, fields.isOpen);
      mergeState(fields);
    },
    persist(fields) {
      for (const [field, value] of Object.entries(fields)) {
        storedKeys.add(keyPrefix + field);
        writeEntry('localStorage', keyPrefix + field, value);
      }
      mergeState(fields);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
