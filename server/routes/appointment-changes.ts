import { MINUTE_MS } from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { conflict } from '@barbershop/core/refusal';
import { reminderTime } from '@barbershop/core/reminders';
import { bookingRefusal } from '@barbershop/core/slots';
import type { Span } from '@barbershop/core/spans';
import type { Role, Status } from '@barbershop/core/status';
import { listUpcoming, readAppointment } from '../models/appointment-views';
import { changeAppointment } from '../models/appointments';
import { isLink, recountVisits } from '../models/customers';
import type { Db } from '../models/database';
import { readSchedule } from '../models/schedules';
import type { ShopRow } from '../models/shops';
import {
  shopTimeOf,
  recordAutoConfirmation,
  tellBarber,
  tellCustomer,
} from '../services/appointment-notices';
import { awardVisit } from './points-award';

/** One side's turn at a shop's book: a transaction that holds the shop's lock. */
export interface Turn {
  tx: Db;
  shop: ShopRow;
  role: Role;
  now: Date;
}

export function readFromBook(
  { tx, shop }: Turn,
  id: string,
): Promise<Appointment> {
  return readAppointment(tx, { id: shop.ownerId, shopId: shop.id }, id);
}

export function statusOfRequest(shop: ShopRow): Status {
  return shop.autoConfirm ? 'confirmed' : 'requested';
}

export function assertUnmoved(
  appointment: Appointment,
  expectedStartAt: string | undefined,
): void {
  if (expectedStartAt && expectedStartAt !== appointment.startAt) {
    throw conflict(
      'appointment_moved',
      `This appointment was moved to ${shopTimeOf(appointment)}`,
    );
  }
}

/** The time that a booking would hold, once the slot rules allow it. */
export async function claimTime(
  { tx, shop, role, now }: Turn,
  startAt: string,
  durationMin: number,
  ignoring?: string,
): Promise<Span> {
  const typed = Date.parse(startAt);
  const start = role === 'barber' ? typed - (typed % MINUTE_MS) : typed;
  const span = { start, end: start + durationMin * MINUTE_MS };
  const schedule = await readSchedule(
    tx,
    { shopId: shop.id, callerId: shop.ownerId },
    { ...span, ignoring },
  );
  const refusal = bookingRefusal(schedule, span, role, now);
  if (refusal) throw refusal;
  return span;
}

export async function applyStatus(
  turn: Turn,
  appointment: Appointment,
  status: Exclude<Status, 'requested'>,
): Promise<void> {
  const { tx, shop, role, now } = turn;
  await changeAppointment(tx, appointment.id, {
    status,
    ...(status !== 'confirmed' && { remindAt: null }),
    ...(status === 'cancelled' && { cancelledBy: role }),
  });
  if (status === 'completed' || status === 'no_show')
    await recountVisits(tx, isLink(appointment));

  if (status === 'completed' && appointment.points > 0)
    await awardVisit(turn, appointment);
  else if (role === 'customer')
    await tellBarber(tx, shop.ownerId, 'cancelled', appointment, now);
  else await tellCustomer(tx, status, appointment, now);
}

export async function applyMove(
  turn: Turn,
  appointment: Appointment,
  startAt: string,
): Promise<Appointment> {
  const { tx, shop, role, now } = turn;
  const { start, end } = await claimTime(
    turn,
    startAt,
    appointment.durationMin,
    appointment.id,
  );
  await changeAppointment(tx, appointment.id, {
    startAt: new Date(start),
    endAt: new Date(end),
    status: role === 'customer' ? statusOfRequest(shop) : appointment.status,
    remindAt: reminderTime(start, now),
    reminded: false,
  });
  const moved = await readFromBook(turn, appointment.id);
  if (role === 'barber') {
    await tellCustomer(tx, 'moved', moved, now);
  } else {
    await tellBarber(tx, shop.ownerId, 'moved', moved, now);
    if (moved.status === 'confirmed')
      await recordAutoConfirmation(tx, moved, now);
  }
  return moved;
}

/** Cancels a shop's upcoming appointments, or one customer's, with notice and whatever the cutoff. */
export async function cancelUpcoming(
  turn: Turn,
  customerId?: string,
): Promise<void> {
  for (const appointment of await listUpcoming(
    turn.tx,
    { shopId: turn.shop.id, customerId },
    turn.now,
  )) {
    await applyStatus(turn, appointment, 'cancelled');
  }
}
