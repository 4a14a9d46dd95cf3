import type { Backend } from '../backend';
import { readAwaitedShopIds } from '../models/waitlist/entries';
import { findWaitUpdates, tellOfOpenings } from '../operations/book/waitlist';
import { rehearsal, takeTurn } from '../operations/turn';

export async function announceOpenings({
  database,
  clock,
}: Backend): Promise<void> {
  const actor = {
    ...database,
    caller: { role: 'barber' as const },
    now: clock(),
  };
  for (const shopId of await readAwaitedShopIds(database.db)) {
    // Most runs find nothing new, and take no lock.
    const updates = await findWaitUpdates(await rehearsal(actor, shopId));
    if (updates.length > 0) await takeTurn(actor, shopId, tellOfOpenings);
  }
}
