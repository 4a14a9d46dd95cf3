import type { Profile, SignedIn } from '@barbershop/core/contract/accounts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useState, useSyncExternalStore } from 'react';
import { claimDeviceData, wipeDeviceData } from '@/services/device-data';
import { keepOffline } from '@/services/offline-cache';
import { storeOf } from '@/services/store';
import { tokenStore } from '@/services/token-store';
import { queryClient } from './query-client';

export type SignOutReason = 'chosen' | 'deleted' | 'expired' | 'unreachable';

export type Session =
  | { state: 'restoring' }
  | { state: 'signedOut'; reason?: SignOutReason }
  | ({ state: 'signedIn' } & SignedIn);

const PROFILE_KEY = 'profile';

export const session = storeOf<Session>({ state: 'restoring' });
let stopKeepingOffline: (() => void) | undefined;

function closeCache(): void {
  stopKeepingOffline?.();
  queryClient.clear();
}

async function enter({ token, profile }: SignedIn): Promise<void> {
  closeCache();
  stopKeepingOffline = await keepOffline(queryClient, profile.id);
  session.set({ state: 'signedIn', token, profile });
}

/** Needs no network, so that a cold start works offline. */
export async function restoreSession(): Promise<void> {
  const [token, profile] = await Promise.all([
    tokenStore.read(),
    AsyncStorage.getItem(PROFILE_KEY),
  ]);
  if (token && profile) await enter({ token, profile: JSON.parse(profile) });
  else session.set({ state: 'signedOut' });
}

/** Lets go of what is in memory, and leaves what is stored for the next start. */
export function suspendSession(): void {
  session.set({ state: 'restoring' });
  closeCache();
}

export async function beginSession(signedIn: SignedIn): Promise<void> {
  await claimDeviceData(signedIn.profile.id);
  await tokenStore.keep(signedIn.token);
  await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(signedIn.profile));
  await enter(signedIn);
}

/** After a forced sign-out the cache stays on the device, unseen, for the same user's return. */
export async function endSession(reason: SignOutReason): Promise<void> {
  session.set({ state: 'signedOut', reason });
  closeCache();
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
