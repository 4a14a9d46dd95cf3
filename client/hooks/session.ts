import type { Profile, SignedIn } from '@barbershop/core/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState, useSyncExternalStore } from 'react';
import { keepOffline } from '@/services/api/offline-cache';
import { leaveAddress } from '@/services/device/address-bar';
import { claimDeviceData, wipeDeviceData } from '@/services/device/device-data';
import { takePendingLinks } from '@/services/device/pending-link';
import { forgetLink, restoreLinks } from '@/services/device/private-links';
import { tokenStore } from '@/services/device/token-store';
import { storeOf } from '@/services/store';
import { clearToasts } from '@/services/toast';
import { queryClient } from './query-client';

export type SignOutReason = 'chosen' | 'deleted' | 'expired' | 'unreachable';

export type Session =
  | { state: 'restoring' }
  | { state: 'signedOut'; reason?: SignOutReason; was?: Profile }
  | ({ state: 'signedIn' } & SignedIn);

const PROFILE_KEY = 'profile';
/** Set while the device only remembers an account, after its server could not be reached. */
const PAUSED_KEY = 'paused';

export const session = storeOf<Session>({ state: 'restoring' });
let stopKeepingOffline: (() => void) | undefined;

function closeCache(): void {
  stopKeepingOffline?.();
  queryClient.clear();
  clearToasts();
}

async function enter({ token, profile }: SignedIn): Promise<void> {
  closeCache();
  stopKeepingOffline = await keepOffline(queryClient, profile.id);
  session.set({ state: 'signedIn', token, profile });
}

/** Needs no network, so that a cold start works offline. */
export async function restoreSession(): Promise<void> {
  const [token, profile, paused] = await Promise.all([
    // A keychain that is locked, or was restored from another phone, cannot be read.
    tokenStore.read().catch(() => null),
    AsyncStorage.getItem(PROFILE_KEY),
    AsyncStorage.getItem(PAUSED_KEY),
    restoreLinks(),
  ]);
  if (!token || !profile) session.set({ state: 'signedOut' });
  else if (paused)
    session.set({
      state: 'signedOut',
      reason: 'unreachable',
      was: JSON.parse(profile),
    });
  else await enter({ token, profile: JSON.parse(profile) });
}

/** Brings back the sign-in and the saved screens, with no connection. */
export async function resumeSession(): Promise<void> {
  await AsyncStorage.removeItem(PAUSED_KEY);
  await takePendingLinks();
  await restoreSession();
}

/** Lets go of what is in memory, and leaves what is stored for the next start. */
export function suspendSession(): void {
  session.set({ state: 'restoring' });
  closeCache();
}

export async function beginSession(signedIn: SignedIn): Promise<void> {
  closeCache();
  await claimDeviceData(signedIn.profile.id);
  await AsyncStorage.removeItem(PAUSED_KEY);
  await tokenStore.keep(signedIn.token);
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(signedIn.profile));
  await enter(signedIn);
}

/** After a forced sign-out the cache stays on the device, unseen, for the same user's return. */
export async function endSession(reason: SignOutReason): Promise<void> {
  const current = session.get();
  // A shop's page also opens when signed out, and would hide the reason.
  leaveAddress();
  session.set({
    state: 'signedOut',
    reason,
    was: current.state === 'signedIn' ? current.profile : undefined,
  });
  closeCache();
  if (reason === 'unreachable') return AsyncStorage.setItem(PAUSED_KEY, 'true');
  if (current.state === 'signedIn') await forgetLink(current.token);
  await Promise.all([
    tokenStore.forget(),
    AsyncStorage.removeItem(PROFILE_KEY),
  ]);
  if (reason === 'chosen' || reason === 'deleted') await wipeDeviceData();
}

export function sessionToken(): string | null {
  const current = session.get();
  return current.state === 'signedIn' ? current.token : null;
}

export function keepProfile(profile: Profile): void {
  const current = session.get();
  if (current.state !== 'signedIn' || current.profile.id !== profile.id) return;
  const saved = JSON.stringify(profile);
  if (saved === JSON.stringify(current.profile)) return;
  session.set({ ...current, profile });
  // A barber who has left a team keeps nothing of its book.
  if (current.profile.shopId && profile.shopId !== current.profile.shopId)
    void queryClient.resetQueries();
  void AsyncStorage.setItem(PROFILE_KEY, saved);
}

export function useSession(): Session {
  return useSyncExternalStore(session.subscribe, session.get);
}

/** For screens that are only mounted while someone is signed in. */
export function useProfile(): Profile {
  const current = useSession();
  // A screen may draw once more between sign-out and its removal.
  const [atMount] = useState(current);
  const signedIn = current.state === 'signedIn' ? current : atMount;
  if (signedIn.state !== 'signedIn') throw new Error('Nobody is signed in');
  return signedIn.profile;
}

/** For screens that a visitor can open too. A guest is a visitor at every shop but their own. */
export function useViewerAt(shopId: string): Profile | null {
  const current = useSession();
  return current.state === 'signedIn' &&
    (current.profile.guestOf ?? shopId) === shopId
    ? current.profile
    : null;
}
