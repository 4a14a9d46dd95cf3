import type { LinkSource } from '@barbershop/core/contract/customers';
import { and, sql, type SQL } from 'drizzle-orm';
import { accountDeleted, lockAccount } from '../accounts/profiles';
import { type Db, epochMs, preparedRaw, rawQuery } from '../database';
import { IS_LIVE, shopCustomers } from '../schema';
import type { ShopRow } from '../shops/shops';
import { IS_KNOWN } from './conditions';
import { isLink, type Link } from './customers';

export type LinkRow = typeof shopCustomers.$inferSelect;

const param = sql.placeholder;
const byShopAndCustomer = [shopCustomers.shopId, shopCustomers.customerId];

/** Puts each on the other's list; an earlier link keeps its source. False if they were there. */
export async function linkCustomer(
  tx: Db,
  link: Link,
  source: LinkSource,
  now: Date,
): Promise<boolean> {
  await lockAccount(tx, link.customerId);
  const { rowCount } = await tx
    .insert(shopCustomers)
    .values({ ...link, source, createdAt: now })
    .onConflictDoUpdate({
      target: byShopAndCustomer,
      set: { followed: true, listed: true },
      setWhere: sql`not (${shopCustomers.followed} and ${shopCustomers.listed})`,
    });
  return rowCount === 1;
}

export async function changeLink(
  db: Db,
  link: Link,
  changes: Partial<LinkRow>,
): Promise<void> {
  if (Object.values(changes).some((value) => value !== undefined))
    await db.update(shopCustomers).set(changes).where(isLink(link));
}

export type Standing = Pick<
  LinkRow,
  'blocked' | 'visitor' | 'balance' | 'changes'
> & {
  known: boolean;
  changesSince: number;
  /** Future appointments here that the customer made themselves. */
  held: number;
};

const ownChange = preparedRaw<Standing>('own_change', () => {
  const now = sql`${param('now')}::timestamptz`;
  const sameDay = sql`shop_customers.changes_since <= ${now} and shop_customers.changes_since > ${now} - interval '24 hours'`;
  return rawQuery(sql`
    insert into shop_customers (shop_id, customer_id, source, changes, changes_since, created_at)
    select ${param('shopId')}, id, 'follow', 1, ${now}, ${now} from profiles
      where id = ${param('customerId')} and deletion_requested_at is null for no key update
    on conflict (shop_id, customer_id) do update set
      followed = shop_customers.followed or ${param('relink')}, listed = shop_customers.listed or ${param('relink')},
      changes = case when ${sameDay} then shop_customers.changes + 1 else 1 end,
      changes_since = case when ${sameDay} then shop_customers.changes_since else ${now} end
    returning blocked, visitor, balance, changes, ${IS_KNOWN} as known, ${epochMs(sql`changes_since`)} as "changesSince",
      (select count(*)::int from appointments
        where customer_id = shop_customers.customer_id and shop_id is not distinct from shop_customers.shop_id
          and booked_by = 'customer' and ${IS_LIVE} and start_at > ${now}) as held`);
});

/**
 * Counts a customer's own booking, move or cancellation, and tells where they stand. It locks
 * their account, as `lockAccount` does; a refusal rolls the count back.
 */
export async function countOwnChange(
  tx: Db,
  link: Link,
  relink: boolean,
  now: Date,
): Promise<Standing> {
  const { rows } = await ownChange(tx).execute({
    ...link,
    relink,
    now: now.toISOString(),
  });
  if (!rows[0]) throw accountDeleted();
  return rows[0];
}

/** Brings the visit figures of the links that match `where` in line with their appointments. */
export async function recountVisits(
  db: Db,
  where: SQL | undefined,
): Promise<void> {
  await db.execute(sql`update shop_customers set (visits, no_shows, last_visit_at, usual_points, due_at) =
    (select * from visit_figures(shop_id, customer_id)) where ${where}`);
}

export async function mayBookAt(
  db: Db,
  shop: Pick<ShopRow, 'id' | 'newCustomers'>,
  customerId: string,
): Promise<boolean> {
  return (
    (await db.$count(
      shopCustomers,
      and(
        isLink({ shopId: shop.id, customerId }),
        sql`not blocked and (${shop.newCustomers} or ${IS_KNOWN})`,
      ),
    )) === 1
  );
}
