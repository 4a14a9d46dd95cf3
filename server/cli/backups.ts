import { accessSync, constants } from 'node:fs';
import { backUp } from '../models/backup/back-up';
import { restore } from '../models/backup/restore';
import { connectDatabase } from '../models/connection/open';
import { requireDatabase, withDatabase } from './command';
import type { Settings } from './settings';

// Neither command migrates first: a backup saves the database as it is, and a restore replaces it.

export async function backUpTo(
  file: string,
  settings: Settings,
): Promise<void> {
  requireDatabase(settings);
  await withDatabase(
    settings,
    async (database) =>
      console.log(`Saved ${await backUp(database, file)} rows to ${file}.`),
    connectDatabase,
  );
}

export async function restoreFrom(
  file: string,
  force: boolean,
  settings: Settings,
): Promise<void> {
  accessSync(file, constants.R_OK);
  await withDatabase(
    settings,
    async (database) =>
      console.log(
        `Restored ${await restore(database, file, force)} rows from ${file}.`,
      ),
    connectDatabase,
  );
}
