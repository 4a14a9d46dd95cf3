import { DAY_MS } from '@barbershop/core/calendar-date';
import { eq, lt, sql } from 'drizzle-orm';
import { onlyRow, prepared, type Db } from './database';
import { idReused } from './database-errors';
import { receipts } from './schema';
import { digest } from './sessions';

const KEPT_MS = 90 * DAY_MS;

interface Identified {
  id?: string | undefined;
}

interface Attempt {
  callName: string;
  caller: { id: string };
  now: Date;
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
  { callName, caller, now }: Attempt,
  input: Identified,
): Promise<typeof receipts.$inferSelect | null> {
  const { id } = input;
  if (!id) return null;
  const fingerprint = digest(JSON.stringify([callName, caller.id, input]));
  const { rowCount } = await newReceipt(tx).execute({ id, fingerprint, now });
  if (rowCount === 1) return null;
  const receipt = onlyRow(
    await tx.select().from(receipts).where(eq(receipts.id, id)),
  );
  if (receipt.fingerprint !== fingerprint) throw idReused();
  return receipt;
}

/** Runs `work`, or for a repeated call gives its first result. */
export async function once<Result extends Record<string, string | number>>(
  tx: Db,
  attempt: Attempt,
  input: Identified,
  work: () => Promise<Result>,
): Promise<Result> {
  const repeat = await findRepeat(tx, attempt, input);
  if (repeat) return repeat.result as Result;
  const result = await work();
  if (input.id)
    await tx.update(receipts).set({ result }).where(eq(receipts.id, input.id));
  return result;
}

export async function dropOldReceipts(db: Db, now: Date): Promise<void> {
  await db
    .delete(receipts)
    .where(lt(receipts.createdAt, new Date(now.getTime() - KEPT_MS)));
}
