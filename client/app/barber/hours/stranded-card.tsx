import type {
  Stranded,
  StrandedDecision,
} from '@barbershop/core/contract/availability';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TimeLabel } from '@/components/time-label';
import { callNumber } from '@/services/phone';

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
  const { customerName, customerPhone, serviceName, startAt, shopOffsetMin } =
    appointment;
  return (
    <Card>
      <Row>
        <Column grow>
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
        {customerPhone && (
          <IconButton
            icon={Phone}
            label={`Call ${customerName}`}
            onPress={() => callNumber(customerPhone)}
          />
        )}
      </Row>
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
          <TimeLabel
            withDay
            color="accent"
            startAt={proposed.startAt}
            shopOffsetMin={proposed.shopOffsetMin}
          />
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
      {appointment.customerGuest && action !== 'keep' && (
        <Badge tone="warning" label="Guest: let them know yourself" />
      )}
    </Card>
  );
}
