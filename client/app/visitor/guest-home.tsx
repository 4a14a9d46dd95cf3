import type { Appointment } from '@barbershop/core/contract/appointments';
import { privateLinkOf } from '@barbershop/core/contract/visitors';
import { t } from '@lingui/core/macro';
import Eraser from 'lucide-react-native/icons/eraser';
import Link from 'lucide-react-native/icons/link';
import LogOut from 'lucide-react-native/icons/log-out';
import Store from 'lucide-react-native/icons/store';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';
import { BookAgainButton } from '@/app/customer/booking/book-again-button';
import { MyWaits } from '@/app/customer/booking/waits';
import { AppointmentCard } from '@/components/appointments/appointment-card';
import { ShopPointsCard } from '@/components/points/shop-points-card';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm-dialog';
import { Page } from '@/components/ui/page';
import { QueryState } from '@/components/ui/query-state';
import { MenuRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/navigation';
import { refresh } from '@/hooks/query-client';
import { endSession, sessionToken, useProfile } from '@/hooks/session';
import { useCall, usePagedCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { copyText } from '@/services/device/clipboard';
import { holdLink } from '@/services/device/pending-link';

export function GuestHome(): ReactElement {
  const { id: customerId, fullName, guestOf } = useProfile();
  const shopId = guestOf ?? '';
  const navigation = useAppNavigation();
  const shop = useCall('readShop', { shopId }).data;
  const card = useCall('listPointsCards', {}).data?.items[0];
  // A guest has no notices to bring the barber's answer.
  const upcoming = useCall(
    'listAppointments',
    { view: 'upcoming' },
    { whole: true, refetchInterval: 30_000 },
  );
  const past = usePagedCall('listAppointments', { view: 'past', limit: 10 });
  const erase = useCallMutation('deleteAccount', {
    onDone: () => endSession('deleted'),
  });

  const cardOf = (appointment: Appointment): ReactElement => (
    <AppointmentCard
      key={appointment.id}
      appointment={appointment}
      viewer="customer"
      onPress={() =>
        navigation.navigate('Appointment', { appointmentId: appointment.id })
      }
    >
      {appointment.status === 'completed' && (
        <BookAgainButton visit={appointment} />
      )}
    </AppointmentCard>
  );

  async function askToForget(): Promise<void> {
    const sure = await confirm({
      title: t`Forget you on this device?`,
      message: t`Your visits stay booked. To see them again you need your link, or a new one from the shop.`,
      confirmLabel: t`Forget me`,
    });
    if (sure) await endSession('chosen');
  }

  async function askToErase(): Promise<void> {
    const sure = await confirm({
      title: t`Erase your details?`,
      message: t`Your name, phone and email go for good, with your points. Your upcoming appointments are cancelled.`,
      confirmLabel: t`Erase`,
      destructive: true,
    });
    if (sure) await erase.run({});
  }

  return (
    <Page
      title={shop?.name ?? t`Your visits`}
      subtitle={fullName}
      onRefresh={refresh}
      footer={
        <Button
          label={t`Book a visit`}
          onPress={() => navigation.navigate('Booking', { shopId })}
        />
      }
    >
      <Section title={t`Upcoming`}>
        <QueryState query={upcoming}>
          {({ items }) =>
            items.length > 0 ? (
              items.map(cardOf)
            ) : (
              <Text variant="small">{t`No upcoming appointments`}</Text>
            )
          }
        </QueryState>
      </Section>
      <MyWaits />
      {card && (
        <ShopPointsCard
          card={card}
          onPress={() => navigation.navigate('Ledger', { shopId, customerId })}
        />
      )}
      {Boolean(past.data?.items.length) && (
        <Section title={t`Past`}>
          {past.data?.items.map(cardOf)}
          {past.hasNextPage && (
            <Button
              compact
              variant="plain"
              label={t`Show more`}
              onPress={() => past.fetchNextPage()}
            />
          )}
        </Section>
      )}
      <RowCard>
        <MenuRow
          icon={Store}
          label={t`The shop’s page`}
          onPress={() => navigation.navigate('ShopPage', { shopId })}
        />
        {shop && (
          <MenuRow
            icon={Link}
            label={t`Copy my link`}
            hint={t`It opens your visits on any device, so keep it private`}
            onPress={() =>
              copyText(privateLinkOf(shop.url, sessionToken() ?? ''))
            }
          />
        )}
        <MenuRow
          icon={UserRoundPlus}
          label={t`Make an account`}
          hint={t`It keeps your visits and points`}
          onPress={() =>
            holdLink('/g?keep=true').then(() => navigation.navigate('SignUp'))
          }
        />
        <MenuRow
          icon={LogOut}
          tone="neutral"
          label={t`Forget me on this device`}
          hint={t`You will need your link to come back`}
          onPress={askToForget}
        />
        <MenuRow
          icon={Eraser}
          tone="danger"
          label={t`Erase my details`}
          disabled={erase.busy}
          onPress={askToErase}
        />
      </RowCard>
    </Page>
  );
}
