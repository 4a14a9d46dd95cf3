import { MINUTE_MS } from '@barbershop/core/calendar-date';
import { LIMITS } from '@barbershop/core/limits';
import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { TimeLabel } from '@/components/appointments/time-label';
import { Callout } from '@/components/ui/callout';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import type { BarberTime } from '@/hooks/barber-time';
import { useCall } from '@/hooks/use-call';
import type { WriteState } from '@/hooks/use-call-mutation';
import { formatDuration } from '@/services/format';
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
  /** Takes the length that fits before the next visit. */
  onShorten?: (durationMin: number) => void;
}

function ChosenTime({
  fit,
  time,
  durationMin,
  price,
  write,
  startAt,
  onShorten,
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
  const fitsMin = warnings?.fitsMin ?? null;
  const clash = fitsMin !== null;
  const shorten =
    onShorten && clash && fitsMin >= LIMITS.durationMin.min
      ? {
          label: t`Shorten to ${formatDuration(fitsMin)}`,
          onPress: () => onShorten(fitsMin),
        }
      : undefined;
  // Once sent, the time may be held by this very booking.
  const sent = write.busy || write.canRetry;
  return (
    <>
      {clash && !sent && (
        <Callout
          tone="warning"
          message={t`Another visit is in the way.`}
          action={shorten}
        />
      )}
      {!clash && warnings?.items.includes('outside_hours') && (
        <Callout
          tone="warning"
          message={t`This is outside your opening hours. You can still book it.`}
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
