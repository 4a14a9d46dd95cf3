import type { List } from '@barbershop/core/contract/call';
import type { Shop } from '@barbershop/core/contract/shops';
import { notFound } from '@barbershop/core/refusal';
import { dateIn, offsetAt } from '@barbershop/core/zone';
import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNull,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { onlyRow, prepared, type Db } from './database';
import { afterNameCursor, pageOf, type PageRequest } from './paging';
import { photoUrlOf } from './photos';
import { profiles, shopCustomers, shops } from './schema';
import { hasEveryWord, searchKey } from './search-text';

export type ShopRow = typeof shops.$inferSelect;
type ShopValues = Omit<
  typeof shops.$inferInsert,
  'searchName' | 'barberSearchName'
>;

export interface Viewer {
  caller: { id: string };
  now: Date;
}

const PAGE_SIZE = 50;

export const shopName = sql<string>`case when ${shops.closedAt} is null then ${shops.name} else 'Closed shop' end`;

const fromPriceCents = sql<
  number | null
>`(select min(price_cents) from services where shop_id = shops.id and active)`;
const hasHours = sql<boolean>`exists (select from availability_blocks where shop_id = shops.id)`;

/** Whether strangers can come across the shop. */
const isFindable = sql`(select true from listings where id = shops.id)`;

function isLinkedTo(callerId: string | Placeholder): SQL {
  return sql`exists (select from shop_customers link where link.shop_id = shops.id and link.customer_id = ${callerId})`;
}

/** A hidden shop is open only to its barber and its linked customers. */
export function isOpenTo(callerId: string | Placeholder): SQL<boolean> {
  return sql`(shops.closed_at is null and (shops.discoverable or shops.owner_id = ${callerId} or ${isLinkedTo(callerId)}))`;
}

/** The shops that match `where`, in name order, as `viewer` sees them. */
async function readShops(
  db: Db,
  { caller, now }: Viewer,
  where: SQL | undefined,
  page: PageRequest = {},
): Promise<List<Shop>> {
  const limit = page.limit ?? PAGE_SIZE;
  const inOrder = sql`${shops.searchName} collate "C", ${shops.id}`;
  const pageIds = db
    .select({ id: shops.id })
    .from(shops)
    .where(and(where, afterNameCursor(inOrder, page)))
    .orderBy(inOrder)
    .limit(limit + 1);
  const rows = await db
    .select({
      row: shops,
      barberName: profiles.fullName,
      fromPriceCents,
      hasHours,
      currencyLocked: sql<boolean>`exists (select from appointments where shop_id = shops.id)`,
      following: shopCustomers.followed,
      balance: shopCustomers.balance,
    })
    .from(shops)
    .innerJoin(profiles, eq(profiles.id, shops.ownerId))
    .leftJoin(
      shopCustomers,
      and(
        eq(shopCustomers.shopId, shops.id),
        eq(shopCustomers.customerId, caller.id),
      ),
    )
    .where(inArray(shops.id, pageIds))
    .orderBy(inOrder);

  return pageOf(
    rows,
    limit,
    ({ row }) => [row.searchName, row.id],
    ({ row, following, balance, ...derived }): Shop => ({
      id: row.id,
      name: row.name,
      photoUrl: photoUrlOf(row.photoId),
      phone: row.phone,
      address: row.address,
      lat: row.lat,
      lng: row.lng,
      approximate: row.approximate,
      timeZone: row.timeZone,
      shopOffsetMin: offsetAt(row.timeZone, now.getTime()),
      today: dateIn(row.timeZone, now.getTime()),
      currency: row.currency,
      discoverable: row.discoverable,
      cancelCutoffHours: row.cancelCutoffHours,
      slotStepMin: row.slotStepMin,
      autoConfirm: row.autoConfirm,
      pointsRewardThreshold: row.pointsRewardThreshold,
      rewardDescription: row.rewardDescription,
      setUp: row.setUp,
      following: following ?? false,
      balance: balance ?? 0,
      ...derived,
    }),
  );
}

export async function readShop(
  db: Db,
  viewer: Viewer,
  shopId: string,
): Promise<Shop> {
  const { items } = await readShops(
    db,
    viewer,
    and(eq(shops.id, shopId), isOpenTo(viewer.caller.id)),
  );
  if (!items[0]) throw notFound('Shop');
  return items[0];
}

/** An invite opens even a hidden shop to whoever holds it. */
export async function readInvitingShop(
  db: Db,
  viewer: Viewer,
  shopId: string,
): Promise<Shop | undefined> {
  const inviting = and(eq(shops.id, shopId), isNull(shops.closedAt));
  return (await readShops(db, viewer, inviting)).items[0];
}

export function readFollowedShops(
  db: Db,
  viewer: Viewer,
  page: PageRequest,
): Promise<List<Shop>> {
  const followed = db
    .select({ id: shopCustomers.shopId })
    .from(shopCustomers)
    .where(
      and(
        eq(shopCustomers.customerId, viewer.caller.id),
        eq(shopCustomers.followed, true),
      ),
    );
  return readShops(
    db,
    viewer,
    and(isNull(shops.closedAt), inArray(shops.id, followed)),
    page,
  );
}

export function searchShops(
  db: Db,
  viewer: Viewer,
  query: string,
  page: PageRequest,
): Promise<List<Shop>> {
  const names = sql`${shops.searchName} || ' ' || ${shops.barberSearchName}`;
  const reachable = or(isFindable, isLinkedTo(viewer.caller.id));
  return readShops(
    db,
    viewer,
    and(hasEveryWord(names, query), isNull(shops.closedAt), reachable),
    page,
  );
}

export async function assertOpenTo(
  db: Db,
  callerId: string,
  shopId: string,
): Promise<void> {
  const count = await db.$count(
    shops,
    and(eq(shops.id, shopId), isOpenTo(callerId)),
  );
  if (count === 0) throw notFound('Shop');
}

const shopLock = prepared('shop_lock', (db) =>
  db
    .select(getTableColumns(shops))
    .from(shops)
    .where(eq(shops.id, sql.placeholder('shopId')))
    .for('no key update'),
);

/**
 * Every write to a shop's appointments, hours, customers or points takes this lock first.
 * They then take turns, and what each has checked stays true until it commits.
 */
export async function lockShop(tx: Db, shopId: string): Promise<ShopRow> {
  return onlyRow(await shopLock(tx).execute({ shopId }));
}

export async function insertShop(db: Db, values: ShopValues): Promise<string> {
  const rows = await db
    .insert(shops)
    .values({
      ...values,
      searchName: searchKey(values.name),
      barberSearchName: sql`(select search_name from profiles where id = ${values.ownerId})`,
    })
    .returning({ id: shops.id });
  return onlyRow(rows).id;
}

export async function changeShop(
  db: Db,
  id: string,
  changes: Partial<ShopValues>,
): Promise<void> {
  const searchName =
    changes.name === undefined ? undefined : searchKey(changes.name);
  await db
    .update(shops)
    .set({ id, ...changes, searchName })
    .where(eq(shops.id, id));
}
