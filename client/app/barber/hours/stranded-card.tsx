import type {
  Stranded,
  StrandedDecision,
} from '@barbershop/core/contract/availability';
import type { ReactElement } from 'react';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TimeLabel } from '@/components/time-label';

export type Action = StrandedDecision['action'];

export const ACTION_WORDS: [Action, string][] = [
  ['move', 'Move'],
  ['keep', 'Keep'],
  ['cancel', 'Cancel'],
];

interface Props extends Stranded {
  action: Action;
  onChoose: (action: Action) => void;
}

export function StrandedCard({
  appointment,
  proposed,
  action,
  onChoose,
}: Props): ReactElement {
  const { customerName, serviceName, startAt, shopOffsetMin } = appointment;
  return (
    <Card>
      <Column>
        <Text variant="strong" numberOfLines={2}>
          {customerName} · {serviceName}
        </Text>
        <TimeLabel
          withDay
          variant="small"
          startAt={startAt}
          shopOffsetMin={shopOffsetMin}
        />
      </Column>
      <Row gap="sm" role="radiogroup" aria-label={customerName}>
        {ACTION_WORDS.map(([each, word]) => (
          <Column key={each} grow>
            <Chip
              label={word}
              spokenLabel={`${word} ${customerName}`}
              selected={each === action}
              disabled={each === 'move' && !proposed}
              onPress={() => onChoose(each)}
            />
          </Column>
        ))}
      </Row>
      {action === 'move' && proposed && (
        <Column>
          <Text variant="caption">Moves to the nearest free time</Text>
          <TimeLabel withDay color="accent" {...proposed} />
        </Column>
      )}
      {action === 'keep' && (
        <Text variant="small">
          Stays where it is, outside your hours.
          {proposed ? '' : ' No free time fits it.'}
        </Text>
      )}
      {action === 'cancel' && (
        <Text variant="small" color="danger">
          Will be cancelled. This cannot be undone.
        </Text>
      )}
    </Card>
  );
}
