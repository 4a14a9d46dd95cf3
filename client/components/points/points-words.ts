import { worded } from '@barbershop/core/language/phrase';
import {
  pointsPhrase,
  pointsToGo,
  rewardsReady,
  visitsToGo,
} from '@barbershop/core/points';
import { plural, t } from '@lingui/core/macro';
import { formatNumber } from '@/services/format';
import { counted } from '@/services/format/counts';

export function formatPoints(points: number): string {
  return worded(pointsPhrase(points));
}

/** "+10", "−100". */
export function formatDelta(delta: number): string {
  return `${delta < 0 ? '−' : '+'}${formatNumber(Math.abs(delta))}`;
}

export function readyWords(rewards: number): string {
  return plural(rewards, { one: 'Reward ready', other: '# rewards ready' });
}

/** "Reward ready", or "30 points to go · about 3 more visits". */
export function outlookWords(
  balance: number,
  threshold: number,
  visits?: number | null,
): string {
  const rewards = rewardsReady(balance, threshold);
  if (rewards > 0) return readyWords(rewards);
  const toGo = t`${formatPoints(pointsToGo(balance, threshold))} to go`;
  return visits ? t`${toGo} · about ${counted.moreVisits(visits)}` : toGo;
}

/** "A reward every 10 visits", for a service that earns `pointsPerVisit`. */
export function paceWords(threshold: number, pointsPerVisit: number): string {
  const visits = visitsToGo(0, threshold, pointsPerVisit);
  if (visits === null) return t`Earns no points`;
  return plural(visits, {
    one: 'A reward every visit',
    other: 'A reward every # visits',
  });
}
