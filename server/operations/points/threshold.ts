import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import {
  balanceTooLarge,
  keptProgress,
  rewardsReady,
  THRESHOLD_UNDO_DAYS,
} from '@barbershop/core/points';
import { conflict } from '@barbershop/core/refusal';
import { postToMany } from '../../models/points/ledger';
import {
  findUndoableChange,
  type Holder,
  markChangeUndone,
  readHolders,
  recordThresholdChange,
  type ThresholdChange,
} from '../../models/points/threshold';
import { changeShop, readShopRow } from '../../models/shops/shops';
import { type News, storedNotifier } from '../../services/notices/notifier';
import type { Turn } from '../turn';
import { newsOfPoints, type PointsTerms } from './ledger';

export interface ThresholdEdit {
  /** None only undoes the last change. */
  to?: number | undefined;
  keepProgress?: boolean | undefined;
  undoLast?: boolean | undefined;
}

interface Outcome extends Holder {
  /** What undoing the last change takes back. */
  loss: number;
  /** What keeping progress would add after that. */
  gain: number;
}

export interface ThresholdPlan {
  undone: ThresholdChange | undefined;
  from: number;
  to: number;
  holders: Outcome[];
}

/** What an edit would do to every balance. The review and the change itself both go by it. */
export async function planThreshold(
  { tx, shop, now }: Turn,
  edit: ThresholdEdit,
): Promise<ThresholdPlan> {
  const undone = edit.undoLast
    ? await findUndoableChange(tx, shop.id, now)
    : undefined;
  if (edit.undoLast && !undone)
    throw conflict(
      'nothing_to_undo',
      phrase('There is no change of the last {days} days to undo', {
        days: THRESHOLD_UNDO_DAYS,
      }),
    );
  const from = undone?.from ?? shop.pointsRewardThreshold;
  const to = edit.to ?? from;
  const holders = (await readHolders(tx, shop.id, undone?.id ?? null)).map(
    ({ customerId, listed, balance, given }) => {
      const loss = Math.min(given, balance);
      const left = balance - loss;
      const gain = Math.max(0, keptProgress(left, from, to) - left);
      return { customerId, listed, balance, given, loss, gain };
    },
  );
  return { undone, from, to, holders };
}

/** Whoever's balance changes is told, and so is whoever gains or loses a ready reward. */
function newsOf(
  shop: PointsTerms,
  before: number,
  { customerId, balance, loss, gain }: Outcome,
): News[] {
  const facts = { delta: gain - loss, balance: balance + gain - loss };
  const more =
    rewardsReady(facts.balance, shop.pointsRewardThreshold) -
    rewardsReady(balance, before);
  if (gain > 0 && loss === 0)
    return [
      newsOfPoints(shop, customerId, 'points_adjusted', {
        ...facts,
        cause: 'progress_kept',
      }),
    ];
  if (more === 0 && facts.delta === 0) return [];
  return [
    newsOfPoints(
      shop,
      customerId,
      more > 0 ? 'reward_ready' : 'threshold_changed',
      { ...facts, cause: 'threshold' },
    ),
  ];
}

export async function changeThreshold(
  turn: Turn,
  edit: ThresholdEdit,
): Promise<void> {
  const { tx, shop, now } = turn;
  if (
    !edit.undoLast &&
    (edit.to ?? shop.pointsRewardThreshold) === shop.pointsRewardThreshold
  )
    return;
  const { undone, from, to, holders } = await planThreshold(turn, edit);
  const keeps = Boolean(edit.keepProgress) && to > from;
  const outcomes = keeps
    ? holders
    : holders.map((holder) => ({ ...holder, gain: 0 }));
  if (outcomes.some(({ balance, gain }) => balance + gain > LIMITS.balance))
    throw balanceTooLarge();

  if (undone) await markChangeUndone(tx, undone.id);
  const changeId =
    to === from
      ? undefined
      : await recordThresholdChange(tx, {
          shopId: shop.id,
          from,
          to,
          keptProgress: keeps,
          createdAt: now,
        });
  await changeShop(tx, shop.id, { pointsRewardThreshold: to });
  const entries = outcomes.flatMap(({ customerId, loss, gain }) => [
    {
      customerId,
      reason: 'adjust',
      delta: -loss,
      cause: 'progress_undone',
      causeId: undone?.id,
    } as const,
    {
      customerId,
      reason: 'adjust',
      delta: gain,
      cause: 'progress_kept',
      causeId: changeId,
    } as const,
  ]);
  await postToMany(
    tx,
    shop.id,
    entries.filter(({ delta }) => delta !== 0),
    now,
  );
  const after = await readShopRow(tx, shop.id);
  await storedNotifier(turn).send(
    outcomes.flatMap((outcome) =>
      newsOf(after, shop.pointsRewardThreshold, outcome),
    ),
  );
}
