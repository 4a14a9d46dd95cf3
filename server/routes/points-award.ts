import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Posted } from '@barbershop/core/contract/points';
import { postPoints, type NewEntry } from '../models/points';
import { tellOfPoints } from '../services/points-notices';
import type { Turn } from './appointment-changes';

/** Writes one transaction with its notice. `balance` must have been read during this turn. */
export async function enterInLedger(
  turn: Turn,
  { customerId, balance }: { customerId: string; balance: number },
  entry: NewEntry,
): Promise<Posted> {
  const link = { shopId: turn.shop.id, customerId };
  const transactionId = await postPoints(turn.tx, link, entry, turn.now);
  await tellOfPoints(turn, link, entry, balance);
  return { balance: balance + entry.delta, transactionId };
}

export async function awardVisit(
  turn: Turn,
  visit: Appointment,
): Promise<void> {
  await enterInLedger(turn, visit, {
    reason: 'visit',
    delta: visit.points,
    appointmentId: visit.id,
  });
}
