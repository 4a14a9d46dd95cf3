import { DAY_MS } from '@barbershop/core/calendar-date';
import { and, eq, lt, ne, sql } from 'drizzle-orm';
import { digest } from './accounts/sessions';
import { type Db, onlyRow, prepared } from './database';
import { idReused } from './database-errors';
import { receipts } from './schema';

const KEPT_MS = 90 * DAY_MS;

interface Identified {
  id?: string | undefined;
}

export interface Attempt {
  callName: string;
  caller: { id: string } | null;
  now: Date;
}

function fingerprintOf(
  { callName, caller }: Attempt,
  input: Identified,
): string {
  return digest(JSON.stringify([callName, caller?.id, input]));
}

/** Whether the same caller's same call has already gone through. */
export async function hasReceipt(
  db: Db,
  attempt: Attempt,
  input: Identified,
): Promise<boolean> {
  if (!input.id) return false;
  return (
    (await db.$count(
      receipts,
      and(
        eq(receipts.id, input.id),
        eq(receipts.fingerprint, fingerprintOf(attempt, input)),
      ),
    )) === 1
  );
}

const newReceipt = prepared('new_receipt', (db) =>
  db
    .insert(receipts)
    .values({
      id: sql.placeholder('id'),
      fingerprint: sql.placeholder('fingerprint'),
      createdAt: sql.placeholder('now'),
    })
    .onConflictDoNothing(),
);

/**
 * Takes a call's `id`, or gives the receipt of the same caller's same call with it. A second
 * copy waits here for the first to commit, and a refused call leaves its id free.
 */
export async function findRepeat(
  tx: Db,
  attempt: Attempt,
  input: Identified,
): Promise<typeof receipts.$inferSelect | null> {
  const { id } = input;
  if (!id) return null;
  const fingerprint = fingerprintOf(attempt, input);
  const { rowCount } = await newReceipt(tx).execute({
    id,
    fingerprint,
    now: attempt.now,
  });
  if (rowCount === 1) return null;
  const receipt = onlyRow(
    await tx.select().from(receipts).where(eq(receipts.id, id)),
  );
  if (receipt.fingerprint !== fingerprint) throw idReused();
  return receipt;
}

/** Runs `work`, or for a repeated call gives its first result. */
export async function once<Result>(
  tx: Db,
  attempt: Attempt,
  input: Identified,
  work: () => Promise<Result>,
): Promise<Result> {
  const repeat = await findRepeat(tx, attempt, input);
  if (repeat) return repeat.result as Result;
  const result = await work();
  if (input.id && result !== undefined)
    await tx.update(receipts).set({ result }).where(eq(receipts.id, input.id));
  return result;
}

const GIVEN_UP = 'given up';

/** Whether a call went through. If not, its id is spent, so that a copy still on its way is refused. */
export async function settleReceipt(
  db: Db,
  id: string,
  now: Date,
): Promise<boolean> {
  await newReceipt(db).execute({ id, fingerprint: GIVEN_UP, now });
  return (
    (await db.$count(
      receipts,
      and(eq(receipts.id, id), ne(receipts.fingerprint, GIVEN_UP)),
    )) === 1
  );
}

export async function dropOldReceipts(db: Db, now: Date): Promise<void> {
  await db
    .delete(receipts)
    .where(lt(receipts.createdAt, new Date(now.getTime() - KEPT_MS)));
}
