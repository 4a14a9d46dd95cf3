import { Refusal } from '@barbershop/core/refusal';
import { linkCustomer, readCustomer } from '../models/customers';
import type { Db } from '../models/database';
import { isLivingGuest, mergeGuest } from '../models/guests';
import {
  findInvite,
  insertInvite,
  recordInviteUse,
  type InviteRow,
} from '../models/invites';
import { lockShop, readInvitingShop, readShop } from '../models/shops';
import { storedNotifier } from '../services/notifier';
import { assertGuest } from './customers';
import type { Context, Routes } from './route';

function refusedCode(
  status: 404 | 410,
  code: string,
  message: string,
): Refusal {
  return new Refusal(status, code, message, { code: message });
}

const unknownInvite = (): Refusal =>
  refusedCode(
    404,
    'invite_unknown',
    'No invite has this code. Check it and try again',
  );

/** Each wrong code counts as a guess. */
async function inviteOf(
  { db, backend, caller, address }: Context,
  code: string,
): Promise<InviteRow> {
  await backend.limits.wrongInvitesByUser.check(caller.id);
  await backend.limits.wrongInvitesByAddress.check(address);
  const invite = await findInvite(db, code);
  if (invite) return invite;
  await backend.limits.wrongInvitesByUser.spend(caller.id);
  await backend.limits.wrongInvitesByAddress.spend(address);
  throw unknownInvite();
}

/** Refuses a spent or expired invite. A personal one that the caller used has nothing left to do. */
async function stateOf(
  tx: Db,
  { caller, now }: Context,
  invite: InviteRow,
): Promise<'open' | 'accepted'> {
  const { guestId } = invite;
  if (guestId && !(await isLivingGuest(tx, guestId))) {
    // Read again under the lock: this may be the second copy of the call that used it.
    if ((await findInvite(tx, invite.code))?.redeemedBy === caller.id)
      return 'accepted';
    throw refusedCode(
      410,
      'invite_used',
      'This personal code was already used, ask your barber for a new one',
    );
  }
  if (invite.expiresAt <= now)
    throw refusedCode(
      410,
      'invite_expired',
      'Invite expired, ask your barber for a new one',
    );
  return 'open';
}

async function accept(
  tx: Db,
  context: Context,
  invite: InviteRow,
): Promise<void> {
  const { caller, now } = context;
  const { shopId, guestId } = invite;
  const shop = await lockShop(tx, shopId);
  if (shop.closedAt) throw unknownInvite();
  if ((await stateOf(tx, context, invite)) === 'accepted') return;

  const link = { shopId, customerId: caller.id };
  const isNew = await linkCustomer(tx, link, 'invite', now);
  if (!isNew && !guestId) return;
  if (guestId) await mergeGuest(tx, { shopId, customerId: guestId }, caller.id);
  await recordInviteUse(tx, invite, caller.id);
  const body = guestId
    ? 'Their history and points are now in their account'
    : 'They are now on your customer list';
  await storedNotifier(tx, now).send(
    shop.ownerId,
    '{customer} accepted your invite',
    body,
    {
      kind: 'customer_joined',
      ...link,
    },
  );
}

export const inviteRoutes = {
  async issueInvite({ shopId, guestId }, { db, backend, now }) {
    if (guestId)
      assertGuest(await readCustomer(db, { shopId, customerId: guestId }));
    const { code, expiresAt } = await insertInvite(db, shopId, guestId, now);
    return {
      code,
      expiresAt: expiresAt.toISOString(),
      url: `${backend.settings.publicUrl}/invite/${code}`,
    };
  },

  async previewInvite({ code }, context) {
    const invite = await inviteOf(context, code);
    const shop = await readInvitingShop(context.db, context, invite.shopId);
    if (!shop) throw unknownInvite();
    await stateOf(context.db, context, invite);
    return shop;
  },

  async redeemInvite({ code }, context) {
    const invite = await inviteOf(context, code);
    await context.transaction((tx) => accept(tx, context, invite));
    return readShop(context.db, context, invite.shopId);
  },
} satisfies Partial<Routes>;
