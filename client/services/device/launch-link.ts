import { getInitialURL } from 'expo-linking';

let followed = false;

/** A phone reports its launch link for as long as it runs, and it should be followed only once. */
export async function launchLink(): Promise<string | null> {
  return followed ? null : getInitialURL();
}

/** Apart from the reading, which React may do for a drawing that it then throws away. */
export function spendLaunchLink(): void {
  followed = true;
}
