import type { Appointment } from '@barbershop/core/contract/appointments';
import {
  changeRefusal,
  nextStatuses,
  type Role,
  type Status,
} from '@barbershop/core/status';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/button';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { WriteProblem } from '@/components/write-button';
import { useAppNavigation } from '@/hooks/navigation';
import { callNumber, formatPhoneNumber } from '@/services/phone';
import { useStyles } from './appointment-styles';
import type { StatusChange } from './status-change';

const VERBS: Record<Status, string> = {
  requested: 'Request',
  confirmed: 'Confirm',
  completed: 'Complete',
  no_show: 'No-show',
  cancelled: 'Cancel',
};

interface Props {
  appointment: Appointment;
  role: Role;
  now: Date;
  write: StatusChange;
  onStatus: (status: Status) => void;
}

function ContactShop({
  reason,
  phone,
}: {
  reason: string;
  phone: string | null;
}): ReactElement {
  return (
    <>
      <Text variant="small" centered>
        {reason}.
      </Text>
      {phone && (
        <Button
          variant="secondary"
          icon={Phone}
          label={`Call ${formatPhoneNumber(phone)}`}
          onPress={() => callNumber(phone)}
        />
      )}
    </>
  );
}

/** The buttons of an appointment that still holds its time: the likeliest large, the rest in a row. */
export function LiveActions({
  appointment,
  role,
  now,
  write,
  onStatus,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const refusal = changeRefusal(appointment, role, now);
  if (refusal)
    return (
      <ContactShop reason={refusal.message} phone={appointment.shopPhone} />
    );

  const { id: appointmentId, shopId, serviceId } = appointment;
  const offered = nextStatuses(appointment, role, now);
  const among = (...statuses: Status[]): Status[] =>
    statuses.filter((status) => offered.includes(status));
  const [main] = among('completed', 'confirmed');
  const others = among('confirmed', 'no_show', 'cancelled').filter(
    (status) => status !== main,
  );
  const disabled = write.busy || Boolean(write.blocked);
  const buttonFor = (status: Status): ButtonProps => ({
    label: write.canRetry && write.wanted === status ? 'Retry' : VERBS[status],
    busy: write.busy && write.wanted === status,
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
          label="Move"
          disabled={disabled}
          style={styles.share}
          onPress={() =>
            role === 'barber'
              ? navigation.navigate('BarberMove', { appointmentId })
              : navigation.navigate('Booking', {
                  shopId,
                  serviceId,
                  appointmentId,
                })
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
