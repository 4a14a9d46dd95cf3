import { notFound } from '@barbershop/core/refusal';
import { eq, type SQL, sql } from 'drizzle-orm';
import { type Db, prepared } from '../database';
import { shops } from '../schema';
import type { ShopRow } from './shops';
export type ShopLock = (
  tx: Db,
  values: Record<string, unknown>,
) => Promise<ShopRow | undefined>;

/** Raising the revision is what takes the row's lock. */
export function shopLock(name: string, which: SQL): ShopLock {
  const statement = prepared(name, (db) =>
    db
      .update(shops)
      .set({ revision: sql`revision + 1` })
      .where(which)
      .returning(),
  );
  return async (tx, values) => (await statement(tx).execute(values))[0];
}

const lockById = shopLock('shop_lock', eq(shops.id, sql.placeholder('shopId')));

/**
 * Every write to a shop's appointments, hours, customers or points takes this lock first.
 * They then take turns, and what each has checked stays true until it commits.
 */
export async function lockShop(tx: Db, shopId: string): Promise<ShopRow> {
  const shop = await lockById(tx, { shopId });
  if (!shop) throw notFound('Shop');
  return shop;
}
