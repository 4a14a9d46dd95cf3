import { randomInt } from 'node:crypto';
import { DAY_MS } from '@barbershop/core/calendar-date';
import {
  type Invite,
  INVITE_CODE_LENGTH,
} from '@barbershop/core/contract/invites';
import { and, eq, gt, lt, or, sql } from 'drizzle-orm';
import { type Db, onlyRow } from '../database';
import { invites } from '../schema';

export type InviteRow = typeof invites.$inferSelect;

/** Without 0, O, 1 and I, which are easy to mistake. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const LIFETIME_MS = 14 * DAY_MS;

const REFERRAL_LIFETIME_MS = 365 * DAY_MS;
/** For this long, an expired code is still told from a wrong one. */
const REMEMBERED_MS = 365 * DAY_MS;

type Invited = Pick<InviteRow, 'shopId'> &
  Partial<Pick<InviteRow, 'guestId' | 'staffId' | 'referrerId'>>;

export async function insertInvite(
  db: Db,
  invited: Invited,
  now: Date,
): Promise<InviteRow> {
  const code = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => ALPHABET[randomInt(ALPHABET.length)],
  ).join('');
  const [invite] = await db
    .insert(invites)
    .values({
      code,
      ...invited,
      createdAt: now,
      expiresAt: new Date(now.getTime() + LIFETIME_MS),
    })
    .onConflictDoNothing()
    .returning();
  return invite ?? insertInvite(db, invited, now);
}

export async function findInvite(
  db: Db,
  code: string,
): Promise<InviteRow | undefined> {
  const [invite] = await db
    .select()
    .from(invites)
    .where(eq(invites.code, code));
  return invite;
}

export async function recordInviteUse(
  tx: Db,
  invite: InviteRow,
  accountId: string,
): Promise<void> {
  await tx
    .update(invites)
    .set({
      uses: sql`${invites.uses} + 1`,
      redeemedBy: (invite.guestId ?? invite.staffId) && accountId,
    })
    .where(eq(invites.code, invite.code));
}

/** Ends the single-use codes that were made for a guest or a chair. */
export async function endInvitesFor(
  tx: Db,
  shopId: string,
  id: string,
  now: Date,
): Promise<void> {
  await tx
    .update(invites)
    .set({ expiresAt: now })
    .where(
      and(
        eq(invites.shopId, shopId),
        or(eq(invites.guestId, id), eq(invites.staffId, id)),
        gt(invites.expiresAt, now),
      ),
    );
}

/** A customer has one link for friends at a shop, which lasts a year from when it was last shared. */
export async function renewReferralCode(
  tx: Db,
  shopId: string,
  referrerId: string,
  now: Date,
): Promise<InviteRow> {
  const theirs = and(
    eq(invites.shopId, shopId),
    eq(invites.referrerId, referrerId),
  );
  if ((await tx.$count(invites, theirs)) === 0)
    await insertInvite(tx, { shopId, referrerId }, now);
  return onlyRow(
    await tx
      .update(invites)
      .set({ expiresAt: new Date(now.getTime() + REFERRAL_LIFETIME_MS) })
      .where(theirs)
      .returning(),
  );
}

export async function dropDeadInvites(db: Db, now: Date): Promise<void> {
  await db
    .delete(invites)
    .where(lt(invites.expiresAt, new Date(now.getTime() - REMEMBERED_MS)));
}

export function inviteOf(
  publicUrl: string,
  { code, expiresAt }: InviteRow,
): Invite {
  return {
    code,
    expiresAt: expiresAt.toISOString(),
    url: `${publicUrl}/invite/${code}`,
  };
}
