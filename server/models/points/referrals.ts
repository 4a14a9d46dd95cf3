import { and, eq, sql } from 'drizzle-orm';
import type { Link } from '../customers/customers';
import { type Db, epochMs } from '../database';
import { appointments, referrals, STANDS } from '../schema';

export type Referral = typeof referrals.$inferSelect;

/** The first link that a friend came by stands. */
export async function recordReferral(
  tx: Db,
  friend: Link,
  referrerId: string,
): Promise<void> {
  await tx
    .insert(referrals)
    .values({ ...friend, referrerId })
    .onConflictDoNothing();
}

export async function findReferral(
  db: Db,
  { shopId, customerId }: Link,
): Promise<Referral | undefined> {
  const [referral] = await db
    .select()
    .from(referrals)
    .where(
      and(eq(referrals.shopId, shopId), eq(referrals.customerId, customerId)),
    );
  return referral;
}

export async function changeReferral(
  tx: Db,
  id: string,
  changes: Partial<Referral>,
): Promise<void> {
  await tx.update(referrals).set(changes).where(eq(referrals.id, id));
}

export async function dropReferral(tx: Db, id: string): Promise<void> {
  await tx.delete(referrals).where(eq(referrals.id, id));
}

/** Infinity for someone who has completed none. */
export async function firstVisitOf(
  db: Db,
  { shopId, customerId }: Link,
): Promise<number> {
  const rows = await db
    .select({ at: epochMs(sql`min(start_at)`) })
    .from(appointments)
    .where(
      and(
        eq(appointments.customerId, customerId),
        eq(appointments.shopId, shopId),
        eq(appointments.status, 'completed'),
        STANDS,
      ),
    );
  return rows[0]?.at ?? Infinity;
}

export function countFriendsBrought(db: Db, shopId: string): Promise<number> {
  return db.$count(
    referrals,
    sql`shop_id = ${shopId} and (select visits > 0 from shop_customers link
    where link.shop_id = referrals.shop_id and link.customer_id = referrals.customer_id)`,
  );
}
