import { useState } from 'react';

/** Every value that `currentValue` has had since the component mounted. */
export function useVisitedValues<Value>(currentValue: Value): Value[] {
  const [values, setValues] = useState([currentValue]);
  if (!values.includes(currentValue)) setValues([...values, currentValue]);
  return values;
}
