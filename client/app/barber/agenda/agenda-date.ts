import type { CalendarDate } from '@barbershop/core/calendar-date';
import { calendarDate } from '@barbershop/core/contract/fields';
import { useEffect, useState } from 'react';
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
  useEffect(() => {
    if (!turned) return;
    const writing = setTimeout(() => {
      navigation.setParams(turned);
      setTurned((latest) => (latest === turned ? undefined : latest));
    });
    return () => clearTimeout(writing);
  }, [navigation, turned]);

  return {
    today,
    date: calendarDate.safeParse((turned ?? route.params)?.date).data ?? today,
    // Today is left unnamed, so that an agenda left open turns over at midnight.
    turnTo: (date) => setTurned({ date: date === today ? undefined : date }),
  };
}
