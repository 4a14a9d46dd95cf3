import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { size } from '@/theme';

const isWide = (): boolean => Dimensions.get('window').width >= size.wide;

function watchWindow(onChange: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Whether the window is a desk's: the tabs are then a side rail. */
export function useWide(): boolean {
  return useSyncExternalStore(watchWindow, isWide);
}
