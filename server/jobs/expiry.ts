import type { Backend } from '../backend';
import { dropIdleSessions } from '../models/accounts/sessions';
import { dropDeadInvites } from '../models/customers/invites';
import { dropOldNotices } from '../models/notices/notices';
import { dropOldReceipts } from '../models/receipts';
import { dropPastWaits } from '../models/waitlist/entries';

export async function dropExpiredRows({
  database,
  clock,
}: Backend): Promise<void> {
  await dropIdleSessions(database.db, clock());
  await dropOldReceipts(database.db, clock());
  await dropOldNotices(database.db, clock());
  await dropDeadInvites(database.db, clock());
  await dropPastWaits(database.db, clock());
}
