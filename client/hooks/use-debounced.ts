import { useEffect, useState } from 'react';

/** Follows `value` once it has stopped changing, for searching as someone types. */
export function useDebounced<Value>(value: Value, delayMs = 250): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const waiting = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(waiting);
  }, [value, delayMs]);
  return settled;
}
