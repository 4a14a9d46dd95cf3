import type { OutputOf } from '@barbershop/core/contract';
import type { Customer } from '@barbershop/core/contract/customers';
import { keptProgress } from '@barbershop/core/points';
import { t } from '@lingui/core/macro';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactElement, useState } from 'react';
import { formatPoints } from '@/components/points/points-words';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Card } from '@/components/ui/card';
import { Avatar } from '@/components/ui/photo';
import { QueryState } from '@/components/ui/query-state';
import { ToggleRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { usePagedCall } from '@/hooks/use-call';
import type { WriteState } from '@/hooks/use-call-mutation';
import { formatNumber } from '@/services/format';
import { counted } from '@/services/format/counts';
import { useTheme } from '@/theme';

function Choice({
  title,
  hint,
  selected,
  onPress,
}: {
  title: string;
  hint: string;
  selected: boolean;
  onPress: () => void;
}): ReactElement {
  const { colors } = useTheme();
  const Mark = selected ? CircleCheck : Circle;
  return (
    <Card label={`${title}. ${hint}`} selected={selected} onPress={onPress}>
      <Row>
        <Mark size={22} color={selected ? colors.accent : colors.muted} />
        <Column grow>
          <Text variant="strong">{title}</Text>
          <Text variant="small">{hint}</Text>
        </Column>
      </Row>
    </Card>
  );
}

function Affected({
  customer,
  outcome,
}: {
  customer: Customer;
  outcome: string;
}): ReactElement {
  return (
    <Row>
      <Avatar size={36} name={customer.fullName} photoUrl={customer.photoUrl} />
      <Column grow>
        <Text variant="label" color="strong">
          {customer.fullName}
        </Text>
        <Text variant="small">{outcome}</Text>
      </Column>
    </Row>
  );
}

interface Props {
  lastChange: OutputOf<'readPointsOverview'>['lastChange'];
  /** The new threshold, not saved yet. */
  threshold: number;
  write: WriteState;
  onSave: (choices: { keepProgress: boolean; undoLast: boolean }) => unknown;
  onClose: () => void;
}

export function ThresholdReview({
  threshold,
  lastChange,
  write,
  onSave,
  onClose,
}: Props): ReactElement {
  const { id: shopId, pointsRewardThreshold: current } = useOwnShop();
  const [wantsKept, setKeep] = useState(true);
  const [wantsUndo, setUndo] = useState<boolean>();
  const undoLast =
    lastChange !== null &&
    (wantsUndo ?? threshold > current !== lastChange.to > lastChange.from);
  const raises = threshold > (undoLast ? lastChange.from : current);
  const keep = raises && wantsKept;
  const preview = usePagedCall(
    'previewThreshold',
    { shopId, threshold, undoLast: undoLast ? 'true' : 'false' },
    { background: true, staleTime: 0 },
  );

  function outcomeOf({ balance }: Customer): string {
    if (undoLast) return t`Has ${formatPoints(balance)} now`;
    const after = keep ? keptProgress(balance, current, threshold) : balance;
    return t`${formatNumber(balance)} of ${formatNumber(current)} becomes ${formatNumber(after)} of ${formatNumber(threshold)}`;
  }

  return (
    <Sheet
      title={t`Change to ${formatPoints(threshold)}?`}
      onClose={onClose}
      footer={
        <WriteButton
          write={write}
          label={
            !raises
              ? t`Save the change`
              : keep
                ? t`Raise and keep progress`
                : t`Raise without adjusting`
          }
          disabled={!preview.data}
          onPress={() => onSave({ keepProgress: keep, undoLast })}
        />
      }
    >
      {lastChange && (
        <ToggleRow
          icon={Undo2}
          label={t`First undo the change from ${lastChange.from} to ${lastChange.to}`}
          hint={t`Takes back any points that it added.`}
          value={undoLast}
          onChange={setUndo}
        />
      )}
      <QueryState query={preview}>
        {(review) => (
          <>
            <Callout
              tone={
                review[keep ? 'rewardsKeepingProgress' : 'rewardsAfter'] ===
                review.rewardsBefore
                  ? 'accent'
                  : 'warning'
              }
              title={t`Rewards ready: ${review.rewardsBefore} now, ${keep ? review.rewardsKeepingProgress : review.rewardsAfter} after`}
              message={
                raises
                  ? t`A visit earns the same as before, so rewards will take more visits.`
                  : t`Whoever gains or loses a ready reward is told.`
              }
            />
            {raises && (
              <Column gap="sm" role="radiogroup" aria-label={t`Balances`}>
                <Choice
                  title={t`Keep everyone’s progress`}
                  hint={t`Adds ${formatPoints(review.pointsAdded)} across ${counted.customers(review.holders)}, shown in each history.`}
                  selected={keep}
                  onPress={() => setKeep(true)}
                />
                <Choice
                  title={t`Leave balances as they are`}
                  hint={t`The same points count toward the higher target.`}
                  selected={!keep}
                  onPress={() => setKeep(false)}
                />
              </Column>
            )}
            {review.losing > 0 && (
              <Text variant="strong">
                {keep ? t`Who keeps a reward this way` : t`Who loses a reward`}
              </Text>
            )}
            {review.items.map((customer) => (
              <Affected
                key={customer.id}
                customer={customer}
                outcome={outcomeOf(customer)}
              />
            ))}
            {preview.hasNextPage && (
              <Button
                compact
                variant="plain"
                label={t`Show more`}
                busy={preview.isFetchingNextPage}
                onPress={() => preview.fetchNextPage()}
              />
            )}
          </>
        )}
      </QueryState>
    </Sheet>
  );
}
