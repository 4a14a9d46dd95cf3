import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Role, Status } from '@barbershop/core/status';
import { useState } from 'react';
import { confirm, type Question } from '@/components/confirm-dialog';
import { formatPoints } from '@/components/points/points-words';
import {
  useWrite,
  type WriteOptions,
  type WriteState,
} from '@/hooks/use-write';
import { formatDayAndTime } from '@/services/format';
import { toast } from '@/services/toast';

export interface StatusChange extends WriteState {
  /** The status last asked for, whose button shows the spinner or Retry. */
  wanted: Status | null;
  /** Asks first where the status is final. Refused if the appointment no longer starts at its `startAt`. */
  change: (appointment: Appointment, status: Status) => Promise<void>;
}

function questionBefore(
  status: Status,
  { customerName, shopName, serviceName, startAt, points }: Appointment,
  role: Role,
): Question | null {
  const what = `${serviceName}, ${formatDayAndTime(startAt)}.`;
  const final = 'This cannot be undone.';
  switch (status) {
    case 'completed':
      return {
        title: `Complete ${customerName}’s visit?`,
        message: `${what} ${points > 0 ? `Awards ${formatPoints(points)}. ` : ''}${final}`,
        confirmLabel: 'Complete visit',
      };
    case 'no_show':
      return {
        title: `Mark ${customerName} as a no-show?`,
        message: `${what} No points are awarded. ${final}`,
        confirmLabel: 'Mark as no-show',
        destructive: true,
      };
    case 'cancelled':
      return {
        title:
          role === 'barber'
            ? `Cancel ${customerName}’s appointment?`
            : `Cancel your appointment at ${shopName}?`,
        message: `${what} ${final}`,
        confirmLabel: 'Cancel appointment',
        cancelLabel: 'Keep appointment',
        destructive: true,
      };
    default:
      return null;
  }
}

function announce({
  status,
  customerName,
  points,
  balance,
}: Appointment): void {
  if (status === 'confirmed') toast.success(`Confirmed ${customerName}`);
  else if (status === 'cancelled') toast.success('Appointment cancelled');
  else if (status === 'no_show') toast.success('Marked as a no-show');
  else
    toast.success('Visit completed', {
      body:
        points > 0
          ? `${customerName} earned ${formatPoints(points)} and now has ${balance.toLocaleString()}`
          : undefined,
    });
}

export function useStatusChange(
  role: Role,
  options?: Pick<
    WriteOptions<'setAppointmentStatus', never>,
    'inline' | 'onRefused'
  >,
): StatusChange {
  const [wanted, setWanted] = useState<Status | null>(null);
  const write = useWrite('setAppointmentStatus', {
    ...options,
    onDone: announce,
  });

  async function change(
    appointment: Appointment,
    status: Status,
  ): Promise<void> {
    const question = questionBefore(status, appointment, role);
    if (question && !(await confirm(question))) return;
    setWanted(status);
    await write.run({
      appointmentId: appointment.id,
      status,
      expectedStartAt: appointment.startAt,
    });
  }

  return { ...write, wanted, change };
}
