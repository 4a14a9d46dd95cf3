import {
  contract,
  type CallName,
  type InputOf,
  type OutputOf,
} from '@barbershop/core/contract';
import { profile, type Profile } from '@barbershop/core/contract/accounts';
import type { Call } from '@barbershop/core/contract/call';
import type { Refusal } from '@barbershop/core/refusal';
import { apiClient } from '@/services/api/client';
import { serverSilent } from '@/services/api/connectivity';
import { endSession, keepProfile, sessionToken } from './session';

/** Makes a call as whoever is signed in. A 401 signs them out. */
export async function callServer<Name extends CallName>(
  name: Name,
  input: InputOf<Name>,
  signal?: AbortSignal,
): Promise<OutputOf<Name>> {
  const token = sessionToken();
  const call: Call = contract[name];
  try {
    const output = await apiClient(token, signal)[name](input);
    serverSilent.set(false);
    if (call.output === profile) keepProfile(output as Profile);
    return output;
  } catch (error) {
    const expired =
      (error as Refusal).status === 401 && call.access !== 'public';
    if (expired && token && token === sessionToken())
      void endSession(
        (error as Refusal).code === 'account_deleted' ? 'deleted' : 'expired',
      );
    throw error;
  }
}
