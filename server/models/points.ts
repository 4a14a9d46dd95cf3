import { and, eq, type SQL } from 'drizzle-orm';
import type { Link } from './customers';
import type { Db } from './database';
import { pointsTransactions } from './schema';

export function inLedgerOf({ shopId, customerId }: Link): SQL | undefined {
  return and(
    eq(pointsTransactions.shopId, shopId),
    eq(pointsTransactions.customerId, customerId),
  );
}

/** The database's triggers carry the amount to the balance. */
export async function postPoints(
  tx: Db,
  entry: typeof pointsTransactions.$inferInsert,
): Promise<void> {
  await tx.insert(pointsTransactions).values(entry);
}
