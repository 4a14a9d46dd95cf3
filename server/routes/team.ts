import { barberHasLeft } from '@barbershop/core/book/claims';
import { phrase } from '@barbershop/core/language/phrase';
import { assertUnchanged, conflict } from '@barbershop/core/refusal';
import { spanOf } from '@barbershop/core/spans';
import {
  endInvitesFor,
  insertInvite,
  inviteOf,
} from '../models/customers/invites';
import { wholeList } from '../models/paging';
import { once } from '../models/receipts';
import { assertOpenTo } from '../models/shops/shops';
import {
  changeStaff,
  insertStaff,
  listStaff,
  memberOf,
  publicMemberOf,
  readStaff,
  type StaffRow,
} from '../models/team/staff';
import {
  deleteTimeOff,
  insertTimeOff,
  listTimeOff,
} from '../models/team/time-off';
import { assertAbsence } from '../operations/book/hours';
import {
  assertOwnServices,
  assertRoomOnTeam,
  assertSelfOrOwner,
  letGo,
} from '../operations/team/seats';
import { takeTurn, type Turn } from '../operations/turn';
import type { Context, Routes, TeamMember } from './route';

function withChair<Result>(
  context: Context<TeamMember>,
  staffId: string,
  work: (turn: Turn, chair: StaffRow) => Promise<Result>,
): Promise<Result> {
  const { shopId } = context.caller;
  return takeTurn(context, shopId, async (turn) =>
    work(turn, await readStaff(turn.tx, shopId, staffId)),
  );
}

export const teamRoutes = {
  async listStaff({ shopId }, { db, caller }) {
    if (caller?.shopId === shopId)
      return wholeList((await listStaff(db, shopId)).map(memberOf));
    await assertOpenTo(db, caller?.id ?? null, shopId);
    const team = await listStaff(db, shopId);
    return wholeList(team.filter(({ active }) => active).map(publicMemberOf));
  },

  async listTimeOff({ shopId, from, to }, { db, now }) {
    const end = to === undefined ? undefined : new Date(to);
    return wholeList(await listTimeOff(db, shopId, new Date(from ?? now), end));
  },

  addStaff: (input, context) =>
    takeTurn(context, input.shopId, async (turn) => {
      const { shopId, name, serviceIds } = input;
      const { id } = await once(turn.tx, context, input, async () => {
        await assertRoomOnTeam(turn);
        await assertOwnServices(turn, serviceIds);
        return insertStaff(turn.tx, { shopId, name, serviceIds });
      });
      return memberOf(await readStaff(turn.tx, shopId, id));
    }),

  editStaff: ({ staffId, expectedServiceIds, ...changes }, context) =>
    withChair(context, staffId, async (turn, chair) => {
      const isDone =
        JSON.stringify(chair.serviceIds) === JSON.stringify(changes.serviceIds);
      if (!isDone) assertUnchanged(chair.serviceIds, expectedServiceIds);
      await assertOwnServices(turn, changes.serviceIds);
      if (chair.active && changes.active === false) await letGo(turn, chair);
      if (!chair.active && changes.active) {
        if (!(changes.name ?? chair.name)) throw barberHasLeft();
        await assertRoomOnTeam(turn);
      }
      return memberOf(await changeStaff(turn.tx, staffId, changes));
    }),

  async setStaffHours({ staffId, blocks }, context) {
    await withChair(context, staffId, ({ tx }) =>
      changeStaff(tx, staffId, { blocks }),
    );
  },

  async clearStaffHours({ staffId }, context) {
    await withChair(context, staffId, ({ tx }) =>
      changeStaff(tx, staffId, { blocks: null }),
    );
  },

  takeTimeOff: (input, context) =>
    withChair(context, input.staffId, ({ tx, shop }) => {
      assertSelfOrOwner(context.caller, input.staffId);
      assertAbsence('endAt', spanOf(input));
      return once(tx, context, input, () =>
        insertTimeOff(tx, { ...input, shopId: shop.id }, spanOf(input)),
      );
    }),

  async dropTimeOff(input, context) {
    const { caller } = context;
    await takeTurn(context, caller.shopId, ({ tx }) =>
      once(tx, context, input, async () =>
        assertSelfOrOwner(
          caller,
          await deleteTimeOff(tx, caller.shopId, input.timeOffId),
        ),
      ),
    );
  },

  inviteStaff: ({ staffId }, context) =>
    withChair(context, staffId, async ({ tx, shop, now }, chair) => {
      if (chair.profileId)
        throw conflict(
          'has_account',
          phrase('This barber already has an account'),
        );
      if (!chair.active) throw barberHasLeft();
      await endInvitesFor(tx, shop.id, staffId, now);
      return inviteOf(
        context.backend.settings.publicUrl,
        await insertInvite(tx, { shopId: shop.id, staffId }, now),
      );
    }),
} satisfies Partial<Routes>;
