import { openDatabase } from '../models/connection/open';
import type { Database } from '../models/database';
import { isOutage, unwrapped } from '../models/database-errors';
import { OperatorError } from '../operator-error';
import type { Settings } from './settings';

export async function withDatabase(
  settings: Settings,
  work: (database: Database) => Promise<void>,
): Promise<void> {
  const database = await openDatabase(settings);
  try {
    await work(database);
  } finally {
    await database.close();
  }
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
