import CalendarDays from 'lucide-react-native/icons/calendar-days';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';
import { AppointmentCard } from '@/components/appointment-card';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { Segments } from '@/components/segments';
import { useMyAppointments } from '@/hooks/my-appointments';
import { useOpenTab, type RouteProps } from '@/hooks/navigation';
import { BookAgainButton } from './booking/book-again-button';

const EMPTY = {
  upcoming: {
    icon: CalendarDays,
    title: 'No upcoming appointments',
    hint: 'Pick a barber and a time, and it will show here.',
  },
  past: {
    icon: History,
    title: 'No past appointments',
    hint: 'Your visits are kept here, ready to book again.',
  },
};

export function MyAppointments({
  navigation,
}: RouteProps<'Appointments'>): ReactElement {
  const openTab = useOpenTab();
  const [view, setView] = useState<keyof typeof EMPTY>('upcoming');
  const mine = useMyAppointments();
  const counts = mine.counts.data;
  return (
    <Page
      title="My appointments"
      scroll={false}
      header={
        <Segments
          value={view}
          onChange={setView}
          options={[
            { value: 'upcoming', label: 'Upcoming', count: counts?.upcoming },
            { value: 'past', label: 'Past', count: counts?.past },
          ]}
        />
      }
    >
      <PagedList
        key={view}
        query={mine[view]}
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
            {...EMPTY[view]}
            action={{ label: 'Book a time', onPress: () => openTab('Home') }}
          />
        }
      />
    </Page>
  );
}
