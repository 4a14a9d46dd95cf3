import { findCustomer, type Link } from '../../models/customers/customers';
import { sumOfCause } from '../../models/points/ledger';
import {
  changeReferral,
  dropReferral,
  findReferral,
  firstVisitOf,
  recordReferral,
  type Referral,
} from '../../models/points/referrals';
import type { Turn } from '../turn';
import { enterInLedger } from './ledger';

/** Makes what both have had of a referral come to `points`, as far as each balance goes. */
async function payOut(
  turn: Turn,
  { id, customerId: friendId, referrerId }: Referral,
  points: number,
): Promise<void> {
  for (const [customerId, cause] of [
    [friendId, 'friend_came'],
    [referrerId, 'friend_brought'],
  ] as const) {
    const customer = await findCustomer(turn.tx, {
      shopId: turn.shop.id,
      customerId,
    });
    if (!customer) continue;
    const { balance } = customer;
    const delta = Math.max(
      points - (await sumOfCause(turn.tx, customerId, id)),
      -balance,
    );
    if (delta !== 0)
      await enterInLedger(
        turn,
        { customerId, balance },
        {
          reason: 'adjust',
          delta,
          causeId: id,
          cause: delta > 0 ? cause : 'friend_undone',
        },
      );
  }
}

/** Remembers whose link someone came by, if they are new to the shop. */
export async function noteReferral(
  { tx, shop }: Turn,
  customerId: string,
  referrerId: string,
): Promise<void> {
  const friend = { shopId: shop.id, customerId };
  if (
    shop.referralPoints > 0 &&
    customerId !== referrerId &&
    (await firstVisitOf(tx, friend)) === Infinity
  )
    await recordReferral(tx, friend, referrerId);
}

/** Both have the points for as long as a completed visit of the friend's stands. */
export async function settleReferral(
  turn: Turn,
  customerId: string,
): Promise<void> {
  const { tx, shop } = turn;
  const friend = { shopId: shop.id, customerId };
  const referral = await findReferral(tx, friend);
  if (!referral) return;
  if ((await firstVisitOf(tx, friend)) === Infinity)
    return payOut(turn, referral, 0);
  const points = referral.points ?? shop.referralPoints;
  await changeReferral(tx, referral.id, { points });
  await payOut(turn, referral, points);
}

/** Before a merge: a friend who turns out to have visited before, or to be their own sender, was not brought. */
export async function mergeReferrals(
  turn: Turn,
  guest: Link,
  heir: Link,
): Promise<void> {
  const { tx } = turn;
  const [guestSince, heirSince] = [
    await firstVisitOf(tx, guest),
    await firstVisitOf(tx, heir),
  ];
  const [ofGuest, ofHeir] = [
    await findReferral(tx, guest),
    await findReferral(tx, heir),
  ];
  const kept =
    ofHeir && heirSince <= guestSince
      ? ofHeir
      : guestSince <= heirSince && ofGuest?.referrerId !== heir.customerId
        ? ofGuest
        : undefined;
  for (const referral of [ofGuest, ofHeir]) {
    if (!referral || referral === kept) continue;
    await payOut(turn, referral, 0);
    await dropReferral(tx, referral.id);
  }
  if (kept) await changeReferral(tx, kept.id, { customerId: heir.customerId });
}
