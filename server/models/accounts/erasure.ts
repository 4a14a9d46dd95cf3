import {
  and,
  eq,
  inArray,
  isNotNull,
  isNull,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { type Db, epochMs } from '../database';
import {
  appointments,
  availabilityBlocks,
  availabilityExceptions,
  invites,
  mailedCodes,
  mails,
  notices,
  pointsTransactions,
  profiles,
  services,
  shopCustomers,
  shops,
  staff,
  timeOff,
  waitlist,
} from '../schema';
import { dropFromGallery, replacePhoto } from '../shops/photos';
import { listStaff } from '../team/staff';
import { dropWaits } from '../waitlist/entries';
import type { ProfileRow } from './profiles';

type Rows = (
  table: typeof appointments | typeof pointsTransactions | typeof notices,
) => SQL;

async function blankFreeText(tx: Db, which: Rows): Promise<void> {
  await tx
    .update(appointments)
    .set({ note: null, cancelReason: null })
    .where(
      and(which(appointments), sql`coalesce(note, cancel_reason) is not null`),
    );
  await tx
    .update(pointsTransactions)
    .set({ note: null })
    .where(and(which(pointsTransactions), isNotNull(pointsTransactions.note)));
  // The body of a notice about a visit is only its service and time.
  await tx
    .update(notices)
    .set({
      facts: sql`facts - 'reason' - 'address'`,
      body: sql`case when kind ~ '^(points|reward)' then '' else body end`,
    })
    .where(
      and(which(notices), sql`(facts is null or facts ?| '{reason,address}')`),
    );
}

/** Erases the personal data of these profiles, and the notes about them. Anonymous history stays. */
export async function blankProfiles(
  tx: Db,
  ids: string[] | SQLWrapper,
  now: Date,
): Promise<void> {
  await tx
    .update(shopCustomers)
    .set({ notes: null, phone: null, email: null, listed: false })
    .where(inArray(shopCustomers.customerId, ids));
  await blankFreeText(tx, (table) => inArray(table.customerId, ids));
  await tx.delete(notices).where(inArray(notices.userId, ids));
  await tx.delete(waitlist).where(inArray(waitlist.customerId, ids));
  for (const table of [mails, mailedCodes])
    await tx.delete(table).where(inArray(table.profileId, ids));
  await tx
    .update(profiles)
    .set({
      fullName: '',
      searchName: '',
      email: null,
      phone: null,
      pushToken: null,
      pendingEmail: null,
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

/** Where someone is a customer or works; in id order, so that two who lock them all cannot deadlock. */
export async function findShopIdsOf(
  db: Db,
  profileId: string,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select shop_id as id from shop_customers where customer_id = ${profileId}
    union select shop_id from staff where profile_id = ${profileId} order by 1`);
  return rows.map(({ id }) => id);
}

export async function lastPurgeTime(db: Db): Promise<number> {
  const rows = await db
    .select({ at: epochMs(sql`max(purged_at)`) })
    .from(profiles)
    .where(isNotNull(profiles.deletionRequestedAt));
  return rows[0]?.at ?? 0;
}

/** The shop disappears, its team is released, its invites die and its guests are erased. */
export async function closeShop(
  tx: Db,
  shopId: string,
  now: Date,
): Promise<void> {
  await tx
    .update(shops)
    .set({ closedAt: now, discoverable: false })
    .where(eq(shops.id, shopId));
  await tx
    .update(profiles)
    .set({ feedHash: null })
    .where(sql`id in (select profile_id from staff where shop_id = ${shopId})`);
  await tx
    .update(staff)
    .set({ profileId: null })
    .where(eq(staff.shopId, shopId));
  await tx.delete(invites).where(eq(invites.shopId, shopId));
  await dropWaits(tx, { shopId });
  await replacePhoto(tx, shops, shopId, null);
  await dropFromGallery(tx, shopId);
  for (const { id } of await listStaff(tx, shopId))
    await replacePhoto(tx, staff, id, null);
  const guests = tx
    .select({ id: profiles.id })
    .from(shopCustomers)
    .innerJoin(profiles, eq(profiles.id, shopCustomers.customerId))
    .where(and(eq(shopCustomers.shopId, shopId), eq(profiles.guest, true)));
  await blankProfiles(tx, guests, now);
}

/** History then shows these chairs as a former barber's. */
export async function blankChairs(tx: Db, which: SQL): Promise<void> {
  await tx
    .update(staff)
    .set({ name: '', searchName: '', active: false })
    .where(which);
}

/** Erases what a closed shop says of its barber, and whatever was typed in its book. */
export async function blankShop(tx: Db, shopId: string): Promise<void> {
  await tx
    .update(shops)
    .set({
      name: '',
      searchName: '',
      barberSearchName: '',
      phone: null,
      address: '',
      slug: '',
      about: null,
      doorNote: null,
      lat: 0,
      lng: 0,
      rewardDescription: sql`default`,
    })
    .where(eq(shops.id, shopId));
  await tx
    .update(services)
    .set({
      name: '',
      searchName: '',
      category: null,
      description: null,
      active: false,
    })
    .where(eq(services.shopId, shopId));
  await tx
    .update(shopCustomers)
    .set({ notes: null })
    .where(eq(shopCustomers.shopId, shopId));
  await blankFreeText(tx, (table) => eq(table.shopId, shopId));
  await tx
    .update(notices)
    .set({ facts: sql`facts || '{"reward": ""}'` })
    .where(and(eq(notices.shopId, shopId), sql`facts ? 'reward'`));
  await blankChairs(tx, eq(staff.shopId, shopId));
  for (const table of [availabilityBlocks, availabilityExceptions, timeOff]) {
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
