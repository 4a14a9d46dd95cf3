import { eq, sql } from 'drizzle-orm';
import type { Db } from '../database';
import { shopCustomers, shops, staff } from '../schema';

export function countShopCustomers(db: Db, shopId: string): Promise<number> {
  return db.$count(shopCustomers, eq(shopCustomers.shopId, shopId));
}

/** An account owns one shop for good. It comes back hidden, until its barber shows it again. */
export async function reopenShop(tx: Db, shopId: string): Promise<void> {
  await tx.update(shops).set({ closedAt: null }).where(eq(shops.id, shopId));
  await tx
    .update(staff)
    .set({ profileId: sql`(select owner_id from shops where id = ${shopId})` })
    .where(eq(staff.id, shopId));
}
