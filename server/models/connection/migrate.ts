import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { packageRoot } from '../../paths';
import type { Database } from '../database';

const migrationsFolder = join(packageRoot, 'server/models/migrations');

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database.db, { migrationsFolder });
}
