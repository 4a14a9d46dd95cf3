import { type Phrase, phrase } from '@barbershop/core/language/phrase';
import { Refusal } from '@barbershop/core/refusal';
import type { Backend } from '../../backend';
import type { Caller } from '../../models/accounts/sessions';
import { isLivingGuest } from '../../models/customers/guests';
import {
  findInvite,
  type InviteRow,
  recordInviteUse,
} from '../../models/customers/invites';
import {
  changeLink,
  linkCustomer,
  mayBookAt,
} from '../../models/customers/links';
import type { Db } from '../../models/database';
import { readStaff } from '../../models/team/staff';
import { contactShop } from '../book/admission';
import { noteReferral } from '../points/friends';
import type { Turn } from '../turn';
import { joinAccount, tellOfJoining } from './guests';

function refusedCode(
  status: 404 | 410,
  code: string,
  message: Phrase,
): Refusal {
  return new Refusal(status, code, message, { code: message });
}

export function unknownInvite(): Refusal {
  return refusedCode(
    404,
    'invite_unknown',
    phrase('No invite has this code. Check it and try again'),
  );
}

/** Each wrong code counts as a guess. */
export async function lookUpInvite(
  {
    db,
    backend,
    caller,
    address,
  }: { db: Db; backend: Backend; caller: Caller | null; address: string },
  code: string,
): Promise<InviteRow> {
  const { wrongInvitesByUser, wrongInvitesByAddress } = backend.limits;
  const guesser = caller?.id ?? address;
  await wrongInvitesByUser.check(guesser);
  await wrongInvitesByAddress.check(address);
  const invite = await findInvite(db, code);
  if (invite) return invite;
  await wrongInvitesByUser.spend(guesser);
  await wrongInvitesByAddress.spend(address);
  throw unknownInvite();
}

/** Refuses a spent or expired invite. A single-use one that the caller used has nothing left to do. */
export async function stateOfInvite(
  db: Db,
  code: string,
  callerId: string | undefined,
  now: Date,
): Promise<'open' | 'accepted'> {
  const invite = await findInvite(db, code);
  if (!invite) throw unknownInvite();
  const { guestId, staffId, redeemedBy } = invite;
  const holder =
    staffId && redeemedBy
      ? (await readStaff(db, invite.shopId, staffId)).profileId
      : redeemedBy;
  if (holder === callerId) return 'accepted';
  if (redeemedBy || (guestId && !(await isLivingGuest(db, guestId))))
    throw refusedCode(
      410,
      'invite_used',
      phrase(
        'This personal code was already used, ask your barber for a new one',
      ),
    );
  if (invite.expiresAt <= now)
    throw refusedCode(
      410,
      'invite_expired',
      phrase('Invite expired, ask your barber for a new one'),
    );
  return 'open';
}

/** Links a customer to the shop of an invite, a personal code or a friend's link. */
export async function acceptInvite(
  turn: Turn,
  invite: InviteRow,
  customerId: string,
): Promise<void> {
  const { tx, shop, now } = turn;
  const link = { shopId: shop.id, customerId };
  if (invite.guestId) {
    await joinAccount(turn, invite.guestId, customerId);
  } else if (invite.referrerId) {
    await linkCustomer(tx, link, 'follow', now);
    if (!(await mayBookAt(tx, shop, customerId))) throw contactShop();
    await noteReferral(turn, customerId, invite.referrerId);
  } else if (await linkCustomer(tx, link, 'invite', now)) {
    await tellOfJoining(turn, customerId, false);
  } else {
    return changeLink(tx, link, { admitted: true });
  }
  if (!invite.referrerId) await changeLink(tx, link, { admitted: true });
  await recordInviteUse(tx, invite, customerId);
}
