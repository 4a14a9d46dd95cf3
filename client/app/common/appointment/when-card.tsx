import type { Appointment } from '@barbershop/core/contract/appointments';
import { cutoffOf, isPastCutoff, type Role } from '@barbershop/core/status';
import type { ReactElement } from 'react';
import { StatusBadge } from '@/components/badge';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TimeLabel } from '@/components/time-label';
import {
  dateOf,
  formatDayAndTime,
  formatRelativeDate,
} from '@/services/format';
import { useStyles } from './appointment-styles';

interface Props {
  appointment: Appointment;
  role: Role;
  now: Date;
}

/** What the status means for the one who is looking. */
function explain({ appointment, role, now }: Props): string | null {
  const { status, cancelledBy } = appointment;
  if (status === 'cancelled') {
    if (cancelledBy === role) return 'Cancelled by you.';
    return `Cancelled by the ${role === 'barber' ? 'customer' : 'shop'}.`;
  }
  if (role === 'barber')
    return status === 'requested' ? 'Waiting for your answer.' : null;
  const free = isPastCutoff(appointment, now)
    ? ''
    : `You can move or cancel until ${formatDayAndTime(cutoffOf(appointment))}.`;
  if (status === 'requested')
    return `Waiting for the barber to confirm. ${free}`.trim();
  return status === 'confirmed' ? free : null;
}

export function WhenCard(props: Props): ReactElement {
  const styles = useStyles();
  const { startAt, endAt, shopOffsetMin, status } = props.appointment;
  const explanation = explain(props);
  return (
    <Card>
      <Column gap="xs">
        <Row wrap gap="xs" style={styles.statusLine}>
          <Text variant="strong" color="body">
            {formatRelativeDate(dateOf(startAt), dateOf(props.now))}
          </Text>
          <StatusBadge status={status} />
        </Row>
        <TimeLabel variant="title" {...{ startAt, endAt, shopOffsetMin }} />
        {Boolean(explanation) && <Text variant="small">{explanation}</Text>}
      </Column>
    </Card>
  );
}
