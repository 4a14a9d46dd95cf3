import { randomUUID } from 'node:crypto';
import type { CleanInputOf } from '@barbershop/core/contract';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Service } from '@barbershop/core/contract/services';
import { LIMITS } from '@barbershop/core/limits';
import { conflict, invalid, notFound, Refusal } from '@barbershop/core/refusal';
import { reminderTime } from '@barbershop/core/reminders';
import type { Status } from '@barbershop/core/status';
import { countOwnBookings, insertAppointment } from '../models/appointments';
import {
  changeLink,
  insertGuest,
  linkCustomer,
  readCustomer,
} from '../models/customers';
import { together } from '../models/database';
import { findRepeat } from '../models/receipts';
import { lockShopOfService, readService } from '../models/services';
import {
  recordAutoConfirmation,
  tellBarber,
  tellCustomer,
  type NoticeTopic,
} from '../services/appointment-notices';
import {
  claimTime,
  readFromBook,
  statusOfRequest,
  type Turn,
} from './appointment-changes';
import type { Routes } from './route';

type Booking = CleanInputOf<'requestAppointment'>;

function assertTermsHold(service: Service, booking: Booking): void {
  if (!service.active) throw notFound('Service');
  const {
    expectedPriceCents = service.priceCents,
    expectedDurationMin = service.durationMin,
  } = booking;
  if (
    expectedPriceCents !== service.priceCents ||
    expectedDurationMin !== service.durationMin
  ) {
    throw conflict(
      'service_changed',
      'The price or duration has just changed. Please check it and confirm again',
    );
  }
}

async function linkSelf(
  { tx, shop, now }: Turn,
  customerId: string,
): Promise<string> {
  const [held] = await together([
    countOwnBookings(tx, shop.id, customerId, now),
    linkCustomer(tx, { shopId: shop.id, customerId }, 'follow', now),
  ]);
  if (held >= LIMITS.ownBookingsPerShop) {
    throw conflict(
      'too_many_appointments',
      `You already have ${LIMITS.ownBookingsPerShop} upcoming appointments at this shop, which is the most you can book`,
    );
  }
  return customerId;
}

async function listChosenCustomer(
  { tx, shop, now }: Turn,
  { customerId, guest }: Booking,
): Promise<string> {
  if (guest && !customerId) return insertGuest(tx, shop.id, guest, now);
  if (guest || !customerId)
    throw invalid({
      customerId: 'Choose either a listed customer or a new guest',
    });
  const link = { shopId: shop.id, customerId };
  await readCustomer(tx, link);
  await changeLink(tx, link, { listed: true });
  return customerId;
}

function announce(
  { tx, shop, role, now }: Turn,
  booked: NoticeTopic,
  status: Status,
): Promise<void>[] {
  if (role === 'barber') return [tellCustomer(tx, 'booked', booked, now)];
  if (status === 'requested')
    return [tellBarber(tx, shop.ownerId, 'requested', booked, now)];
  return [
    tellBarber(tx, shop.ownerId, 'booked', booked, now),
    recordAutoConfirmation(tx, booked, now),
  ];
}

async function book(
  turn: Turn,
  callerId: string,
  service: Service,
  booking: Booking,
): Promise<Appointment> {
  const { tx, shop, role, now } = turn;
  assertTermsHold(service, booking);
  const [{ start, end }, customerId] = await together([
    claimTime(turn, booking.startAt, service.durationMin),
    role === 'barber'
      ? listChosenCustomer(turn, booking)
      : linkSelf(turn, callerId),
  ]);
  const status = role === 'barber' ? 'confirmed' : statusOfRequest(shop);
  const topic = {
    id: booking.id ?? randomUUID(),
    shopId: shop.id,
    customerId,
    serviceName: service.name,
    startAt: new Date(start),
    timeZone: shop.timeZone,
  };
  const [, booked] = await together([
    insertAppointment(tx, {
      ...topic,
      serviceId: service.id,
      endAt: new Date(end),
      priceCents: service.priceCents,
      points: service.points,
      cancelCutoffHours: shop.cancelCutoffHours,
      status,
      bookedBy: role,
      note: booking.note ?? null,
      remindAt: reminderTime(start, now),
      createdAt: now,
    }),
    readFromBook(turn, topic.id),
    ...announce(turn, topic, status),
  ]);
  return booked;
}

export const bookingRoutes = {
  async requestAppointment(booking, context) {
    const { caller, now } = context;
    if (
      caller.role === 'customer' &&
      (booking.guest || (booking.customerId ?? caller.id) !== caller.id)
    ) {
      throw new Refusal(
        403,
        'wrong_role',
        'Only the barber can book for someone else',
      );
    }
    return context.transaction(async (tx) => {
      const [shop, service, repeat] = await together([
        lockShopOfService(tx, booking.serviceId, caller.id),
        readService(tx, booking.serviceId),
        findRepeat(tx, context, booking),
      ]);
      if (caller.role === 'barber' && shop.id !== caller.shopId)
        throw notFound('Service');
      const turn = { tx, shop, role: caller.role, now };
      return repeat
        ? readFromBook(turn, repeat.id)
        : book(turn, caller.id, service, booking);
    });
  },
} satisfies Partial<Routes>;
