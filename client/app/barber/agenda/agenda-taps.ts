import { createContext, useContext } from 'react';
import { useAppNavigation } from '@/hooks/navigation';

/** Set on a desk, where an appointment opens beside the agenda. */
export const OpenBeside = createContext<
  ((appointmentId: string) => void) | null
>(null);

interface AgendaTaps {
  openVisit: (appointmentId: string) => void;
  bookAt: (start: number, staffId: string | undefined) => void;
}

export function useAgendaTaps(): AgendaTaps {
  const { navigate } = useAppNavigation();
  const openBeside = useContext(OpenBeside);
  return {
    openVisit:
      openBeside ??
      ((appointmentId) => navigate('Appointment', { appointmentId })),
    bookAt: (start, staffId) =>
      navigate('BookSomeoneIn', {
        startAt: new Date(start).toISOString(),
        staffId,
      }),
  };
}
