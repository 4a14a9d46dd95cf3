import type { Appointment } from '@barbershop/core/contract/appointments';
import { postPoints } from '../models/points';
import { storedNotifier } from '../services/notifier';
import type { Turn } from './appointment-changes';

export async function awardVisit(
  { tx, now }: Turn,
  visit: Appointment,
): Promise<void> {
  const { id: appointmentId, shopId, customerId, points, serviceName } = visit;
  await postPoints(tx, {
    shopId,
    customerId,
    appointmentId,
    delta: points,
    reason: 'visit',
    createdAt: now,
  });
  await storedNotifier(tx, now).send(
    customerId,
    `You earned ${points} points at {shop}`,
    serviceName,
    {
      kind: 'points_earned',
      appointmentId,
      shopId,
      customerId,
    },
  );
}
