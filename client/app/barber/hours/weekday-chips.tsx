import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatWeekday } from '@/services/format';
import { WEEK } from '@/services/format/hours-text';

interface Props {
  label: string;
  value: number[];
  onChange: (weekdays: number[]) => void;
  /** A weekday that is not on offer. */
  except?: number;
}

export function WeekdayChips({
  label,
  value,
  onChange,
  except,
}: Props): ReactElement {
  // Seven days make rows of four, and six make rows of three.
  const minWidth = except === undefined ? '22%' : '31%';
  return (
    <Column gap="sm" role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <Row gap="sm" wrap>
        {WEEK.filter((weekday) => weekday !== except).map((weekday) => (
          <Column key={weekday} style={{ minWidth }}>
            <Chip
              toggles
              label={formatWeekday(weekday, 'weekdayShort')}
              spokenLabel={formatWeekday(weekday)}
              selected={value.includes(weekday)}
              onPress={() =>
                onChange(
                  value.includes(weekday)
                    ? value.filter((other) => other !== weekday)
                    : [...value, weekday],
                )
              }
            />
          </Column>
        ))}
      </Row>
    </Column>
  );
}
