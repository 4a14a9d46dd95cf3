import type { Call } from '@barbershop/core/contract/call';
import { phrase } from '@barbershop/core/language/phrase';
import {
  notFound,
  ownerOnly,
  Refusal,
  wrongRole,
} from '@barbershop/core/refusal';
import type { Caller } from '../models/accounts/sessions';

const ONLY = {
  barber: phrase('Only a barber can do that'),
  customer: phrase('Only a customer can do that'),
};

export function assertRoleFits(
  { access, guests }: Call,
  caller: Caller | null,
  sentToken: boolean,
): void {
  // A token that has ended is refused even where none is needed, so that its app finds out.
  if (access === 'public' || (access === 'anyone' && (caller || !sentToken)))
    return;
  if (!caller)
    throw new Refusal(401, 'unauthenticated', phrase('Please sign in'));
  if (caller.guestOf && !guests)
    throw wrongRole(phrase('You need an account to do that'));
  if (access === 'account') return;
  if (!caller.role) throw wrongRole(phrase('Choose barber or customer first'));
  if (access === 'member') return;
  const needed = access === 'customer' ? access : 'barber';
  if (needed !== caller.role) throw wrongRole(ONLY[needed]);
}

/** A team reaches only its own shop, and so does a guest. */
export function assertShopFits(
  { access }: Call,
  caller: Caller | null,
  shopId: unknown,
): void {
  const isForTeam = access === 'staff' || access === 'owner';
  if (!caller || access === 'anyone' || !(isForTeam || caller.guestOf)) return;
  const own = caller.guestOf ?? caller.shopId;
  if (!own || (shopId ?? own) !== own) throw notFound('Shop');
  if (access === 'owner' && !caller.isOwner) throw ownerOnly();
}
