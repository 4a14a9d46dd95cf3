import {
  dateAfter,
  datesFrom,
  DAY_MS,
  MINUTE_MS,
} from '@barbershop/core/calendar-date';
import type { BookingWarning, Slot } from '@barbershop/core/contract/slots';
import { hoursOn } from '@barbershop/core/hours';
import { LIMITS } from '@barbershop/core/limits';
import { invalid, notFound } from '@barbershop/core/refusal';
import {
  BOOKING_WINDOW_DAYS,
  freeSlots,
  openSpansAround,
  reachOf,
} from '@barbershop/core/slots';
import { liesWithin, overlaps, type Span } from '@barbershop/core/spans';
import { isPastCutoff, type Role } from '@barbershop/core/status';
import { offsetAt } from '@barbershop/core/zone';
import { readAppointment } from '../models/appointment-views';
import { isBusyElsewhere } from '../models/appointments';
import { wholeList } from '../models/paging';
import {
  readSchedule,
  windowOfDates,
  type ShopSchedule,
} from '../models/schedules';
import type { Context, Routes } from './route';

interface WhatToFit {
  shopId: string;
  serviceId: string;
  appointmentId?: string | undefined;
  view?: Role;
}

interface Fit {
  schedule: ShopSchedule;
  durationMin: number;
  cancelCutoffHours: number;
}

/** A new booking takes the service's terms; one that is being moved keeps its own. */
async function readFit(
  { db, caller }: Context,
  wanted: WhatToFit,
  window: Span,
): Promise<Fit> {
  const { shopId, serviceId, appointmentId, view } = wanted;
  if (view === 'barber' && caller.shopId !== shopId) throw notFound('Shop');
  const moving = appointmentId
    ? await readAppointment(db, caller, appointmentId)
    : undefined;
  if (moving && moving.shopId !== shopId) throw notFound('Appointment');
  const schedule = await readSchedule(
    db,
    { shopId, serviceId, callerId: caller.id },
    { ...window, ignoring: appointmentId },
  );
  const durationMin = moving?.durationMin ?? schedule.serviceDurationMin;
  if (durationMin === null) throw notFound('Service');
  return {
    schedule,
    durationMin,
    cancelCutoffHours: (moving ?? schedule).cancelCutoffHours,
  };
}

export function slotOf({ start, end }: Span, timeZone: string): Slot {
  return {
    startAt: new Date(start).toISOString(),
    endAt: new Date(end).toISOString(),
    shopOffsetMin: offsetAt(timeZone, start),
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
    const unbooked = { ...schedule, busy: [] };
    const todayIsOver =
      freeSlots(unbooked, reach.today, durationMin, reach).length === 0;
    return wholeList(
      datesFrom(input.from ?? reach.today, BOOKING_WINDOW_DAYS).map((date) => ({
        date,
        freeSlots: freeSlots(schedule, date, durationMin, reach).length,
        closed:
          date === reach.today
            ? todayIsOver
            : hoursOn(schedule, date).length === 0,
      })),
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
    const { schedule, durationMin, cancelCutoffHours } = await readFit(
      context,
      input,
      { start, end: start },
    );
    const span = { start, end: start + durationMin * MINUTE_MS };
    const warnings: BookingWarning[] = [];
    if (caller.role === 'barber') {
      if (!liesWithin(span, openSpansAround(schedule, span)))
        warnings.push('outside_hours');
    } else {
      if (await isBusyElsewhere(db, caller.id, span, input.appointmentId))
        warnings.push('overlaps_own');
      if (isPastCutoff({ startAt: input.startAt, cancelCutoffHours }, now))
        warnings.push('inside_cutoff');
    }
    return wholeList(warnings);
  },

  async listOpenings({ shopId, from, to }, { db, caller }) {
    const window = { start: Date.parse(from), end: Date.parse(to) };
    if (
      window.end < window.start ||
      window.end - window.start > LIMITS.rangeDays * DAY_MS
    ) {
      throw invalid({
        to: `The range must end after it starts, and span at most ${LIMITS.rangeDays} days`,
      });
    }
    const schedule = await readSchedule(
      db,
      { shopId, callerId: caller.id },
      window,
    );
    const open = openSpansAround(schedule, window).filter((span) =>
      overlaps(span, window),
    );
    return wholeList(open.map((span) => slotOf(span, schedule.timeZone)));
  },
} satisfies Partial<Routes>;
