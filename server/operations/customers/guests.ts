import type { CleanInputOf } from '@barbershop/core/contract';
import type { Customer } from '@barbershop/core/contract/customers';
import { phrase } from '@barbershop/core/language/phrase';
import { conflict, invalid } from '@barbershop/core/refusal';
import { endSessionsOf } from '../../models/accounts/credentials';
import { blankProfiles } from '../../models/accounts/erasure';
import { changeProfile } from '../../models/accounts/profiles';
import { passGuestTo } from '../../models/customers/guests';
import { endInvitesFor } from '../../models/customers/invites';
import { changeLink, linkCustomer } from '../../models/customers/links';
import { dropWaits } from '../../models/waitlist/entries';
import { storedNotifier } from '../../services/notices/notifier';
import { cancelUpcoming } from '../book/changes';
import { mergeReferrals, settleReferral } from '../points/friends';
import type { Turn } from '../turn';

export function assertGuest(customer: Customer): void {
  if (!customer.guest)
    throw conflict(
      'not_a_guest',
      phrase('This customer has their own account, and manages it themselves'),
    );
}

async function absorb(
  turn: Turn,
  guestId: string,
  customerId: string,
): Promise<void> {
  const { tx, shop, now } = turn;
  const guest = { shopId: shop.id, customerId: guestId };
  await mergeReferrals(turn, guest, { shopId: shop.id, customerId });
  await passGuestTo(tx, guest, customerId);
  await endInvitesFor(tx, shop.id, guestId, now);
  await settleReferral(turn, customerId);
}

/** A guest becomes an account, by their own code or link. */
export async function joinAccount(
  turn: Turn,
  guestId: string,
  accountId: string,
): Promise<void> {
  const link = { shopId: turn.shop.id, customerId: accountId };
  await linkCustomer(turn.tx, link, 'invite', turn.now);
  await absorb(turn, guestId, accountId);
  await tellOfJoining(turn, accountId, true);
}

export function tellOfJoining(
  turn: Turn,
  customerId: string,
  wasGuest: boolean,
): Promise<void> {
  const { id: shopId, ownerId } = turn.shop;
  return storedNotifier(turn).send({
    kind: 'customer_joined',
    userId: ownerId,
    shopId,
    customerId,
    facts: { about: 'joining', wasGuest },
  });
}

/** A visitor can type anyone's name and phone, so the owner's merge ends the links, codes and feeds of both. */
export async function mergeGuest(
  turn: Turn,
  guest: Customer,
  heir: Customer,
): Promise<void> {
  const { tx, shop, now } = turn;
  assertGuest(guest);
  if (guest.id === heir.id)
    throw invalid({ guestId: phrase('Choose two different customers') });
  await absorb(turn, guest.id, heir.id);
  await endInvitesFor(tx, shop.id, heir.id, now);
  await (heir.guest
    ? endSessionsOf(tx, heir.id)
    : changeProfile(tx, heir.id, { feedHash: null }));
}

export async function eraseGuest(turn: Turn, guestId: string): Promise<void> {
  await cancelUpcoming(turn, guestId);
  await blankProfiles(turn.tx, [guestId], turn.now);
}

export async function editCustomer(
  turn: Turn,
  customer: Customer,
  edit: CleanInputOf<'editCustomer'>,
): Promise<void> {
  const { tx, now } = turn;
  const { fullName, phone, email, notes, blocked } = edit;
  if ([fullName, phone, email].some((field) => field !== undefined)) {
    assertGuest(customer);
    const isNewAddress = email !== undefined && email !== customer.email;
    await changeProfile(tx, customer.id, {
      fullName,
      phone,
      ...(isNewAddress && { notifyByEmail: true }),
    });
    // Mail to the old address, which may have been the wrong person's, carried private links.
    if (isNewAddress && customer.email) await endSessionsOf(tx, customer.id);
  }
  await changeLink(tx, edit, {
    email,
    notes,
    blocked,
    ...(phone !== undefined && { phone: null }),
    ...(edit.nudged && { nudgedAt: now }),
  });
  if (blocked)
    await dropWaits(tx, { shopId: edit.shopId, customerId: customer.id });
  if (blocked && edit.cancelUpcoming) await cancelUpcoming(turn, customer.id);
}
