import type { Appointment } from '@barbershop/core/contract/appointments';
import { t } from '@lingui/core/macro';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { Fragment, type ReactElement, useState } from 'react';
import { Page } from '@/components/ui/page';
import { MissingAnswer } from '@/components/ui/query-state';
import { useAppointment } from '@/hooks/appointment';
import { queryClient } from '@/hooks/query-client';
import { formatDayAndTime } from '@/services/format';

/** The start as it was when this screen came to the front, which tells the other side's move from one's own. */
export function useStartWhenOpened({
  id: appointmentId,
  startAt,
}: Appointment): string {
  const focused = useIsFocused();
  const [opened, setOpened] = useState({ focused, startAt });
  if (opened.focused !== focused) {
    // One's own move is in the cache a moment before it is drawn.
    const cached = queryClient.getQueryData<Appointment>([
      'readAppointment',
      { appointmentId },
    ]);
    setOpened({ focused, startAt: cached?.startAt ?? startAt });
  }
  return opened.startAt;
}

export function moveInWords(from: string, to: string): string {
  const [was, is] = [formatDayAndTime(from), formatDayAndTime(to)];
  return t`Moved to ${is}, from ${was}.`;
}

export interface Found {
  appointment: Appointment;
  query: UseQueryResult<Appointment>;
}

interface Props {
  appointmentId: string;
  children: (found: Found) => ReactElement;
}

/** Stands in for an appointment's page until the appointment is known. */
export function WithAppointment({
  appointmentId,
  children,
}: Props): ReactElement {
  const query = useAppointment(appointmentId);
  if (query.data && query.error?.status !== 404)
    return (
      <Fragment key={appointmentId}>
        {children({ appointment: query.data, query })}
      </Fragment>
    );
  return (
    <Page title={t`Appointment`}>
      <MissingAnswer query={query} />
    </Page>
  );
}
