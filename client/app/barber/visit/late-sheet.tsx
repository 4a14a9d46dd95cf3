import { lasting } from '@barbershop/core/spans';
import { t } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import type { VisitSheetProps } from '@/app/common/appointment/cancel-sheet';
import { Callout } from '@/components/ui/callout';
import { RowCard } from '@/components/ui/card';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { QueryState } from '@/components/ui/query-state';
import { InfoRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { formatDuration, formatTimeOfDay } from '@/services/format';
import { toast } from '@/services/toast';
import { noteForGuests } from '@/hooks/untold-guests';

const USUAL_MINUTES = [5, 10, 15, 30];

export function LateSheet({
  appointment,
  onClose,
}: VisitSheetProps): ReactElement {
  const [minutes, setMinutes] = useState(10);
  const overrun = { appointmentId: appointment.id, minutes };
  const preview = useCall(
    'overrunAppointment',
    { ...overrun, dryRun: true },
    { background: true, staleTime: 0 },
  );
  const save = useCallMutation('overrunAppointment', {
    inline: true,
    onDone: ({ items }) => {
      onClose();
      noteForGuests('moved', items);
      toast.success(t`Running ${formatDuration(minutes)} late`);
    },
  });

  return (
    <Sheet
      title={t`Running late`}
      onClose={onClose}
      footer={
        <>
          <ChoiceChips
            hideLabel
            label={t`How late`}
            options={USUAL_MINUTES}
            value={minutes}
            nameOf={formatDuration}
            onChange={setMinutes}
          />
          <WriteButton
            write={save}
            label={preview.data?.items.length ? t`Push and tell them` : t`Save`}
            disabled={!preview.data}
            onPress={() => save.run(overrun)}
          />
        </>
      }
    >
      <Text>{t`This visit will end at ${formatTimeOfDay(lasting(Date.parse(appointment.endAt), minutes).end)}.`}</Text>
      <QueryState query={preview}>
        {({ items }) =>
          items.length === 0 ? (
            <Callout tone="success" message={t`Nobody has to move.`} />
          ) : (
            <RowCard>
              {items.map((visit) => (
                <InfoRow
                  key={visit.id}
                  icon={Clock}
                  label={visit.customerName}
                >{`${formatTimeOfDay(visit.previousStartAt)} → ${formatTimeOfDay(visit.startAt)}`}</InfoRow>
              ))}
            </RowCard>
          )
        }
      </QueryState>
    </Sheet>
  );
}
