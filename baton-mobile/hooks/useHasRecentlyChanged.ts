import { useEffect, useState } from 'react';

/** True until `value` has been unchanged for `durationMs`. False for the initial value. */
export function useHasRecentlyChanged(value: string | boolean, durationMs: number): boolean {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), durationMs);
    return () => clearTimeout(timer);
  }, [value, durationMs]);

  return value !== debouncedValue;
}
