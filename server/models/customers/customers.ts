import type { List } from '@barbershop/core/contract/call';
import type { Customer } from '@barbershop/core/contract/customers';
import { sharedDigits } from '@barbershop/core/phones';
import { notFound } from '@barbershop/core/refusal';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../database';
import { afterNameCursor, pageOf, type PageRequest } from '../paging';
import { profiles, shopCustomers } from '../schema';
import { hasEveryWord } from '../search-text';
import { photoUrlOf } from '../shops/photos';
import { readShopRow } from '../shops/shops';
import { customerPhone, IS_MAILED_GUEST } from './conditions';

/** One customer at one shop. */
export interface Link {
  shopId: string;
  customerId: string;
}

const PAGE_SIZE = 50;
const PHONE_LIKE = /^[\d\s+.()/-]*\d[\d\s.()/-]*$/;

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
      nudgedAt: shopCustomers.nudgedAt,
      shown: {
        id: profiles.id,
        fullName: profiles.fullName,
        phone: customerPhone,
        email: shopCustomers.email,
        mailed: IS_MAILED_GUEST,
        visitor: sql<boolean>`${shopCustomers.visitor} is not null`,
        blocked: shopCustomers.blocked,
        listed: shopCustomers.listed,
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
      nudgedAt: row.nudgedAt?.toISOString() ?? null,
      lastVisitAt: row.lastVisitAt?.toISOString() ?? null,
    }),
  );
}

/** A search also finds those who were taken off the list. */
export async function searchCustomers(
  db: Db,
  shopId: string,
  query: string,
  page: PageRequest,
): Promise<List<Customer>> {
  if (!query)
    return readCustomers(db, shopId, eq(shopCustomers.listed, true), page);
  const words = PHONE_LIKE.test(query)
    ? sharedDigits(query, (await readShopRow(db, shopId)).country)
    : query;
  return readCustomers(
    db,
    shopId,
    hasEveryWord(shopCustomers.searchKey, words),
    page,
  );
}

export async function findSamePhone(
  db: Db,
  shopId: string,
  { id, phone }: Pick<Customer, 'id' | 'phone'>,
): Promise<Pick<Customer, 'id' | 'fullName' | 'guest'>[]> {
  if (!phone) return [];
  const { country } = await readShopRow(db, shopId);
  const digits = sharedDigits(phone, country);
  const { items } = await readCustomers(
    db,
    shopId,
    hasEveryWord(shopCustomers.searchKey, digits),
  );
  return items
    .filter(
      (other) =>
        other.id !== id && sharedDigits(other.phone ?? '', country) === digits,
    )
    .map(({ id, fullName, guest }) => ({ id, fullName, guest }));
}

/** The customer whom this guest has become. */
export async function findSuccessor(
  db: Db,
  { shopId, customerId }: Link,
): Promise<Customer | undefined> {
  return (await readCustomers(db, shopId, sql`${customerId} = any(former_ids)`))
    .items[0];
}

export async function findCustomer(
  db: Db,
  { shopId, customerId }: Link,
): Promise<Customer | undefined> {
  return (
    await readCustomers(db, shopId, eq(shopCustomers.customerId, customerId))
  ).items[0];
}

export async function readCustomer(db: Db, link: Link): Promise<Customer> {
  const customer = await findCustomer(db, link);
  if (!customer) throw notFound('Customer');
  return customer;
}
