import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import type { Db } from './database';
import { replacePhoto } from './photos';
import type { ProfileRow } from './profiles';
import {
  appointments,
  availabilityBlocks,
  availabilityExceptions,
  invites,
  notices,
  pointsTransactions,
  profiles,
  services,
  shopCustomers,
  shops,
} from './schema';

/** Erases the personal data of these profiles, and the notes about them. Anonymous history stays. */
export async function blankProfiles(
  tx: Db,
  ids: string[] | SQLWrapper,
  now: Date,
): Promise<void> {
  await tx
    .update(shopCustomers)
    .set({ notes: null, listed: false })
    .where(inArray(shopCustomers.customerId, ids));
  for (const table of [appointments, pointsTransactions]) {
    await tx
      .update(table)
      .set({ note: null })
      .where(and(inArray(table.customerId, ids), isNotNull(table.note)));
  }
  await tx.delete(notices).where(inArray(notices.userId, ids));
  await tx
    .update(profiles)
    .set({
      fullName: '',
      searchName: '',
      email: null,
      phone: null,
      pushToken: null,
      passwordHash: null,
      deletionRequestedAt: sql`coalesce(${profiles.deletionRequestedAt}, ${now})`,
      purgedAt: now,
    })
    .where(inArray(profiles.id, ids));
}

export async function findOwnedShopId(
  db: Db,
  ownerId: string,
): Promise<string | undefined> {
  const [shop] = await db
    .select({ id: shops.id })
    .from(shops)
    .where(eq(shops.ownerId, ownerId));
  return shop?.id;
}

/** In id order, so that two callers who lock them all cannot deadlock. */
export async function findLinkedShopIds(
  db: Db,
  customerId: string,
): Promise<string[]> {
  const links = await db
    .select({ shopId: shopCustomers.shopId })
    .from(shopCustomers)
    .where(eq(shopCustomers.customerId, customerId))
    .orderBy(shopCustomers.shopId);
  return links.map(({ shopId }) => shopId);
}

/** The shop disappears, its invites die and its guests are erased. */
export async function closeShop(
  tx: Db,
  shopId: string,
  now: Date,
): Promise<void> {
  await tx
    .update(shops)
    .set({ closedAt: now, discoverable: false })
    .where(eq(shops.id, shopId));
  await tx.delete(invites).where(eq(invites.shopId, shopId));
  const guests = tx
    .select({ id: profiles.id })
    .from(shopCustomers)
    .innerJoin(profiles, eq(profiles.id, shopCustomers.customerId))
    .where(and(eq(shopCustomers.shopId, shopId), eq(profiles.guest, true)));
  await blankProfiles(tx, guests, now);
}

/** Erases what a closed shop says of its barber, and whatever was typed in its book. */
export async function blankShop(tx: Db, shopId: string): Promise<void> {
  await replacePhoto(tx, shops, shopId, null);
  await tx
    .update(shops)
    .set({
      name: '',
      searchName: '',
      barberSearchName: '',
      phone: null,
      address: '',
      lat: 0,
      lng: 0,
      rewardDescription: sql`default`,
    })
    .where(eq(shops.id, shopId));
  await tx
    .update(services)
    .set({ name: '', searchName: '', active: false })
    .where(eq(services.shopId, shopId));
  await tx
    .update(shopCustomers)
    .set({ notes: null })
    .where(eq(shopCustomers.shopId, shopId));
  await tx.update(notices).set({ body: '' }).where(eq(notices.shopId, shopId));
  for (const table of [appointments, pointsTransactions]) {
    await tx
      .update(table)
      .set({ note: null })
      .where(and(eq(table.shopId, shopId), isNotNull(table.note)));
  }
  for (const table of [availabilityBlocks, availabilityExceptions]) {
    await tx.delete(table).where(eq(table.shopId, shopId));
  }
}

/** One deleted account that is still to be purged, and that no other server is purging. */
export async function claimDeletedAccount(
  tx: Db,
): Promise<ProfileRow | undefined> {
  const [account] = await tx
    .select()
    .from(profiles)
    .where(
      and(isNotNull(profiles.deletionRequestedAt), isNull(profiles.purgedAt)),
    )
    .limit(1)
    .for('update', { skipLocked: true });
  return account;
}
