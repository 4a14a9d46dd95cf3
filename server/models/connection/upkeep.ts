import { setImmediate } from 'node:timers/promises';
import type { Database } from '../database';

/** Lets the write-ahead log be reused, and keeps recovery after a crash short. */
export async function checkpoint({ pool }: Database): Promise<void> {
  await pool.query('checkpoint');
}

// Size is asked as well as the counters of changed rows, because a crash resets those.
const CHANGED_TABLES = `
  select relid::regclass::text as name
  from pg_stat_user_tables join pg_class on pg_class.oid = relid
  where n_mod_since_analyze > 500 + 0.2 * reltuples
     or pg_relation_size(relid) / 8192 > 10 + 1.2 * relpages`;

/** Stands in for autovacuum: frees dead rows and renews the planner's statistics. */
export async function vacuumChangedTables({ pool }: Database): Promise<void> {
  const { rows } = await pool.query<{ name: string }>(CHANGED_TABLES);
  for (const { name } of rows) {
    await pool.query(`vacuum analyze ${name}`);
    await setImmediate();
  }
}

/** Writes every table that can hold a person's data anew, with the statistics and the log that quote them. */
export async function rewriteFiles({ pool }: Database): Promise<void> {
  const { rows } = await pool.query<{
    name: string;
  }>(`select relid::regclass::text as name from pg_stat_user_tables
    where relname not in ('streets', 'street_parts', 'postcodes')`);
  for (const { name } of rows) {
    // The statistics of a table that is now empty would otherwise stay as they were.
    await pool.query(
      'delete from pg_statistic where starelid = $1::regclass or starelid in (select indexrelid from pg_index where indrelid = $1::regclass)',
      [name],
    );
    await pool.query(`vacuum (full, analyze) ${name}`);
    await setImmediate();
  }
  for (const step of [
    'vacuum full pg_statistic',
    'select pg_switch_wal()',
    'checkpoint',
  ])
    await pool.query(step);
}
