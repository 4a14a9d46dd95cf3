import AsyncStorage from '@react-native-async-storage/async-storage';
import { LANGUAGE_KEY } from './language';
import { notifier } from './notifier';
import { heldLink, holdLink } from './pending-link';
import { LINKS_KEY, restoreLinks } from './private-links';

const OWNER_KEY = 'owner';

/** Removes the cache, the scheduled reminders and all else that the last user left. */
export async function wipeDeviceData(kept: string[] = []): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => ![LANGUAGE_KEY, ...kept].includes(key)),
  );
  await restoreLinks();
  await notifier.forget();
}

/** What is on the device belongs to one user, so it is wiped when another signs in. */
export async function claimDeviceData(userId: string): Promise<void> {
  if ((await AsyncStorage.getItem(OWNER_KEY)) === userId) return;
  const link = await heldLink();
  await wipeDeviceData([LINKS_KEY]);
  if (link) await holdLink(link);
  await AsyncStorage.setItem(OWNER_KEY, userId);
}
