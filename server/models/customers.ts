import { randomUUID } from 'node:crypto';
import type { List } from '@barbershop/core/contract/call';
import type { Customer, LinkSource } from '@barbershop/core/contract/customers';
import { notFound } from '@barbershop/core/refusal';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { prepared, type Db } from './database';
import { afterNameCursor, pageOf, type PageRequest } from './paging';
import { photoUrlOf } from './photos';
import { insertProfile } from './profiles';
import { profiles, shopCustomers } from './schema';
import { hasEveryWord } from './search-text';

/** One customer at one shop. */
export interface Link {
  shopId: string;
  customerId: string;
}

const PAGE_SIZE = 50;
const PHONE_LIKE = /^[\d\s+.()/-]*\d[\d\s.()/-]*$/;
const param = sql.placeholder;

/** A condition on `shop_customers`. */
export const IS_NOT_DELETED = sql`customer_id not in (select id from profiles where deletion_requested_at is not null)`;

export function isLink({ shopId, customerId }: Link): SQL | undefined {
  return and(
    eq(shopCustomers.shopId, shopId),
    eq(shopCustomers.customerId, customerId),
  );
}

/** The shop's customers that match `where`, in name order. Deleted ones are left out. */
export async function readCustomers(
  db: Db,
  shopId: string,
  where: SQL | undefined,
  page: PageRequest = {},
): Promise<List<Customer>> {
  const limit = page.limit ?? PAGE_SIZE;
  const inOrder = sql`${shopCustomers.searchKey} collate "C", ${shopCustomers.customerId}`;
  const inShop = eq(shopCustomers.shopId, shopId);
  // The page is chosen first, so that only its own profiles are read.
  const pageIds = db
    .select({ id: shopCustomers.customerId })
    .from(shopCustomers)
    .where(and(inShop, IS_NOT_DELETED, where, afterNameCursor(inOrder, page)))
    .orderBy(inOrder)
    .limit(limit + 1);
  const rows = await db
    .select({
      searchKey: shopCustomers.searchKey,
      photoId: profiles.photoId,
      lastVisitAt: shopCustomers.lastVisitAt,
      shown: {
        id: profiles.id,
        fullName: profiles.fullName,
        phone: profiles.phone,
        guest: profiles.guest,
        source: shopCustomers.source,
        notes: shopCustomers.notes,
        balance: shopCustomers.balance,
        visits: shopCustomers.visits,
        noShows: shopCustomers.noShows,
      },
    })
    .from(shopCustomers)
    .innerJoin(profiles, eq(profiles.id, shopCustomers.customerId))
    .where(
      and(inShop, sql`${shopCustomers.customerId} = any(array(${pageIds}))`),
    )
    .orderBy(inOrder);
  return pageOf(
    rows,
    limit,
    (row) => [row.searchKey, row.shown.id],
    (row) => ({
      ...row.shown,
      photoUrl: photoUrlOf(row.photoId),
      lastVisitAt: row.lastVisitAt?.toISOString() ?? null,
    }),
  );
}

export function searchCustomers(
  db: Db,
  shopId: string,
  query: string,
  page: PageRequest,
): Promise<List<Customer>> {
  // A national number's leading 0 is absent from the same number saved with its country code.
  const digits = query.replace(/\D/g, '').replace(/^0+(?=\d{4})/, '');
  const matches = hasEveryWord(
    shopCustomers.searchKey,
    PHONE_LIKE.test(query) ? digits : query,
  );
  return readCustomers(
    db,
    shopId,
    and(eq(shopCustomers.listed, true), matches),
    page,
  );
}

export async function readCustomer(
  db: Db,
  { shopId, customerId }: Link,
): Promise<Customer> {
  const { items } = await readCustomers(
    db,
    shopId,
    eq(shopCustomers.customerId, customerId),
  );
  if (!items[0]) throw notFound('Customer');
  return items[0];
}

const linkOrRestore = prepared('link_customer', (db) =>
  db
    .insert(shopCustomers)
    .values({
      shopId: param('shopId'),
      customerId: param('customerId'),
      source: param('source'),
      createdAt: param('now'),
    })
    .onConflictDoUpdate({
      target: [shopCustomers.shopId, shopCustomers.customerId],
      set: { followed: true, listed: true },
      setWhere: sql`not (${shopCustomers.followed} and ${shopCustomers.listed})`,
    }),
);

/** Puts each on the other's list; an earlier link keeps its source. False if nothing changed. */
export async function linkCustomer(
  db: Db,
  link: Link,
  source: LinkSource,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await linkOrRestore(db).execute({
    ...link,
    source,
    now,
  });
  return rowCount === 1;
}

export async function changeLink(
  db: Db,
  link: Link,
  changes: Partial<
    Pick<typeof shopCustomers.$inferInsert, 'notes' | 'followed' | 'listed'>
  >,
): Promise<void> {
  await db.update(shopCustomers).set(changes).where(isLink(link));
}

export async function insertGuest(
  tx: Db,
  shopId: string,
  guest: { fullName: string; phone?: string | null | undefined },
  now: Date,
): Promise<string> {
  const id = randomUUID();
  await insertProfile(tx, {
    ...guest,
    id,
    guest: true,
    role: 'customer',
    createdAt: now,
  });
  await linkCustomer(tx, { shopId, customerId: id }, 'walkin', now);
  return id;
}

/** Brings the visit figures of the links that match `where` in line with their appointments. */
export async function recountVisits(
  db: Db,
  where: SQL | undefined,
): Promise<void> {
  // Not `=`, so that the planner goes by the customer's few rows and not the shop's many.
  const theirs = sql`from appointments
    where shop_id is not distinct from shop_customers.shop_id and customer_id = shop_customers.customer_id`;
  await db.execute(sql`
    update shop_customers set
      (visits, no_shows, last_visit_at) = (
        select count(*) filter (where status = 'completed'), count(*) filter (where status = 'no_show'),
          max(start_at) filter (where status = 'completed') ${theirs}),
      usual_points = (
        select points from (
          select points, start_at ${theirs} and status = 'completed' order by start_at desc limit 5) recent
        group by points order by count(*) desc, max(start_at) desc limit 1)
    where ${where}`);
}
