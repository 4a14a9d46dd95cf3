import type { List } from '@barbershop/core/contract/call';
import type { LedgerEntry } from '@barbershop/core/contract/points';
import { notFound } from '@barbershop/core/refusal';
import type { Span } from '@barbershop/core/spans';
import { and, desc, eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { customerName } from '../accounts/profiles';
import type { Link } from '../customers/customers';
import {
  type Db,
  insertRows,
  onlyRow,
  placeholders,
  prepared,
} from '../database';
import { pageOf, type PageRequest, readCursor } from '../paging';
import { type Cause, pointsTransactions, profiles } from '../schema';

export type NewEntry = Pick<LedgerEntry, 'delta' | 'reason'> &
  Partial<Pick<LedgerEntry, 'note' | 'appointmentId' | 'undoesId'>> & {
    cause?: Cause;
    causeId?: string;
  };

/** An entry whose note is still to be worded, if the app itself made it. */
export type StoredEntry = LedgerEntry & {
  cause: Cause | null;
  threshold: number | null;
};

export type EntryRow = typeof pointsTransactions.$inferSelect;

const PAGE_SIZE = 30;
const param = sql.placeholder;

export function inLedgerOf({ shopId, customerId }: Link): SQL | undefined {
  return and(
    eq(pointsTransactions.shopId, shopId),
    eq(pointsTransactions.customerId, customerId),
  );
}

const ENTRY_FIELDS = [
  'shopId',
  'customerId',
  'delta',
  'reason',
  'note',
  'appointmentId',
  'undoesId',
  'cause',
  'causeId',
  'createdAt',
] as const;

const newEntry = prepared('new_ledger_entry', (db) =>
  db
    .insert(pointsTransactions)
    .values(placeholders(ENTRY_FIELDS))
    .returning({ id: pointsTransactions.id }),
);

/** The database's triggers carry the amount to the balance and the chart. */
export async function postPoints(
  tx: Db,
  link: Link,
  entry: NewEntry,
  now: Date,
): Promise<string> {
  const blanks = {
    note: null,
    appointmentId: null,
    undoesId: null,
    cause: null,
    causeId: null,
  };
  return onlyRow(
    await newEntry(tx).execute({
      ...link,
      ...blanks,
      ...entry,
      createdAt: now,
    }),
  ).id;
}

/** One statement, however many customers. */
export async function postToMany(
  tx: Db,
  shopId: string,
  entries: (NewEntry & { customerId: string })[],
  createdAt: Date,
): Promise<void> {
  await tx.execute(
    insertRows(
      pointsTransactions,
      [...ENTRY_FIELDS],
      entries.map((entry) => ({ ...entry, shopId, createdAt })),
    ),
  );
}

/** What an appointment, and those that it replaces, have put in the ledger; undone redemptions aside. */
export function readVisitEntries(
  db: Db,
  link: Link,
  appointmentId: string,
): Promise<EntryRow[]> {
  return db
    .select()
    .from(pointsTransactions)
    .where(
      and(
        inLedgerOf(link),
        isNull(pointsTransactions.undoesId),
        sql`
    not exists (select from points_transactions undo where undo.undoes_id = points_transactions.id)
    and appointment_id in (with recursive chain (id) as (
      select ${appointmentId}::uuid union all select corrects_id from appointments join chain using (id)) select id from chain)`,
      ),
    );
}

export async function sumOfCause(
  db: Db,
  customerId: string,
  causeId: string,
): Promise<number> {
  const rows = await db
    .select({ total: sql<number>`coalesce(sum(delta), 0)::int` })
    .from(pointsTransactions)
    .where(
      and(
        eq(pointsTransactions.causeId, causeId),
        eq(pointsTransactions.customerId, customerId),
      ),
    );
  return onlyRow(rows).total;
}

export async function readImportedIds(
  db: Db,
  shopId: string,
): Promise<Set<string>> {
  const rows = await db
    .select({ id: pointsTransactions.customerId })
    .from(pointsTransactions)
    .where(eq(pointsTransactions.causeId, shopId));
  return new Set(rows.map(({ id }) => id));
}

export async function readRedemption(
  db: Db,
  link: Link,
  id: string,
): Promise<EntryRow> {
  const [redemption] = await db
    .select()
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

const entryColumns = {
  createdAt: pointsTransactions.createdAt,
  delta: pointsTransactions.delta,
  reason: pointsTransactions.reason,
  note: pointsTransactions.note,
  cause: pointsTransactions.cause,
  threshold: sql<
    number | null
  >`(select "to" from threshold_changes where id = points_transactions.cause_id)`,
  serviceName: sql<
    string | null
  >`(select service_name from appointments where id = points_transactions.appointment_id)`,
};

export type ShopEntry = Pick<
  StoredEntry,
  Exclude<keyof typeof entryColumns, 'createdAt'>
> & { createdAt: Date; customerId: string; customerName: string };

export function readShopEntries(
  db: Db,
  shopId: string,
  { start, end }: Span,
): Promise<ShopEntry[]> {
  return db
    .select({ ...entryColumns, customerId: profiles.id, customerName })
    .from(pointsTransactions)
    .innerJoin(profiles, eq(profiles.id, pointsTransactions.customerId))
    .where(
      and(
        eq(pointsTransactions.shopId, shopId),
        gte(pointsTransactions.createdAt, new Date(start)),
        lt(pointsTransactions.createdAt, new Date(end)),
      ),
    )
    .orderBy(pointsTransactions.position);
}

// Running balances count back from the current one, so a page never reads older history.
const ledgerPage = prepared('ledger_page', (db) =>
  db
    .select({
      ...entryColumns,
      position: pointsTransactions.position,
      topBalance: sql<number>`((select balance from shop_customers where ${isTheirs}) - (
        select coalesce(sum(delta), 0) from points_transactions
        where ${isTheirs} and position >= ${param('before')}))::int`,
      id: pointsTransactions.id,
      appointmentId: pointsTransactions.appointmentId,
      undoesId: pointsTransactions.undoesId,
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
): Promise<List<StoredEntry>> {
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
