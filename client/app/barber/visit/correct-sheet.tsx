import { corrections, type Status, statusWord } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import type { VisitSheetProps } from '@/app/common/appointment/cancel-sheet';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useNow } from '@/hooks/clock';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { toast } from '@/services/toast';
import { noteForGuests } from '@/hooks/untold-guests';
import { usePayment } from './payment';

type Right = ReturnType<typeof corrections>[number];

const LIKELIEST: Partial<Record<Status, Right>> = {
  completed: 'no_show',
  no_show: 'completed',
};

export function CorrectSheet({
  appointment,
  onClose,
  onReplaced,
}: VisitSheetProps & {
  onReplaced: (appointmentId: string) => void;
}): ReactElement {
  const [status, setStatus] = useState(
    LIKELIEST[appointment.status] ?? 'confirmed',
  );
  const payment = usePayment(appointment);
  const options = corrections(appointment, useNow());
  const correct = useCallMutation('correctAppointment', {
    inline: true,
    onDone: (right) => {
      onClose();
      onReplaced(right.id);
      if (right.status === 'confirmed') noteForGuests('confirmed', [right]);
      toast.success(t`Corrected`);
    },
  });
  const send = (paid?: object): unknown =>
    correct.run({ appointmentId: appointment.id, status, ...paid });

  return (
    <Sheet
      title={t`Correct this appointment`}
      onClose={onClose}
      footer={
        <WriteButton
          write={correct}
          label={t`Save correction`}
          onPress={() =>
            status === 'completed' ? payment.submit(send) : send()
          }
        />
      }
    >
      <ChoiceChips
        label={t`What it should be`}
        options={options}
        value={status}
        nameOf={(right) =>
          right === 'confirmed' ? t`Still booked` : statusWord(right)
        }
        onChange={setStatus}
      />
      {status === 'completed' && payment.fields}
      <Text variant="small">{t`A new record replaces this one. Points and takings follow it.`}</Text>
    </Sheet>
  );
}
