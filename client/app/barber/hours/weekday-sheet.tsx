import type { ClockRange } from '@barbershop/core/clock-time';
import { blocksOn, type WeeklyBlock } from '@barbershop/core/hours';
import { useState, type ReactElement } from 'react';
import { ToggleRow } from '@/components/rows';
import { useHoursChange } from '@/hooks/hours-change';
import { formatWeekday } from '@/services/format';
import { toast } from '@/services/toast';
import { HoursSheet } from './hours-sheet';
import { typedRanges } from '@/services/hours-text';
import { RangeFields, useRangesForm } from './range-fields';
import { WeekdayChips } from './weekday-chips';

interface Props {
  weekday: number;
  blocks: readonly WeeklyBlock[];
  onClose: () => void;
}

export function WeekdaySheet({
  weekday,
  blocks,
  onClose,
}: Props): ReactElement {
  const own = blocks.filter((block) => block.weekday === weekday);
  const wasOpen = own.length > 0;
  const [open, setOpen] = useState(wasOpen);
  const [alsoOn, setAlsoOn] = useState<number[]>([]);
  // A day that is being opened starts from another day's hours.
  const model = blocks.filter((block) => block.weekday === blocks[0]?.weekday);
  const form = useRangesForm(typedRanges(wasOpen ? own : model));
  const flow = useHoursChange(() => {
    onClose();
    toast.success('Hours saved');
  });

  function propose({ ranges }: { ranges: ClockRange[] }): Promise<unknown> {
    const weekdays = [weekday, ...alsoOn];
    const others = blocks.filter((block) => !weekdays.includes(block.weekday));
    return flow.propose({ blocks: [...others, ...blocksOn(weekdays, ranges)] });
  }

  return (
    <HoursSheet
      title={`Every ${formatWeekday(weekday)}`}
      flow={flow}
      dirty={form.formState.isDirty || open !== wasOpen || alsoOn.length > 0}
      saveLabel="Save hours"
      onSave={open ? form.handleSubmit(propose) : () => propose({ ranges: [] })}
      onClose={onClose}
    >
      <ToggleRow label="Open" value={open} onChange={setOpen} />
      {open && <RangeFields form={form} />}
      <WeekdayChips
        label={open ? 'Use the same hours on' : 'Also close on'}
        except={weekday}
        value={alsoOn}
        onChange={setAlsoOn}
      />
    </HoursSheet>
  );
}
