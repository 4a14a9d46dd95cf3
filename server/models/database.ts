import {
  fillPlaceholders,
  getTableColumns,
  type Query,
  type SQL,
  sql,
  type SQLWrapper,
  type Table,
} from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { PgDialect } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { sqlStateOf } from './database-errors';

/** What a query runs on: the pool, or the one connection of a transaction. */
export type Db = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

export interface Database {
  pool: pg.Pool;
  db: Db;
  /** Inside, query only through `tx`: the embedded database has a single connection. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  /** False while the disk is too full to take a write safely. */
  hasRoom(): boolean;
  close(): Promise<void>;
}

/** How long a serving process waits, so that one stalled transaction cannot stop a shop. */
export const PATIENCE_MS = {
  lock: 3000,
  connection: 6000,
  statement: 14_000,
  idleTransaction: 10_000,
};
export type Patience = typeof PATIENCE_MS;

/** Named, because only then does it leave in one write with the statements after it. */
const BEGIN = { name: 'begin', text: 'begin' };
const DEADLOCK = '40P01';
const ATTEMPTS = 3;

export function memoized<Key extends object, Value>(
  make: (key: Key) => Value,
): (key: Key) => Value {
  const made = new WeakMap<Key, Value>();
  return (key) => {
    const value = made.get(key) ?? make(key);
    made.set(key, value);
    return value;
  };
}

const dbOn = memoized((client: pg.Pool | pg.PoolClient): Db =>
  drizzle({ client, casing: 'snake_case' }),
);

/** A query that is built once per connection and planned once by the database. */
export function prepared<Statement>(
  name: string,
  build: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  return memoized((db: Db) => build(db).prepare(name));
}

/** Like `prepared`, giving the driver's own rows: Drizzle's mapping of wide rows is dear. */
export function preparedRaw<Row extends pg.QueryResultRow>(
  name: string,
  build: (db: Db) => { toSQL(): Query },
  rowMode?: 'array',
): (db: Db) => {
  execute(values: Record<string, unknown>): Promise<pg.QueryResult<Row>>;
} {
  return memoized((db: Db) => {
    const { sql: text, params } = build(db).toSQL();
    return {
      execute: (values) =>
        db.$client.query({
          name,
          text,
          values: fillPlaceholders(params, values),
          ...(rowMode && { rowMode }),
        }),
    };
  });
}

// Drizzle's own transactions make a new session each time, which would discard prepared queries.
async function transact<Result>(
  pool: pg.Pool,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  // Work that has stalled would otherwise keep the connection that was ended for it.
  let giveUp: (error: Error) => void = () => undefined;
  const lost = new Promise<never>((_, reject) => (giveUp = reject));
  client.on('error', giveUp);
  try {
    for (let attempt = 1; ; attempt++) {
      try {
        client.query(BEGIN).catch(giveUp);
        const result = await Promise.race([work(dbOn(client)), lost]);
        // Not awaited here, so that the connection takes its next statements while the disk works.
        return client.query('commit').then(() => result);
      } catch (error) {
        await client.query('rollback');
        if (sqlStateOf(error) !== DEADLOCK || attempt === ATTEMPTS) throw error;
      }
    }
  } finally {
    client.off('error', giveUp).release();
  }
}

export function databaseOver(pool: pg.Pool): Database {
  return {
    pool,
    db: dbOn(pool),
    transaction: (work) => transact(pool, work),
    hasRoom: () => true,
    close: () => pool.end(),
  };
}

/** The row of a query that always returns exactly one. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The query returned no row');
  return row;
}

/** Placeholders named after these fields. They are bare, because a column's encoder cannot take null. */
export function placeholders<Field extends string>(
  fields: readonly Field[],
): Record<Field, SQL> {
  return Object.fromEntries(
    fields.map((field) => [field, sql`${sql.placeholder(field)}`]),
  ) as Record<Field, SQL>;
}

/** Sends rows as one JSON value, which is many times quicker than a parameter per cell. */
export function insertRows<Into extends Table>(
  table: Into,
  keys: string[],
  rows: Into['$inferInsert'][],
): SQL {
  const columns = getTableColumns(table);
  const types = keys
    .map((key) => `"${key}" ${columns[key]?.getSQLType()}`)
    .join();
  return sql`insert into ${table} (${sql.raw(keys.map(toSnakeCase).join())})
    select * from jsonb_to_recordset(${JSON.stringify(rows)}) as given(${sql.raw(types)})`;
}

/** An instant as epoch milliseconds, which is cheaper to send and to read than its text. */
export function epochMs(column: SQLWrapper): SQL<number> {
  return sql`round(date_part('epoch', ${column}) * 1000)`;
}

const dialect = new PgDialect({ casing: 'snake_case' });

/** For `preparedRaw`, a statement that the query builder cannot express. */
export function rawQuery(statement: SQL): { toSQL(): Query } {
  return { toSQL: () => dialect.sqlToQuery(statement) };
}

/** Awaits work whose statements were sent at once. None outlives a failure, and the first in order is thrown. */
export async function together<Work extends readonly unknown[] | []>(
  work: Work,
): Promise<{ -readonly [Nth in keyof Work]: Awaited<Work[Nth]> }> {
  await Promise.allSettled(work);
  for (const each of work) await each;
  return Promise.all(work);
}
