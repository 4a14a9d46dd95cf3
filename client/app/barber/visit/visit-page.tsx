import { DAY_MS } from '@barbershop/core/calendar-date';
import type { Appointment } from '@barbershop/core/contract/appointments';
import { corrections, isLive, type Status } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { UntoldGuests } from '@/app/barber/agenda/untold-guests';
import { useStyles } from '@/app/common/appointment/appointment-styles';
import { CancelSheet } from '@/app/common/appointment/cancel-sheet';
import { CustomerParty } from '@/app/common/appointment/party-card';
import { VisitPoints } from '@/app/common/appointment/points-card';
import {
  announceStatus,
  visitInWords,
} from '@/app/common/appointment/status-change';
import { TermsCard } from '@/app/common/appointment/terms-card';
import { WhenCard } from '@/app/common/appointment/when-card';
import {
  type Found,
  moveInWords,
  useStartWhenOpened,
  WithAppointment,
} from '@/app/common/appointment/with-appointment';
import { RedeemButton, rewardOf } from '@/components/points/redeem-button';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { confirm } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { StaleNote } from '@/components/ui/query-state';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/clock';
import type { RouteProps } from '@/hooks/navigation';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { BookAgainInWeeks } from './book-again';
import { BriefCard } from './brief-card';
import { CorrectSheet } from './correct-sheet';
import { EditSheet } from './edit-sheet';
import { LateSheet } from './late-sheet';
import { LiveActions } from './live-actions';
import { AmountSheet, CompleteSheet } from './payment';
import { RepeatSheet } from './repeat-sheet';

const SHEETS = {
  edit: EditSheet,
  late: LateSheet,
  repeat: RepeatSheet,
  correct: CorrectSheet,
  amount: AmountSheet,
  completed: CompleteSheet,
  cancelled: CancelSheet,
};
type Task = keyof typeof SHEETS;

function tasksFor(
  visit: Appointment,
  now: Date,
): { task: Task; label: string }[] {
  const live = isLive(visit.status);
  const stands = visit.correctedById === null;
  const paid = visit.status === 'completed' && stands;
  return (
    [
      { task: 'edit', label: t`Edit`, offered: live },
      {
        task: 'late',
        label: t`Running late`,
        offered:
          live &&
          Math.abs(Date.parse(visit.startAt) - now.getTime()) < DAY_MS / 2,
      },
      {
        task: 'correct',
        label: t`Correct`,
        offered: corrections(visit, now).length > 0,
      },
      { task: 'amount', label: t`Change amount`, offered: paid },
      {
        task: 'repeat',
        label: t`Repeat`,
        offered: (live || paid) && !visit.customerGone,
      },
    ] as const
  ).filter(({ offered }) => offered);
}

interface Placed {
  /** Shows another appointment in this one's place. */
  onReplaced: (appointmentId: string) => void;
  /** Given where the page is a panel beside the agenda. */
  onClose?: () => void;
}

function Details({
  appointment,
  query,
  onReplaced,
  onClose,
}: Found & Placed): ReactElement {
  const styles = useStyles();
  const now = useNow();
  const {
    id: appointmentId,
    status,
    startAt,
    customerName,
    correctedById,
  } = appointment;
  const openedAt = useStartWhenOpened(appointment);
  const [task, setTask] = useState<Task | null>(null);
  const [wanted, setWanted] = useState<Status>();
  const [refusedFor, setRefusedFor] = useState<string>();
  const write = useCallMutation('setAppointmentStatus', {
    inline: true,
    onDone: announceStatus,
    onRefused: ({ code }) => {
      const unseenMove = code === 'appointment_moved' && wanted === 'confirmed';
      if (unseenMove) setRefusedFor(openedAt);
      return unseenMove;
    },
  });
  const toAnswer = status === 'requested';
  const refused = toAnswer && refusedFor === openedAt;

  function send(next: Status, expectedStartAt: string): void {
    setWanted(next);
    void write.run({ appointmentId, status: next, expectedStartAt });
  }

  async function ask(next: Status): Promise<void> {
    if (next === 'completed' || next === 'cancelled') return setTask(next);
    // Confirm answers the time that was read, so a move since then is refused once.
    if (next === 'confirmed') return send(next, refused ? startAt : openedAt);
    const sure = await confirm({
      title: t`Mark ${customerName} as a no-show?`,
      message: t`${visitInWords(appointment)} No points are awarded.`,
      confirmLabel: t`Mark as no-show`,
      destructive: true,
    });
    if (sure) send(next, startAt);
  }

  const TaskSheet = task && SHEETS[task];
  return (
    <Page
      title={t`Appointment`}
      onRefresh={query.refetch}
      action={
        onClose && <IconButton icon={X} label={t`Close`} onPress={onClose} />
      }
      footer={
        isLive(status) ? (
          <LiveActions
            {...{ appointment, now, write, wanted }}
            onStatus={ask}
          />
        ) : (
          !appointment.customerGone && (
            <BookAgainInWeeks {...{ appointment, now }} />
          )
        )
      }
    >
      <StaleNote query={query} />
      {correctedById && (
        <Callout
          tone="warning"
          message={t`This record was corrected, and no longer counts.`}
          action={{
            label: t`Open the right one`,
            onPress: () => onReplaced(correctedById),
          }}
        />
      )}
      {isLive(status) && startAt !== openedAt && (
        <Callout
          tone={refused ? 'danger' : 'warning'}
          title={
            refused
              ? t`Not confirmed: the time has changed`
              : t`The time has changed`
          }
          message={moveInWords(openedAt, startAt)}
          action={
            toAnswer && !refused
              ? {
                  label: t`Accept the new time`,
                  disabled: write.busy || Boolean(write.blocked),
                  onPress: () => send('confirmed', startAt),
                }
              : undefined
          }
        />
      )}
      {!isLive(status) && !write.canRetry && write.problem && (
        <Callout tone="danger" message={write.problem} />
      )}
      <WhenCard {...{ appointment, now }} viewer="barber" />
      <Row wrap gap="sm">
        {tasksFor(appointment, now).map((each) => (
          <Button
            key={each.task}
            compact
            variant="outline"
            label={each.label}
            disabled={Boolean(write.blocked)}
            style={styles.share}
            onPress={() => setTask(each.task)}
          />
        ))}
      </Row>
      {!onClose && <UntoldGuests appointmentId={appointmentId} />}
      <CustomerParty appointment={appointment} />
      <BriefCard appointment={appointment} />
      <VisitPoints appointment={appointment}>
        {isLive(status) ? (
          <Text variant="small" style={styles.reward}>
            {appointment.wantsReward
              ? t`They ask to use it on this visit.`
              : t`You can give it when you complete this visit.`}
          </Text>
        ) : (
          <RedeemButton
            compact
            style={styles.reward}
            {...rewardOf(appointment)}
          />
        )}
      </VisitPoints>
      <TermsCard appointment={appointment} viewer="barber" />
      {TaskSheet && (
        <TaskSheet
          {...{ appointment, onReplaced }}
          onClose={() => setTask(null)}
        />
      )}
    </Page>
  );
}

export function Visit({
  appointmentId,
  ...placed
}: Placed & { appointmentId: string }): ReactElement {
  return (
    <WithAppointment appointmentId={appointmentId}>
      {(found) => <Details {...found} {...placed} />}
    </WithAppointment>
  );
}

export function VisitPage({
  route,
  navigation,
}: RouteProps<'Appointment'>): ReactElement {
  return (
    <Visit
      appointmentId={route.params.appointmentId}
      onReplaced={(appointmentId) => navigation.setParams({ appointmentId })}
    />
  );
}
