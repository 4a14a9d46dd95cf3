import { existsSync } from 'node:fs';
import { embeddedFolderIn } from '../models/connection/disk';
import { type DatabaseSettings, openDatabase } from '../models/connection/open';
import type { Database } from '../models/database';
import { isOutage, unwrapped } from '../models/database-errors';
import { OperatorError } from '../operator-error';
import type { Progress } from '../services/street-import';
import type { Settings } from './settings';

export async function withDatabase(
  settings: DatabaseSettings,
  work: (database: Database) => Promise<void>,
  open = openDatabase,
): Promise<void> {
  const database = await open(settings);
  try {
    await work(database);
  } finally {
    await database.close();
  }
}

/** For commands where a new, empty database can only mean a wrong DATA_DIR. */
export function requireDatabase({ dataDir, databaseUrl }: Settings): void {
  if (databaseUrl || existsSync(embeddedFolderIn(dataDir))) return;
  throw new OperatorError(
    `There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL.`,
  );
}

function inWords(error: unknown): unknown {
  if (error instanceof OperatorError) return error.message;
  if (isOutage(error)) return 'The connection to PostgreSQL was lost.';
  // The system's own errors name the file or port, and their stack adds nothing.
  return error instanceof Error && 'syscall' in error ? error.message : error;
}

/** Runs a command as the whole of the process. */
export async function runCommand(
  command: () => Promise<unknown>,
): Promise<never> {
  // Backups and the mail outbox are for their owner's eyes only.
  process.umask(0o077);
  try {
    await command();
  } catch (error) {
    console.error(inWords(unwrapped(error)));
    process.exit(1);
  }
  process.exit(0);
}

/** A line per tenth of each stage, which reads as well in a log as in a terminal. */
export function progressLines(): Progress {
  let last = '';
  return (stage, share) => {
    const line = `${stage}: ${Math.floor(share * 10) * 10}%`;
    if (line !== last) console.error(line);
    last = line;
  };
}
