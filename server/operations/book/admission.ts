import { DAY_MS } from '@barbershop/core/calendar-date';
import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import { conflict, type Refusal } from '@barbershop/core/refusal';
import type { Status } from '@barbershop/core/status';
import { countOwnChange, type Standing } from '../../models/customers/links';
import { RateRefusal } from '../../services/rate-limits';
import type { Turn } from '../turn';

export function contactShop(): Refusal {
  return conflict('contact_shop', phrase('Please contact the shop to book'));
}

/** Refuses a customer who has changed too much at this shop today. */
export async function countChange(
  { tx, shop, now }: Turn,
  customerId: string,
  relink = false,
): Promise<Standing> {
  const standing = await countOwnChange(
    tx,
    { shopId: shop.id, customerId },
    relink,
    now,
  );
  if (standing.changes > LIMITS.changesPerDay)
    throw new RateRefusal(
      phrase('Too many bookings and changes at this shop'),
      standing.changesSince + DAY_MS - now.getTime(),
    );
  return standing;
}

/** Lets a customer book or move, or not, and gives the status that their request gets. */
export async function admitCustomer(
  turn: Turn,
  customerId: string,
): Promise<Standing & { status: Status }> {
  const { autoConfirm, newCustomers } = turn.shop;
  const standing = await countChange(turn, customerId, true);
  if (standing.blocked || !(newCustomers || standing.known))
    throw contactShop();
  return {
    ...standing,
    status:
      autoConfirm && standing.visitor !== 'new' ? 'confirmed' : 'requested',
  };
}
