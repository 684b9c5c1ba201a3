import { useEffect, useState } from 'react';

/** Null until `value` has first been unchanged for `delayMs`; then the latest such value. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value | null {
  const [debouncedValue, setDebouncedValue] = useState<Value | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
