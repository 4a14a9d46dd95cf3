import { DAY_MS } from '@barbershop/core/calendar-date';
import { gt, lte, or } from 'drizzle-orm';
import type { Db } from '../database';
import { shops } from '../schema';
import type { ShopRow } from '../shops/shops';

/** Locks a batch of shops whose evening summary is due. Two servers never get the same one. */
export function lockShopsDueSummary(
  tx: Db,
  now: Date,
  limit: number,
): Promise<ShopRow[]> {
  return (
    tx
      .select()
      .from(shops)
      // One that is due days from now was set by a clock that had jumped ahead.
      .where(
        or(
          lte(shops.nextSummaryAt, now),
          gt(shops.nextSummaryAt, new Date(now.getTime() + 2 * DAY_MS)),
        ),
      )
      .limit(limit)
      .for('no key update', { skipLocked: true })
  );
}
