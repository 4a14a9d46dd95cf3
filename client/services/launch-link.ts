import { getInitialURL } from 'expo-linking';

let taken = false;

/** A phone reports its launch link for as long as it runs, and it should be followed only once. */
export async function takeLaunchLink(): Promise<string | null> {
  if (taken) return null;
  taken = true;
  return getInitialURL();
}
