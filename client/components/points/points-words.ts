import { pointsToGo, rewardsReady } from '@barbershop/core/points';
import { formatCount } from '@/services/format';

export function formatPoints(points: number): string {
  return formatCount(points, 'point');
}

/** "+10", "−100". */
export function formatDelta(delta: number): string {
  return `${delta < 0 ? '−' : '+'}${Math.abs(delta).toLocaleString()}`;
}

export function readyWords(rewards: number): string {
  return rewards === 1
    ? 'Reward ready'
    : `${rewards.toLocaleString()} rewards ready`;
}

/** "Reward ready", or "30 points to go · about 3 more visits". */
export function outlookWords(
  balance: number,
  threshold: number,
  visitsToGo?: number | null,
): string {
  const rewards = rewardsReady(balance, threshold);
  if (rewards > 0) return readyWords(rewards);
  const toGo = `${formatPoints(pointsToGo(balance, threshold))} to go`;
  return visitsToGo
    ? `${toGo} · about ${formatCount(visitsToGo, 'more visit')}`
    : toGo;
}
