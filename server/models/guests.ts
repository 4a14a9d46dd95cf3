import { and, eq, isNull, sql } from 'drizzle-orm';
import { isLink, recountVisits, type Link } from './customers';
import type { Db } from './database';
import { inLedgerOf } from './points';
import {
  appointments,
  pointsTransactions,
  profiles,
  shopCustomers,
} from './schema';

/** Passes a guest's appointments, points and notes to a linked account, and drops the guest. */
export async function mergeGuest(
  tx: Db,
  guest: Link,
  accountId: string,
): Promise<void> {
  const account = { shopId: guest.shopId, customerId: accountId };
  await tx
    .update(appointments)
    .set({ customerId: accountId })
    .where(eq(appointments.customerId, guest.customerId));
  await tx
    .update(pointsTransactions)
    .set({ customerId: accountId })
    .where(inLedgerOf(guest));
  const guestNotes = tx
    .select({ notes: shopCustomers.notes })
    .from(shopCustomers)
    .where(isLink(guest));
  await tx
    .update(shopCustomers)
    .set({
      notes: sql`nullif(concat_ws(E'\n', ${shopCustomers.notes}, (${guestNotes})), '')`,
    })
    .where(isLink(account));
  await tx.delete(shopCustomers).where(isLink(guest));
  await tx.delete(profiles).where(eq(profiles.id, guest.customerId));
  await recountVisits(tx, isLink(account));
}

/** False once the guest has joined an account or been erased. */
export async function isLivingGuest(db: Db, id: string): Promise<boolean> {
  return (
    (await db.$count(
      profiles,
      and(eq(profiles.id, id), isNull(profiles.deletionRequestedAt)),
    )) === 1
  );
}
