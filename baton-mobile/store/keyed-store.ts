import { create, type StoreApi, type UseBoundStore } from 'zustand';

type KeyedStore<Value> = UseBoundStore<StoreApi<Record<string, Value>>>;

/** A store whose state is a dictionary. `setState({ [key]: value })` sets one key. */
export function createKeyedStore<Value>(): KeyedStore<Value> {
  return create<Record<string, Value>>(() => ({}));
}

export function deleteStoreKey<Value>(store: KeyedStore<Value>, key: string): void {
  const { [key]: _deletedValue, ...otherValues } = store.getState();
  store.setState(otherValues, true);
}
