import type { SignedIn } from '@barbershop/core/contract/accounts';
import type { Shop } from '@barbershop/core/contract/shops';
import { notFound } from '@barbershop/core/refusal';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { apiClient } from '@/services/api/client';
import { leaveAddress } from '@/services/device/address-bar';
import { rememberLink } from '@/services/device/private-links';
import { beginSession } from './session';

interface Guest extends SignedIn {
  shop: Shop;
}

async function readGuest(token: string): Promise<Guest> {
  const api = apiClient(token);
  const profile = await api.readProfile({});
  // An account's own token in such a link would sign its opener in as a stranger.
  if (!profile.guestOf) throw notFound('Item');
  return {
    token,
    profile,
    shop: await api.readShop({ shopId: profile.guestOf }),
  };
}

/** Whose a private link is. Looking changes nothing. */
export function useGuestOf(token: string): UseQueryResult<Guest> {
  return useQuery({
    queryKey: ['guest', token],
    queryFn: () => readGuest(token),
  });
}

export async function enterAsGuest(token: string): Promise<void> {
  const { profile, shop } = await readGuest(token);
  await rememberLink({ token, shopId: shop.id, shopName: shop.name });
  leaveAddress();
  await beginSession({ token, profile });
}
