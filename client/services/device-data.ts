import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifier } from './notifier';
import { heldLink, holdLink } from './pending-link';

const OWNER_KEY = 'owner';

/** Removes the cache, the scheduled reminders and all else that the last user left. */
export async function wipeDeviceData(): Promise<void> {
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
  await notifier.forget();
}

/** What is on the device belongs to one user, so it is wiped when another signs in. */
export async function claimDeviceData(userId: string): Promise<void> {
  if ((await AsyncStorage.getItem(OWNER_KEY)) === userId) return;
  const link = await heldLink();
  await wipeDeviceData();
  if (link) await holdLink(link);
  await AsyncStorage.setItem(OWNER_KEY, userId);
}
