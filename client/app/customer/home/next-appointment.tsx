import type { Appointment } from '@barbershop/core/contract/appointments';
import { statusWord } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StatusBadge } from '@/components/ui/badge';
import { SlantedGradient } from '@/components/ui/slanted-gradient';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useToday } from '@/hooks/clock';
import { useAppNavigation } from '@/hooks/navigation';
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
  const what = t`${serviceName} at ${shopName}`;
  return (
    <Touchable
      aria-label={t`Next appointment: ${when}, ${what}, ${statusWord(status)}`}
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
    >
      <SlantedGradient style={styles.next}>
        <Row wrap gap="xs" style={styles.nextTop}>
          <Text variant="label" style={styles.soft}>{t`Next appointment`}</Text>
          <StatusBadge visit={appointment} />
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
