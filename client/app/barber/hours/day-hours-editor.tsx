import {
  type CalendarDate,
  datesThrough,
} from '@barbershop/core/calendar-date';
import { joinRanges } from '@barbershop/core/clock-time';
import { type Hours, hoursOn } from '@barbershop/core/hours';
import { t } from '@lingui/core/macro';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import {
  type HoursEdit,
  useExpected,
  useHoursChange,
} from '@/hooks/hours-change';
import { useOwnShop } from '@/hooks/own-shop';
import { counted } from '@/services/format/counts';
import { describeRanges } from '@/services/format/hours-text';
import { toast } from '@/services/toast';
import { DateRow } from './date-row';
import { closing, guarded, openingOn, sameHours } from './day-edits';
import { type DayTask, DayTaskChips } from './day-task-chips';
import { HoursSheet } from './hours-sheet';
import { RangeFields } from './range-fields';
import { showRanges, useRangesForm, useSavedRangesForm } from './ranges-form';
import { useTimeOffForm } from './time-off-form';

export interface DayHoursProps {
  /** On the shop's calendar. */
  date: CalendarDate;
  /** The last date of a closure that is being edited. */
  until?: CalendarDate;
  /** Whose time off is meant. */
  staffId?: string;
  /** Unless given: time off, or adding hours on a closed day. */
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
  const { today, isOwner } = useOwnShop();
  const [date, setDate] = useState(later(opened.date, today));
  const [until, setUntil] = useState(opened.until ?? date);
  const current = hoursOn(hours, date);
  const [task, setTask] = useState(
    opened.task ?? (current.length > 0 || !isOwner ? 'off' : 'extend'),
  );
  const part = useRangesForm([]);
  const whole = useSavedRangesForm(current);
  const off = useTimeOffForm({
    fromDate: date,
    toDate: later(until, date),
    open: current,
    staffId: opened.staffId,
  });
  const dirty = part.formState.isDirty || whole.formState.isDirty || off.dirty;
  const spansDays = task === 'close' || task === 'off';
  const flow = useHoursChange(() => {
    onClose();
    toast.success(task === 'off' ? t`Time off saved` : t`Hours saved`);
  });
  const seen = useExpected(hours, whole.formState.isDirty, flow);
  const propose = (edit: HoursEdit): Promise<unknown> =>
    flow.propose(guarded(edit, seen));

  const dates = datesThrough(
    date,
    task === 'close' ? later(until, date) : date,
  );
  const closure = opened.until ? datesThrough(opened.date, opened.until) : [];
  const special = dates.filter((each) =>
    hours.exceptions.some((exception) => exception.date === each),
  );

  function turnTo(next: CalendarDate): void {
    showRanges(whole, hoursOn(hours, next));
    if (until === date) setUntil(next);
    setDate(next);
  }

  const savePart = part.handleSubmit(({ ranges, nextDay }) => {
    const next = joinRanges([...current, ...ranges]);
    if (!sameHours(next, current) || nextDay.length > 0)
      return propose(openingOn(hours, date, { ranges: next, nextDay }));
    return part.setError('ranges.0.startTime', {
      message: t`You are already open then`,
    });
  });
  const [saveLabel, onSave] = (
    {
      off: [
        t`Take this time off`,
        () => off.submit((timeOff) => flow.propose({ timeOff })),
      ],
      extend: [t`Add these hours`, savePart],
      replace: [
        t`Save hours`,
        whole.handleSubmit((typed) => propose(openingOn(hours, date, typed))),
      ],
      close: [
        t`Close for ${counted.days(dates.length)}`,
        () => propose(closing(dates, closure)),
      ],
    } as const
  )[task];

  return (
    <HoursSheet
      title={isOwner ? t`Change hours` : t`Time off`}
      flow={flow}
      dirty={dirty}
      saveLabel={saveLabel}
      onSave={onSave}
      onClose={onClose}
    >
      {isOwner && <DayTaskChips value={task} onChange={setTask} />}
      <Column>
        <DateRow
          label={spansDays ? t`First day` : t`Date`}
          value={date}
          onChange={turnTo}
        />
        {spansDays ? (
          <DateRow
            label={t`Last day`}
            value={later(until, date)}
            minDate={date}
            onChange={setUntil}
          />
        ) : (
          <Text variant="label">{t`Currently: ${describeRanges(current)}`}</Text>
        )}
      </Column>
      {task === 'replace' && <RangeFields key={date} form={whole} />}
      {task === 'extend' && <RangeFields form={part} />}
      {task === 'off' && off.fields}
      {task !== 'off' && special.length > 0 && (
        <Button
          compact
          variant="secondary"
          icon={RotateCcw}
          label={t`Back to usual hours`}
          disabled={flow.busy || Boolean(flow.blocked)}
          onPress={() => propose({ resetDates: special })}
        />
      )}
    </HoursSheet>
  );
}
