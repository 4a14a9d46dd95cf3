import {
  fillBlanks,
  insertGuests,
  type NewGuest,
} from '../../models/customers/guests';
import {
  type NewEntry,
  postToMany,
  readImportedIds,
} from '../../models/points/ledger';
import type { Person } from '../../services/files/people';
import type { Turn } from '../turn';
import { openRoster, type Tally } from './roster';

/** Makes guests, fills the blanks of those already there, and sends nothing to anyone. */
export async function importCustomers(
  turn: Turn,
  people: Person[],
  dryRun: boolean,
): Promise<Tally> {
  const { tx, shop, now } = turn;
  const roster = await openRoster(turn, people);
  const credited = await readImportedIds(tx, shop.id);
  const matched: NewGuest[] = [];
  const entries: (NewEntry & { customerId: string })[] = [];
  for (const person of people) {
    const found = roster.find(person);
    const customerId = found ?? roster.add(person);
    if (found) matched.push({ ...person, id: found });
    // A row of our own export gives a balance that is already in the ledger.
    if (
      person.points === 0 ||
      customerId === person.id ||
      credited.has(customerId)
    )
      continue;
    credited.add(customerId);
    entries.push({
      customerId,
      reason: 'adjust',
      delta: person.points,
      cause: 'import',
      causeId: shop.id,
    });
  }
  if (!dryRun) {
    await insertGuests(tx, shop.id, roster.added, now);
    await fillBlanks(tx, shop.id, matched);
    await postToMany(tx, shop.id, entries, now);
  }
  return { added: roster.added.length, matched: matched.length, problems: [] };
}
