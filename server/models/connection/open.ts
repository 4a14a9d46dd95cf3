import { OperatorError } from '../../operator-error';
import type { Database, Patience } from '../database';
import { makePrivateFolder } from './disk';
import { migrateDatabase } from './migrate';
import { postgresDatabase } from './postgres';

export interface DatabaseSettings {
  dataDir: string;
  databaseUrl?: string | undefined;
  patience?: Patience;
}

/** PostgreSQL if there is a URL, and otherwise the embedded database; not yet migrated. */
export async function connectDatabase({
  dataDir,
  databaseUrl,
  patience,
}: DatabaseSettings): Promise<Database> {
  if (!databaseUrl) {
    makePrivateFolder(dataDir);
    const { openEmbedded } = await import('./data-folder');
    return openEmbedded(dataDir, patience);
  }
  const database = postgresDatabase(databaseUrl, patience);
  await database.pool
    .query('select')
    .catch(({ message, code }: NodeJS.ErrnoException) => {
      throw new OperatorError(
        `Cannot connect to DATABASE_URL: ${message || code}`,
      );
    });
  return database;
}

/** Connected and migrated. */
export async function openDatabase(
  settings: DatabaseSettings,
): Promise<Database> {
  const database = await connectDatabase(settings);
  try {
    await migrateDatabase(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
