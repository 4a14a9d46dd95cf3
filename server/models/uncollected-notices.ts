import type { Notice } from '@barbershop/core/contract/notices';
import { and, asc, eq, gt, isNull, lte, notExists, or, sql } from 'drizzle-orm';
import type { Db } from './database';
import { readNotices } from './notices';
import { notices, profiles } from './schema';

const isPending = sql`pending`;

const wantsMail = and(
  eq(profiles.id, notices.userId),
  eq(profiles.emailConfirmed, true),
  eq(profiles.notifyByEmail, true),
  isNull(profiles.deletionRequestedAt),
);

/** Stops waiting on the due notices that will never be mailed: too old, or their reader takes no mail. */
export async function dropUnmailable(
  db: Db,
  dueBy: Date,
  staleBy: Date,
): Promise<void> {
  const unwanted = notExists(
    db.select({ id: profiles.id }).from(profiles).where(wantsMail),
  );
  await db
    .update(notices)
    .set({ pending: false })
    .where(
      and(
        isPending,
        lte(notices.createdAt, dueBy),
        or(lte(notices.createdAt, staleBy), unwanted),
      ),
    );
}

/** Takes the next due notice after `afterId`, so that no other server mails it too. */
export async function claimUncollected(
  db: Db,
  dueBy: Date,
  afterId: number,
): Promise<{ notice: Notice; email: string } | undefined> {
  const next = db
    .select({ id: notices.id })
    .from(notices)
    .where(
      and(isPending, lte(notices.createdAt, dueBy), gt(notices.id, afterId)),
    )
    .orderBy(notices.id)
    .limit(1)
    .for('update', { skipLocked: true });
  const [claimed] = await db
    .update(notices)
    .set({ pending: false })
    .from(profiles)
    .where(and(eq(notices.id, next), wantsMail))
    .returning({ id: notices.id, email: profiles.email });
  if (!claimed?.email) return undefined;
  const [notice] = await readNotices(db, eq(notices.id, claimed.id), asc, 1);
  return notice && { notice, email: claimed.email };
}

export async function releaseUncollected(db: Db, id: number): Promise<void> {
  await db.update(notices).set({ pending: true }).where(eq(notices.id, id));
}
