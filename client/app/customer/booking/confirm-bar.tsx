import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/button';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { TimeLabel } from '@/components/time-label';
import { WriteProblem } from '@/components/write-button';
import type { SlotWriteState } from '@/hooks/slot-write';

interface Props {
  write: SlotWriteState;
  label: string;
  price: string;
  onPress: () => unknown;
  /** What must be read before confirming. */
  children?: ReactNode;
}

export function ConfirmBar({
  write,
  label,
  price,
  onPress,
  children,
}: Props): ReactElement {
  const { slot } = write;
  return (
    <>
      {children}
      <WriteProblem write={write} />
      <Row>
        <Column grow>
          {slot ? (
            <TimeLabel
              withDay
              startAt={slot.startAt}
              shopOffsetMin={slot.shopOffsetMin}
            />
          ) : (
            <Text color="muted">Choose a time</Text>
          )}
        </Column>
        <Text variant="strong">{price}</Text>
      </Row>
      <Button
        label={write.canRetry ? 'Retry' : label}
        busy={write.busy}
        disabled={!slot || write.blocked !== null}
        onPress={onPress}
      />
    </>
  );
}
