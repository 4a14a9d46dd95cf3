import type { NoticeKind } from '@barbershop/core/notifier';
import {
  isRewardReady,
  pointsInWords,
  pointsToGo,
  unlocksReward,
} from '@barbershop/core/points';
import type { Link } from '../models/customers';
import type { Db } from '../models/database';
import type { NewEntry } from '../models/points';
import type { ShopRow } from '../models/shops';
import { storedNotifier } from './notifier';

type Terms = Pick<ShopRow, 'pointsRewardThreshold' | 'rewardDescription'>;

export interface PointsNews {
  kind: NoticeKind;
  title: string;
  body: string;
}

export function rewardReadyNews(cause: string, terms: Terms): PointsNews {
  return {
    kind: 'reward_ready',
    title: 'Reward ready at {shop}',
    body: `${cause}. Show your barber to claim: ${terms.rewardDescription}`,
  };
}

function standing(balance: number, terms: Terms): string {
  const threshold = terms.pointsRewardThreshold;
  const outlook = isRewardReady(balance, threshold)
    ? 'and a reward is ready'
    : `${pointsToGo(balance, threshold).toLocaleString('en-US')} short of your next reward`;
  return `You have ${pointsInWords(balance)}, ${outlook}`;
}

export function adjustedNews(
  delta: number,
  reason: string,
  balance: number,
  terms: Terms,
): PointsNews {
  const points = pointsInWords(Math.abs(delta));
  return {
    kind: 'points_adjusted',
    title: `{shop} ${delta > 0 ? 'added' : 'took off'} ${points}`,
    body: `${reason}. ${standing(balance, terms)}`,
  };
}

/** One notice per transaction: where it completes a reward, that news replaces the rest. */
function newsOf(
  { reason, delta, note, undoesId }: NewEntry,
  before: number,
  terms: Terms,
): PointsNews {
  const balance = before + delta;
  const words = (note ?? '').replace(/[.\s]+$/, '');
  if (reason === 'redeem') {
    return {
      kind: 'points_redeemed',
      title: 'Reward redeemed at {shop}',
      body: `${words}. ${standing(balance, terms)}`,
    };
  }
  const earned = `You earned ${pointsInWords(delta)}`;
  if (!undoesId && unlocksReward(before, delta, terms.pointsRewardThreshold)) {
    return rewardReadyNews(
      reason === 'visit' ? earned : `${pointsInWords(delta)} added: ${words}`,
      terms,
    );
  }
  if (reason === 'adjust') return adjustedNews(delta, words, balance, terms);
  return {
    kind: 'points_earned',
    title: `${earned} at {shop}`,
    body: standing(balance, terms),
  };
}

export function tellOfPoints(
  { tx, shop, now }: { tx: Db; shop: Terms; now: Date },
  link: Link,
  entry: NewEntry,
  balanceBefore: number,
): Promise<void> {
  const { kind, title, body } = newsOf(entry, balanceBefore, shop);
  return storedNotifier(tx, now).send(link.customerId, title, body, {
    ...link,
    kind,
    appointmentId: entry.appointmentId,
  });
}
