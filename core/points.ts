import { type Phrase, phrase } from './language/phrase';
import { LIMITS } from './limits';
import { conflict, Refusal } from './refusal';

/** A customer who holds points and has stayed away this long is worth a call. */
export const LAPSED_DAYS = 60;
export const CHART_MONTHS = 12;
export const THRESHOLD_UNDO_DAYS = 30;

export function rewardsReady(balance: number, threshold: number): number {
  return Math.floor(balance / threshold);
}

export function isRewardReady(balance: number, threshold: number): boolean {
  return balance >= threshold;
}

export function pointsToGo(balance: number, threshold: number): number {
  return Math.max(0, threshold - balance);
}

/** Null when such visits earn nothing, and so never get there. */
export function visitsToGo(
  balance: number,
  threshold: number,
  pointsPerVisit: number,
): number | null {
  if (pointsPerVisit <= 0) return null;
  return Math.ceil(pointsToGo(balance, threshold) / pointsPerVisit);
}

/** Whether `gain` completes a reward: the first, or one more. */
export function unlocksReward(
  balance: number,
  gain: number,
  threshold: number,
): boolean {
  return (
    rewardsReady(balance + gain, threshold) > rewardsReady(balance, threshold)
  );
}

/** The balance that is as far toward the threshold `to` as this one is toward `from`, rounded up. */
export function keptProgress(
  balance: number,
  from: number,
  to: number,
): number {
  return Math.ceil((balance * to) / from);
}

/** What a reward takes off a visit: the shop's value, or else the visit's dearest service. */
export function rewardWorth(visit: {
  priceCents: number;
  rewardValueCents: number | null;
  services: readonly { priceCents: number }[];
}): number {
  const dearest = Math.max(
    ...visit.services.map(({ priceCents }) => priceCents),
  );
  return Math.min(visit.priceCents, visit.rewardValueCents ?? dearest);
}

export function pointsPhrase(points: number): Phrase {
  return phrase('{points, plural, one {# point} other {# points}}', { points });
}

export function redemptionRefusal(
  balance: number,
  threshold: number,
  expectedThreshold = threshold,
): Refusal | null {
  const cost = pointsPhrase(threshold);
  if (expectedThreshold !== threshold)
    return conflict(
      'threshold_changed',
      phrase(
        'A reward now takes {cost}. Nothing was taken; please check and try again',
        { cost },
      ),
    );
  if (isRewardReady(balance, threshold)) return null;
  return conflict(
    'not_enough_points',
    phrase('A reward takes {cost}, and this customer has {balance}', {
      cost,
      balance: pointsPhrase(balance),
    }),
  );
}

/** An adjustment that would go below 0 is refused, never clamped. */
export function adjustmentRefusal(
  balance: number,
  delta: number,
): Refusal | null {
  if (balance + delta >= 0) return null;
  const message = phrase(
    'A balance cannot go below 0, and this customer has {balance}',
    { balance: pointsPhrase(balance) },
  );
  return new Refusal(409, 'balance_below_zero', message, { delta: message });
}

export function balanceTooLarge(): Refusal {
  return conflict(
    'balance_too_large',
    phrase('This would take a balance past the limit of {limit}', {
      limit: pointsPhrase(LIMITS.balance),
    }),
  );
}

export function alreadyUndone(): Refusal {
  return conflict(
    'already_undone',
    phrase('This redemption was already undone'),
  );
}
