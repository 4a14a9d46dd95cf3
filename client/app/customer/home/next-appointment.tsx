import type { Appointment } from '@barbershop/core/contract/appointments';
import { STATUS_WORDS } from '@barbershop/core/status';
import type { ReactElement } from 'react';
import { StatusBadge } from '@/components/badge';
import { SlantedGradient } from '@/components/slanted-gradient';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useAppNavigation } from '@/hooks/navigation';
import { useToday } from '@/hooks/clock';
import {
  dateOf,
  formatRelativeDate,
  formatShopTime,
  formatTimeOfDay,
} from '@/services/format';
import { styles } from './home-styles';

export function NextAppointment({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const navigation = useAppNavigation();
  const { id, startAt, status, serviceName, shopName } = appointment;
  const day = formatRelativeDate(dateOf(startAt), useToday());
  const when = `${day} · ${formatTimeOfDay(startAt)}`;
  const shopTime = formatShopTime(startAt, appointment.shopOffsetMin);
  const what = `${serviceName} at ${shopName}`;
  return (
    <Touchable
      aria-label={`Next appointment: ${when}, ${what}, ${STATUS_WORDS[status]}`}
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
    >
      <SlantedGradient style={styles.next}>
        <Row wrap gap="xs" style={styles.nextTop}>
          <Text variant="label" style={styles.soft}>
            Next appointment
          </Text>
          <StatusBadge status={status} />
        </Row>
        <Text variant="strong" style={styles.nextTime}>
          {when}
        </Text>
        {shopTime && (
          <Text variant="small" style={styles.soft}>
            {shopTime}
          </Text>
        )}
        <Text numberOfLines={2} style={styles.bright}>
          {what}
        </Text>
        <Text variant="small" numberOfLines={1} style={styles.soft}>
          {appointment.shopAddress}
        </Text>
      </SlantedGradient>
    </Touchable>
  );
}
