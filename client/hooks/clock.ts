import type { CalendarDate } from '@barbershop/core/calendar-date';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { dateOf } from '@/services/format';

function everyTick(listener: () => void): () => void {
  const ticking = setInterval(listener, 10_000);
  return () => clearInterval(ticking);
}

/** A reading of the clock, which draws its component again only when it changes. */
export function useClock<Reading extends string | number>(
  read: (now: Date) => Reading,
): Reading {
  return useSyncExternalStore(everyTick, () => read(new Date()));
}

/** On the device's calendar. */
export function useToday(): CalendarDate {
  return useClock(dateOf);
}

export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => everyTick(() => setNow(new Date())), []);
  return now;
}
