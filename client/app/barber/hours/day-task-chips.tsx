import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Chip } from '@/components/chip';
import { Column, Row } from '@/components/stack';

const TASK_ROWS = [
  [
    { task: 'block', label: 'Block time', icon: Coffee },
    { task: 'extend', label: 'Extra hours', icon: Plus },
  ],
  [
    { task: 'replace', label: 'Edit hours', icon: Pencil },
    { task: 'close', label: 'Days off', icon: CalendarOff },
  ],
] as const;

export type DayTask = (typeof TASK_ROWS)[number][number]['task'];

interface Props {
  value: DayTask;
  onChange: (task: DayTask) => void;
}

export function DayTaskChips({ value, onChange }: Props): ReactElement {
  return (
    <Column gap="sm" role="radiogroup" aria-label="What to change">
      {TASK_ROWS.map((row) => (
        <Row key={row[0].task} gap="sm">
          {row.map(({ task, ...chip }) => (
            <Column key={task} grow>
              <Chip
                {...chip}
                selected={task === value}
                onPress={() => onChange(task)}
              />
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
}
