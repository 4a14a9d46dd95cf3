import type { Appointment } from '@barbershop/core/contract/appointments';
import { BOOK_LIMITS } from '@barbershop/core/contract/book';
import { rewardsReady, rewardWorth } from '@barbershop/core/points';
import { type FINAL_STATUSES, statusWord } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { formatDayAndTime, formatMoney } from '@/services/format';
import { counted, dotted } from '@/services/format/counts';
import { toast } from '@/services/toast';

type Outcome = (typeof FINAL_STATUSES)[number];

export interface VisitsSheetProps {
  visits: Appointment[];
  onClose: () => void;
}

/** Those who asked for their reward get it, for as long as their points last. */
function rewardedAmong(visits: Appointment[]): Appointment[] {
  const asking = visits.filter(({ wantsReward }) => wantsReward);
  return asking.filter(
    (visit, index) =>
      asking
        .slice(0, index)
        .filter(({ customerId }) => customerId === visit.customerId).length <
      rewardsReady(visit.balance, visit.pointsRewardThreshold),
  );
}

export function CloseDaySheet({
  visits: unclosed,
  onClose,
}: VisitsSheetProps): ReactElement {
  const { id: shopId, currency } = useOwnShop();
  // One that ends while this is open has not been reviewed.
  const [reviewedIds] = useState(
    unclosed.slice(0, BOOK_LIMITS.atOnce).map(({ id }) => id),
  );
  const visits = unclosed.filter(({ id }) => reviewedIds.includes(id));
  const [marked, setMarked] = useState<Record<string, Outcome>>({});
  const outcomeOf = ({ id }: Appointment): Outcome => marked[id] ?? 'completed';
  const completing = visits.filter((visit) => outcomeOf(visit) === 'completed');
  const rewarded = rewardedAmong(completing);
  const dueFor = (visit: Appointment): number =>
    visit.priceCents - (rewarded.includes(visit) ? rewardWorth(visit) : 0);
  const total = formatMoney(
    completing.reduce((sum, visit) => sum + dueFor(visit), 0),
    currency,
  );
  const close = useCallMutation('closeDay', {
    inline: true,
    onDone: () => {
      onClose();
      toast.success(t`Day closed`);
    },
  });

  const send = (): unknown =>
    close.run({
      shopId,
      visits: visits.map((visit) => ({
        appointmentId: visit.id,
        status: outcomeOf(visit),
        expectedStartAt: visit.startAt,
        ...(rewarded.includes(visit) && {
          useReward: true,
          expectedThreshold: visit.pointsRewardThreshold,
        }),
      })),
    });

  return (
    <Sheet
      title={t`Close the day`}
      onClose={onClose}
      footer={
        <WriteButton
          write={close}
          label={
            completing.length > 0
              ? t`Complete ${counted.visits(completing.length)} · ${total}`
              : t`Save`
          }
          disabled={visits.length === 0}
          onPress={send}
        />
      }
    >
      {visits.map((visit) => (
        <Column key={visit.id} gap="xs">
          <Text variant="strong">{visit.customerName}</Text>
          <Text variant="small">
            {dotted(
              formatDayAndTime(visit.startAt),
              visit.serviceName,
              formatMoney(dueFor(visit), currency),
              rewarded.includes(visit) && t`With their reward`,
            )}
          </Text>
          <ChoiceChips
            hideLabel
            label={visit.customerName}
            options={['completed', 'no_show', 'cancelled'] as const}
            value={outcomeOf(visit)}
            nameOf={statusWord}
            onChange={(outcome) =>
              setMarked({ ...marked, [visit.id]: outcome })
            }
          />
        </Column>
      ))}
    </Sheet>
  );
}
