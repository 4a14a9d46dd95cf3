import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Coffee from 'lucide-react-native/icons/coffee';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Chip } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/stack';

function taskRows(): { task: DayTask; label: string; icon: LucideIcon }[][] {
  return [
    [
      { task: 'off', label: t`Time off`, icon: Coffee },
      { task: 'extend', label: t`Extra hours`, icon: Plus },
    ],
    [
      { task: 'replace', label: t`Edit hours`, icon: Pencil },
      { task: 'close', label: t`Close the shop`, icon: CalendarOff },
    ],
  ];
}

export type DayTask = 'off' | 'extend' | 'replace' | 'close';

interface Props {
  value: DayTask;
  onChange: (task: DayTask) => void;
}

export function DayTaskChips({ value, onChange }: Props): ReactElement {
  return (
    <Column gap="sm" role="radiogroup" aria-label={t`What to change`}>
      {taskRows().map((row, place) => (
        <Row key={place} gap="sm">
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
