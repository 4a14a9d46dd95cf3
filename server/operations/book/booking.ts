import { chairsMeant } from '@barbershop/core/book/chairs';
import {
  chosenServiceIds,
  snapshotsOf,
  termsOf,
  totalsOf,
} from '@barbershop/core/book/terms';
import type {
  Appointment,
  BookedService,
  Booking,
} from '@barbershop/core/contract/appointments';
import { phrase } from '@barbershop/core/language/phrase';
import { LIMITS } from '@barbershop/core/limits';
import { redemptionRefusal } from '@barbershop/core/points';
import { conflict, notFound } from '@barbershop/core/refusal';
import { lasting } from '@barbershop/core/spans';
import type { Status } from '@barbershop/core/status';
import { insertAppointment } from '../../models/book/appointments';
import { together } from '../../models/database';
import { scheduleIn, type Turn } from '../turn';
import { admitCustomer } from './admission';
import { claimChair, freshRow, startOf } from './seating';
import { tellOfBooking } from './telling';

function assertTermsHold(services: BookedService[], booking: Booking): void {
  const { priceCents, durationMin } = totalsOf(services);
  const { expectedPriceCents = priceCents, expectedDurationMin = durationMin } =
    booking;
  if (expectedPriceCents !== priceCents || expectedDurationMin !== durationMin)
    throw conflict(
      'service_changed',
      phrase(
        'The price or duration has just changed. Please check it and confirm again',
      ),
    );
}

async function admitOwnBooking(
  turn: Turn,
  customerId: string,
  { wantsReward }: Booking,
): Promise<Status> {
  const { held, balance, status } = await admitCustomer(turn, customerId);
  if (held >= LIMITS.ownBookingsPerShop)
    throw conflict(
      'too_many_appointments',
      phrase(
        'You already have {most} upcoming appointments at this shop, which is the most you can book',
        { most: LIMITS.ownBookingsPerShop },
      ),
    );
  const refusal =
    wantsReward && redemptionRefusal(balance, turn.shop.pointsRewardThreshold);
  if (refusal) throw refusal;
  return status;
}

export async function bookVisit(
  turn: Turn,
  customerId: string,
  booking: Booking,
): Promise<Appointment> {
  const { tx, role } = turn;
  const serviceIds = chosenServiceIds(booking);
  const start = startOf(turn, booking.startAt);
  const [status, schedule] = await together([
    role === 'barber'
      ? ('confirmed' as const)
      : admitOwnBooking(turn, customerId, booking),
    scheduleIn(turn, lasting(start, LIMITS.durationMin.max), serviceIds),
  ]);
  const services = snapshotsOf(serviceIds, schedule.offered);
  if (!services) throw notFound('Service');
  assertTermsHold(services, booking);
  const terms = termsOf(services, booking);
  const staffId = await claimChair(
    turn,
    chairsMeant(schedule, serviceIds, booking.staffId),
    lasting(start, terms.durationMin),
    customerId,
  );

  const row = {
    ...freshRow(turn, { ...terms, customerId, staffId }, start),
    ...(booking.id && { id: booking.id }),
    status,
    bookedBy: role,
    note: booking.note ?? null,
    wantsReward: booking.wantsReward ?? false,
  };
  const [booked] = await together([
    insertAppointment(tx, row),
    tellOfBooking(turn, row),
  ]);
  return booked;
}
