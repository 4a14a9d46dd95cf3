import type { NoticeKind } from '@barbershop/core/notifier';
import {
  keptProgress,
  redemptionRefusal,
  unlocksReward,
} from '@barbershop/core/points';
import { changeAppointment } from '../../models/book/appointments';
import type { PointsFacts } from '../../models/notices/facts';
import {
  type EntryRow,
  type NewEntry,
  postPoints,
} from '../../models/points/ledger';
import { readRaisesSince } from '../../models/points/threshold';
import type { ShopRow } from '../../models/shops/shops';
import { type News, storedNotifier } from '../../services/notices/notifier';
import type { Turn } from '../turn';

export type PointsTerms = Pick<
  ShopRow,
  'id' | 'pointsRewardThreshold' | 'rewardDescription'
>;

export function newsOfPoints(
  shop: PointsTerms,
  customerId: string,
  kind: NoticeKind,
  facts: Pick<PointsFacts, 'delta' | 'balance' | 'cause' | 'reason'>,
): News {
  return {
    kind,
    userId: customerId,
    shopId: shop.id,
    customerId,
    facts: {
      about: 'points',
      threshold: shop.pointsRewardThreshold,
      reward: shop.rewardDescription,
      ...facts,
    },
  };
}

/** One notice per transaction: where it completes a reward, that news replaces the rest. */
function kindOf(
  { reason, delta, undoesId }: NewEntry,
  before: number,
  threshold: number,
): NoticeKind {
  if (reason === 'redeem') return 'points_redeemed';
  if (!undoesId && unlocksReward(before, delta, threshold))
    return 'reward_ready';
  return reason === 'visit' ? 'points_earned' : 'points_adjusted';
}

/** A balance that was read during this turn. Every entry keeps it up to date. */
export interface Purse {
  customerId: string;
  balance: number;
}

/** Writes one transaction with its notice, and gives its id. */
export async function enterInLedger(
  turn: Turn,
  purse: Purse,
  entry: NewEntry,
): Promise<string> {
  const { tx, shop, now } = turn;
  const { customerId } = purse;
  const { delta, reason, note, cause, appointmentId } = entry;
  const kind = kindOf(entry, purse.balance, shop.pointsRewardThreshold);
  const id = await postPoints(tx, { shopId: shop.id, customerId }, entry, now);
  purse.balance += delta;
  const facts = {
    delta,
    balance: purse.balance,
    reason: note,
    cause: reason === 'visit' ? reason : cause,
  };
  await storedNotifier(turn).send({
    ...newsOfPoints(shop, customerId, kind, facts),
    appointmentId,
  });
  return id;
}

export function redeem(
  turn: Turn,
  purse: Purse,
  expectedThreshold?: number,
  appointmentId?: string,
): Promise<string> {
  const { pointsRewardThreshold, rewardDescription } = turn.shop;
  const refusal = redemptionRefusal(
    purse.balance,
    pointsRewardThreshold,
    expectedThreshold,
  );
  if (refusal) throw refusal;
  return enterInLedger(turn, purse, {
    reason: 'redeem',
    delta: -pointsRewardThreshold,
    note: rewardDescription,
    appointmentId: appointmentId ?? null,
  });
}

/** Gives a redemption back, scaled by each raise since that kept progress. */
export async function giveBack(
  turn: Turn,
  purse: Purse,
  redemption: EntryRow,
): Promise<string> {
  const { tx, shop } = turn;
  let points = -redemption.delta;
  const id = await enterInLedger(turn, purse, {
    reason: 'adjust',
    delta: points,
    cause: 'undo',
    undoesId: redemption.id,
  });
  for (const raise of await readRaisesSince(tx, shop.id, redemption.position)) {
    const delta = keptProgress(points, raise.from, raise.to) - points;
    await enterInLedger(turn, purse, {
      reason: 'adjust',
      delta,
      cause: 'progress_kept',
      causeId: raise.id,
    });
    points += delta;
  }
  if (redemption.appointmentId)
    await changeAppointment(tx, redemption.appointmentId, {
      rewardCents: null,
    });
  return id;
}
