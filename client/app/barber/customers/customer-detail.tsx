import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { AppointmentCard } from '@/components/appointment-card';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { CustomerPointsPanel } from '@/components/points/customer-points-panel';
import { MissingAnswer } from '@/components/query-state';
import { Text } from '@/components/text';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall, usePagedCall } from '@/hooks/use-call';
import { RemovalSheet } from './removal-sheet';
import { CustomerSummary } from './customer-summary';
import { GuestCard } from './guest-card';
import { PrivateNotes } from './private-notes';

export function CustomerDetail({
  route,
  navigation,
}: RouteProps<'CustomerDetail'>): ReactElement {
  const { customerId } = route.params;
  const { id: shopId } = useOwnShop();
  const [removing, setRemoving] = useState(false);
  const read = useCall('readCustomer', { shopId, customerId });
  const history = usePagedCall('listAppointments', {
    customerId,
    view: 'history',
  });
  const customer = read.data;
  if (!customer || read.error?.status === 404) {
    return (
      <Page title="Customer">
        <MissingAnswer query={read} />
      </Page>
    );
  }

  return (
    <Page
      title={customer.fullName}
      subtitle={customer.guest ? 'Guest, with no account' : undefined}
      scroll={false}
      action={
        <IconButton
          icon={Trash2}
          label="Remove customer"
          onPress={() => setRemoving(true)}
        />
      }
      footer={
        <Button
          icon={CalendarPlus}
          label="Book"
          onPress={() => navigation.navigate('BookSomeoneIn', { customerId })}
        />
      }
    >
      <PagedList
        query={history}
        header={
          <>
            <CustomerSummary customer={customer} />
            <PrivateNotes customer={customer} />
            <CustomerPointsPanel shopId={shopId} customerId={customerId} />
            {customer.guest && <GuestCard guest={customer} />}
            <Text variant="section">Appointments</Text>
          </>
        }
        row={(appointment) => (
          <AppointmentCard
            appointment={appointment}
            viewer="barber"
            onPress={() =>
              navigation.push('Appointment', { appointmentId: appointment.id })
            }
          />
        )}
        empty={
          <EmptyState
            icon={CalendarDays}
            title="No appointments yet"
            hint="Book their first one below."
          />
        }
      />
      {removing && (
        <RemovalSheet
          customer={customer}
          onClose={() => setRemoving(false)}
          onGone={navigation.goBack}
        />
      )}
    </Page>
  );
}
