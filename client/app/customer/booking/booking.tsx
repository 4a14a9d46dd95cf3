import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Page } from '@/components/ui/page';
import { MissingAnswer } from '@/components/ui/query-state';
import type { RouteProps } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { MoveForm } from './move-form';
import { RequestForm } from './request-form';

export function Booking({ route }: RouteProps<'Booking'>): ReactElement {
  const {
    shopId,
    serviceId,
    serviceIds = serviceId,
    staffId,
    startAt,
    appointmentId,
  } = route.params;
  const shop = useCall('readShop', { shopId });
  const services = useCall('listServices', appointmentId ? null : { shopId });
  const moving = useCall(
    'readAppointment',
    appointmentId ? { appointmentId } : null,
  );
  // A link can change the parameters of the screen that is already open.
  const key = [shopId, serviceIds, staffId, startAt, appointmentId].join();

  if (shop.data && moving.data)
    return <MoveForm key={key} shop={shop.data} appointment={moving.data} />;
  if (shop.data && services.data) {
    return (
      <RequestForm
        key={key}
        shop={shop.data}
        services={services.data.items}
        asked={{ serviceIds, staffId, startAt }}
      />
    );
  }
  const subject = appointmentId ? moving : services;
  return (
    <Page title={appointmentId ? t`Move appointment` : t`Book a time`}>
      <MissingAnswer query={shop.data ? subject : shop} />
    </Page>
  );
}
