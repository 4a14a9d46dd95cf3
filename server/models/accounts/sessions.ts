import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@barbershop/core/calendar-date';
import { privateLinkOf } from '@barbershop/core/contract/visitors';
import type { Language } from '@barbershop/core/language/languages';
import type { Role } from '@barbershop/core/status';
import DataLoader from 'dataloader';
import { and, eq, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Link } from '../customers/customers';
import { type Db, memoized, prepared } from '../database';
import { profiles, sessions, staff } from '../schema';
import { accountDeleted } from './profiles';

const IDLE_LIMIT_MS = 30 * DAY_MS;
const LINK_IDLE_LIMIT_MS = 365 * DAY_MS;
/** Use is recorded this seldom, so that reading stays free of writes. */
const TOUCH_AFTER_MS = 10 * MINUTE_MS;

export interface Caller {
  id: string;
  role: Role | null;
  /** The shop on whose team the barber is, and their chair there. */
  shopId: string | null;
  staffId: string | null;
  isOwner: boolean;
  /** That shop's, as this call began. */
  revision: number | null;
  /** The one shop that a guest's private link opens. */
  guestOf: string | null;
  /** As chosen for notices and mail. */
  language: Language | null;
  tokenHash: string;
}

interface PrivateLink {
  guestOf: string;
  madeBy: string | null;
}

export function digest(secret: string): string {
  return createHash('sha256').update(secret).digest('base64url');
}

export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export async function startSession(
  db: Db,
  profileId: string,
  now: Date,
  link?: PrivateLink,
): Promise<string> {
  // A private link names its shop, so that one which has ended can still offer the shop's page.
  const token = (link?.guestOf ?? '') + newSecret();
  await db
    .insert(sessions)
    .values({ tokenHash: digest(token), profileId, lastUsedAt: now, ...link });
  return token;
}

export async function issuePrivateLink(
  db: Db,
  publicUrl: string,
  guest: Link,
  madeBy: string | null,
  now: Date,
): Promise<{ token: string; url: string }> {
  const token = await startSession(db, guest.customerId, now, {
    guestOf: guest.shopId,
    madeBy,
  });
  return { token, url: privateLinkOf(publicUrl, token) };
}

const sessionsByToken = prepared('sessions_by_token', (db) =>
  db
    .select({
      tokenHash: sessions.tokenHash,
      id: profiles.id,
      role: profiles.role,
      language: profiles.language,
      shopId: staff.shopId,
      staffId: staff.id,
      revision: sql<
        number | null
      >`(select revision::float8 from shops where id = staff.shop_id)`,
      guestOf: sessions.guestOf,
      lastUsedAt: sessions.lastUsedAt,
      deletedAt: profiles.deletionRequestedAt,
    })
    .from(sessions)
    .innerJoin(profiles, eq(profiles.id, sessions.profileId))
    .leftJoin(staff, eq(staff.profileId, profiles.id))
    // The subquery hides the array's length, which would have it planned anew each time.
    .where(
      sql`${sessions.tokenHash} = any((select ${sql.placeholder('tokenHashes')}::text[])::text[])`,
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
  // Its sign-ins stay on record, so that every device learns of the deletion and wipes itself.
  if (session.deletedAt) throw accountDeleted();
  const idle = now.getTime() - session.lastUsedAt.getTime();
  if (idle > (session.guestOf ? LINK_IDLE_LIMIT_MS : IDLE_LIMIT_MS))
    return null;
  // A last use that lies days ahead was recorded by a clock that was wrong.
  if (idle > TOUCH_AFTER_MS || idle < -2 * DAY_MS) {
    await db
      .update(sessions)
      .set({ lastUsedAt: now })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return {
    id: session.id,
    role: session.guestOf ? 'customer' : session.role,
    shopId: session.shopId,
    staffId: session.staffId,
    isOwner: session.staffId !== null && session.staffId === session.shopId,
    revision: session.revision,
    guestOf: session.guestOf,
    language: session.language,
    tokenHash,
  };
}

export async function endSession(db: Db, tokenHash: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function endLinksMadeBy(db: Db, staffId: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.madeBy, staffId));
}

export async function dropIdleSessions(db: Db, now: Date): Promise<void> {
  const idleFor = (ms: number): SQL =>
    lt(sessions.lastUsedAt, new Date(now.getTime() - ms));
  await db
    .delete(sessions)
    .where(
      or(
        and(idleFor(IDLE_LIMIT_MS), isNull(sessions.guestOf)),
        idleFor(LINK_IDLE_LIMIT_MS),
      ),
    );
}
