import { MINUTE_MS } from '@barbershop/core/calendar-date';
import { type ClockTime, minuteOfDay } from '@barbershop/core/clock-time';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type { TimeOff } from '@barbershop/core/contract/slots';
import type { Wait } from '@barbershop/core/contract/waitlist';
import { isRewardReady } from '@barbershop/core/points';
import { overlaps, type Span } from '@barbershop/core/spans';
import { isLive, statusWord } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import Coffee from 'lucide-react-native/icons/coffee';
import Gift from 'lucide-react-native/icons/gift';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import {
  spokenTimeOff,
  timeOffInWords,
  useTimeOffRemoval,
} from '@/app/barber/hours/time-off';
import { RedeemButton, rewardOf } from '@/components/points/redeem-button';
import { RewardReadyBadge } from '@/components/points/reward-ready-badge';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useOwnShop } from '@/hooks/own-shop';
import {
  formatDuration,
  formatMoney,
  formatShopTime,
  formatTimeOfDay,
} from '@/services/format';
import { STATUS_TONES, useTheme } from '@/theme';
import { useStyles } from './agenda-styles';
import { useAgendaTaps } from './agenda-taps';

interface EntryProps {
  appointment: Appointment;
  outsideHours?: boolean;
}

export function asksForReward({ status, wantsReward }: Appointment): boolean {
  return wantsReward && isLive(status);
}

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
    statusWord(status),
    outsideHours && t`Outside hours`,
    asksForReward(appointment)
      ? t`Wants their reward`
      : offersReward(appointment) && t`Reward ready`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function spokenGap({ start, end }: Span): string {
  return t`Book at ${formatTimeOfDay(start)}, free until ${formatTimeOfDay(end)}`;
}

export function Entry(props: EntryProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { openVisit } = useAgendaTaps();
  const { appointment, outsideHours } = props;
  const { id, startAt, status, note, balance } = appointment;
  const tone = STATUS_TONES[status];
  const shopTime = formatShopTime(startAt, appointment.shopOffsetMin);
  const asks = asksForReward(appointment);
  const rewarded = offersReward(appointment) && !asks;
  const card = (
    <Touchable
      aria-label={spokenEntry(props)}
      onPress={() => openVisit(id)}
      style={styles.line}
    >
      <View style={styles.time}>
        <Text narrow variant="label" color="strong">
          {formatTimeOfDay(startAt)}
        </Text>
        <Text narrow variant="caption">
          {formatDuration(appointment.durationMin)}
        </Text>
      </View>
      <View style={[styles.entry, { borderColor: tones[tone].text }]}>
        <View style={styles.entryHead}>
          <Text variant="strong" numberOfLines={2} style={styles.name}>
            {appointment.customerName}
          </Text>
          <Text variant="caption" color={tone}>
            {statusWord(status)}
          </Text>
        </View>
        <Text variant="small" numberOfLines={2}>
          {appointment.serviceName} ·{' '}
          {formatMoney(
            appointment.paidCents ?? appointment.priceCents,
            appointment.currency,
          )}
        </Text>
        {shopTime && <Text variant="caption">{shopTime}</Text>}
        {note && (
          <Text variant="small" color="body" numberOfLines={1}>
            “{note}”
          </Text>
        )}
        {(outsideHours || rewarded || asks) && (
          <Row gap="xs" wrap style={styles.marks}>
            {asks && (
              <Badge tone="accent" icon={Gift} label={t`Wants their reward`} />
            )}
            {rewarded && (
              <RewardReadyBadge
                balance={balance}
                threshold={appointment.pointsRewardThreshold}
              />
            )}
            {outsideHours && <Badge tone="warning" label={t`Outside hours`} />}
          </Row>
        )}
      </View>
    </Touchable>
  );
  return (
    <>
      {card}
      {/* Until then, Complete offers it, and so takes it off what is paid. */}
      {rewarded && !isLive(status) && (
        <RedeemButton
          compact
          {...rewardOf(appointment)}
          style={styles.underEntry}
        />
      )}
    </>
  );
}

/** "Waiting: Ana, Ben", for those whose hours a gap touches. */
export function waitersInWords(
  gap: Span,
  waiters: Wait[],
  shopOffsetMin: number,
): string | null {
  const names = waiters
    .filter(({ date, fromTime, toTime }) => {
      const edge = (time: ClockTime): number =>
        Date.parse(date) + (minuteOfDay(time) - shopOffsetMin) * MINUTE_MS;
      return overlaps(gap, {
        start: edge(fromTime ?? '00:00'),
        end: edge(toTime ?? '24:00') + 1,
      });
    })
    .map(({ customerName }) => customerName)
    .join(', ');
  return names ? t`Waiting: ${names}` : null;
}

export function Gap({
  start,
  end,
  staffId,
  waiters,
}: Span & { staffId: string | undefined; waiters: Wait[] }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { bookAt } = useAgendaTaps();
  const waiting = waitersInWords(
    { start, end },
    waiters,
    useOwnShop().shopOffsetMin,
  );
  return (
    <Touchable
      aria-label={spokenGap({ start, end })}
      onPress={() => bookAt(start, staffId)}
      style={[styles.line, styles.gapLine]}
    >
      <Text variant="small" narrow style={[styles.time, styles.gapTime]}>
        {formatTimeOfDay(start)}
      </Text>
      <Row style={styles.gap}>
        <Column grow>
          <Text variant="small">{t`Free for ${formatDuration((end - start) / MINUTE_MS)}`}</Text>
          {waiting && (
            <Text variant="caption" color="warning" numberOfLines={2}>
              {waiting}
            </Text>
          )}
        </Column>
        <Plus size={20} color={colors.accent} />
      </Row>
    </Touchable>
  );
}

/** The inside of a line in which nobody works. */
function Pause({
  when,
  children,
}: {
  when: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      <Text variant="small" narrow style={[styles.time, styles.gapTime]}>
        {when}
      </Text>
      <Row gap="sm" style={styles.break}>
        <Coffee size={16} color={colors.body} />
        <Column grow>{children}</Column>
      </Row>
    </>
  );
}

export function Break({ start, end }: Span): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles.gapLine]}>
      <Pause when={formatTimeOfDay(start)}>
        <Text
          variant="small"
          color="body"
        >{t`Closed until ${formatTimeOfDay(end)}`}</Text>
      </Pause>
    </View>
  );
}

export function TimeOffLine({
  start,
  absence,
  allDay,
}: Span & { absence: TimeOff; allDay: boolean }): ReactElement {
  const styles = useStyles();
  const askToRemove = useTimeOffRemoval();
  return (
    <Touchable
      aria-label={spokenTimeOff(absence)}
      onPress={() => askToRemove(absence)}
      style={[styles.line, styles.gapLine]}
    >
      <Pause when={allDay ? t`All day` : formatTimeOfDay(start)}>
        <Text variant="label">{absence.note ?? t`Time off`}</Text>
        <Text variant="caption" color="body">
          {timeOffInWords(absence)}
        </Text>
      </Pause>
    </Touchable>
  );
}

export function NowLine({ now }: { now: Date }): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t`Now, ${formatTimeOfDay(now)}`}
      style={[styles.line, styles.gapLine]}
    >
      <Text
        variant="caption"
        color="danger"
        narrow
        style={[styles.time, styles.gapTime]}
      >
        {formatTimeOfDay(now)}
      </Text>
      <View style={styles.nowDot} />
      <View style={styles.nowRule} />
    </View>
  );
}
