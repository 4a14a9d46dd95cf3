import AsyncStorage from '@react-native-async-storage/async-storage';
import { storeOf } from '@/services/store';

export const LINKS_KEY = 'private-links';

export interface RememberedLink {
  token: string;
  shopId: string;
  shopName: string;
}

/** The secret of the link that was just opened. It stays out of the screen's address, which a server would see. */
export const openedToken = storeOf<string | null>(null);
/** One for each shop at which this device has been a guest, the latest first. */
export const rememberedLinks = storeOf<RememberedLink[]>([]);

export function noteOpenedLink(url: string): void {
  const token = /(?:^|\/)g\/?#([\w-]+)/.exec(url)?.[1];
  if (token) openedToken.set(token);
}

export async function restoreLinks(): Promise<void> {
  rememberedLinks.set(
    JSON.parse((await AsyncStorage.getItem(LINKS_KEY)) ?? '[]'),
  );
}

function keep(links: RememberedLink[]): Promise<void> {
  rememberedLinks.set(links);
  return links.length > 0
    ? AsyncStorage.setItem(LINKS_KEY, JSON.stringify(links))
    : AsyncStorage.removeItem(LINKS_KEY);
}

export function rememberLink(link: RememberedLink): Promise<void> {
  return keep([
    link,
    ...rememberedLinks.get().filter(({ shopId }) => shopId !== link.shopId),
  ]);
}

export function forgetLink(token: string): Promise<void> {
  return keep(rememberedLinks.get().filter((link) => link.token !== token));
}
