import { t } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { AppointmentCard } from '@/components/appointments/appointment-card';
import { CustomerPointsPanel } from '@/components/points/customer-points-panel';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { MissingAnswer } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall, usePagedCall } from '@/hooks/use-call';
import { CustomerSummary } from './customer-summary';
import { GuestCard } from './guest-card';
import { SamePhone } from './merging';
import { PrivateNotes } from './private-notes';
import { RemovalSheet } from './removal-sheet';

export function CustomerDetail({
  route,
  navigation,
}: RouteProps<'CustomerDetail'>): ReactElement {
  const { id: shopId } = useOwnShop();
  const [removing, setRemoving] = useState(false);
  const read = useCall('readCustomer', {
    shopId,
    customerId: route.params.customerId,
  });
  // A guest who joins an account, or is merged, goes on under that customer's id.
  const customerId = read.data?.id ?? route.params.customerId;
  const history = usePagedCall('listAppointments', {
    customerId,
    view: 'history',
  });
  const customer = read.data;
  if (!customer || read.error?.status === 404) {
    return (
      <Page title={t`Customer`}>
        <MissingAnswer query={read} />
      </Page>
    );
  }

  return (
    <Page
      title={customer.fullName}
      subtitle={customer.guest ? t`Guest, with no account` : undefined}
      scroll={false}
      action={
        <IconButton
          icon={Ellipsis}
          label={t`Block or remove`}
          onPress={() => setRemoving(true)}
        />
      }
      footer={
        <Button
          icon={CalendarPlus}
          label={t`Book`}
          onPress={() => navigation.navigate('BookSomeoneIn', { customerId })}
        />
      }
    >
      <PagedList
        query={history}
        header={
          <>
            <CustomerSummary customer={customer} />
            <SamePhone customer={customer} others={customer.samePhone} />
            <PrivateNotes customer={customer} />
            <CustomerPointsPanel shopId={shopId} customerId={customerId} />
            {customer.guest && <GuestCard guest={customer} />}
            <Text variant="section">{t`Appointments`}</Text>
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
            title={t`No appointments yet`}
            hint={t`Book their first one below.`}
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
