import type { CalendarDate } from '@barbershop/core/calendar-date';
import { calendarDate } from '@barbershop/core/contract/fields';
import { useDeferredValue, useEffect, useState } from 'react';
import { useToday } from '@/hooks/clock';
import type { RouteProps } from '@/hooks/navigation';

interface AgendaDate {
  date: CalendarDate;
  today: CalendarDate;
  turnTo: (date: CalendarDate) => void;
}

/** The date lives in the address. A turn is shown first and written there after, which costs more. */
export function useAgendaDate({
  route,
  navigation,
}: RouteProps<'Agenda'>): AgendaDate {
  const today = useToday();
  const [turned, setTurned] = useState<typeof route.params>();
  const drawn = useDeferredValue(turned);
  useEffect(() => {
    if (!drawn) return;
    const writing = setTimeout(() => {
      navigation.setParams(drawn);
      setTurned((latest) => (latest === drawn ? undefined : latest));
    });
    return () => clearTimeout(writing);
  }, [navigation, drawn]);

  return {
    today,
    date: calendarDate.safeParse((turned ?? route.params)?.date).data ?? today,
    // Today is left unnamed, so that an agenda left open turns over at midnight.
    turnTo: (date) => setTurned({ date: date === today ? undefined : date }),
  };
}
