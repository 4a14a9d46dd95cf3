import type { CalendarDate } from '@barbershop/core/calendar-date';
import type { OutputOf } from '@barbershop/core/contract';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Shop } from '@barbershop/core/contract/shops';
import type { Day, Slot } from '@barbershop/core/contract/slots';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { dateOf } from '@/services/format';
import { prefetchCall, useCall } from './use-call';

/** Other people's bookings send no notice, so an open list is asked for again. */
const KEEP_FRESH = { refetchInterval: 30_000 };

interface Wanted {
  shop: Shop;
  /** With commas between; empty until one is chosen. */
  serviceIds: string;
  staffId: string | undefined;
  /** A time that was picked on another screen. */
  startAt?: string;
  moving?: Appointment;
}

export interface TimeChoice {
  days: UseQueryResult<OutputOf<'listDays'>>;
  slots: UseQueryResult<OutputOf<'listSlots'>>;
  /** In the shop's zone. Null until there is an open day. */
  date: CalendarDate | null;
  offered: Slot[];
  slot: Slot | undefined;
  /** The chosen time has dropped out of the list. */
  gone: boolean;
  chooseDate: (date: CalendarDate) => void;
  chooseSlot: (slot: Slot | null) => void;
}

function freeDates(days: Day[] = []): CalendarDate[] {
  return days.filter((day) => day.freeSlots > 0).map((day) => day.date);
}

/** The dates and slots on offer, and which of them is chosen. */
export function useTimeChoice({
  shop,
  serviceIds,
  staffId,
  startAt,
  moving,
}: Wanted): TimeChoice {
  const [chosen, setChosen] = useState(() => {
    const start = Date.parse(startAt ?? '') || null;
    return { start, date: start ? dateOf(start, shop.shopOffsetMin) : null };
  });
  const appointmentId = moving?.id;
  const fit = useMemo(
    () =>
      serviceIds
        ? { shopId: shop.id, serviceIds, staffId, appointmentId }
        : null,
    [shop.id, serviceIds, staffId, appointmentId],
  );

  const days = useCall('listDays', fit, KEEP_FRESH);
  const free = freeDates(days.data?.items);
  const ownDate = moving && dateOf(moving.startAt, moving.shopOffsetMin);
  const date =
    chosen.date ??
    free.find((day) => day === ownDate) ??
    free.at(0) ??
    days.data?.items.find(({ closed }) => !closed)?.date ??
    null;
  const slots = useCall(
    'listSlots',
    fit && date ? { ...fit, date } : null,
    KEEP_FRESH,
  );

  const before = free.filter((day) => date && day < date).at(-1);
  const after = free.find((day) => date && day > date);
  useEffect(() => {
    for (const neighbour of [before, after])
      if (fit && neighbour)
        prefetchCall('listSlots', { ...fit, date: neighbour });
  }, [fit, before, after]);

  const offered = (slots.data?.items ?? []).filter(
    (slot) => slot.startAt !== moving?.startAt,
  );
  const slot = offered.find(
    (each) => Date.parse(each.startAt) === chosen.start,
  );
  return {
    days,
    slots,
    date,
    offered,
    slot,
    gone: chosen.start !== null && !slot && slots.isSuccess,
    chooseDate: (next) => setChosen({ date: next, start: null }),
    chooseSlot: (next) =>
      setChosen({ date, start: next && Date.parse(next.startAt) }),
  };
}
