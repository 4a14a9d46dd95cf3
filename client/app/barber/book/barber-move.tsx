import type { Appointment } from '@barbershop/core/contract/appointments';
import { changeRefusal } from '@barbershop/core/status';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { Callout } from '@/components/callout';
import { Page } from '@/components/page';
import { MissingAnswer } from '@/components/query-state';
import { useAppointment } from '@/hooks/appointment';
import { useBarberTime } from '@/hooks/barber-time';
import { useAppNavigation, type RouteProps } from '@/hooks/navigation';
import { useNow } from '@/hooks/clock';
import { useWrite } from '@/hooks/use-write';
import { dateOf, formatDayAndTime, formatMoney } from '@/services/format';
import { toast } from '@/services/toast';
import { BookBar } from './book-bar';
import { TimeChooser } from './time-chooser';

const TITLE = 'Move appointment';

function MoveTo({ appointment }: { appointment: Appointment }): ReactElement {
  const navigation = useAppNavigation();
  const { id: appointmentId, shopId, serviceId, startAt } = appointment;
  const fit = { shopId, serviceId, appointmentId };
  const time = useBarberTime({
    date: dateOf(startAt, appointment.shopOffsetMin),
  });
  const move = useWrite('moveAppointment', {
    inline: true,
    onRefused: time.release,
    onDone: (moved) => {
      toast.success(`Moved to ${formatDayAndTime(moved.startAt)}`);
      navigation.popTo('Appointment', { appointmentId });
    },
  });
  const refusal = changeRefusal(appointment, 'barber', useNow());
  if (refusal) {
    return (
      <Page title={TITLE}>
        <Callout
          tone="warning"
          title="This cannot be moved"
          message={refusal.message}
        />
      </Page>
    );
  }

  function send(): void {
    const wanted = time.demand();
    if (wanted) void move.run({ appointmentId, startAt: wanted });
  }

  return (
    <Page
      title={TITLE}
      footer={
        <BookBar
          {...{ fit, time }}
          durationMin={appointment.durationMin}
          price={formatMoney(appointment.priceCents, appointment.currency)}
          label="Move here"
          write={move}
          onPress={send}
        />
      }
    >
      <Callout
        icon={CalendarClock}
        title={`${appointment.customerName}, ${appointment.serviceName}`}
        message={`Currently ${formatDayAndTime(startAt)}`}
      />
      <TimeChooser fit={fit} time={time} />
    </Page>
  );
}

export function BarberMove({ route }: RouteProps<'BarberMove'>): ReactElement {
  const query = useAppointment(route.params.appointmentId);
  if (query.data) return <MoveTo appointment={query.data} />;
  return (
    <Page title={TITLE}>
      <MissingAnswer query={query} />
    </Page>
  );
}
