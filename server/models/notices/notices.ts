import { DAY_MS } from '@barbershop/core/calendar-date';
import type { NoticeKind, NoticeSubject } from '@barbershop/core/notifier';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  lt,
  lte,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import { customerName } from '../accounts/profiles';
import { IS_MAILED_GUEST } from '../customers/conditions';
import type { Link } from '../customers/customers';
import { type Db, onlyRow, preparedRaw, rawQuery } from '../database';
import { notices, profiles, shops } from '../schema';
import { shopName } from '../shops/shops';
import type { Facts } from './facts';

export interface NewNotice extends NoticeSubject {
  kind: NoticeKind;
  userId: string;
  /** Goes to this chair's account instead, if it has one. */
  staffId?: string;
  facts: Facts;
  /** The setting that silences it, if any does. */
  toggle: 'bookings' | 'reminders' | 'points' | null;
  read?: boolean;
}

// Locking each reader makes their notices commit in id order, so that `after` never skips one.
const newNotices = preparedRaw('new_notices', () =>
  rawQuery(sql`
  insert into notices (user_id, kind, appointment_id, shop_id, customer_id, facts, silent, read, pending, created_at)
  select reader.id, kind, "appointmentId", "shopId", "customerId", facts, not wanted, read is true, wanted, ${sql.placeholder('now')}
  from json_to_recordset(${sql.placeholder('notices')}) given ("userId" uuid, "staffId" uuid, kind text,
    "appointmentId" uuid, "shopId" uuid, "customerId" uuid, facts jsonb, toggle text, read boolean),
  lateral (
    select id, case toggle when 'bookings' then notify_bookings when 'reminders' then notify_reminders
      when 'points' then notify_points else true end as wanted
    from profiles
    where id = coalesce((select profile_id from staff where id = "staffId"), "userId") and deletion_requested_at is null
      and (not guest or (select ${IS_MAILED_GUEST} from shop_customers where shop_id = "shopId" and customer_id = profiles.id))
    for no key update) reader`),
);

/** Leaves out deleted accounts, and guests who get no mail: they have nowhere to read one. */
export async function insertNotices(
  tx: Db,
  all: NewNotice[],
  now: Date,
): Promise<void> {
  // Two shops that tell the same people lock them in the same order.
  const sorted = all.toSorted((a, b) => (a.userId < b.userId ? -1 : 1));
  await newNotices(tx).execute({
    notices: JSON.stringify(sorted),
    now: now.toISOString(),
  });
}

export type StoredNotice = typeof notices.$inferSelect & {
  names: {
    shop: string;
    customer: string;
    barber: string | null;
    country: string;
  };
  shopClosed: boolean;
  customerGone: boolean;
};

/** The notices that match `where`, with the current names of those whom they are about. */
function readNotices(
  db: Db,
  where: SQL | undefined,
  order: typeof asc,
  limit: number,
): Promise<StoredNotice[]> {
  return db
    .select({
      ...getTableColumns(notices),
      names: {
        shop: shopName,
        country: sql<string>`${shops.country}`,
        customer: customerName,
        barber: sql<
          string | null
        >`(select name from staff where id = (facts ->> 'staffId')::uuid)`,
      },
      shopClosed: sql<boolean>`${shops.closedAt} is not null`,
      customerGone: sql<boolean>`${profiles.deletionRequestedAt} is not null`,
    })
    .from(notices)
    .leftJoin(shops, eq(shops.id, notices.shopId))
    .leftJoin(profiles, eq(profiles.id, notices.customerId))
    .where(where)
    .orderBy(order(notices.id))
    .limit(limit);
}

export function readNoticesAfter(
  db: Db,
  userId: string,
  after: number,
  limit: number,
): Promise<StoredNotice[]> {
  return readNotices(
    db,
    and(eq(notices.userId, userId), gt(notices.id, after)),
    asc,
    limit,
  );
}

export function readUnshown(
  db: Db,
  userId: string,
  limit: number,
): Promise<StoredNotice[]> {
  return readNotices(
    db,
    and(eq(notices.userId, userId), sql`pending`),
    asc,
    limit,
  );
}

export function readInboxBefore(
  db: Db,
  userId: string,
  before: number | null,
  limit: number,
): Promise<StoredNotice[]> {
  const older = before === null ? undefined : lt(notices.id, before);
  return readNotices(
    db,
    and(eq(notices.userId, userId), not(notices.silent), older),
    desc,
    limit,
  );
}

export async function inboxState(
  db: Db,
  userId: string,
): Promise<{ unread: number; latestId: number }> {
  const mine = sql`from notices where user_id = ${userId}`;
  const { rows } = await db.execute<{
    unread: number;
    latestId: number;
  }>(sql`select
    (select count(*)::int ${mine} and not read and not silent) as unread,
    (select coalesce(max(id), 0)::float8 ${mine}) as "latestId"`);
  return onlyRow(rows);
}

/** They need no mail any more. */
export async function markShown(
  db: Db,
  userId: string,
  after: number,
  upTo: number,
): Promise<void> {
  await db
    .update(notices)
    .set({ pending: false })
    .where(
      and(
        eq(notices.userId, userId),
        gt(notices.id, after),
        lte(notices.id, upTo),
        sql`pending`,
      ),
    );
}

export async function markRead(
  db: Db,
  userId: string,
  upTo: number,
): Promise<void> {
  await db
    .update(notices)
    .set({ read: true, pending: false })
    .where(
      and(
        eq(notices.userId, userId),
        lte(notices.id, upTo),
        sql`not read and not silent`,
      ),
    );
}

/** The team's notices about a guest come to be about the customer that the guest joins. */
export async function passNotices(
  tx: Db,
  guest: Link,
  customerId: string,
): Promise<void> {
  await tx.delete(notices).where(eq(notices.userId, guest.customerId));
  await tx
    .update(notices)
    .set({ customerId })
    .where(
      and(
        eq(notices.customerId, guest.customerId),
        sql`user_id in (select profile_id from staff where shop_id = ${guest.shopId})`,
      ),
    );
}

/** Those of a shop that their reader no longer works at. */
export async function dropTeamNotices(
  tx: Db,
  userId: string,
  shopId: string,
): Promise<void> {
  await tx
    .delete(notices)
    .where(and(eq(notices.userId, userId), eq(notices.shopId, shopId)));
}

/** Over a year, so that a clock that is a year out loses none of this year's. */
const KEPT_MS = 400 * DAY_MS;

export async function dropOldNotices(db: Db, now: Date): Promise<void> {
  await db
    .delete(notices)
    .where(lt(notices.createdAt, new Date(now.getTime() - KEPT_MS)));
}

export interface Reader {
  userId: string;
  after: number;
  /** Of their shop, as they last saw it. */
  revision?: number | undefined;
}

const revisionOf = (userId: SQL | string): SQL<number> =>
  sql`coalesce((select shops.revision from staff join shops on shops.id = shop_id where profile_id = ${userId}), -1)::float8`;

/** -1 for someone on no team. */
export async function readRevision(db: Db, userId: string): Promise<number> {
  const { rows } = await db.execute<{ revision: number }>(
    sql`select ${revisionOf(userId)} as revision`,
  );
  return onlyRow(rows).revision;
}

/** The positions, from 0, of the readers who have a new notice, or whose shop has changed. */
export async function findReadersWithNews(
  db: Db,
  readers: Reader[],
): Promise<number[]> {
  const numbered = readers.map((reader, position) => ({ ...reader, position }));
  const { rows } = await db.execute<{ position: number }>(sql`
    select position from json_to_recordset(${JSON.stringify(numbered)}) reader ("userId" uuid, after bigint, revision float8, position int)
    where (select max(id) from notices where user_id = "userId") > after
      or (revision is not null and revision <> ${revisionOf(sql`"userId"`)})`);
  return rows.map(({ position }) => position);
}
