import { LIMITS } from './limits';
import { conflict, Refusal } from './refusal';

/** A customer who holds points and has stayed away this long is worth a call. */
export const LAPSED_DAYS = 60;
export const CHART_MONTHS = 12;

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

/** For the server's messages, which are in English whatever the device's locale. */
export function pointsInWords(points: number): string {
  return `${points.toLocaleString('en-US')} ${points === 1 ? 'point' : 'points'}`;
}

export function redemptionRefusal(
  balance: number,
  threshold: number,
): Refusal | null {
  if (isRewardReady(balance, threshold)) return null;
  return conflict(
    'not_enough_points',
    `A reward takes ${pointsInWords(threshold)}, and this customer has ${pointsInWords(balance)}`,
  );
}

/** An adjustment that would go below 0 is refused, never clamped. */
export function adjustmentRefusal(
  balance: number,
  delta: number,
): Refusal | null {
  if (balance + delta >= 0) return null;
  const message = `A balance cannot go below 0, and this customer has ${pointsInWords(balance)}`;
  return new Refusal(409, 'balance_below_zero', message, { delta: message });
}

export function balanceTooLarge(): Refusal {
  return conflict(
    'balance_too_large',
    `This would take a balance past the limit of ${pointsInWords(LIMITS.balance)}`,
  );
}

export function alreadyUndone(): Refusal {
  return conflict('already_undone', 'This redemption was already undone');
}
