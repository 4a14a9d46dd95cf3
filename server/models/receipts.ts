import { DAY_MS } from '@barbershop/core/calendar-date';
import { eq, lt, sql } from 'drizzle-orm';
import { prepared, type Db } from './database';
import { idReused } from './database-errors';
import { receipts } from './schema';
import { digest } from './sessions';

const KEPT_MS = 90 * DAY_MS;

interface Attempt {
  callName: string;
  caller: { id: string };
  now: Date;
}

const receiptById = prepared('receipt_by_id', (db) =>
  db
    .select()
    .from(receipts)
    .where(eq(receipts.id, sql.placeholder('id'))),
);

const newReceipt = prepared('new_receipt', (db) =>
  db.insert(receipts).values({
    id: sql.placeholder('id'),
    fingerprint: sql.placeholder('fingerprint'),
    result: sql.placeholder('result'),
    createdAt: sql.placeholder('createdAt'),
  }),
);

/**
 * Runs `work` unless the same caller already made the same call with this `id`, and then
 * gives the first result. Hold the shop's lock, so that two copies take turns.
 */
export async function once<Result extends Record<string, string | number>>(
  tx: Db,
  { callName, caller, now }: Attempt,
  input: { id?: string | undefined },
  work: () => Promise<Result>,
): Promise<Result> {
  if (!input.id) return work();
  const fingerprint = digest(JSON.stringify([callName, caller.id, input]));
  const [receipt] = await receiptById(tx).execute({ id: input.id });
  if (receipt && receipt.fingerprint !== fingerprint) throw idReused();
  if (receipt) return receipt.result as Result;
  const result = await work();
  await newReceipt(tx).execute({
    id: input.id,
    fingerprint,
    result,
    createdAt: now,
  });
  return result;
}

export async function dropOldReceipts(db: Db, now: Date): Promise<void> {
  await db
    .delete(receipts)
    .where(lt(receipts.createdAt, new Date(now.getTime() - KEPT_MS)));
}
