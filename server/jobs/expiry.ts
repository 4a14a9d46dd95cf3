import type { Backend } from '../backend';
import { dropOldReceipts } from '../models/receipts';
import { dropIdleSessions } from '../models/sessions';

export async function dropExpiredRows({
  database,
  clock,
}: Backend): Promise<void> {
  await dropIdleSessions(database.db, clock());
  await dropOldReceipts(database.db, clock());
}
