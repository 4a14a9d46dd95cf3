import { rewardsReady } from '@barbershop/core/points';
import { dateIn, instantAt } from '@barbershop/core/zone';
import { sql } from 'drizzle-orm';
import { sumRewardsGiven } from '../models/book/takings';
import { readCustomers } from '../models/customers/customers';
import {
  groupsOf,
  readMonths,
  readProgram,
  readTotals,
} from '../models/points/overview';
import { countFriendsBrought } from '../models/points/referrals';
import { findUndoableChange } from '../models/points/threshold';
import { once } from '../models/receipts';
import { readShop } from '../models/shops/shops';
import { changeThreshold, planThreshold } from '../operations/points/threshold';
import { rehearsal, takeTurn } from '../operations/turn';
import type { Routes } from './route';

export const pointsProgramRoutes = {
  async readPointsOverview({ shopId }, { db, now }) {
    const program = await readProgram(db, shopId);
    const { ready, close, due, lapsed, ...totals } = await readTotals(
      db,
      program,
      now,
    );
    const monthStart = instantAt(
      program.timeZone,
      `${dateIn(program.timeZone, now.getTime()).slice(0, 8)}01`,
      0,
    );
    const last = await findUndoableChange(db, shopId, now);
    return {
      ...totals,
      rewardsCostCents: await sumRewardsGiven(db, shopId, new Date(monthStart)),
      friendsBrought: await countFriendsBrought(db, shopId),
      lastChange: last ? { from: last.from, to: last.to } : null,
      groups: { ready, close, due, lapsed },
      months: await readMonths(db, program, now),
    };
  },

  async listPointsGroup({ shopId, group, ...page }, { db, now }) {
    const groups = groupsOf(await readProgram(db, shopId), now);
    return readCustomers(db, shopId, groups[group], page);
  },

  async previewThreshold({ shopId, threshold, undoLast, ...page }, context) {
    const turn = await rehearsal(context, shopId);
    const plan = await planThreshold(turn, {
      to: threshold,
      undoLast: undoLast === 'true',
    });
    const holders = plan.holders
      .filter(({ listed }) => listed)
      .map(({ customerId, balance, loss, gain }) => ({
        customerId,
        gain,
        before: rewardsReady(balance, turn.shop.pointsRewardThreshold),
        after: rewardsReady(balance - loss, threshold),
        kept: rewardsReady(balance - loss + gain, threshold),
      }));
    const total = (field: 'gain' | 'before' | 'after' | 'kept'): number =>
      holders.reduce((sum, holder) => sum + holder[field], 0);
    const losers = holders
      .filter(({ before, after }) => after < before)
      .map(({ customerId }) => customerId);
    return {
      ...(await readCustomers(
        context.db,
        shopId,
        sql`customer_id = any(${sql.param(losers)}::uuid[])`,
        page,
      )),
      losing: losers.length,
      holders: holders.length,
      pointsAdded: total('gain'),
      rewardsBefore: total('before'),
      rewardsAfter: total('after'),
      rewardsKeepingProgress: total('kept'),
    };
  },

  undoThreshold: (input, context) =>
    takeTurn(context, input.shopId, async (turn) => {
      await once(turn.tx, context, input, () =>
        changeThreshold(turn, { undoLast: true }),
      );
      return readShop(turn.tx, context, input.shopId);
    }),
} satisfies Partial<Routes>;
