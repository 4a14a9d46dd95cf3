import { HOUR_MS } from '@barbershop/core/calendar-date';
import { and, eq, gt, ne } from 'drizzle-orm';
import { onlyRow, type Db } from '../database';
import type { ProfileRow } from './profiles';
import { profiles, sessions } from '../schema';
import { digest } from './sessions';

export async function readAccount(db: Db, id: string): Promise<ProfileRow> {
  return onlyRow(await db.select().from(profiles).where(eq(profiles.id, id)));
}

/** Ends every sign-in of an account, or all but one. */
export async function endSessionsOf(
  db: Db,
  profileId: string,
  keptTokenHash = '',
): Promise<void> {
  await db
    .delete(sessions)
    .where(
      and(
        eq(sessions.profileId, profileId),
        ne(sessions.tokenHash, keptTokenHash),
      ),
    );
}

/** For an hour, a sign-in by mailed link may set a password without knowing the old one. */
export async function allowPasswordReset(
  db: Db,
  token: string,
  now: Date,
): Promise<void> {
  await db
    .update(sessions)
    .set({ mayResetUntil: new Date(now.getTime() + HOUR_MS) })
    .where(eq(sessions.tokenHash, digest(token)));
}

export async function mayResetPassword(
  db: Db,
  tokenHash: string,
  now: Date,
): Promise<boolean> {
  return (
    (await db.$count(
      sessions,
      and(eq(sessions.tokenHash, tokenHash), gt(sessions.mayResetUntil, now)),
    )) === 1
  );
}

export async function hasSession(db: Db, profileId: string): Promise<boolean> {
  return (await db.$count(sessions, eq(sessions.profileId, profileId))) > 0;
}
