import type { OutputOf } from '@barbershop/core/contract';
import { phrase } from '@barbershop/core/language/phrase';
import { conflict, ownerOnly, wrongRole } from '@barbershop/core/refusal';
import { lockAccount } from '../models/accounts/profiles';
import { readCustomer } from '../models/customers/customers';
import {
  endInvitesFor,
  insertInvite,
  inviteOf,
  type InviteRow,
  recordInviteUse,
  renewReferralCode,
} from '../models/customers/invites';
import { linkCustomer, mayBookAt } from '../models/customers/links';
import {
  assertOpenTo,
  readInvitingShop,
  readShop,
} from '../models/shops/shops';
import { contactShop } from '../operations/book/admission';
import { assertGuest } from '../operations/customers/guests';
import {
  acceptInvite,
  lookUpInvite,
  stateOfInvite,
  unknownInvite,
} from '../operations/customers/invites';
import { seatAccount } from '../operations/team/seats';
import { takeTurn } from '../operations/turn';
import type { Routes } from './route';

function kindOf({
  guestId,
  staffId,
  referrerId,
}: InviteRow): OutputOf<'previewInvite'>['inviteKind'] {
  if (staffId) return 'team';
  if (guestId) return 'personal';
  return referrerId ? 'friend' : 'shop';
}

export const inviteRoutes = {
  issueInvite: ({ shopId, guestId }, context) =>
    takeTurn(context, shopId, async ({ tx, now }) => {
      if (guestId) {
        if (!context.caller.isOwner) throw ownerOnly();
        assertGuest(await readCustomer(tx, { shopId, customerId: guestId }));
        await endInvitesFor(tx, shopId, guestId, now);
      }
      return inviteOf(
        context.backend.settings.publicUrl,
        await insertInvite(tx, { shopId, guestId }, now),
      );
    }),

  issueReferral: ({ shopId }, context) =>
    takeTurn(context, shopId, async ({ tx, shop, now }) => {
      const { backend, caller } = context;
      await assertOpenTo(tx, caller.id, shopId);
      if (shop.referralPoints === 0)
        throw conflict(
          'referrals_off',
          phrase('This shop gives no points for bringing a friend'),
        );
      await linkCustomer(tx, { shopId, customerId: caller.id }, 'follow', now);
      if (!(await mayBookAt(tx, shop, caller.id))) throw contactShop();
      return inviteOf(
        backend.settings.publicUrl,
        await renewReferralCode(tx, shopId, caller.id, now),
      );
    }),

  async previewInvite({ code }, context) {
    const { db, caller, now } = context;
    const invite = await lookUpInvite(context, code);
    const shop = await readInvitingShop(db, context, invite.shopId);
    if (!shop) throw unknownInvite();
    await stateOfInvite(db, code, caller?.id, now);
    return { ...shop, inviteKind: kindOf(invite) };
  },

  async redeemInvite({ code }, context) {
    const { caller } = context;
    const invite = await lookUpInvite(context, code);
    const { shopId, staffId } = invite;
    if (caller.role !== (staffId ? 'barber' : 'customer'))
      throw wrongRole(
        staffId
          ? phrase(
              "This code is for joining a team, and needs a barber's account",
            )
          : phrase('This code is for a customer, not for joining the team'),
      );
    await takeTurn(context, shopId, async (turn) => {
      if (
        (await stateOfInvite(turn.tx, code, caller.id, turn.now)) === 'accepted'
      )
        return;
      if (!staffId) return acceptInvite(turn, invite, caller.id);
      await lockAccount(turn.tx, caller.id);
      await seatAccount(turn.tx, { shopId, staffId }, caller);
      await recordInviteUse(turn.tx, invite, caller.id);
    });
    return readShop(
      context.db,
      staffId
        ? { ...context, caller: { ...caller, shopId, staffId } }
        : context,
      shopId,
    );
  },
} satisfies Partial<Routes>;
