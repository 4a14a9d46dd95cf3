import { MINUTE_MS } from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { isRewardReady } from '@barbershop/core/points';
import type { Span } from '@barbershop/core/spans';
import { STATUS_WORDS } from '@barbershop/core/status';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/badge';
import { RedeemButton } from '@/components/points/redeem-button';
import { RewardReadyBadge } from '@/components/points/reward-ready-badge';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useAppNavigation } from '@/hooks/navigation';
import {
  formatDuration,
  formatMoney,
  formatShopTime,
  formatTimeOfDay,
} from '@/services/format';
import { STATUS_TONES, useTheme } from '@/theme';
import { useStyles } from './agenda-styles';

interface EntryProps {
  appointment: Appointment;
  outsideHours?: boolean;
}

const OUTSIDE_HOURS = 'Outside hours';

function offersReward({
  status,
  balance,
  pointsRewardThreshold,
  customerGone,
}: Appointment): boolean {
  return (
    !customerGone &&
    status !== 'cancelled' &&
    isRewardReady(balance, pointsRewardThreshold)
  );
}

export function spokenEntry({ appointment, outsideHours }: EntryProps): string {
  const { startAt, shopOffsetMin, customerName, serviceName, status } =
    appointment;
  return [
    formatTimeOfDay(startAt),
    formatShopTime(startAt, shopOffsetMin),
    customerName,
    serviceName,
    STATUS_WORDS[status],
    outsideHours && OUTSIDE_HOURS,
    offersReward(appointment) && 'Reward ready',
  ]
    .filter(Boolean)
    .join(', ');
}

export function spokenGap({ start, end }: Span): string {
  return `Book at ${formatTimeOfDay(start)}, free until ${formatTimeOfDay(end)}`;
}

export function Entry(props: EntryProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const navigation = useAppNavigation();
  const { appointment, outsideHours } = props;
  const { id, startAt, status, note, balance } = appointment;
  const tone = STATUS_TONES[status];
  const shopTime = formatShopTime(startAt, appointment.shopOffsetMin);
  const rewarded = offersReward(appointment);
  const card = (
    <Touchable
      aria-label={spokenEntry(props)}
      onPress={() => navigation.navigate('Appointment', { appointmentId: id })}
      style={styles.line}
    >
      <View style={styles.time}>
        <Text variant="label" color="strong">
          {formatTimeOfDay(startAt)}
        </Text>
        <Text variant="caption">{formatDuration(appointment.durationMin)}</Text>
      </View>
      <View style={[styles.entry, { borderColor: tones[tone].text }]}>
        <View style={styles.entryHead}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {appointment.customerName}
          </Text>
          <Text variant="caption" color={tone}>
            {STATUS_WORDS[status]}
          </Text>
        </View>
        <Text variant="small" numberOfLines={2}>
          {appointment.serviceName} ·{' '}
          {formatMoney(appointment.priceCents, appointment.currency)}
        </Text>
        {shopTime && <Text variant="caption">{shopTime}</Text>}
        {note && (
          <Text variant="small" color="body" numberOfLines={1}>
            “{note}”
          </Text>
        )}
        {(outsideHours || rewarded) && (
          <Row gap="xs" wrap style={styles.marks}>
            {rewarded && (
              <RewardReadyBadge
                balance={balance}
                threshold={appointment.pointsRewardThreshold}
              />
            )}
            {outsideHours && <Badge tone="warning" label={OUTSIDE_HOURS} />}
          </Row>
        )}
      </View>
    </Touchable>
  );
  return (
    <>
      {card}
      {rewarded && (
        <RedeemButton
          compact
          shopId={appointment.shopId}
          customerId={appointment.customerId}
          customerName={appointment.customerName}
          balance={balance}
          threshold={appointment.pointsRewardThreshold}
          style={styles.underEntry}
        />
      )}
    </>
  );
}

export function Gap({ start, end }: Span): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={spokenGap({ start, end })}
      onPress={() =>
        navigation.navigate('BookSomeoneIn', {
          startAt: new Date(start).toISOString(),
        })
      }
      style={[styles.line, styles.gapLine]}
    >
      <Text variant="small" style={[styles.time, styles.gapTime]}>
        {formatTimeOfDay(start)}
      </Text>
      <Row style={styles.gap}>
        <Column grow>
          <Text variant="small">
            Free for {formatDuration((end - start) / MINUTE_MS)}
          </Text>
        </Column>
        <Plus size={20} color={colors.accent} />
      </Row>
    </Touchable>
  );
}

export function Break({ start, end }: Span): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.line, styles.gapLine]}>
      <Text variant="small" style={[styles.time, styles.gapTime]}>
        {formatTimeOfDay(start)}
      </Text>
      <Row gap="sm" style={styles.break}>
        <Coffee size={16} color={colors.body} />
        <Column grow>
          <Text variant="small" color="body">
            Closed until {formatTimeOfDay(end)}
          </Text>
        </Column>
      </Row>
    </View>
  );
}

export function NowLine({ now }: { now: Date }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${formatTimeOfDay(now)}`}
      style={[styles.line, styles.gapLine]}
    >
      <Text
        variant="caption"
        color="danger"
        style={[styles.time, styles.gapTime]}
      >
        {formatTimeOfDay(now)}
      </Text>
      <View style={styles.nowDot} />
      <View style={styles.nowRule} />
    </View>
  );
}
