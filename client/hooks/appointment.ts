import type { Appointment } from '@barbershop/core/contract/appointments';
import type { List } from '@barbershop/core/contract/call';
import type { InfiniteData, UseQueryResult } from '@tanstack/react-query';
import { queryClient } from './query-client';
import { useCall } from './use-call';

type Listed = List<Appointment> | InfiniteData<List<Appointment>>;

/** Lists carry the whole detail, so the newest copy in any of them stands in until the server answers. */
function adoptListedCopy(appointmentId: string): void {
  const key = ['readAppointment', { appointmentId }];
  const lists = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['listAppointments'] });
  for (const { state } of lists) {
    const updatedAt = state.dataUpdatedAt;
    if (updatedAt <= (queryClient.getQueryState(key)?.dataUpdatedAt ?? 0))
      continue;
    const list = state.data as Listed;
    const copy = ('pages' in list ? list.pages : [list])
      .flatMap(({ items }) => items)
      .find(({ id }) => id === appointmentId);
    if (copy) queryClient.setQueryData(key, copy, { updatedAt });
  }
}

/** Opens at once, and offline too, if any cached list holds the appointment. */
export function useAppointment(
  appointmentId: string,
): UseQueryResult<Appointment> {
  adoptListedCopy(appointmentId);
  return useCall('readAppointment', { appointmentId }, { staleTime: 0 });
}
