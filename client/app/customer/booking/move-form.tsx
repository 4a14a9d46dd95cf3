import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Shop } from '@barbershop/core/contract/shops';
import { changeRefusal } from '@barbershop/core/status';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { AfterPaint } from '@/components/after-paint';
import { Callout } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { useAppNavigation } from '@/hooks/navigation';
import { useSlotWrite } from '@/hooks/slot-write';
import { useTimeChoice } from '@/hooks/time-choice';
import { useNow } from '@/hooks/clock';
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
  const { id: appointmentId, serviceId, serviceName } = appointment;
  const time = useTimeChoice({ shop, serviceId, moving: appointment });
  const showDetail = (): void =>
    navigation.popTo('Appointment', { appointmentId });
  const move = useSlotWrite('moveAppointment', time, (moved) => {
    toast.success(`Moved to ${formatDayAndTime(moved.startAt)}`);
    showDetail();
  });
  const { slot } = move;
  const { scrollRef, onSummaryLayout } = useFollowChoice(slot?.startAt);
  const refusal = changeRefusal(appointment, 'customer', useNow());
  const shopTime = formatShopTime(
    appointment.startAt,
    appointment.shopOffsetMin,
  );

  if (refusal && !move.unanswered) {
    return (
      <Page title="Move appointment" subtitle={shop.name}>
        <EmptyState
          icon={CalendarOff}
          title="This cannot be moved"
          hint={refusal.message}
          action={{ label: 'View appointment', onPress: showDetail }}
        />
      </Page>
    );
  }
  return (
    <Page
      title="Move appointment"
      subtitle={shop.name}
      scrollRef={scrollRef}
      footer={
        <ConfirmBar
          write={move}
          label="Confirm new time"
          price={formatMoney(appointment.priceCents, appointment.currency)}
          onPress={() =>
            slot && move.send({ appointmentId, startAt: slot.startAt })
          }
        />
      }
    >
      <Callout
        icon={CalendarClock}
        title={`${serviceName}, currently ${formatDayAndTime(appointment.startAt)}${shopTime ? ` (${shopTime})` : ''}`}
        message={
          shop.autoConfirm
            ? 'A new time is confirmed at once, at the same price.'
            : 'At a new time it becomes a request again, at the same price.'
        }
      />
      <TimePicker
        shop={shop}
        choice={time}
        value={slot}
        onChange={move.startOver}
      />
      {slot && (
        <AfterPaint key={slot.startAt}>
          <BookingSummary
            shop={shop}
            service={{ ...appointment, id: serviceId, name: serviceName }}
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
