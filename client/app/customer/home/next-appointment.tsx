import type { Appointment } from '@barbershop/core/contract/appointments';
import { STATUS_WORDS } from '@barbershop/core/status';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StatusBadge } from '@/components/badge';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useAppNavigation } from '@/hooks/navigation';
import { useNow } from '@/hooks/use-now';
import {
  dateOf,
  formatRelativeDate,
  formatShopTime,
  formatTimeOfDay,
} from '@/services/format';
import { useTheme } from '@/theme';
import { styles } from './home-styles';

export function NextAppointment({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const navigation = useAppNavigation();
  const { gradient } = useTheme();
  const { id, startAt, status, serviceName, shopName } = appointment;
  const day = formatRelativeDate(dateOf(startAt), dateOf(useNow()));
  const when = `${day} · ${formatTimeOfDay(startAt)}`;
  const shopTime = formatShopTime(startAt, appointment.shopOffsetMin);
  const what = `${serviceName} at ${shopName}`;
  return (
    <Touchable
      aria-label={`Next appointment: ${when}, ${what}, ${STATUS_WORDS[status]}`}
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
    >
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={styles.next}
      >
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
      </LinearGradient>
    </Touchable>
  );
}
