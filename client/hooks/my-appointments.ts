import type { OutputOf } from '@barbershop/core/contract';
import type {
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import { useCall, usePagedCall } from './use-call';

const PAGE_SIZE = 30;

type AppointmentList = UseInfiniteQueryResult<OutputOf<'listAppointments'>>;

interface MyAppointments {
  upcoming: AppointmentList;
  past: AppointmentList;
  counts: UseQueryResult<OutputOf<'countAppointments'>>;
}

/** Home reads these too, so the Appointments tab opens offline without ever having been visited. */
export function useMyAppointments(): MyAppointments {
  return {
    upcoming: usePagedCall('listAppointments', {
      view: 'upcoming',
      limit: PAGE_SIZE,
    }),
    past: usePagedCall('listAppointments', { view: 'past', limit: PAGE_SIZE }),
    counts: useCall('countAppointments', {}, { background: true }),
  };
}
