import type { Appointment } from '@barbershop/core/contract/appointments';
import { isLive, type Status } from '@barbershop/core/status';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Callout } from '@/components/callout';
import { Page } from '@/components/page';
import { MissingAnswer, StaleNote } from '@/components/query-state';
import { useAppointment } from '@/hooks/appointment';
import type { RouteProps } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';
import { useNow } from '@/hooks/clock';
import { formatDayAndTime } from '@/services/format';
import { BookAgain, BookAgainInWeeks } from './book-again';
import { LiveActions } from './live-actions';
import { CustomerParty, ShopParty } from './party-card';
import { PointsCard } from './points-card';
import { useStatusChange } from './status-change';
import { TermsCard } from './terms-card';
import { WhenCard } from './when-card';

const TITLE = 'Appointment';

/** The start as it was when this screen came to the front, which tells the other side's move from one's own. */
function useStartWhenOpened(startAt: string): string {
  const focused = useIsFocused();
  const [opened, setOpened] = useState({ focused, startAt });
  if (opened.focused !== focused) setOpened({ focused, startAt });
  return opened.startAt;
}

function Found({
  appointment,
  query,
}: {
  appointment: Appointment;
  query: ReturnType<typeof useAppointment>;
}): ReactElement {
  const role = useProfile().role ?? 'customer';
  const now = useNow();
  const { status, startAt } = appointment;
  const openedAt = useStartWhenOpened(startAt);
  const [refusedFor, setRefusedFor] = useState<string>();
  const write = useStatusChange(role, {
    inline: true,
    onRefused: ({ code }) => {
      if (code === 'appointment_moved') setRefusedFor(openedAt);
      return code === 'appointment_moved';
    },
  });
  const refused = refusedFor === openedAt;
  const toAnswer = role === 'barber' && status === 'requested';

  /** Confirm answers the time that was read, so a move since then is refused once. */
  function ask(next: Status): void {
    const read = next === 'confirmed' && !refused ? openedAt : startAt;
    void write.change({ ...appointment, startAt: read }, next);
  }

  function footer(): ReactElement | null {
    if (isLive(status))
      return (
        <LiveActions {...{ appointment, role, now, write }} onStatus={ask} />
      );
    if (appointment.customerGone || appointment.shopClosed) return null;
    return role === 'barber' ? (
      <BookAgainInWeeks {...{ appointment, now }} />
    ) : (
      <BookAgain appointment={appointment} />
    );
  }

  return (
    <Page title={TITLE} footer={footer()} onRefresh={query.refetch}>
      <StaleNote query={query} />
      {isLive(status) && startAt !== openedAt && (
        <Callout
          tone={refused && toAnswer ? 'danger' : 'warning'}
          title={
            refused && toAnswer
              ? 'Not confirmed: the time has changed'
              : 'The time has changed'
          }
          message={`Moved to ${formatDayAndTime(startAt)}, from ${formatDayAndTime(openedAt)}.`}
          action={
            toAnswer && !refused
              ? {
                  label: 'Accept the new time',
                  disabled: write.busy || Boolean(write.blocked),
                  onPress: () => write.change(appointment, 'confirmed'),
                }
              : undefined
          }
        />
      )}
      {!isLive(status) && !write.canRetry && write.problem && (
        <Callout tone="danger" message={write.problem} />
      )}
      <WhenCard {...{ appointment, role, now }} />
      {role === 'barber' ? (
        <CustomerParty appointment={appointment} />
      ) : (
        <ShopParty appointment={appointment} />
      )}
      <PointsCard appointment={appointment} role={role} />
      <TermsCard appointment={appointment} role={role} />
    </Page>
  );
}

export function AppointmentPage({
  route,
}: RouteProps<'Appointment'>): ReactElement {
  const query = useAppointment(route.params.appointmentId);
  if (query.data && query.error?.status !== 404)
    return <Found key={query.data.id} appointment={query.data} query={query} />;
  return (
    <Page title={TITLE}>
      <MissingAnswer query={query} />
    </Page>
  );
}
