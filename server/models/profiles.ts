import type { Profile } from '@barbershop/core/contract/accounts';
import type { Role } from '@barbershop/core/status';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { onlyRow, type Db } from './database';
import { photoUrlOf } from './photos';
import { profiles, shops } from './schema';
import { searchKey } from './search-text';

export type ProfileRow = typeof profiles.$inferSelect;
type ProfileChanges = Partial<Omit<typeof profiles.$inferInsert, 'searchName'>>;

/** A deleted customer is anonymous at once, well before the purge erases the name. */
export const customerName = sql<string>`case when ${profiles.deletionRequestedAt} is null
  then ${profiles.fullName} else 'Deleted customer' end`;

export async function readProfile(db: Db, id: string): Promise<Profile> {
  const { row, shopId } = onlyRow(
    await db
      .select({ row: profiles, shopId: shops.id })
      .from(profiles)
      .leftJoin(
        shops,
        and(eq(shops.ownerId, profiles.id), isNull(shops.closedAt)),
      )
      .where(eq(profiles.id, id)),
  );
  return {
    id,
    email: row.email ?? '',
    role: row.role,
    fullName: row.fullName,
    phone: row.phone,
    photoUrl: photoUrlOf(row.photoId),
    shopId,
    emailConfirmed: row.emailConfirmed,
    hasPassword: row.passwordHash !== null,
    notifyBookings: row.notifyBookings,
    notifyReminders: row.notifyReminders,
    notifyPoints: row.notifyPoints,
    notifyByEmail: row.notifyByEmail,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function findAccount(
  db: Db,
  email: string,
): Promise<ProfileRow | undefined> {
  const [account] = await db
    .select()
    .from(profiles)
    .where(eq(profiles.email, email));
  return account;
}

/** The new profile's id, or undefined if its email is taken. */
export async function insertProfile(
  db: Db,
  values: ProfileChanges & Pick<ProfileRow, 'fullName' | 'createdAt'>,
): Promise<string | undefined> {
  const [row] = await db
    .insert(profiles)
    .values({ ...values, searchName: searchKey(values.fullName) })
    .onConflictDoNothing({ target: profiles.email })
    .returning({ id: profiles.id });
  return row?.id;
}

export async function changeProfile(
  tx: Db,
  id: string,
  changes: ProfileChanges,
): Promise<void> {
  const searchName =
    changes.fullName === undefined ? undefined : searchKey(changes.fullName);
  await tx
    .update(profiles)
    .set({ id, ...changes, searchName })
    .where(eq(profiles.id, id));
  if (searchName !== undefined) {
    await tx
      .update(shops)
      .set({ barberSearchName: searchName })
      .where(eq(shops.ownerId, id));
  }
}

/** The role that the profile ends up with: an earlier choice stands. */
export async function claimRole(
  db: Db,
  id: string,
  role: Role,
): Promise<Role | null> {
  const rows = await db
    .update(profiles)
    .set({ role: sql`coalesce(${profiles.role}, ${role})` })
    .where(eq(profiles.id, id))
    .returning({ role: profiles.role });
  return onlyRow(rows).role;
}
