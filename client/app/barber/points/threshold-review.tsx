import type { OutputOf } from '@barbershop/core/contract';
import type { Customer } from '@barbershop/core/contract/customers';
import { keptProgress } from '@barbershop/core/points';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card } from '@/components/card';
import { Avatar } from '@/components/photo';
import { formatPoints } from '@/components/points/points-words';
import { QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { WriteButton } from '@/components/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { usePagedCall } from '@/hooks/use-call';
import type { WriteState } from '@/hooks/use-write';
import { formatCount } from '@/services/format';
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

function Warning({
  losing,
  holders,
}: OutputOf<'previewThreshold'>): ReactElement {
  return losing > 0 ? (
    <Callout
      tone="warning"
      message={`${formatCount(losing, 'customer')} would lose a ready reward, unless you keep their progress.`}
    />
  ) : (
    <Callout
      message={`Nobody would lose a ready reward, but ${formatCount(holders, 'customer')} would have further to go.`}
    />
  );
}

interface Props {
  /** The higher threshold, not saved yet. */
  threshold: number;
  write: WriteState;
  onSave: (keepProgress: boolean) => unknown;
  onClose: () => void;
}

export function ThresholdReview({
  threshold,
  write,
  onSave,
  onClose,
}: Props): ReactElement {
  const { id: shopId, pointsRewardThreshold: current } = useOwnShop();
  const [keep, setKeep] = useState(true);
  const preview = usePagedCall(
    'previewThreshold',
    { shopId, threshold },
    { background: true, staleTime: 0 },
  );

  function outcomeOf({ balance }: Customer): string {
    const after = keep ? keptProgress(balance, current, threshold) : balance;
    return `${balance.toLocaleString()} of ${current.toLocaleString()} becomes ${after.toLocaleString()} of ${threshold.toLocaleString()}`;
  }

  return (
    <Sheet
      title={`Raise to ${formatPoints(threshold)}?`}
      onClose={onClose}
      footer={
        <WriteButton
          write={write}
          label={keep ? 'Raise and keep progress' : 'Raise without adjusting'}
          disabled={!preview.data}
          onPress={() => onSave(keep)}
        />
      }
    >
      <QueryState query={preview}>
        {(review) => (
          <>
            <Warning {...review} />
            <Column gap="sm" role="radiogroup" aria-label="Balances">
              <Choice
                title="Keep everyone’s progress"
                hint={`Adds ${formatPoints(review.pointsAdded)} across ${formatCount(review.holders, 'customer')}, shown in each history.`}
                selected={keep}
                onPress={() => setKeep(true)}
              />
              <Choice
                title="Leave balances as they are"
                hint="The same points count toward the higher target."
                selected={!keep}
                onPress={() => setKeep(false)}
              />
            </Column>
            {review.losing > 0 && (
              <Text variant="strong">
                {keep ? 'Who keeps a reward this way' : 'Who loses a reward'}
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
                label="Show more"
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
