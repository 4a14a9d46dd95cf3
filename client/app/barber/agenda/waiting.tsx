import type { Appointment } from '@barbershop/core/contract/appointments';
import type { List } from '@barbershop/core/contract/call';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useWaiting } from '@/hooks/agenda';
import { useToday } from '@/hooks/clock';
import { useOffline } from '@/hooks/connection';
import { useAppNavigation } from '@/hooks/navigation';
import { OFFLINE_REASON } from '@/hooks/use-write';
import {
  dateOf,
  formatRelativeDate,
  formatShopTime,
  formatTimeOfDay,
} from '@/services/format';
import { trackRecord } from '../../common/appointment/party-card';
import { useStatusChange } from '../../common/appointment/status-change';
import { useStyles } from './agenda-styles';
import { Fold } from './fold';

function WaitingRow({
  appointment,
  next,
}: {
  appointment: Appointment;
  next: 'confirmed' | 'completed';
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const write = useStatusChange('barber');
  const { id: appointmentId, customerName, serviceName, startAt } = appointment;
  const verb = next === 'confirmed' ? 'Confirm' : 'Complete';
  const when = `${formatRelativeDate(dateOf(startAt), today)}, ${formatTimeOfDay(startAt)}`;
  const about = [
    formatShopTime(startAt, appointment.shopOffsetMin),
    serviceName,
    next === 'confirmed' && trackRecord(appointment),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <Row gap="sm" style={styles.waitingRow}>
      <Touchable
        aria-label={`Open ${customerName}, ${when}, ${about}`}
        onPress={() => navigation.navigate('Appointment', { appointmentId })}
        style={styles.waitingWho}
      >
        <Text variant="strong" numberOfLines={1}>
          {customerName}
        </Text>
        <Text variant="small" color="body">
          {when}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {about}
        </Text>
      </Touchable>
      <Button
        compact
        variant={next === 'confirmed' ? 'primary' : 'secondary'}
        label={verb}
        spokenLabel={`${verb} ${customerName}, ${when}`}
        busy={write.busy}
        disabled={Boolean(write.blocked)}
        onPress={() => write.change(appointment, next)}
      />
    </Row>
  );
}

/** Requests and unclosed visits of any date. Only the next request is unfolded, so the day stays in sight. */
export function Waiting({
  requests,
}: {
  requests: List<Appointment> | undefined;
}): ReactElement | null {
  const styles = useStyles();
  const offline = useOffline();
  const unclosed = useWaiting('needs_closing').data;
  const [nextRequest, ...laterRequests] = (requests?.items ?? []).map(
    (appointment) => (
      <WaitingRow
        key={appointment.id}
        appointment={appointment}
        next="confirmed"
      />
    ),
  );
  const toClose = (unclosed?.items ?? []).map((appointment) => (
    <WaitingRow
      key={appointment.id}
      appointment={appointment}
      next="completed"
    />
  ));
  if (!nextRequest && toClose.length === 0) return null;

  const countOf = (list: typeof requests): string =>
    `${list?.items.length}${list?.next ? '+' : ''}`;
  return (
    <Column gap="sm">
      {nextRequest && (
        <Card style={[styles.waiting, styles.asking]}>
          <Fold
            tone="warning"
            label={`Needs answer (${countOf(requests)})`}
            lead={nextRequest}
          >
            {laterRequests}
          </Fold>
        </Card>
      )}
      {toClose.length > 0 && (
        <Card style={styles.waiting}>
          <Fold label={`Needs closing (${countOf(unclosed)})`}>{toClose}</Fold>
        </Card>
      )}
      {offline && (
        <Text variant="small" centered>
          {OFFLINE_REASON}
        </Text>
      )}
    </Column>
  );
}
