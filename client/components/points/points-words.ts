import { pointsToGo, rewardsReady, visitsToGo } from '@barbershop/core/points';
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
  visits?: number | null,
): string {
  const rewards = rewardsReady(balance, threshold);
  if (rewards > 0) return readyWords(rewards);
  const toGo = `${formatPoints(pointsToGo(balance, threshold))} to go`;
  return visits ? `${toGo} · about ${formatCount(visits, 'more visit')}` : toGo;
}

/** "A reward every 10 visits", for a service that earns `pointsPerVisit`. */
export function paceWords(threshold: number, pointsPerVisit: number): string {
  const visits = visitsToGo(0, threshold, pointsPerVisit);
  if (visits === null) return 'Earns no points';
  return `A reward every ${visits === 1 ? 'visit' : formatCount(visits, 'visit')}`;
}
