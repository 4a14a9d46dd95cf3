import type { List } from '@barbershop/core/contract/call';
import type { Shop } from '@barbershop/core/contract/shops';
import { savedPhone } from '@barbershop/core/phones';
import { notFound } from '@barbershop/core/refusal';
import { dateIn, offsetAt } from '@barbershop/core/zone';
import {
  and,
  eq,
  inArray,
  isNull,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { IS_KNOWN } from '../customers/conditions';
import { type Db, onlyRow } from '../database';
import { afterNameCursor, pageOf, type PageRequest } from '../paging';
import { profiles, shopCustomers, shops } from '../schema';
import { hasEveryWord, searchKey } from '../search-text';
import { photoUrlOf } from './photos';

export type ShopRow = typeof shops.$inferSelect;
type ShopValues = Omit<
  typeof shops.$inferInsert,
  'searchName' | 'barberSearchName'
>;

export interface Viewer {
  /** Null for a visitor. */
  caller: {
    id: string;
    shopId?: string | null;
    staffId?: string | null;
    guestOf?: string | null;
  } | null;
  backend: { settings: { publicUrl: string } };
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

type CallerId = string | null | SQLWrapper;

function isLinkedTo(callerId: CallerId): SQL {
  return sql`exists (select from shop_customers link where link.shop_id = shops.id and link.customer_id = ${callerId})`;
}

/** A hidden shop is open only to its team and its linked customers. */
export function isOpenTo(callerId: CallerId): SQL<boolean> {
  return sql`(shops.closed_at is null and (shops.discoverable or exists (select from staff seat where seat.shop_id = shops.id and seat.profile_id = ${callerId}) or ${isLinkedTo(callerId)}))`;
}

function shopUrlOf(publicUrl: string, { slug }: { slug: string }): string {
  return `${publicUrl}/s/${slug}`;
}

/** The shops that match `where`, in name order, as `viewer` sees them. */
async function readShops(
  db: Db,
  { caller, now, backend }: Viewer,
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
      blocked: shopCustomers.blocked,
      known: IS_KNOWN,
      visitor: shopCustomers.visitor,
      photoIds: sql<
        string[]
      >`array(select photo_id from gallery where shop_id = shops.id order by position)`,
    })
    .from(shops)
    .innerJoin(profiles, eq(profiles.id, shops.ownerId))
    .leftJoin(
      shopCustomers,
      and(
        eq(shopCustomers.shopId, shops.id),
        sql`${shopCustomers.customerId} = ${caller?.id ?? null}`,
      ),
    )
    .where(inArray(shops.id, pageIds))
    .orderBy(inOrder);

  return pageOf(
    rows,
    limit,
    ({ row }) => [row.searchName, row.id],
    ({
      row,
      following,
      balance,
      blocked,
      known,
      visitor,
      photoIds,
      ...derived
    }): Shop => ({
      id: row.id,
      name: row.name,
      slug: row.slug,
      url: shopUrlOf(backend.settings.publicUrl, row),
      about: row.about,
      photoUrl: photoUrlOf(row.photoId),
      phone: row.phone,
      address: row.address,
      doorNote: row.doorNote,
      lat: row.lat,
      lng: row.lng,
      approximate: row.approximate,
      country: row.country,
      timeZone: row.timeZone,
      shopOffsetMin: offsetAt(row.timeZone, now.getTime()),
      today: dateIn(row.timeZone, now.getTime()),
      currency: row.currency,
      discoverable: row.discoverable,
      newCustomers: row.newCustomers,
      cancelCutoffHours: row.cancelCutoffHours,
      slotStepMin: row.slotStepMin,
      autoConfirm: row.autoConfirm,
      pointsRewardThreshold: row.pointsRewardThreshold,
      rewardDescription: row.rewardDescription,
      rewardValueCents: row.rewardValueCents,
      referralPoints: row.referralPoints,
      setUp: row.setUp,
      mayBook: !blocked && (row.newCustomers || known === true),
      confirmsAtOnce:
        row.autoConfirm &&
        caller !== null &&
        (caller.guestOf ?? row.id) === row.id &&
        visitor !== 'new',
      gallery: photoIds.map((id) => ({ id, url: photoUrlOf<never>(id) })),
      following: following ?? false,
      balance: balance ?? 0,
      staffId: (caller?.shopId === row.id && caller.staffId) || null,
      isOwner: caller?.id === row.ownerId,
      ...derived,
    }),
  );
}

async function readOpenShop(db: Db, viewer: Viewer, which: SQL): Promise<Shop> {
  const { items } = await readShops(
    db,
    viewer,
    and(which, isOpenTo(viewer.caller?.id ?? null)),
  );
  if (!items[0]) throw notFound('Shop');
  return items[0];
}

export function readShop(
  db: Db,
  viewer: Viewer,
  shopId: string,
): Promise<Shop> {
  return readOpenShop(db, viewer, eq(shops.id, shopId));
}

export function readShopBySlug(
  db: Db,
  viewer: Viewer,
  slug: string,
): Promise<Shop> {
  return readOpenShop(
    db,
    viewer,
    sql`slug = ${slug.toLowerCase()} and slug <> ''`,
  );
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
  viewer: Viewer & { caller: object },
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
  const reachable = or(isFindable, isLinkedTo(viewer.caller?.id ?? null));
  return readShops(
    db,
    viewer,
    and(hasEveryWord(names, query), isNull(shops.closedAt), reachable),
    page,
  );
}

export async function assertOpenTo(
  db: Db,
  callerId: string | null,
  shopId: string,
): Promise<void> {
  const count = await db.$count(
    shops,
    and(eq(shops.id, shopId), isOpenTo(callerId)),
  );
  if (count === 0) throw notFound('Shop');
}

export async function readShopRow(db: Db, shopId: string): Promise<ShopRow> {
  return onlyRow(await db.select().from(shops).where(eq(shops.id, shopId)));
}

export async function insertShop(db: Db, values: ShopValues): Promise<string> {
  const rows = await db
    .insert(shops)
    .values({
      ...values,
      phone: savedPhone(values.phone),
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
    .set({ ...changes, id, phone: savedPhone(changes.phone), searchName })
    .where(eq(shops.id, id));
}
