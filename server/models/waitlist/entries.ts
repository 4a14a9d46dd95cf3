import type { Wait } from '@barbershop/core/contract/waitlist';
import { and, eq, gt, lte, ne, notExists, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { customerName } from '../accounts/profiles';
import { type Db, onlyRow } from '../database';
import { profiles, shops } from '../schema';
import { waitlist } from '../schema/waitlist';
import { shopName } from '../shops/shops';

export type WaitRow = typeof waitlist.$inferSelect;
type WaitValues = typeof waitlist.$inferInsert;

/** Makes the customer's entry for that date, or changes the one that they have. */
export async function saveWait(tx: Db, values: WaitValues): Promise<string> {
  const rows = await tx
    .insert(waitlist)
    .values(values)
    .onConflictDoUpdate({
      target: [waitlist.customerId, waitlist.shopId, waitlist.date],
      set: { ...values, createdAt: undefined },
    })
    .returning({ id: waitlist.id });
  return onlyRow(rows).id;
}

export function countOtherWaits(
  tx: Db,
  { shopId, customerId, date }: Pick<WaitRow, 'shopId' | 'customerId' | 'date'>,
  now: Date,
): Promise<number> {
  return tx.$count(
    waitlist,
    and(
      eq(waitlist.customerId, customerId),
      eq(waitlist.shopId, shopId),
      ne(waitlist.date, date),
      gt(waitlist.dayEndAt, now),
    ),
  );
}

export function readWaitsAt(db: Db, shopId: string): Promise<WaitRow[]> {
  return db
    .select()
    .from(waitlist)
    .where(eq(waitlist.shopId, shopId))
    .orderBy(waitlist.createdAt);
}

export async function readAwaitedShopIds(db: Db): Promise<string[]> {
  const rows = await db.selectDistinct({ id: waitlist.shopId }).from(waitlist);
  return rows.map(({ id }) => id);
}

export async function changeWait(
  tx: Db,
  id: string,
  changes: Partial<WaitValues>,
): Promise<void> {
  await tx.update(waitlist).set(changes).where(eq(waitlist.id, id));
}

export type Whose =
  | { shopId: string; customerId?: string; waitId?: string }
  | { shopId?: string; customerId: string; waitId?: string };

function waitsOf({ shopId, customerId, waitId }: Whose): SQL | undefined {
  return and(
    shopId ? eq(waitlist.shopId, shopId) : undefined,
    customerId ? eq(waitlist.customerId, customerId) : undefined,
    waitId ? eq(waitlist.id, waitId) : undefined,
  );
}

export async function dropWaits(tx: Db, whose: Whose): Promise<void> {
  await tx.delete(waitlist).where(waitsOf(whose));
}

export function listWaits(
  db: Db,
  whose: Whose,
  now: Date,
  date?: string,
): Promise<Wait[]> {
  const { id, shopId, customerId, serviceIds, staffId, fromTime, toTime } =
    waitlist;
  return db
    .select({
      id,
      shopId,
      customerId,
      serviceIds,
      staffId,
      fromTime,
      toTime,
      date: waitlist.date,
      shopName,
      customerName,
      serviceName: sql<string>`(select coalesce(string_agg(services.name, ' + ' order by place), '')
        from unnest(waitlist.service_ids) with ordinality chosen (id, place) join services using (id))`,
    })
    .from(waitlist)
    .innerJoin(shops, eq(shops.id, shopId))
    .innerJoin(profiles, eq(profiles.id, customerId))
    .where(
      and(
        waitsOf(whose),
        gt(waitlist.dayEndAt, now),
        date ? eq(waitlist.date, date) : undefined,
      ),
    )
    .orderBy(waitlist.date, waitlist.createdAt);
}

export async function dropPastWaits(db: Db, now: Date): Promise<void> {
  await db.delete(waitlist).where(lte(waitlist.dayEndAt, now));
}

/** Where both wait for one date, the receiver's own entry stands. */
export async function passWaits(
  tx: Db,
  fromCustomerId: string,
  toCustomerId: string,
): Promise<void> {
  const own = alias(waitlist, 'own');
  const sameDate = and(
    eq(own.customerId, toCustomerId),
    eq(own.shopId, waitlist.shopId),
    eq(own.date, waitlist.date),
  );
  await tx
    .update(waitlist)
    .set({ customerId: toCustomerId })
    .where(
      and(
        eq(waitlist.customerId, fromCustomerId),
        notExists(tx.select({ id: own.id }).from(own).where(sameDate)),
      ),
    );
  await dropWaits(tx, { customerId: fromCustomerId });
}
