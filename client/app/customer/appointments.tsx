import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { MyWaits } from '@/app/customer/booking/waits';
import { AppointmentCard } from '@/components/appointments/appointment-card';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { Segments } from '@/components/ui/segments';
import { useMyAppointments } from '@/hooks/my-appointments';
import { type RouteProps, useOpenTab } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { BookAgainButton } from './booking/book-again-button';

type Segment = 'upcoming' | 'past';

function emptyStates(): Record<
  Segment,
  { icon: LucideIcon; title: string; hint: string }
> {
  return {
    upcoming: {
      icon: CalendarDays,
      title: t`No upcoming appointments`,
      hint: t`Pick a barber and a time, and it will show here.`,
    },
    past: {
      icon: History,
      title: t`No past appointments`,
      hint: t`Your visits are kept here, ready to book again.`,
    },
  };
}

export function MyAppointments({
  navigation,
}: RouteProps<'Appointments'>): ReactElement {
  const openTab = useOpenTab();
  const [view, setView] = useState<Segment>('upcoming');
  const mine = useMyAppointments();
  const hasWaits = Boolean(
    useCall('listWaits', {}, { background: true }).data?.items.length,
  );
  const counts = mine.counts.data;
  return (
    <Page
      title={t`My appointments`}
      scroll={false}
      header={
        <Segments
          value={view}
          onChange={setView}
          options={[
            { value: 'upcoming', label: t`Upcoming`, count: counts?.upcoming },
            { value: 'past', label: t`Past`, count: counts?.past },
          ]}
        />
      }
    >
      <PagedList
        key={view}
        query={mine[view]}
        header={view === 'upcoming' && hasWaits ? <MyWaits /> : undefined}
        row={(appointment) => (
          <AppointmentCard
            appointment={appointment}
            viewer="customer"
            onPress={() =>
              navigation.navigate('Appointment', {
                appointmentId: appointment.id,
              })
            }
          >
            {view === 'past' && !appointment.shopClosed && (
              <BookAgainButton visit={appointment} />
            )}
          </AppointmentCard>
        )}
        empty={
          <EmptyState
            {...emptyStates()[view]}
            action={{ label: t`Book a time`, onPress: () => openTab('Home') }}
          />
        }
      />
    </Page>
  );
}
