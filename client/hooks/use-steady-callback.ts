import { useCallback, useLayoutEffect, useRef } from 'react';

/** Calls the latest `callback` through one unchanging function, so that memoised rows need not be drawn again. */
export function useSteadyCallback<Value>(
  callback: (value: Value) => void,
): (value: Value) => void {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((value) => latest.current(value), []);
}
