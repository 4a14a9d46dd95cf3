import { selectionAsync } from 'expo-haptics';

export function tapFeedback(): void {
  void selectionAsync();
}
