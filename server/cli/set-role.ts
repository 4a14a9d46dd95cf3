import { knownEmail } from '@barbershop/core/contract/accounts';
import type { Role } from '@barbershop/core/status';
import {
  closeShop,
  findOwnedShopId,
  findShopIdsOf,
} from '../models/accounts/erasure';
import { changeProfile, findAccount } from '../models/accounts/profiles';
import { countShopCustomers, reopenShop } from '../models/accounts/role-change';
import { listAppointments } from '../models/book/appointment-views';
import type { Db } from '../models/database';
import { lockShop } from '../models/shops/lock';
import { listStaff } from '../models/team/staff';
import { unseat } from '../operations/team/seats';
import { OperatorError } from '../operator-error';
import { requireDatabase, withDatabase } from './command';
import type { Settings } from './settings';

interface RoleChange {
  email: string;
  role: Role;
  mayCloseShop: boolean;
}

/** The new role's screens would not show them, so someone would wait in vain. */
async function refuseIfBooked(
  tx: Db,
  whose: { shopId: string } | { customerId: string },
  now: Date,
): Promise<void> {
  const { items } = await listAppointments(
    tx,
    whose,
    { view: 'upcoming', limit: 1 },
    now,
  );
  if (items.length === 0) return;
  throw new OperatorError(
    'This account has upcoming appointments. They must be cancelled in the app first.',
  );
}

async function leaveShop(
  tx: Db,
  shopId: string,
  mayCloseShop: boolean,
  now: Date,
): Promise<void> {
  await lockShop(tx, shopId);
  await refuseIfBooked(tx, { shopId }, now);
  if (!mayCloseShop && (await countShopCustomers(tx, shopId)) > 0) {
    throw new OperatorError(
      "This barber's shop has customers. To close it, which erases its guests for good, add --close-shop.",
    );
  }
  await closeShop(tx, shopId, now);
}

/** Resolves with what was done, in words. */
export async function changeRole(
  tx: Db,
  { email, role, mayCloseShop }: RoleChange,
  now: Date,
): Promise<string> {
  const account = await findAccount(tx, knownEmail.safeParse(email).data ?? '');
  if (!account || account.deletionRequestedAt)
    throw new OperatorError(`No account has the email ${email}.`);
  if (account.role === role) return `${account.email} is already a ${role}.`;
  if (!account.fullName)
    throw new OperatorError(
      'This account has no name yet. Its owner can still choose the role in the app.',
    );

  const shopId = await findOwnedShopId(tx, account.id);
  if (role === 'barber')
    await refuseIfBooked(tx, { customerId: account.id }, now);
  if (shopId)
    await (role === 'barber'
      ? reopenShop(tx, shopId)
      : leaveShop(tx, shopId, mayCloseShop, now));
  for (const id of await findShopIdsOf(tx, account.id)) {
    const chair = (await listStaff(tx, id)).find(
      ({ profileId }) => profileId === account.id,
    );
    if (chair && role === 'customer') await unseat({ tx, now }, chair);
  }
  await changeProfile(tx, account.id, { role, feedHash: null });
  const ofShop =
    role === 'barber' ? 'open again, hidden from Discover' : 'closed';
  return `${account.email} is now a ${role}.${shopId ? ` Their shop is ${ofShop}.` : ''}`;
}

export async function setRole(
  change: RoleChange,
  settings: Settings,
): Promise<void> {
  requireDatabase(settings);
  await withDatabase(settings, async ({ transaction }) =>
    console.log(await transaction((tx) => changeRole(tx, change, new Date()))),
  );
}
