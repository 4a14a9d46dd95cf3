import {
  dateAfter,
  MINUTE_MS,
  type CalendarDate,
} from '@barbershop/core/calendar-date';
import type { OutputOf } from '@barbershop/core/contract';
import { LIMITS } from '@barbershop/core/limits';
import { rangeOf } from '@barbershop/core/spans';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { firstOfWeek, spanOfDates } from '@/services/format/week';
import { useOwnShop } from './own-shop';
import { prefetchCall, useCall } from './use-call';

export type AppointmentList = UseQueryResult<OutputOf<'listAppointments'>>;

function weekAround(date: CalendarDate): { from: string; to: string } {
  return rangeOf(spanOfDates(firstOfWeek(date), 7));
}

const wholeWeek = (date: CalendarDate): object => ({
  ...weekAround(date),
  view: 'uncancelled',
  limit: LIMITS.pageSize,
});
const ONE_WEEK = { whole: true, dated: true };

export function useWeekAppointments(
  date: CalendarDate,
  background = false,
): AppointmentList {
  return useCall('listAppointments', wholeWeek(date), {
    ...ONE_WEEK,
    background,
  });
}

/** The week around `date`. The weeks on either side are kept fresh too, for the arrows and for offline. */
export function useAgendaWeek(date: CalendarDate): {
  appointments: AppointmentList;
  openings: UseQueryResult<OutputOf<'listOpenings'>>;
} {
  const { id: shopId } = useOwnShop();
  const first = firstOfWeek(date);
  const appointments = useWeekAppointments(first);
  const openings = useCall(
    'listOpenings',
    { shopId, ...weekAround(first) },
    { dated: true },
  );
  const { dataUpdatedAt } = appointments;
  useEffect(() => {
    if (!dataUpdatedAt) return;
    for (const neighbour of [dateAfter(first, 7), dateAfter(first, -7)]) {
      prefetchCall('listAppointments', wholeWeek(neighbour), ONE_WEEK);
      prefetchCall('listOpenings', { shopId, ...weekAround(neighbour) });
    }
    prefetchCall('listServices', { shopId });
  }, [shopId, first, dataUpdatedAt]);
  return { appointments, openings };
}

/** What waits on the barber, on any date. The clock alone moves appointments in and out, hence the interval. */
export function useWaiting(
  view: 'needs_answer' | 'needs_closing',
  background = false,
): AppointmentList {
  return useCall(
    'listAppointments',
    { view, limit: LIMITS.pageSize },
    { whole: true, refetchInterval: MINUTE_MS, background },
  );
}

export function useWaitingCount(): number {
  const requests = useWaiting('needs_answer', true).data?.items.length ?? 0;
  const unclosed = useWaiting('needs_closing', true).data?.items.length ?? 0;
  return requests + unclosed;
}
