import type { Appointment } from '@barbershop/core/contract/appointments';
import {
  cutoffOf,
  isPastCutoff,
  type Role,
  shownStatus,
} from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { TimeLabel } from '@/components/appointments/time-label';
import { StatusBadge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import {
  dateOf,
  formatDayAndTime,
  formatRelativeDate,
} from '@/services/format';
import { useStyles } from './appointment-styles';

interface Props {
  appointment: Appointment;
  viewer: Role;
  now: Date;
}

/** What the status means for the one who is looking. */
function explain({ appointment, viewer, now }: Props): string | null {
  const { status, cancelledBy } = appointment;
  if (shownStatus(appointment, now) === 'unanswered')
    return t`Its time passed with no answer.`;
  if (status === 'cancelled') {
    if (cancelledBy === viewer) return t`Cancelled by you.`;
    return viewer === 'barber'
      ? t`Cancelled by the customer.`
      : t`Cancelled by the shop.`;
  }
  if (viewer === 'barber')
    return status === 'requested' ? t`Waiting for your answer.` : null;
  const free = isPastCutoff(appointment, now)
    ? ''
    : t`You can move or cancel until ${formatDayAndTime(cutoffOf(appointment))}.`;
  if (status === 'requested')
    return t`Waiting for the barber to confirm. ${free}`.trim();
  return status === 'confirmed' ? free : null;
}

export function WhenCard(props: Props): ReactElement {
  const styles = useStyles();
  const { startAt, endAt, shopOffsetMin, cancelReason } = props.appointment;
  const explanation = explain(props);
  return (
    <Card>
      <Column gap="xs">
        <Row wrap gap="xs" style={styles.statusLine}>
          <Text variant="strong" color="body">
            {formatRelativeDate(dateOf(startAt), dateOf(props.now))}
          </Text>
          <StatusBadge visit={props.appointment} />
        </Row>
        <TimeLabel variant="title" {...{ startAt, endAt, shopOffsetMin }} />
        {Boolean(explanation) && <Text variant="small">{explanation}</Text>}
        {cancelReason && (
          <Text variant="small" color="body">
            “{cancelReason}”
          </Text>
        )}
      </Column>
    </Card>
  );
}
