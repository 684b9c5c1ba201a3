// Web Storage throws when the browser blocks it or its quota is exhausted. The widget then
// continues from memory.

type StorageArea = 'localStorage' | 'sessionStorage';

export function listKeys(area: StorageArea): string[] {
  try {
    return Object.keys(window[area]);
  } catch {
    return [];
  }
}

/** Returns undefined for a missing or corrupt entry. */
export function readEntry(area: StorageArea, key: string): unknown {
  try {
    return JSON.parse(window[area].getItem(key) ?? '');
  } catch {
    return undefined;
  }
}

/** An undefined `value` removes the entry. */
export function writeEntry(area: StorageArea, key: string, value: unknown): void {
  try {
    if (value === undefined) window[area].removeItem(key);
    else window[area].setItem(key, JSON.stringify(value));
  } catch {
    // The store still holds the value.
  }
}
