import type { Appointment } from '@barbershop/core/contract/appointments';
import { nextStatuses, type Status } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useStyles } from '@/app/common/appointment/appointment-styles';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { WriteProblem } from '@/components/ui/write-button';
import { useAppNavigation } from '@/hooks/navigation';
import type { WriteState } from '@/hooks/use-call-mutation';

export function verbFor(status: Status): string {
  return {
    requested: t`Request`,
    confirmed: t`Confirm`,
    completed: t`Complete`,
    no_show: t`No-show`,
    cancelled: t`Cancel`,
  }[status];
}

interface Props {
  appointment: Appointment;
  now: Date;
  write: WriteState;
  /** The status last sent, whose button shows the spinner or Retry. */
  wanted: Status | undefined;
  onStatus: (status: Status) => unknown;
}

/** The buttons of an appointment that still holds its time: the likeliest large, the rest in a row. */
export function LiveActions({
  appointment,
  now,
  write,
  wanted,
  onStatus,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const offered = nextStatuses(appointment, 'barber', now);
  const among = (...statuses: Status[]): Status[] =>
    statuses.filter((status) => offered.includes(status));
  const [main] = among('completed', 'confirmed');
  const others = among('confirmed', 'no_show', 'cancelled').filter(
    (status) => status !== main,
  );
  const disabled = write.busy || Boolean(write.blocked);
  const buttonFor = (status: Status): ButtonProps => ({
    label: write.canRetry && wanted === status ? t`Retry` : verbFor(status),
    busy: write.busy && wanted === status,
    disabled,
    onPress: () => onStatus(status),
  });

  return (
    <>
      <WriteProblem write={write} />
      {main && <Button icon={Check} {...buttonFor(main)} />}
      <Row gap="sm" wrap>
        <Button
          compact
          variant="outline"
          label={t`Move`}
          disabled={disabled}
          style={styles.share}
          onPress={() =>
            navigation.navigate('BarberMove', { appointmentId: appointment.id })
          }
        />
        {others.map((status) => (
          <Button
            key={status}
            compact
            variant={status === 'cancelled' ? 'danger' : 'outline'}
            style={styles.share}
            {...buttonFor(status)}
          />
        ))}
      </Row>
    </>
  );
}
