import { BackHandler } from 'react-native';

/** Has Android's Back do something else, until the result is called. */
export function takeOverBack(onBack: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onBack();
    return true;
  });
  return () => subscription.remove();
}
