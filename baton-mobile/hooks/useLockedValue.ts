import { useState } from 'react';

/** Follows `value`, but defers its changes while `isLocked`. */
export function useLockedValue<Value>(value: Value, isLocked: boolean): Value {
  const [lockedValue, setLockedValue] = useState(value);
  if (!isLocked && lockedValue !== value) setLockedValue(value);
  return lockedValue;
}
