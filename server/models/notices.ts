import type { Notice } from '@barbershop/core/contract/notices';
import type { NoticeSubject } from '@barbershop/core/notifier';
import {
  and,
  asc,
  desc,
  eq,
  gt,
  lt,
  lte,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import { onlyRow, prepared, type Db } from './database';
import { customerName } from './profiles';
import { notices, profiles, shops } from './schema';
import { shopName } from './shops';

export type NoticeToggle = 'bookings' | 'reminders' | 'points';

interface NewNotice extends Required<NoticeSubject> {
  userId: string;
  title: string;
  body: string;
  toggle: NoticeToggle;
  read: boolean;
  now: Date;
}

const param = sql.placeholder;

// The lock makes one user's notices commit in id order, so that `after` never skips one.
const newNotice = prepared('new_notice', (db) => {
  const reader = db.$with('reader').as(
    db
      .select({
        id: profiles.id,
        wanted:
          sql<boolean>`case ${param('toggle')}::text when 'bookings' then notify_bookings
          when 'reminders' then notify_reminders else notify_points end`.as(
            'wanted',
          ),
        turn: sql`pg_advisory_xact_lock(hashtextextended(id::text, 0))`.as(
          'turn',
        ),
      })
      .from(profiles)
      .where(
        sql`id = ${param('userId')} and not guest and deletion_requested_at is null`,
      ),
  );
  return db
    .with(reader)
    .insert(notices)
    .select(
      sql`select nextval('notices_id_seq'), id, ${param('kind')}, ${param('appointmentId')}, ${param('shopId')},
        ${param('customerId')}, ${param('title')}, ${param('body')}, not wanted, ${param('read')}, wanted, ${param('now')} from reader`,
    );
});

/** Does nothing for a guest or a deleted account, who have no app to read it in. */
export async function insertNotice(tx: Db, notice: NewNotice): Promise<void> {
  await newNotice(tx).execute({ ...notice });
}

/** The notices that match `where`, with the current names filled into their titles. */
export async function readNotices(
  db: Db,
  where: SQL | undefined,
  order: typeof asc,
  limit: number,
): Promise<Notice[]> {
  const rows = await db
    .select({
      names: { shop: shopName, customer: customerName },
      createdAt: notices.createdAt,
      shown: {
        id: notices.id,
        kind: notices.kind,
        appointmentId: notices.appointmentId,
        shopId: notices.shopId,
        customerId: notices.customerId,
        title: notices.title,
        body: notices.body,
        silent: notices.silent,
        read: notices.read,
      },
    })
    .from(notices)
    .leftJoin(shops, eq(shops.id, notices.shopId))
    .leftJoin(profiles, eq(profiles.id, notices.customerId))
    .where(where)
    .orderBy(order(notices.id))
    .limit(limit);
  return rows.map(({ names, createdAt, shown }) => ({
    ...shown,
    title: shown.title.replace(
      /\{(shop|customer)\}/g,
      (_, who: 'shop' | 'customer') => names[who],
    ),
    createdAt: createdAt.toISOString(),
  }));
}

export function readNoticesAfter(
  db: Db,
  userId: string,
  after: number,
  limit: number,
): Promise<Notice[]> {
  return readNotices(
    db,
    and(eq(notices.userId, userId), gt(notices.id, after)),
    asc,
    limit,
  );
}

export function readInboxBefore(
  db: Db,
  userId: string,
  before: number | null,
  limit: number,
): Promise<Notice[]> {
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

export async function markCollected(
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

/** The positions, from 0, of the readers who have a notice after the id they last saw. */
export async function findReadersWithNews(
  db: Db,
  readers: { userId: string; after: number }[],
): Promise<number[]> {
  const { rows } = await db.execute<{ position: number }>(sql`
    select position::int - 1 as position
    from unnest(
      ${sql.param(readers.map(({ userId }) => userId))}::uuid[],
      ${sql.param(readers.map(({ after }) => after))}::bigint[]
    ) with ordinality reader (user_id, seen, position)
    where (select max(id) from notices where user_id = reader.user_id) > seen`);
  return rows.map(({ position }) => position);
}
