import type { Appointment } from '@barbershop/core/contract/appointments';
import { type Role, shownStatus, statusWord } from '@barbershop/core/status';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatusBadge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useClock, useToday } from '@/hooks/clock';
import {
  dateOf,
  formatDuration,
  formatMoney,
  formatRelativeDate,
  formatShopTime,
  formatTimeOfDay,
} from '@/services/format';
import { radius, space, STATUS_TONES, useTheme } from '@/theme';

interface Props {
  appointment: Appointment;
  /** Who is looking: a customer needs the shop's name, and a barber is on the customer's page. */
  viewer: Role;
  onPress: () => void;
  /** Buttons or notes under the summary. */
  children?: ReactNode;
}

export function AppointmentCard({
  appointment,
  viewer,
  onPress,
  children,
}: Props): ReactElement {
  const { tones } = useTheme();
  const today = useToday();
  const status = useClock((now) => shownStatus(appointment, now));
  const { startAt, serviceName, durationMin, priceCents, currency } =
    appointment;
  const names =
    viewer === 'barber' ? [serviceName] : [appointment.shopName, serviceName];
  const [heading, ...details] = [
    ...names,
    ...(appointment.shopHasTeam ? [appointment.staffName] : []),
    formatDuration(durationMin),
    formatMoney(priceCents, currency),
  ];
  const when = `${formatRelativeDate(dateOf(startAt), today)} · ${formatTimeOfDay(startAt)}`;
  const shopTime = formatShopTime(startAt, appointment.shopOffsetMin);
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[when, ...names, statusWord(status)].join(', ')}
        onPress={onPress}
        style={styles.summary}
      >
        <View
          style={[
            styles.stripe,
            { backgroundColor: tones[STATUS_TONES[status]].text },
          ]}
        />
        <Column grow>
          <Row gap="xs" wrap style={styles.top}>
            <Text variant="strong">{when}</Text>
            <StatusBadge visit={appointment} />
          </Row>
          {shopTime && <Text variant="caption">{shopTime}</Text>}
          <Text color="strong" numberOfLines={2}>
            {heading}
          </Text>
          <Text variant="small" numberOfLines={2}>
            {details.join(' · ')}
          </Text>
        </Column>
      </Touchable>
      {children ? <View style={styles.extra}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: { flexDirection: 'row', gap: space.md, padding: space.md },
  stripe: { width: 4, borderRadius: radius.round },
  top: { justifyContent: 'space-between' },
  extra: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
});
