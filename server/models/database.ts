import type { Query } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgPreparedQuery, PreparedQueryConfig } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { sqlStateOf } from './database-errors';

/** What a query runs on: the pool, or the one connection of a transaction. */
export type Db = NodePgDatabase;

export interface Database {
  pool: pg.Pool;
  db: Db;
  /** Inside, query only through `tx`: the embedded database has a single connection. */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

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
): (
  db: Db,
) => PgPreparedQuery<PreparedQueryConfig & { execute: pg.QueryResult<Row> }> {
  return memoized((db: Db) =>
    db._.session.prepareQuery(build(db).toSQL(), undefined, name, false),
  );
}

/**
 * Awaits steps of a transaction that were sent at once, to save round trips. It fails only
 * once all have ended, so that none runs on after the rollback.
 */
export async function together<const Steps extends readonly unknown[]>(
  steps: Steps,
): Promise<{ -readonly [Index in keyof Steps]: Awaited<Steps[Index]> }> {
  for (const outcome of await Promise.allSettled(steps)) {
    if (outcome.status === 'rejected') throw outcome.reason;
  }
  return Promise.all(steps);
}

// Drizzle's own transactions make a new session each time, which would discard prepared queries.
async function transact<Result>(
  pool: pg.Pool,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    for (let attempt = 1; ; attempt++) {
      try {
        const [, result] = await together([
          client.query(BEGIN),
          work(dbOn(client)),
        ]);
        await client.query('commit');
        return result;
      } catch (error) {
        await client.query('rollback');
        if (sqlStateOf(error) !== DEADLOCK || attempt === ATTEMPTS) throw error;
      }
    }
  } finally {
    client.release();
  }
}

export function databaseOver(
  pool: pg.Pool,
  afterClose?: () => Promise<void>,
): Database {
  return {
    pool,
    db: dbOn(pool),
    transaction: (work) => transact(pool, work),
    async close() {
      await pool.end();
      await afterClose?.();
    },
  };
}

/** The row of a query that always returns exactly one. */
export function onlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('The query returned no row');
  return row;
}
