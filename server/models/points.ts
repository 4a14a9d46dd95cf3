import type { List } from '@barbershop/core/contract/call';
import type { LedgerEntry } from '@barbershop/core/contract/points';
import { notFound } from '@barbershop/core/refusal';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Link } from './customers';
import { onlyRow, prepared, type Db } from './database';
import { pageOf, readCursor, type PageRequest } from './paging';
import { pointsTransactions } from './schema';

export type NewEntry = Pick<LedgerEntry, 'delta' | 'reason'> &
  Partial<Pick<LedgerEntry, 'note' | 'appointmentId' | 'undoesId'>>;

const PAGE_SIZE = 30;
const param = sql.placeholder;

export function inLedgerOf({ shopId, customerId }: Link): SQL | undefined {
  return and(
    eq(pointsTransactions.shopId, shopId),
    eq(pointsTransactions.customerId, customerId),
  );
}

const newEntry = prepared('new_ledger_entry', (db) =>
  db
    .insert(pointsTransactions)
    .values({
      shopId: param('shopId'),
      customerId: param('customerId'),
      delta: param('delta'),
      reason: param('reason'),
      note: param('note'),
      appointmentId: param('appointmentId'),
      undoesId: param('undoesId'),
      createdAt: param('now'),
    })
    .returning({ id: pointsTransactions.id }),
);

/** The database's triggers carry the amount to the balance and the chart. */
export async function postPoints(
  tx: Db,
  link: Link,
  entry: NewEntry,
  now: Date,
): Promise<string> {
  const blanks = { note: null, appointmentId: null, undoesId: null };
  return onlyRow(
    await newEntry(tx).execute({ ...link, ...blanks, ...entry, now }),
  ).id;
}

export async function readRedemption(
  db: Db,
  link: Link,
  id: string,
): Promise<{ delta: number }> {
  const [redemption] = await db
    .select({ delta: pointsTransactions.delta })
    .from(pointsTransactions)
    .where(
      and(
        eq(pointsTransactions.id, id),
        eq(pointsTransactions.reason, 'redeem'),
        inLedgerOf(link),
      ),
    );
  if (!redemption) throw notFound('Redemption');
  return redemption;
}

const isTheirs = sql`shop_id = ${param('shopId')} and customer_id = ${param('customerId')}`;

// Running balances count back from the current one, so a page never reads older history.
const ledgerPage = prepared('ledger_page', (db) =>
  db
    .select({
      position: pointsTransactions.position,
      createdAt: pointsTransactions.createdAt,
      topBalance: sql<number>`((select balance from shop_customers where ${isTheirs}) - (
        select coalesce(sum(delta), 0) from points_transactions
        where ${isTheirs} and position >= ${param('before')}))::int`,
      id: pointsTransactions.id,
      delta: pointsTransactions.delta,
      reason: pointsTransactions.reason,
      note: pointsTransactions.note,
      appointmentId: pointsTransactions.appointmentId,
      undoesId: pointsTransactions.undoesId,
      serviceName: sql<
        string | null
      >`(select service_name from appointments where id = points_transactions.appointment_id)`,
      undone: sql<boolean>`(select true from points_transactions undo where undo.undoes_id = points_transactions.id) is not null`,
    })
    .from(pointsTransactions)
    .where(and(isTheirs, lt(pointsTransactions.position, param('before'))))
    .orderBy(desc(pointsTransactions.position))
    .limit(param('limit')),
);

export async function readEntries(
  db: Db,
  link: Link,
  page: PageRequest,
): Promise<List<LedgerEntry>> {
  const limit = page.limit ?? PAGE_SIZE;
  const before = readCursor(page, z.int()) ?? Number.MAX_SAFE_INTEGER;
  const rows = await ledgerPage(db).execute({
    ...link,
    before,
    limit: limit + 1,
  });
  let later = 0;
  const entries = rows.map(({ position, topBalance, createdAt, ...row }) => {
    const balanceAfter = topBalance - later;
    later += row.delta;
    const entry = { ...row, balanceAfter, createdAt: createdAt.toISOString() };
    return { position, entry };
  });
  return pageOf(
    entries,
    limit,
    ({ position }) => position,
    ({ entry }) => entry,
  );
}
