import { DAY_MS } from '@barbershop/core/calendar-date';
import { THRESHOLD_UNDO_DAYS } from '@barbershop/core/points';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import { IS_NOT_DELETED } from '../customers/customers';
import { type Db, onlyRow } from '../database';
import { thresholdChanges } from '../schema';

export type ThresholdChange = typeof thresholdChanges.$inferSelect;

export type Holder = {
  customerId: string;
  listed: boolean;
  balance: number;
  /** By the change that is being undone, if one is. */
  given: number;
};

/** Everyone who can still spend points at a shop. */
export async function readHolders(
  db: Db,
  shopId: string,
  undoingId: string | null,
): Promise<Holder[]> {
  // Thousands of holders share a few hundred balances, and a row costs far more to read than an id.
  const { rows } = await db.execute<
    Omit<Holder, 'customerId'> & { ids: string[] }
  >(sql`
    select json_agg(customer_id) as ids, listed, balance, coalesce(given, 0)::int as given
    from shop_customers left join (
      select customer_id, sum(delta) as given from points_transactions where cause_id = ${undoingId} group by 1) gains using (customer_id)
    where shop_id = ${shopId} and balance > 0 and ${IS_NOT_DELETED}
    group by 2, 3, 4`);
  return rows.flatMap(({ ids, listed, balance, given }) =>
    ids.map((customerId) => ({ customerId, listed, balance, given })),
  );
}

export async function recordThresholdChange(
  tx: Db,
  change: Omit<ThresholdChange, 'id' | 'position' | 'undone'>,
): Promise<string> {
  const position = sql`nextval('points_transactions_position_seq')`;
  return onlyRow(
    await tx
      .insert(thresholdChanges)
      .values({ ...change, position })
      .returning(),
  ).id;
}

export async function findUndoableChange(
  db: Db,
  shopId: string,
  now: Date,
): Promise<ThresholdChange | undefined> {
  const [last] = await db
    .select()
    .from(thresholdChanges)
    .where(eq(thresholdChanges.shopId, shopId))
    .orderBy(desc(thresholdChanges.position))
    .limit(1);
  if (!last || last.undone) return undefined;
  return now.getTime() - last.createdAt.getTime() <=
    THRESHOLD_UNDO_DAYS * DAY_MS
    ? last
    : undefined;
}

export async function markChangeUndone(tx: Db, id: string): Promise<void> {
  await tx
    .update(thresholdChanges)
    .set({ undone: true })
    .where(eq(thresholdChanges.id, id));
}

/** The raises that kept progress, and still stand, since a position of the ledger. */
export function readRaisesSince(
  db: Db,
  shopId: string,
  position: number,
): Promise<ThresholdChange[]> {
  return db
    .select()
    .from(thresholdChanges)
    .where(
      and(
        eq(thresholdChanges.shopId, shopId),
        gt(thresholdChanges.position, position),
        sql`kept_progress and not undone`,
      ),
    )
    .orderBy(thresholdChanges.position);
}
