import { serviceIdsOf } from '@barbershop/core/book/terms';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Shop } from '@barbershop/core/contract/shops';
import { ANYONE } from '@barbershop/core/contract/slots';
import { changeRefusal } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { type ReactElement, useState } from 'react';
import { BarberRow, barbersFor } from '@/components/team/barber-row';
import { AfterPaint } from '@/components/ui/after-paint';
import { Callout } from '@/components/ui/callout';
import { ContactButtons } from '@/components/ui/contact-buttons';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { useNow } from '@/hooks/clock';
import { useAppNavigation } from '@/hooks/navigation';
import { useSlotWrite } from '@/hooks/slot-write';
import { useTeam } from '@/hooks/team';
import { useTimeChoice } from '@/hooks/time-choice';
import {
  formatDayAndTime,
  formatMoney,
  formatShopTime,
} from '@/services/format';
import { toast } from '@/services/toast';
import { ConfirmBar } from './confirm-bar';
import { useFollowChoice } from './follow-choice';
import { BookingSummary } from './summary';
import { TimePicker } from './time-picker';

interface Props {
  shop: Shop;
  appointment: Appointment;
}

export function MoveForm({ shop, appointment }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { id: appointmentId, serviceName } = appointment;
  const serviceIds = serviceIdsOf(appointment);
  const barbers = barbersFor(useTeam(shop.id).barbers, serviceIds);
  const [wantedId, setWantedId] = useState<string | undefined>(
    appointment.staffId,
  );
  const barber = barbers.find(({ id }) => id === wantedId);
  const staffId =
    barbers.length === 0 || barber?.id === appointment.staffId
      ? undefined
      : (barber?.id ?? ANYONE);
  const time = useTimeChoice({
    shop,
    serviceIds: serviceIds.join(),
    staffId,
    moving: appointment,
  });
  const showDetail = (): void =>
    navigation.popTo('Appointment', { appointmentId });
  const move = useSlotWrite('moveAppointment', time, (moved) => {
    toast.success(t`Moved to ${formatDayAndTime(moved.startAt)}`);
    showDetail();
  });
  const { slot } = move;
  const { scrollRef, onSummaryLayout } = useFollowChoice(slot?.startAt);
  const refusal = changeRefusal(appointment, 'customer', useNow());
  const shopTime = formatShopTime(
    appointment.startAt,
    appointment.shopOffsetMin,
  );

  const when =
    formatDayAndTime(appointment.startAt) + (shopTime ? ` (${shopTime})` : '');
  if (refusal && !move.unanswered) {
    return (
      <Page title={t`Move appointment`} subtitle={shop.name}>
        <EmptyState
          icon={CalendarOff}
          title={t`This cannot be moved`}
          hint={refusal.message}
          action={{ label: t`View appointment`, onPress: showDetail }}
        />
        <ContactButtons phone={shop.phone} />
      </Page>
    );
  }
  return (
    <Page
      title={t`Move appointment`}
      subtitle={shop.name}
      scrollRef={scrollRef}
      footer={
        <ConfirmBar
          write={move}
          label={t`Confirm new time`}
          price={formatMoney(appointment.priceCents, appointment.currency)}
          onPress={() =>
            slot && move.send({ appointmentId, startAt: slot.startAt, staffId })
          }
        />
      }
    >
      <Callout
        icon={CalendarClock}
        title={t`${serviceName}, currently ${when}`}
        message={
          shop.confirmsAtOnce
            ? t`A new time is confirmed at once, at the same price.`
            : t`At a new time it becomes a request again, at the same price.`
        }
      />
      <BarberRow
        barbers={barbers}
        value={barber?.id}
        disabled={move.locked}
        onChange={(id) => {
          setWantedId(id);
          move.startOver();
        }}
      />
      <TimePicker
        locked={move.locked}
        shop={shop}
        choice={time}
        value={slot}
        onChange={move.startOver}
      />
      {slot && (
        <AfterPaint key={slot.startAt}>
          <BookingSummary
            shop={shop}
            terms={{ ...appointment, serviceIds }}
            barber={barbers.length > 1 ? barber?.name : undefined}
            slot={slot}
            moving={appointment}
            unanswered={move.unanswered}
            onLayout={onSummaryLayout}
          />
        </AfterPaint>
      )}
    </Page>
  );
}
