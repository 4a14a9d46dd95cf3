import { randomInt } from 'node:crypto';
import { DAY_MS } from '@barbershop/core/calendar-date';
import { INVITE_CODE_LENGTH } from '@barbershop/core/contract/invites';
import { eq, sql } from 'drizzle-orm';
import type { Db } from './database';
import { invites } from './schema';

export type InviteRow = typeof invites.$inferSelect;

/** Without 0, O, 1 and I, which are easy to mistake. */
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const LIFETIME_MS = 14 * DAY_MS;

export async function insertInvite(
  db: Db,
  shopId: string,
  guestId: string | undefined,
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
      shopId,
      guestId,
      createdAt: now,
      expiresAt: new Date(now.getTime() + LIFETIME_MS),
    })
    .onConflictDoNothing()
    .returning();
  return invite ?? insertInvite(db, shopId, guestId, now);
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
      redeemedBy: invite.guestId && accountId,
    })
    .where(eq(invites.code, invite.code));
}
