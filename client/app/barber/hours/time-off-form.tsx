import type { CalendarDate } from '@barbershop/core/calendar-date';
import {
  type ClockRange,
  readFormRange,
  readFormTime,
} from '@barbershop/core/clock-time';
import {
  type Absence,
  clockTime,
  closingTime,
  timeOffNote,
} from '@barbershop/core/contract/availability';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { FormField } from '@/components/ui/form-field';
import { ToggleRow } from '@/components/ui/rows';
import { Row } from '@/components/ui/stack';
import { useOwnShop } from '@/hooks/own-shop';
import { useTeam } from '@/hooks/team';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { formatClockTime } from '@/services/format';
import { BLANK_RANGE } from '@/services/format/hours-text';
import { styles } from './range-fields-styles';

type Typed = ClockRange & { note: string };
const WHOLE_DAY = { startTime: '00:00', endTime: '24:00' };
const times = z.object({
  startTime: clockTime,
  endTime: closingTime,
  note: timeOffNote,
});

interface Wanted {
  fromDate: CalendarDate;
  toDate: CalendarDate;
  /** The shop's hours then, by which a bare "1" is read. */
  open: ClockRange[];
  staffId: string | undefined;
}

interface TimeOffForm {
  fields: ReactElement;
  dirty: boolean;
  submit: (send: (absence: Absence) => unknown) => Promise<unknown>;
}

export function useTimeOffForm({
  fromDate,
  toDate,
  open,
  ...wanted
}: Wanted): TimeOffForm {
  const shop = useOwnShop();
  const { barbers, hasTeam } = useTeam(shop.id);
  const [chosenId, setChosenId] = useState(wanted.staffId);
  const barber = shop.isOwner
    ? (barbers.find(({ id }) => id === chosenId) ?? barbers[0])
    : undefined;
  const [allDay, setAllDay] = useState(false);

  function readTimes(typed: Typed): z.input<typeof times> {
    const { startTime, endTime } =
      fromDate === toDate
        ? readFormRange(typed, open)
        : {
            startTime: readFormTime(typed.startTime, open),
            endTime: readFormTime(typed.endTime, open),
          };
    return {
      ...typed,
      ...(startTime && { startTime }),
      ...(endTime && { endTime }),
      ...(allDay && WHOLE_DAY),
    };
  }
  const form = useCheckedForm(
    z.custom<Typed>().transform(readTimes).pipe(times),
    { ...BLANK_RANGE, note: '' },
  );
  const { control } = form;
  const read = times.safeParse(readTimes(useWatch({ control }) as Typed)).data;
  const edge = {
    control,
    autoCapitalize: 'none',
    autoCorrect: false,
    style: styles.edge,
  } as const;

  return {
    dirty: form.formState.isDirty,
    submit: (send) =>
      form.handleSubmit(({ startTime: fromTime, endTime: toTime, note }) =>
        send({
          staffId: barber?.id ?? shop.staffId ?? '',
          fromDate,
          fromTime,
          toDate,
          toTime,
          note,
        }),
      )(),
    fields: (
      <>
        {hasTeam && shop.isOwner && (
          <ChoiceChips
            label={t`Barber`}
            options={barbers}
            value={barber}
            nameOf={({ name }) => name}
            onChange={({ id }) => setChosenId(id)}
          />
        )}
        <ToggleRow label={t`All day`} value={allDay} onChange={setAllDay} />
        {!allDay && (
          <Row gap="sm" style={styles.tops}>
            <FormField
              {...edge}
              name="startTime"
              label={t({ message: 'From', context: 'time' })}
              readAs={read && formatClockTime(read.startTime)}
            />
            <FormField
              {...edge}
              name="endTime"
              label={t`To`}
              readAs={read && formatClockTime(read.endTime)}
            />
          </Row>
        )}
        <FormField
          control={control}
          name="note"
          label={t`Note (optional)`}
          placeholder={t`Lunch, dentist, off sick…`}
        />
      </>
    ),
  };
}
