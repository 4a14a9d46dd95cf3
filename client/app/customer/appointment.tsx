import type { Appointment } from '@barbershop/core/contract/appointments';
import { isRewardReady } from '@barbershop/core/points';
import { changeRefusal, isLive } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useState } from 'react';
import { useStyles } from '@/app/common/appointment/appointment-styles';
import { CancelSheet } from '@/app/common/appointment/cancel-sheet';
import { ShopParty } from '@/app/common/appointment/party-card';
import { VisitPoints } from '@/app/common/appointment/points-card';
import { TermsCard } from '@/app/common/appointment/terms-card';
import { WhenCard } from '@/app/common/appointment/when-card';
import {
  type Found,
  moveInWords,
  useStartWhenOpened,
  WithAppointment,
} from '@/app/common/appointment/with-appointment';
import { againOf } from '@/components/booking/book-again';
import { RewardWish } from '@/components/points/reward-wish';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { ContactButtons } from '@/components/ui/contact-buttons';
import { Page } from '@/components/ui/page';
import { StaleNote } from '@/components/ui/query-state';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/clock';
import { useOffline } from '@/hooks/connection';
import { type RouteProps, useAppNavigation } from '@/hooks/navigation';
import { offlineReason, useCallMutation } from '@/hooks/use-call-mutation';

function Actions({
  appointment,
  now,
}: {
  appointment: Appointment;
  now: Date;
}): ReactElement {
  const styles = useStyles();
  const { navigate } = useAppNavigation();
  const offline = useOffline();
  const [cancelling, setCancelling] = useState(false);
  const { id: appointmentId, shopId } = appointment;
  const refusal = changeRefusal(appointment, 'customer', now);

  function buttons(): ReactElement {
    if (!isLive(appointment.status))
      return (
        <Button
          icon={Repeat}
          label={t`Book again`}
          onPress={() => navigate('Booking', againOf(appointment))}
        />
      );
    if (refusal)
      return (
        <>
          <Text variant="small" centered>
            {refusal.message}.
          </Text>
          <ContactButtons phone={appointment.shopPhone} />
        </>
      );
    const look = { compact: true, disabled: offline, style: styles.share };
    return (
      <>
        {offline && (
          <Text variant="small" centered>
            {offlineReason()}
          </Text>
        )}
        <Row gap="sm" wrap>
          <Button
            {...look}
            variant="outline"
            label={t`Move`}
            onPress={() => navigate('Booking', { shopId, appointmentId })}
          />
          <Button
            {...look}
            variant="danger"
            label={t`Cancel`}
            onPress={() => setCancelling(true)}
          />
        </Row>
      </>
    );
  }

  return (
    <>
      {buttons()}
      {cancelling && (
        <CancelSheet
          appointment={appointment}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
}

function Details({ appointment, query }: Found): ReactElement {
  const now = useNow();
  const { id: appointmentId, status, startAt, wantsReward } = appointment;
  const openedAt = useStartWhenOpened(appointment);
  const wish = useCallMutation('askForReward');
  const hasReward =
    wantsReward ||
    isRewardReady(appointment.balance, appointment.pointsRewardThreshold);

  return (
    <Page
      title={t`Appointment`}
      onRefresh={query.refetch}
      footer={!appointment.shopClosed && <Actions {...{ appointment, now }} />}
    >
      <StaleNote query={query} />
      {isLive(status) && startAt !== openedAt && (
        <Callout
          tone="warning"
          title={t`The time has changed`}
          message={moveInWords(openedAt, startAt)}
        />
      )}
      <WhenCard {...{ appointment, now }} viewer="customer" />
      <ShopParty appointment={appointment} />
      {isLive(status) && hasReward ? (
        <RewardWish
          reward={appointment.rewardDescription}
          value={wantsReward}
          disabled={wish.busy || Boolean(wish.blocked)}
          onChange={(wanted) =>
            wish.run({ appointmentId, wantsReward: wanted })
          }
        />
      ) : (
        <VisitPoints appointment={appointment} />
      )}
      <TermsCard appointment={appointment} viewer="customer" />
    </Page>
  );
}

export function AppointmentPage({
  route,
}: RouteProps<'Appointment'>): ReactElement {
  return (
    <WithAppointment appointmentId={route.params.appointmentId}>
      {(found) => <Details {...found} />}
    </WithAppointment>
  );
}
