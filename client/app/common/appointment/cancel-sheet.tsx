import {
  type Appointment,
  cancelReason,
} from '@barbershop/core/contract/appointments';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { FormField } from '@/components/ui/form-field';
import { ToggleRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useProfile } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { announceStatus, visitInWords } from './status-change';

const reasonForm = z.object({ reason: cancelReason });

export interface VisitSheetProps {
  appointment: Appointment;
  onClose: () => void;
}

export function CancelSheet({
  appointment,
  onClose,
}: VisitSheetProps): ReactElement {
  const isBarber = useProfile().role === 'barber';
  const { id: appointmentId, customerName, shopName, startAt } = appointment;
  const [following, setFollowing] = useState(false);
  // A move since this opened is refused once. After that, the time on screen is meant.
  const [openedAt, setOpenedAt] = useState<string | null>(startAt);
  const form = useCheckedForm(reasonForm, { reason: '' });
  const cancel = useCallMutation('setAppointmentStatus', {
    form,
    onDone: (cancelled) => {
      onClose();
      announceStatus(cancelled);
    },
    onRefused: ({ code }) => {
      if (code === 'appointment_moved') setOpenedAt(null);
      return code === 'appointment_moved';
    },
  });
  const submit = form.handleSubmit(({ reason }) =>
    cancel.run({
      appointmentId,
      status: 'cancelled',
      expectedStartAt: openedAt ?? startAt,
      reason,
      following,
    }),
  );

  return (
    <Sheet
      title={
        isBarber
          ? t`Cancel ${customerName}’s appointment?`
          : t`Cancel your appointment at ${shopName}?`
      }
      onClose={onClose}
      footer={
        <>
          <WriteButton
            write={cancel}
            variant="destructive"
            label={t`Cancel appointment`}
            onPress={submit}
          />
          <Button
            compact
            variant="outline"
            label={t`Keep appointment`}
            onPress={onClose}
          />
        </>
      }
    >
      {openedAt === null && (
        <Callout
          tone="danger"
          message={t`Not cancelled: the time has changed`}
        />
      )}
      <Text>{visitInWords(appointment)}</Text>
      <FormField
        control={form.control}
        name="reason"
        label={t`Reason (optional)`}
        hint={isBarber ? t`The customer sees it too.` : undefined}
      />
      {appointment.seriesId && (
        <ToggleRow
          label={t`Also the visits that follow`}
          value={following}
          onChange={setFollowing}
        />
      )}
    </Sheet>
  );
}
