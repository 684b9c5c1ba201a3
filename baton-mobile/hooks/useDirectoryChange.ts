import { useEffect } from 'react';
import { useDirectoryStore } from '../store/directory.store';

/** Calls `onChange` whenever a listener updates `field`, as it does after another admin's edit. */
export function useDirectoryChange(
  field: 'membersById' | 'tagsById',
  onChange: () => unknown,
): void {
  useEffect(
    () =>
      useDirectoryStore.subscribe((state, previousState) => {
        if (state[field] !== previousState[field]) onChange();
      }),
    [field, onChange],
  );
}
