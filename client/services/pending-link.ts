import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'pending-link';

/** Holds a path until its opener has an account, even across a trip to their mail. */
export function holdLink(path: string): Promise<void> {
  return AsyncStorage.setItem(KEY, path);
}

export function heldLink(): Promise<string | null> {
  return AsyncStorage.getItem(KEY);
}

export async function takeHeldLink(): Promise<string | null> {
  const path = await heldLink();
  await AsyncStorage.removeItem(KEY);
  return path;
}
