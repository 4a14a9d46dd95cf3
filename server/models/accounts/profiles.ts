import type { Profile } from '@barbershop/core/contract/accounts';
import { phrase } from '@barbershop/core/language/phrase';
import { savedPhone } from '@barbershop/core/phones';
import { Refusal } from '@barbershop/core/refusal';
import type { Role } from '@barbershop/core/status';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { type Db, onlyRow } from '../database';
import { profiles, sessions, staff } from '../schema';
import { searchKey } from '../search-text';
import { photoUrlOf } from '../shops/photos';
import type { StaffRow } from '../team/staff';
import { type Caller, digest } from './sessions';

export type ProfileRow = typeof profiles.$inferSelect;
export type ProfileChanges = Partial<
  Omit<typeof profiles.$inferInsert, 'searchName'>
>;

/** A deleted customer is anonymous at once, well before the purge erases the name. */
export const customerName = sql<string>`case when ${profiles.deletionRequestedAt} is null
  then ${profiles.fullName} else 'Deleted customer' end`;

export function accountDeleted(): Refusal {
  return new Refusal(
    401,
    'account_deleted',
    phrase('This account was deleted'),
  );
}

/** Keeps a deletion waiting until this transaction ends, so that nothing it writes outlives the account. */
export async function lockAccount(tx: Db, id: string): Promise<ProfileRow> {
  const [account] = await tx
    .select()
    .from(profiles)
    .where(and(eq(profiles.id, id), isNull(profiles.deletionRequestedAt)))
    .for('no key update');
  if (!account) throw accountDeleted();
  return account;
}

/** As one of its sign-ins sees it. */
export async function readProfile(
  db: Db,
  { id, tokenHash }: Pick<Caller, 'id' | 'tokenHash'>,
): Promise<Profile> {
  const { row, shopId, guestOf, mayResetUntil } = onlyRow(
    await db
      .select({
        row: profiles,
        shopId: staff.shopId,
        guestOf: sessions.guestOf,
        mayResetUntil: sessions.mayResetUntil,
      })
      .from(profiles)
      .leftJoin(staff, eq(staff.profileId, profiles.id))
      .leftJoin(sessions, eq(sessions.tokenHash, tokenHash))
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
    guestOf,
    language: row.language,
    emailConfirmed: row.emailConfirmed,
    pendingEmail: row.pendingEmail,
    passwordFreeUntil: mayResetUntil?.toISOString() ?? null,
    hasCalendarFeed: row.feedHash !== null,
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
    .set({
      guest: sql`guest`,
      ...changes,
      phone: savedPhone(changes.phone),
      searchName,
    })
    .where(and(eq(profiles.id, id), isNull(profiles.deletionRequestedAt)));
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

export async function findFeedOwner(
  db: Db,
  secret: string,
): Promise<{ account: ProfileRow; chair: StaffRow | null } | undefined> {
  const [owner] = await db
    .select({ account: profiles, chair: staff })
    .from(profiles)
    .leftJoin(staff, eq(staff.profileId, profiles.id))
    .where(eq(profiles.feedHash, digest(secret)));
  return owner;
}
