import type {
  Appointment,
  StatusChange,
} from '@barbershop/core/contract/appointments';
import { redemptionRefusal, rewardWorth } from '@barbershop/core/points';
import { readVisitEntries } from '../../models/points/ledger';
import type { Turn } from '../turn';
import { enterInLedger, giveBack, redeem } from './ledger';

/**
 * Brings the ledger in line with a visit's standing record. It goes by what the visit and those
 * that it replaces have netted so far, so that no run of corrections earns twice.
 */
export async function settleVisitPoints(
  turn: Turn,
  visit: Appointment,
  isCompleted: boolean,
  {
    useReward = false,
    expectedThreshold,
  }: Pick<StatusChange, 'useReward' | 'expectedThreshold'>,
): Promise<{ rewardCents: number | null; earned: number }> {
  const purse = { customerId: visit.customerId, balance: visit.balance };
  const entries = visit.correctsId
    ? await readVisitEntries(turn.tx, visit, visit.id)
    : [];
  const redemption = entries.find(({ reason }) => reason === 'redeem');
  const netted = entries.reduce(
    (sum, entry) => (entry === redemption ? sum : sum + entry.delta),
    0,
  );

  if (redemption && !useReward) await giveBack(turn, purse, redemption);
  if (useReward && !redemption) {
    // A visit's own points cannot pay for it.
    const refusal = redemptionRefusal(
      Math.max(0, purse.balance - netted),
      turn.shop.pointsRewardThreshold,
      expectedThreshold,
    );
    if (refusal) throw refusal;
    await redeem(turn, purse, expectedThreshold, visit.id);
  }

  const delta = Math.max(
    (isCompleted ? visit.points : 0) - netted,
    -purse.balance,
  );
  const entry = { delta, appointmentId: visit.id };
  if (delta > 0)
    await enterInLedger(turn, purse, { ...entry, reason: 'visit' });
  if (delta < 0)
    await enterInLedger(turn, purse, {
      ...entry,
      reason: 'adjust',
      cause: 'correction',
    });
  return { rewardCents: useReward ? rewardWorth(visit) : null, earned: delta };
}
