import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { setImmediate } from 'node:timers/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { OperatorError } from '../../operator-error';
import { publish } from '../connection/disk';
import { migrationsKnowing, schemaVersion } from '../connection/migrate';
import type { Database, Db } from '../database';
import {
  FORMAT,
  listTables,
  type Entry,
  type Header,
  type Table,
} from './format';

const BATCH_CHARS = 250_000;
const FIRST_BATCH_ROWS = 8;

/** Held cursors keep one instant's rows, and give the connection back while they are written out. */
async function holdSnapshot(
  tx: Db,
): Promise<{ header: Header; tables: Table[] }> {
  await tx.execute(
    sql`set transaction isolation level repeatable read, read only`,
  );
  const version = await schemaVersion(tx);
  if (version === 0)
    throw new OperatorError(
      'This database is empty: there is nothing to back up.',
    );
  migrationsKnowing(version, 'database');
  const tables = await listTables(tx);
  for (const [index, { name }] of tables.entries()) {
    await tx.execute(
      sql.raw(
        `declare backup_${index} no scroll cursor with hold for select whole_row from ${name} whole_row`,
      ),
    );
  }
  const { rows: sequences } = await tx.execute<Header['sequences'][number]>(sql`
    select quote_ident(sequencename) as name, last_value::text as value
    from pg_sequences where schemaname = 'public' and last_value is not null`);
  const createdAt = new Date().toISOString();
  return {
    header: { format: FORMAT, createdAt, schemaVersion: version, sequences },
    tables,
  };
}

/** Batches are sized by their text, since a photo weighs as much as a thousand bookings. */
async function* batchesOf(
  { pool }: Database,
  cursor: string,
): AsyncGenerator<string[]> {
  for (let count = FIRST_BATCH_ROWS; ; await setImmediate()) {
    const { rows } = await pool.query<{ whole_row: string }>(
      `fetch ${count} from ${cursor}`,
    );
    if (rows.length === 0) return;
    const batch = rows.map((row) => row.whole_row);
    yield batch;
    const chars = batch.reduce((sum, row) => sum + row.length, 0);
    count = Math.ceil(count * Math.min(2, BATCH_CHARS / chars));
  }
}

function lineOf(content: Header | Entry): string {
  return `${JSON.stringify(content)}\n`;
}

/**
 * Writes every table to `path`, and returns how many rows that was. Cursors belong to a
 * connection, so the pool must be the embedded one, or have no other user.
 */
export async function backUp(
  database: Database,
  path: string,
  signal?: AbortSignal,
): Promise<number> {
  const { header, tables } = await database.transaction(holdSnapshot);
  let total = 0;
  async function* lines(): AsyncGenerator<string> {
    yield lineOf(header);
    for (const [index, { name }] of tables.entries()) {
      for await (const rows of batchesOf(database, `backup_${index}`)) {
        total += rows.length;
        yield lineOf({ table: name, rows });
      }
    }
    yield lineOf({ end: true });
  }

  const draft = `${path}.draft`;
  try {
    await pipeline(
      lines,
      createGzip(),
      createWriteStream(draft, { mode: 0o600 }),
      { signal },
    );
    publish(draft, path);
    return total;
  } finally {
    await rm(draft, { force: true });
    await database.pool.query('close all');
  }
}
