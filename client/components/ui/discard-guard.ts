import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from './confirm-dialog';

/** Asks before a screen with unsaved typing is left. Call the result once saved, just before leaving. */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
