import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import {
  conflict,
  notFound,
  ownerOnly,
  Refusal,
} from '@barbershop/core/refusal';
import { changeProfile } from '../../models/accounts/profiles';
import { type Caller, endLinksMadeBy } from '../../models/accounts/sessions';
import { listAppointments } from '../../models/book/appointment-views';
import { endInvitesFor } from '../../models/customers/invites';
import type { Db } from '../../models/database';
import { dropTeamNotices } from '../../models/notices/notices';
import { listServices } from '../../models/shops/services';
import {
  changeStaff,
  listStaff,
  readStaff,
  type StaffRow,
} from '../../models/team/staff';
import type { Turn } from '../turn';

/** Lets a barber's account sign in as a chair. The caller holds the shop's lock. */
export async function seatAccount(
  tx: Db,
  { shopId, staffId }: { shopId: string; staffId: string },
  account: { id: string; shopId: string | null },
): Promise<void> {
  const chair = await readStaff(tx, shopId, staffId);
  if (chair.profileId === account.id) return;
  if (chair.profileId || !chair.active) {
    const spent = phrase(
      'This code no longer works. Ask the owner for a new one',
    );
    throw new Refusal(410, 'invite_used', spent, { code: spent });
  }
  if (account.shopId)
    throw conflict(
      'shop_exists',
      phrase('This account already belongs to a shop'),
    );
  await changeStaff(tx, staffId, { profileId: account.id });
}

/** Ends an account's access to its chair, with its feed and the private links that it made. */
export async function unseat(
  { tx, now }: Pick<Turn, 'tx' | 'now'>,
  chair: StaffRow,
): Promise<void> {
  await endLinksMadeBy(tx, chair.id);
  await endInvitesFor(tx, chair.shopId, chair.id, now);
  if (!chair.profileId) return;
  await changeStaff(tx, chair.id, { profileId: null });
  await changeProfile(tx, chair.profileId, { feedHash: null });
  await dropTeamNotices(tx, chair.profileId, chair.shopId);
}

/** A barber leaves the team. History keeps their name. */
export async function letGo(turn: Turn, chair: StaffRow): Promise<void> {
  const { tx, shop, now } = turn;
  const { items } = await listAppointments(
    tx,
    { shopId: shop.id },
    { view: 'upcoming', staffId: chair.id, limit: 1 },
    now,
  );
  if (items.length > 0)
    throw conflict(
      'has_future_appointments',
      phrase(
        'This barber has upcoming appointments. Hand them over or cancel them first',
      ),
    );
  // The owner only stops taking bookings.
  if (chair.id !== shop.id) await unseat(turn, chair);
  await changeStaff(tx, chair.id, { active: false });
}

export async function assertRoomOnTeam({ tx, shop }: Turn): Promise<void> {
  const working = (await listStaff(tx, shop.id)).filter(({ active }) => active);
  if (working.length >= LIMITS.barbersPerShop)
    throw conflict(
      'too_many_barbers',
      phrase('A shop can have at most {most} barbers', {
        most: LIMITS.barbersPerShop,
      }),
    );
}

export async function assertOwnServices(
  { tx, shop }: Turn,
  serviceIds: string[] | null | undefined,
): Promise<void> {
  const own = new Set((await listServices(tx, shop.id)).map(({ id }) => id));
  if (serviceIds?.some((id) => !own.has(id))) throw notFound('Service');
}

export function assertSelfOrOwner(caller: Caller, staffId: string): void {
  if (!caller.isOwner && caller.staffId !== staffId) throw ownerOnly();
}
