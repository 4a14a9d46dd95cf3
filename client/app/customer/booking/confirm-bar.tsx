import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';
import { TimeLabel } from '@/components/appointments/time-label';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteProblem } from '@/components/ui/write-button';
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
            <Text color="muted">{t`Choose a time`}</Text>
          )}
        </Column>
        <Text variant="strong">{price}</Text>
      </Row>
      <Button
        label={write.canRetry ? t`Retry` : label}
        busy={write.busy}
        disabled={!slot || write.blocked !== null}
        onPress={onPress}
      />
    </>
  );
}
