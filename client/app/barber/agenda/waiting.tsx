import type { Appointment } from '@barbershop/core/contract/appointments';
import type { List } from '@barbershop/core/contract/call';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { verbFor } from '@/app/barber/visit/live-actions';
import { CompleteSheet } from '@/app/barber/visit/payment';
import { announceStatus } from '@/app/common/appointment/status-change';
import { EmailConfirmation } from '@/components/notices/email-confirmation';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { TapShield } from '@/components/ui/overlay';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useWaiting } from '@/hooks/agenda';
import { useToday } from '@/hooks/clock';
import { useOffline } from '@/hooks/connection';
import { offlineReason, useCallMutation } from '@/hooks/use-call-mutation';
import {
  dateOf,
  formatRelativeDate,
  formatShopTime,
  formatTimeOfDay,
} from '@/services/format';
import { dotted } from '@/services/format/counts';
import { trackRecord } from '../../common/appointment/party-card';
import { useStyles } from './agenda-styles';
import { useAgendaTaps } from './agenda-taps';
import { CloseDaySheet } from './close-day-sheet';
import type { DayPlan } from './day-plan';
import { DeclineSheet } from './decline-sheet';
import { Fold } from './fold';
import { UntoldGuests } from './untold-guests';

function WaitingRow({
  appointment,
  next,
}: {
  appointment: Appointment;
  next: 'confirmed' | 'completed';
}): ReactElement {
  const styles = useStyles();
  const { openVisit } = useAgendaTaps();
  const today = useToday();
  const [completing, setCompleting] = useState(false);
  const write = useCallMutation('setAppointmentStatus', {
    onDone: announceStatus,
  });
  const { id: appointmentId, customerName, serviceName, startAt } = appointment;
  const when = `${formatRelativeDate(dateOf(startAt), today)}, ${formatTimeOfDay(startAt)}`;
  const about = dotted(
    formatShopTime(startAt, appointment.shopOffsetMin),
    serviceName,
    appointment.shopHasTeam && appointment.staffName,
    next === 'confirmed' && trackRecord(appointment),
  );

  return (
    <Row gap="sm" style={styles.waitingRow}>
      <Touchable
        aria-label={t`Open ${customerName}, ${when}, ${about}`}
        onPress={() => openVisit(appointmentId)}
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
        label={verbFor(next)}
        spokenLabel={`${verbFor(next)} ${customerName}, ${when}`}
        busy={write.busy}
        disabled={Boolean(write.blocked)}
        onPress={() =>
          next === 'completed'
            ? setCompleting(true)
            : write.run({
                appointmentId,
                status: next,
                expectedStartAt: startAt,
              })
        }
      />
      {completing && (
        <CompleteSheet
          appointment={appointment}
          onClose={() => setCompleting(false)}
        />
      )}
    </Row>
  );
}

/** Requests and unclosed visits of any date. Only the next request is unfolded, so the day stays in sight. */
function Waiting({ staffId }: Pick<DayPlan, 'staffId'>): ReactElement | null {
  const styles = useStyles();
  const offline = useOffline();
  const [task, setTask] = useState<'decline' | 'close' | null>(null);
  const theirs = (list?: List<Appointment>): Appointment[] =>
    list?.items.filter(
      (visit) => visit.staffId === (staffId ?? visit.staffId),
    ) ?? [];
  const requests = theirs(useWaiting('needs_answer').data);
  const unclosed = theirs(useWaiting('needs_closing').data);
  if (requests.length + unclosed.length === 0 && !task) return null;

  const [nextRequest, ...laterRequests] = requests.map((visit) => (
    <WaitingRow key={visit.id} appointment={visit} next="confirmed" />
  ));
  const forAll = { compact: true, disabled: offline, style: styles.waitingAll };
  const declining =
    laterRequests.length > 0
      ? [
          <Button
            key="all"
            {...forAll}
            variant="outline"
            label={t`Decline several`}
            onPress={() => setTask('decline')}
          />,
        ]
      : [];

  return (
    <Column gap="sm">
      {nextRequest && (
        <Card style={[styles.waiting, styles.asking]}>
          <Fold
            tone="warning"
            label={t`Needs answer (${requests.length})`}
            lead={nextRequest}
          >
            {[...declining, ...laterRequests]}
          </Fold>
          <TapShield key={requests.length} />
        </Card>
      )}
      {unclosed.length > 0 && (
        <Card style={styles.waiting}>
          <Fold
            label={t`Needs closing (${unclosed.length})`}
            lead={
              unclosed.length > 1 && (
                <Button
                  {...forAll}
                  variant="secondary"
                  label={t`Close the day`}
                  onPress={() => setTask('close')}
                />
              )
            }
          >
            {unclosed.map((visit) => (
              <WaitingRow key={visit.id} appointment={visit} next="completed" />
            ))}
          </Fold>
        </Card>
      )}
      {offline && (
        <Text variant="small" centered>
          {offlineReason()}
        </Text>
      )}
      {task === 'decline' && (
        <DeclineSheet visits={requests} onClose={() => setTask(null)} />
      )}
      {task === 'close' && (
        <CloseDaySheet visits={unclosed} onClose={() => setTask(null)} />
      )}
    </Column>
  );
}

/** What asks for the barber's attention, above the day. */
export function AgendaLead({
  staffId,
}: Pick<DayPlan, 'staffId'>): ReactElement {
  return (
    <>
      <Waiting staffId={staffId} />
      <UntoldGuests />
      <EmailConfirmation />
    </>
  );
}
