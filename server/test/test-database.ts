import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { migrateDatabase } from '../models/connection/migrate';
import { postgresDatabase } from '../models/connection/postgres';
import type { Patience } from '../models/database';
import { memoryDatabase } from './memory-database';

/** A new, empty database on the PostgreSQL server at `serverUrl`. */
async function emptyPostgresUrl(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(name, serverUrl).href;
}

/** PostgreSQL under `npm run test:postgres`, which sets the variable; otherwise PGlite. */
export async function testDatabase(patience?: Patience) {
  if (!process.env.TEST_POSTGRES_URL) return memoryDatabase(patience);
  const database = postgresDatabase(
    await emptyPostgresUrl(process.env.TEST_POSTGRES_URL),
    patience,
  );
  await migrateDatabase(database);
  return database;
}
