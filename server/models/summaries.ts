import { lte } from 'drizzle-orm';
import type { Db } from './database';
import { shops } from './schema';
import type { ShopRow } from './shops';

/** Locks a batch of shops whose evening summary is due. Two servers never get the same one. */
export function lockShopsDueSummary(
  tx: Db,
  now: Date,
  limit: number,
): Promise<ShopRow[]> {
  return tx
    .select()
    .from(shops)
    .where(lte(shops.nextSummaryAt, now))
    .limit(limit)
    .for('no key update', { skipLocked: true });
}
