import type { CalendarDate } from '@barbershop/core/calendar-date';
import {
  joinRanges,
  withoutRange,
  type ClockRange,
} from '@barbershop/core/clock-time';
import { hoursOn, type Hours } from '@barbershop/core/hours';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useHoursChange } from '@/hooks/hours-change';
import { useOwnShop } from '@/hooks/own-shop';
import { formatCount } from '@/services/format';
import { toast } from '@/services/toast';
import { DateRow } from './date-row';
import { closing, datesThrough, openingOn, sameHours } from './day-edits';
import { DayTaskChips, type DayTask } from './day-task-chips';
import { HoursSheet } from './hours-sheet';
import {
  BLANK_RANGE,
  describeRanges,
  typedRanges,
} from '@/services/hours-text';
import { RangeFields, useRangesForm } from './range-fields';

export interface DayHoursProps {
  /** On the shop's calendar. */
  date: CalendarDate;
  /** The last date of a closure that is being edited. */
  until?: CalendarDate;
  /** Unless given: blocking time, or adding hours on a closed day. */
  task?: DayTask;
  onClose: () => void;
}

const later = (a: CalendarDate, b: CalendarDate): CalendarDate =>
  a > b ? a : b;

export function DayHoursEditor({
  hours,
  onClose,
  ...opened
}: DayHoursProps & { hours: Hours }): ReactElement {
  const { today } = useOwnShop();
  const [date, setDate] = useState(later(opened.date, today));
  const [until, setUntil] = useState(opened.until ?? date);
  const current = hoursOn(hours, date);
  const [task, setTask] = useState(
    opened.task ?? (current.length > 0 ? 'block' : 'extend'),
  );
  const part = useRangesForm([]);
  const whole = useRangesForm(typedRanges(current));
  const flow = useHoursChange(() => {
    onClose();
    toast.success('Hours saved');
  });

  const dates = datesThrough(
    date,
    task === 'close' ? later(until, date) : date,
  );
  const closure = opened.until ? datesThrough(opened.date, opened.until) : [];
  const special = dates.filter((each) =>
    hours.exceptions.some((exception) => exception.date === each),
  );

  function turnTo(next: CalendarDate): void {
    const ranges = typedRanges(hoursOn(hours, next));
    whole.reset({ ranges: ranges.length > 0 ? ranges : [BLANK_RANGE] });
    setDate(next);
  }

  const savePart = part.handleSubmit(({ ranges }) => {
    const blocking = task === 'block';
    const next = blocking
      ? ranges.reduce<ClockRange[]>(withoutRange, current)
      : joinRanges([...current, ...ranges]);
    if (!sameHours(next, current))
      return flow.propose(openingOn(hours, date, next));
    const message = `You are already ${blocking ? 'closed' : 'open'} then`;
    return part.setError('ranges.0.startTime', { message });
  });
  const [saveLabel, onSave] = (
    {
      block: ['Block this time', savePart],
      extend: ['Add these hours', savePart],
      replace: [
        'Save hours',
        whole.handleSubmit(({ ranges }) =>
          flow.propose(openingOn(hours, date, ranges)),
        ),
      ],
      close: [
        `Close for ${formatCount(dates.length, 'day')}`,
        () => flow.propose(closing(dates, closure)),
      ],
    } as const
  )[task];

  return (
    <HoursSheet
      title="Change hours"
      flow={flow}
      dirty={part.formState.isDirty || whole.formState.isDirty}
      saveLabel={saveLabel}
      onSave={onSave}
      onClose={onClose}
    >
      <DayTaskChips value={task} onChange={setTask} />
      <Column>
        <DateRow
          label={task === 'close' ? 'First day' : 'Date'}
          value={date}
          onChange={turnTo}
        />
        {task === 'close' ? (
          <DateRow
            label="Last day"
            value={later(until, date)}
            minDate={date}
            onChange={setUntil}
          />
        ) : (
          <Text variant="label">Currently: {describeRanges(current)}</Text>
        )}
      </Column>
      {task === 'replace' && <RangeFields key={date} form={whole} />}
      {(task === 'block' || task === 'extend') && <RangeFields form={part} />}
      {special.length > 0 && (
        <Button
          compact
          variant="secondary"
          icon={RotateCcw}
          label="Back to usual hours"
          disabled={flow.busy || Boolean(flow.blocked)}
          onPress={() => flow.propose({ resetDates: special })}
        />
      )}
    </HoursSheet>
  );
}
