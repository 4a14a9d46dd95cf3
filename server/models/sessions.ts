import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@barbershop/core/calendar-date';
import type { Role } from '@barbershop/core/status';
import DataLoader from 'dataloader';
import { and, eq, isNull, lt, sql } from 'drizzle-orm';
import { memoized, prepared, type Db } from './database';
import { profiles, sessions, shops } from './schema';

const IDLE_LIMIT_MS = 30 * DAY_MS;
/** Use is recorded this seldom, so that reading stays free of writes. */
const TOUCH_AFTER_MS = 10 * MINUTE_MS;

export interface Caller {
  id: string;
  role: Role | null;
  /** The barber's own shop. */
  shopId: string | null;
  tokenHash: string;
}

export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export async function startSession(
  db: Db,
  profileId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insert(sessions)
    .values({ tokenHash: digest(token), profileId, lastUsedAt: now });
  return token;
}

const sessionsByToken = prepared('sessions_by_token', (db) =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      id: profiles.id,
      role: profiles.role,
      shopId: shops.id,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.profileId))
    .leftJoin(
      shops,
      and(eq(shops.ownerId, profiles.id), isNull(shops.closedAt)),
    )
    .where(
      and(
        // The subquery hides the array's length, which would have it planned anew each time.
        sql`${sessions.tokenHash} = any((select ${sql.placeholder('tokenHashes')}::text[])::text[])`,
        isNull(profiles.deletionRequestedAt),
      ),
    ),
);

/** Calls that arrive together share one query. Nothing is kept, so a sign-out holds at once. */
const sessionReader = memoized(
  (db: Db) =>
    new DataLoader(
      async (tokenHashes: readonly string[]) => {
        const rows = await sessionsByToken(db).execute({ tokenHashes });
        return tokenHashes.map((hash) =>
          rows.find((row) => row.tokenHash === hash),
        );
      },
      { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate },
    ),
);

export async function findCaller(
  db: Db,
  token: string,
  now: Date,
): Promise<Caller | null> {
  const tokenHash = digest(token);
  const session = await sessionReader(db).load(tokenHash);
  if (!session) return null;
  const idle = now.getTime() - session.lastUsedAt.getTime();
  if (idle > IDLE_LIMIT_MS) return null;
  if (idle > TOUCH_AFTER_MS) {
    await db
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return {
    id: session.id,
    role: session.role,
    shopId: session.shopId,
    tokenHash,
  };
}

export async function endSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function dropIdleSessions(db: Db, now: Date): Promise<void> {
  await db
    .delete(sessions)
    .where(lt(sessions.lastUsedAt, new Date(now.getTime() - IDLE_LIMIT_MS)));
}
