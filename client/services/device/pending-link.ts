import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY = 'pending-link';

/** Holds a path until its opener has an account, even across a trip to their mail. */
export function holdLink(path: string): Promise<void> {
  return AsyncStorage.setItem(KEY, path);
}

export function heldLink(): Promise<string | null> {
  return AsyncStorage.getItem(KEY);
}

let afterSignIn: string | null = null;

/** Opens on top of any held link. */
export function openAfterSignIn(path: string): void {
  afterSignIn = path;
}

export async function takePendingLinks(): Promise<string[]> {
  const paths = [await heldLink(), afterSignIn];
  afterSignIn = null;
  await AsyncStorage.removeItem(KEY);
  return paths.filter((path) => path !== null);
}
