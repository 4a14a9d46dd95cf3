import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { Store } from '@/services/store';

export function useStore<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.get);
}

/** A choice that this device remembers for its user. */
export function useRemembered<Value>(
  key: string,
  initial: Value,
): [Value, (value: Value) => void] {
  const [value, setValue] = useState(initial);
  useEffect(
    () =>
      void AsyncStorage.getItem(key).then(
        (json) => json && setValue(JSON.parse(json)),
      ),
    [key],
  );
  return [
    value,
    (next) => {
      setValue(next);
      void AsyncStorage.setItem(key, JSON.stringify(next));
    },
  ];
}
