import { MINUTE_MS } from '@barbershop/core/calendar-date';
import { overlaps, spanOf } from '@barbershop/core/spans';
import { isLive } from '@barbershop/core/status';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Callout } from '@/components/callout';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TimeLabel } from '@/components/time-label';
import { WriteButton } from '@/components/write-button';
import { useWeekAppointments } from '@/hooks/agenda';
import type { BarberTime } from '@/hooks/barber-time';
import { useCall } from '@/hooks/use-call';
import type { WriteState } from '@/hooks/use-write';
import { dateOf, formatTimeOfDay } from '@/services/format';
import { useStyles } from './book-styles';
import type { Fit } from './time-chooser';

interface Props {
  fit: Fit;
  time: BarberTime;
  durationMin: number;
  price: string;
  label: string;
  write: WriteState & { clearProblem: () => void };
  onPress: () => unknown;
}

function ChosenTime({
  fit,
  time,
  durationMin,
  price,
  write,
  startAt,
}: Props & { startAt: string }): ReactElement {
  const styles = useStyles();
  const endAt = new Date(
    Date.parse(startAt) + durationMin * MINUTE_MS,
  ).toISOString();
  const warnings = useCall(
    'listBookingWarnings',
    { ...fit, startAt },
    { background: true },
  ).data;
  const clash = useWeekAppointments(dateOf(startAt)).data?.items.find(
    (other) =>
      isLive(other.status) &&
      other.id !== fit.appointmentId &&
      overlaps(spanOf(other), spanOf({ startAt, endAt })),
  );
  // Once sent, the time may be held by this very booking.
  const sent = write.busy || write.canRetry;
  return (
    <>
      {clash && !sent && (
        <Callout
          tone="warning"
          message={`${clash.customerName} has the chair from ${formatTimeOfDay(clash.startAt)} to ${formatTimeOfDay(clash.endAt)}.`}
        />
      )}
      {!clash && warnings?.items.includes('outside_hours') && (
        <Callout
          tone="warning"
          message="This is outside your opening hours. You can still book it."
        />
      )}
      <Row wrap gap="xs" style={styles.summary}>
        <TimeLabel
          withDay
          variant="label"
          color="strong"
          {...{ startAt, endAt }}
          shopOffsetMin={time.shopOffsetAt(startAt)}
        />

        <Text variant="strong">{price}</Text>
      </Row>
    </>
  );
}

/** The pinned foot of a barber's booking or move: the chosen time, what is amiss with it, and the button. */
export function BookBar(props: Props): ReactElement {
  const { time, write, label, onPress } = props;
  // A refusal was about the last time, so it goes once another is chosen.
  const forgetRefusal = useEffectEvent(write.clearProblem);
  useEffect(() => {
    if (time.startAt) forgetRefusal();
  }, [time.startAt]);
  return (
    <>
      {time.startAt && <ChosenTime {...props} startAt={time.startAt} />}
      {time.problem && !time.typed && (
        <Callout tone="danger" message={time.problem} />
      )}
      <WriteButton {...{ write, label, onPress }} />
    </>
  );
}
