import {
  chairsForMove,
  chairsMeant,
  unbooked,
  workingSpansAround,
  worksThrough,
} from '@barbershop/core/book/chairs';
import { minutesThatFit } from '@barbershop/core/book/claims';
import { doesAny } from '@barbershop/core/book/duties';
import { countFreeSlots, freeSlots } from '@barbershop/core/book/free-slots';
import {
  chosenServiceIds,
  snapshotsOf,
  termsOf,
} from '@barbershop/core/book/terms';
import {
  type CalendarDate,
  dateAfter,
  datesFrom,
  DAY_MS,
} from '@barbershop/core/calendar-date';
import type { CleanInputOf } from '@barbershop/core/contract';
import {
  BOOKING_WINDOW_DAYS,
  type BookingWarning,
  type Slot,
} from '@barbershop/core/contract/slots';
import { hoursOn } from '@barbershop/core/hours';
import { LIMITS } from '@barbershop/core/limits';
import { assertRange, notFound } from '@barbershop/core/refusal';
import { openSpansAround, reachOf, slotOf } from '@barbershop/core/slots';
import { lasting, overlaps, type Span, spanOf } from '@barbershop/core/spans';
import { isPastCutoff, type Role } from '@barbershop/core/status';
import type { Caller } from '../models/accounts/sessions';
import { readAppointment } from '../models/book/appointment-views';
import { isBusyElsewhere } from '../models/book/appointments';
import { readRecentSchedule } from '../models/book/recent-schedules';
import {
  readSchedule,
  type ShopSchedule,
  windowOfDates,
} from '../models/book/schedules';
import { wholeList } from '../models/paging';
import { listTimeOff } from '../models/team/time-off';
import type { Context, Routes } from './route';

type WhatToFit = Omit<CleanInputOf<'listBookingWarnings'>, 'startAt'> & {
  view?: Role;
};

interface Fit {
  /** With only the chairs in question. */
  schedule: ShopSchedule;
  durationMin: number;
  cancelCutoffHours: number;
}

/** A new booking takes its services' terms; one that is being moved keeps its own. */
async function readFit(
  { db, caller, now }: Context<Caller | null>,
  wanted: WhatToFit,
  window: Span,
): Promise<Fit> {
  const { shopId, staffId, appointmentId, view = 'customer' } = wanted;
  if (view === 'barber' && caller?.shopId !== shopId) throw notFound('Shop');
  const moving =
    appointmentId && caller
      ? await readAppointment(db, caller, appointmentId)
      : undefined;
  if (appointmentId && moving?.shopId !== shopId) throw notFound('Appointment');
  const serviceIds = moving ? [] : chosenServiceIds(wanted);
  const schedule = await readRecentSchedule(
    db,
    { shopId, serviceIds, callerId: caller?.id ?? null },
    { ...window, ignoring: appointmentId },
    now,
  );
  if (moving)
    return {
      ...moving,
      schedule: chairsForMove(schedule, moving, staffId, view),
    };

  const services = snapshotsOf(serviceIds, schedule.offered);
  if (!services) throw notFound('Service');
  const { durationMin } = termsOf(services, view === 'barber' ? wanted : {});
  return {
    schedule: chairsMeant(schedule, serviceIds, staffId),
    durationMin,
    cancelCutoffHours: schedule.cancelCutoffHours,
  };
}

export const slotRoutes = {
  async listDays(input, context) {
    const now = context.now.getTime();
    const window = input.from
      ? windowOfDates(
          input.from,
          dateAfter(input.from, BOOKING_WINDOW_DAYS - 1),
        )
      : { start: now, end: now + (BOOKING_WINDOW_DAYS + 1) * DAY_MS };
    const { schedule, durationMin } = await readFit(context, input, window);
    const reach = reachOf(input.view, schedule.timeZone, context.now);
    const empty = unbooked(schedule);
    const isClosed = (date: CalendarDate): boolean =>
      date === reach.today
        ? countFreeSlots(empty, date, durationMin, reach) === 0
        : hoursOn(schedule, date).length === 0;
    return wholeList(
      datesFrom(input.from ?? reach.today, BOOKING_WINDOW_DAYS).map((date) => {
        const freeSlots = countFreeSlots(schedule, date, durationMin, reach);
        return { date, freeSlots, closed: freeSlots === 0 && isClosed(date) };
      }),
    );
  },

  async listSlots(input, context) {
    const { schedule, durationMin } = await readFit(
      context,
      input,
      windowOfDates(input.date, input.date),
    );
    const reach = reachOf(input.view, schedule.timeZone, context.now);
    return wholeList(
      freeSlots(schedule, input.date, durationMin, reach).map((span) =>
        slotOf(span, schedule.timeZone),
      ),
    );
  },

  async listBookingWarnings(input, context) {
    const { db, caller, now } = context;
    const start = Date.parse(input.startAt);
    const view = caller?.shopId === input.shopId ? 'barber' : 'customer';
    const { schedule, durationMin, cancelCutoffHours } = await readFit(
      context,
      { ...input, view },
      lasting(start, LIMITS.durationMin.max),
    );
    const span = lasting(start, durationMin);
    const warnings: BookingWarning[] = [];
    if (view === 'barber') {
      if (!schedule.chairs.some((chair) => worksThrough(schedule, chair, span)))
        warnings.push('outside_hours');
      return {
        ...wholeList(warnings),
        fitsMin: minutesThatFit(schedule, span),
      };
    }
    if (
      caller &&
      (await isBusyElsewhere(db, caller.id, span, input.appointmentId))
    )
      warnings.push('overlaps_own');
    if (isPastCutoff({ startAt: input.startAt, cancelCutoffHours }, now))
      warnings.push('inside_cutoff');
    return { ...wholeList(warnings), fitsMin: null };
  },

  async listOpenings({ shopId, from, to }, { db, caller }) {
    const window = spanOf({ startAt: from, endAt: to });
    assertRange('to', window);
    const schedule = await readSchedule(
      db,
      { shopId, callerId: caller.id },
      window,
    );
    const shown = (spans: Span[]): Slot[] =>
      spans
        .filter((span) => overlaps(span, window))
        .map((span) => slotOf(span, schedule.timeZone));
    return {
      ...wholeList(shown(openSpansAround(schedule, window))),
      chairs: schedule.chairs.filter(doesAny).map((chair) => ({
        staffId: chair.id,
        working: shown(workingSpansAround(schedule, chair, window)),
      })),
      timeOff: await listTimeOff(db, shopId, new Date(from), new Date(to)),
    };
  },
} satisfies Partial<Routes>;
