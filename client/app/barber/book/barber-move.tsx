import { serviceIdsOf } from '@barbershop/core/book/terms';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { ANYONE } from '@barbershop/core/contract/slots';
import { changeRefusal } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { type ReactElement, useState } from 'react';
import { BarberRow, barbersFor } from '@/components/team/barber-row';
import { Callout } from '@/components/ui/callout';
import { Page } from '@/components/ui/page';
import { MissingAnswer } from '@/components/ui/query-state';
import { ToggleRow } from '@/components/ui/rows';
import { useAppointment } from '@/hooks/appointment';
import { useBarberTime } from '@/hooks/barber-time';
import { useNow } from '@/hooks/clock';
import { type RouteProps, useAppNavigation } from '@/hooks/navigation';
import { useTeam } from '@/hooks/team';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { dateOf, formatDayAndTime, formatMoney } from '@/services/format';
import { toast } from '@/services/toast';
import { noteForGuests } from '@/hooks/untold-guests';
import { BookBar } from './book-bar';
import { TimeChooser } from './time-chooser';

function MoveTo({ appointment }: { appointment: Appointment }): ReactElement {
  const navigation = useAppNavigation();
  const { id: appointmentId, shopId, startAt } = appointment;
  const serviceIds = serviceIdsOf(appointment);
  const barbers = barbersFor(useTeam(shopId).barbers, serviceIds);
  const [staffId, setStaffId] = useState(appointment.staffId);
  const [following, setFollowing] = useState(false);
  const fit = { shopId, serviceIds: serviceIds.join(), staffId, appointmentId };
  const time = useBarberTime({
    date: dateOf(startAt, appointment.shopOffsetMin),
  });
  const move = useCallMutation('moveAppointment', {
    inline: true,
    onRefused: time.release,
    onDone: (moved) => {
      toast.success(t`Moved to ${formatDayAndTime(moved.startAt)}`);
      noteForGuests('moved', [moved]);
      navigation.goBack();
    },
  });
  const refusal = changeRefusal(appointment, 'barber', useNow());
  if (refusal) {
    return (
      <Page title={t`Move appointment`}>
        <Callout
          tone="warning"
          title={t`This cannot be moved`}
          message={refusal.message}
        />
      </Page>
    );
  }

  function send(): void {
    const wanted = time.demand();
    if (wanted)
      void move.run({ appointmentId, startAt: wanted, staffId, following });
  }

  return (
    <Page
      title={t`Move appointment`}
      footer={
        <BookBar
          {...{ fit, time }}
          durationMin={appointment.durationMin}
          price={formatMoney(appointment.priceCents, appointment.currency)}
          label={t`Move here`}
          write={move}
          onPress={send}
        />
      }
    >
      <Callout
        icon={CalendarClock}
        title={`${appointment.customerName}, ${appointment.serviceName}`}
        message={t`Currently ${formatDayAndTime(startAt)}`}
      />
      {appointment.seriesId && (
        <ToggleRow
          label={t`Also the visits that follow`}
          value={following}
          onChange={setFollowing}
        />
      )}
      <BarberRow
        barbers={barbers}
        value={staffId === ANYONE ? undefined : staffId}
        onChange={(chosen = ANYONE) => {
          setStaffId(chosen);
          if (
            !time.startAt &&
            time.date === dateOf(startAt, appointment.shopOffsetMin)
          )
            time.pick(startAt);
        }}
      />
      <TimeChooser fit={fit} time={time} />
    </Page>
  );
}

export function BarberMove({ route }: RouteProps<'BarberMove'>): ReactElement {
  const query = useAppointment(route.params.appointmentId);
  if (query.data) return <MoveTo appointment={query.data} />;
  return (
    <Page title={t`Move appointment`}>
      <MissingAnswer query={query} />
    </Page>
  );
}
