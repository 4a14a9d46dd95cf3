import type { Shop } from '@barbershop/core/contract/shops';
import { LIMITS } from '@barbershop/core/limits';
import {
  balanceTooLarge,
  pointsInWords,
  rewardsReady,
} from '@barbershop/core/points';
import { readCustomers } from '../models/customers';
import type { Db } from '../models/database';
import {
  groupsOf,
  readMonths,
  readProgram,
  readTotals,
} from '../models/points-overview';
import {
  losesReward,
  postGains,
  readHoldings,
  tellHolders,
  type Holding,
  type ThresholdChange,
} from '../models/points-threshold';
import { adjustedNews, rewardReadyNews } from '../services/points-notices';
import type { Routes } from './route';

async function keepEveryonesProgress(
  tx: Db,
  shop: Shop,
  change: ThresholdChange,
  now: Date,
): Promise<void> {
  const holdings = await readHoldings(tx, change);
  if (holdings.some(({ balance, gain }) => balance + gain > LIMITS.balance))
    throw balanceTooLarge();
  const note = `Progress kept: a reward now takes ${pointsInWords(change.to)}`;
  await postGains(tx, shop.id, holdings, note, now);
  const news = holdings.map(({ balance, gain }) => ({
    balance: balance + gain,
    ...adjustedNews(gain, note, balance + gain, shop),
  }));
  await tellHolders(tx, shop.id, news, now);
}

async function announceNewRewards(
  tx: Db,
  shop: Shop,
  change: ThresholdChange,
  now: Date,
): Promise<void> {
  const { from, to } = change;
  const cause = `A reward now takes ${pointsInWords(to)}`;
  const news = (await readHoldings(tx, change))
    .filter(
      ({ balance }) => rewardsReady(balance, to) > rewardsReady(balance, from),
    )
    .map(({ balance }) => ({ balance, ...rewardReadyNews(cause, shop) }));
  await tellHolders(tx, shop.id, news, now);
}

/** What a changed threshold does to customers, in the transaction that changed it. */
export async function applyThreshold(
  tx: Db,
  edit: { before: Shop; after: Shop; keepProgress: boolean | undefined },
  now: Date,
): Promise<void> {
  const { before, after, keepProgress } = edit;
  const from = before.pointsRewardThreshold;
  const to = after.pointsRewardThreshold;
  const change = { shopId: after.id, from, to };
  if (to < from) await announceNewRewards(tx, after, change, now);
  if (to > from && keepProgress)
    await keepEveryonesProgress(tx, after, change, now);
}

export const pointsProgramRoutes = {
  async readPointsOverview({ shopId }, { db, now }) {
    const program = await readProgram(db, shopId);
    const { ready, close, lapsed, ...totals } = await readTotals(
      db,
      program,
      now,
    );
    return {
      ...totals,
      groups: { ready, close, lapsed },
      months: await readMonths(db, program, now),
    };
  },

  async listPointsGroup({ shopId, group, ...page }, { db, now }) {
    const groups = groupsOf(await readProgram(db, shopId), now);
    return readCustomers(db, shopId, groups[group], page);
  },

  async previewThreshold({ shopId, threshold, ...page }, { db }) {
    const program = await readProgram(db, shopId);
    const change = { shopId, from: program.threshold, to: threshold };
    const holdings = await readHoldings(db, change);
    const total = (of: (holding: Holding) => number): number =>
      holdings.reduce((sum, holding) => sum + of(holding), 0);
    return {
      ...(await readCustomers(db, shopId, losesReward(change), page)),
      losing: total(({ losing }) => losing),
      holders: total(({ customers }) => customers),
      pointsAdded: total(({ customers, gain }) => customers * gain),
    };
  },
} satisfies Partial<Routes>;
