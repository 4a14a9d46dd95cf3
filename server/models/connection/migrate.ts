import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { OperatorError } from '../../operator-error';
import { packageRoot } from '../../paths';
import { onlyRow, type Database, type Db } from '../database';

const migrationsFolder = join(packageRoot, 'server/models/migrations');
const SCHEMA_LOCK = 0x62617262;

/** Makes other processes wait with their migrations until this transaction ends. */
export async function lockSchema(tx: Db): Promise<void> {
  await tx.execute(
    sql`set local lock_timeout = 0; set local statement_timeout = 0`,
  );
  await tx.execute(sql`select pg_advisory_xact_lock(${SCHEMA_LOCK})`);
}

/** The timestamp of the last migration applied, or 0 in a new database. */
export async function schemaVersion(tx: Db): Promise<number> {
  const journal = await tx.execute(
    sql`select from pg_tables where (schemaname, tablename) = ('drizzle', '__drizzle_migrations')`,
  );
  if (journal.rowCount === 0) return 0;
  const { rows } = await tx.execute<{ version: string | null }>(
    sql`select max(created_at) as version from drizzle.__drizzle_migrations`,
  );
  return Number(onlyRow(rows).version);
}

/** The migrations of this release, unless `thing` has seen later ones. */
export function migrationsKnowing(
  version: number,
  thing: string,
): MigrationMeta[] {
  const migrations = readMigrationFiles({ migrationsFolder });
  if (migrations.some(({ folderMillis }) => folderMillis >= version))
    return migrations;
  throw new OperatorError(
    `This ${thing} is from a newer release of Barbershop Booking. Nothing was changed; upgrade to use it.`,
  );
}

/**
 * Keeps Drizzle's journal, but not its runner: that one cannot stop at a version, which
 * restoring an old backup needs, nor share the caller's transaction and lock.
 */
export async function migrateTo(tx: Db, target = Infinity): Promise<void> {
  const version = await schemaVersion(tx);
  const migrations = migrationsKnowing(version, 'database');
  if (version === 0) {
    await tx.execute(sql`
      create schema if not exists drizzle;
      create table if not exists drizzle.__drizzle_migrations
        (id serial primary key, hash text not null, created_at bigint)`);
  }
  for (const { folderMillis, hash, sql: statements } of migrations) {
    if (folderMillis <= version || folderMillis > target) continue;
    for (const statement of statements) await tx.execute(sql.raw(statement));
    await tx.execute(
      sql`insert into drizzle.__drizzle_migrations (hash, created_at) values (${hash}, ${folderMillis})`,
    );
  }
}

/** All or nothing, and once however many servers start together. */
export function migrateDatabase(database: Database): Promise<void> {
  return database.transaction(async (tx) => {
    await lockSchema(tx);
    await migrateTo(tx);
  });
}
