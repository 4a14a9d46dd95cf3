import type { LedgerEntry } from '@barbershop/core/contract/points';
import { type Phrase, phrase, worded } from '@barbershop/core/language/phrase';
import type { NoticeKind } from '@barbershop/core/notifier';
import {
  isRewardReady,
  pointsPhrase,
  pointsToGo,
} from '@barbershop/core/points';
import type { PointsFacts } from '../../models/notices/facts';
import type { StoredEntry } from '../../models/points/ledger';
import type { Cause } from '../../models/schema';
import type { Names, NoticeWords } from './visit-words';

function causeWords(cause: Cause, threshold: number): Phrase {
  const causes: Record<Cause, Phrase> = {
    correction: phrase('Visit corrected'),
    undo: phrase('Redemption undone'),
    import: phrase('Points brought over'),
    progress_kept: phrase('Progress kept: a reward now takes {cost}', {
      cost: pointsPhrase(threshold),
    }),
    progress_undone: phrase('The change to the points for a reward was undone'),
    friend_brought: phrase('For bringing a friend'),
    friend_came: phrase("For coming by a friend's link"),
    friend_undone: phrase('Points for a friend taken back'),
  };
  return causes[cause];
}

/** What the barber typed, or else why the app itself made the entry. */
export function noteOf({
  note,
  cause,
  threshold,
}: Pick<StoredEntry, 'note' | 'cause' | 'threshold'>): string | null {
  return cause ? worded(causeWords(cause, threshold ?? 0)) : note;
}

function standing({ balance, threshold }: PointsFacts): Phrase {
  const points = pointsPhrase(balance);
  return isRewardReady(balance, threshold)
    ? phrase('You have {points}, and a reward is ready', { points })
    : phrase('You have {points}, {missing, number} short of your next reward', {
        points,
        missing: pointsToGo(balance, threshold),
      });
}

export function pointsWords(
  kind: NoticeKind,
  facts: PointsFacts,
  { shop }: Names,
): NoticeWords {
  const { delta, threshold, reward, cause } = facts;
  const points = pointsPhrase(Math.abs(delta));
  const why =
    cause === 'visit'
      ? phrase('You earned {points}', { points })
      : cause === 'threshold'
        ? phrase('A reward now takes {cost}', { cost: pointsPhrase(threshold) })
        : cause
          ? causeWords(cause, threshold)
          : (facts.reason ?? '');
  switch (kind) {
    case 'reward_ready':
      return {
        title: phrase('Reward ready at {shop}', { shop }),
        body: [
          cause === 'visit' || cause === 'threshold'
            ? why
            : phrase('{points} added: {why}', { points, why }),
          phrase('Show your barber to claim: {reward}', { reward }),
        ],
      };
    case 'points_redeemed':
      return {
        title: phrase('Reward redeemed at {shop}', { shop }),
        body: [reward, standing(facts)],
      };
    case 'points_earned':
      return {
        title: phrase('You earned {points} at {shop}', { points, shop }),
        body: [standing(facts)],
      };
    case 'threshold_changed':
      return {
        title: phrase('{shop} changed the points for a reward', { shop }),
        body: [why, standing(facts)],
      };
    default:
      return {
        title:
          delta > 0
            ? phrase('{shop} added {points}', { shop, points })
            : phrase('{shop} took off {points}', { shop, points }),
        body: [why, standing(facts)],
      };
  }
}

export function wordedEntry({
  cause,
  threshold,
  ...entry
}: StoredEntry): LedgerEntry {
  return { ...entry, note: noteOf({ ...entry, cause, threshold }) };
}
