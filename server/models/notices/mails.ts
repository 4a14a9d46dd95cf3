import { DAY_MS, HOUR_MS, MINUTE_MS } from '@barbershop/core/calendar-date';
import { SOURCE_LANGUAGE } from '@barbershop/core/language/phrase';
import { and, eq, isNotNull, isNull, lt, or, sql } from 'drizzle-orm';
import type { ProfileRow } from '../accounts/profiles';
import { IS_MAILED_GUEST } from '../customers/conditions';
import { type Db, onlyRow } from '../database';
import { mails, profiles } from '../schema';

export type MailRow = typeof mails.$inferSelect;
export type NewMail = Pick<MailRow, 'kind' | 'address' | 'language'> & {
  profileId?: string;
};

const MAILS_PER_HOUR = 12;
const TIME_TO_SHOW_MS = 2 * MINUTE_MS;
/** If a sender does not renew its claim for this long, it has been killed. */
export const CLAIM_MS = 30_000;
const QUEUE_LOCK = 0x6d61696c;

const shifted = (now: Date, ms: number): Date => new Date(now.getTime() + ms);

export async function queueMail(
  tx: Db,
  mail: NewMail,
  now: Date,
): Promise<string> {
  return onlyRow(
    await tx
      .insert(mails)
      .values({ ...mail, createdAt: now, dueAt: now })
      .returning({ id: mails.id }),
  ).id;
}

/** Where a reader of `profiles` gets their news, or null. */
const newsAddress = sql<
  string | null
>`case when profiles.deletion_requested_at is not null then null
  when profiles.guest then (select shop_customers.email from shop_customers where customer_id = profiles.id and ${IS_MAILED_GUEST})
  when profiles.email_confirmed and profiles.notify_by_email then profiles.email end`;

export async function findNewsReader(
  db: Db,
  { profileId, address }: MailRow,
): Promise<ProfileRow | undefined> {
  const [reader] = await db
    .select()
    .from(profiles)
    .where(sql`id = ${profileId} and ${newsAddress} = ${address}`);
  return reader;
}

/** Queues one mail for each reader with notices that nothing has shown in time, and gives up on the rest. */
export async function queueNews(
  db: Db,
  now: Date,
  canMail: boolean,
): Promise<void> {
  const due = sql`pending and (notices.created_at <= ${shifted(now, -TIME_TO_SHOW_MS)} or guest or notices.kind = 'slot_opened')`;
  await db.execute(sql`update notices set pending = false from profiles
    where profiles.id = user_id and ${due}
      and (not ${canMail} or ${newsAddress} is null or notices.created_at <= ${shifted(now, -DAY_MS)})`);
  if (!canMail) return;
  await db.execute(sql`insert into mails (kind, address, profile_id, language, created_at, due_at)
    select distinct on (user_id) 'news', ${newsAddress}, user_id,
      coalesce(language, (select language from shops join profiles owner on owner.id = owner_id where shops.id = shop_id), ${SOURCE_LANGUAGE}),
      ${now}::timestamptz, ${now}::timestamptz
    from notices join profiles on profiles.id = user_id
    where ${due} and ${newsAddress} is not null
    on conflict do nothing`);
}

/** Takes the next mail that is due and whose address has had few enough, or only the one with `id`. */
export async function claimMail(
  tx: Db,
  now: Date,
  id?: string,
): Promise<MailRow | undefined> {
  await tx.execute(sql`select pg_advisory_xact_lock(${QUEUE_LOCK})`);
  const [mail] = await tx
    .update(mails)
    .set({ dueAt: shifted(now, CLAIM_MS), handedAt: now })
    .where(
      sql`id = (select id from mails next
      where (due_at <= ${now} or due_at > ${shifted(now, HOUR_MS)}) and coalesce(id = ${id ?? null}, true)
        and (kind = 'sign_in' or ${MAILS_PER_HOUR} > (select count(*) from mails
          where address = next.address and id <> next.id and kind <> 'sign_in'
            and handed_at > ${shifted(now, -HOUR_MS)} and handed_at < ${shifted(now, HOUR_MS)}))
      order by kind = 'news', due_at limit 1) and due_at is not null`,
    )
    .returning();
  return mail;
}

export async function renewClaim(db: Db, id: string, now: Date): Promise<void> {
  await db
    .update(mails)
    .set({ dueAt: shifted(now, CLAIM_MS) })
    .where(and(eq(mails.id, id), isNotNull(mails.dueAt)));
}

export async function markSent(db: Db, id: string): Promise<void> {
  await db.update(mails).set({ dueAt: null }).where(eq(mails.id, id));
}

export async function putOffMail(db: Db, id: string, now: Date): Promise<void> {
  await db
    .update(mails)
    .set({ dueAt: shifted(now, CLAIM_MS), handedAt: null })
    .where(eq(mails.id, id));
}

export async function dropMail(db: Db, id: string): Promise<void> {
  await db.delete(mails).where(eq(mails.id, id));
}

export async function forgetMailsTo(db: Db, address: string): Promise<void> {
  await db.delete(mails).where(eq(mails.address, address));
}

/** A sent mail is counted for an hour; one that cannot be sent is tried for three days. */
export async function dropOldMails(db: Db, now: Date): Promise<void> {
  await db
    .delete(mails)
    .where(
      or(
        and(isNull(mails.dueAt), lt(mails.handedAt, shifted(now, -HOUR_MS))),
        lt(mails.createdAt, shifted(now, -3 * DAY_MS)),
      ),
    );
}
