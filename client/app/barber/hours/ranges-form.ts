import { type ClockRange, readFormRange } from '@barbershop/core/clock-time';
import { dayRanges } from '@barbershop/core/contract/availability';
import type { TypedDay } from '@barbershop/core/hours';
import { useEffect, useEffectEvent } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { useCheckedForm } from '@/hooks/use-checked-form';
import {
  BLANK_RANGE,
  describeRanges,
  typedRanges,
} from '@/services/format/hours-text';

export type TypedRanges = { ranges: ClockRange[] };
export type RangesForm = UseFormReturn<TypedRanges, unknown, TypedDay>;

/** What cannot be read is left as typed, for the contract to refuse. */
export function readRange(
  typed: ClockRange,
  open?: readonly ClockRange[],
): { range: ClockRange; nextDay?: ClockRange } {
  const { startTime, endTime } = readFormRange(typed, open);
  if (startTime && endTime && endTime !== '00:00' && endTime < startTime)
    return {
      range: { startTime, endTime: '24:00' },
      nextDay: { startTime: '00:00', endTime },
    };
  return {
    range: {
      startTime: startTime ?? typed.startTime,
      endTime: endTime ?? typed.endTime,
    },
  };
}

const rangesForm = z
  .custom<TypedRanges>()
  .transform(({ ranges }) => {
    const read = ranges.map((typed) => readRange(typed));
    return {
      ranges: read.map(({ range }) => range),
      nextDay: read.flatMap(({ nextDay }) => nextDay ?? []),
    };
  })
  .pipe(z.object({ ranges: dayRanges, nextDay: z.custom<ClockRange[]>() }));

const orBlank = (typed: ClockRange[]): TypedRanges => ({
  ranges: typed.length > 0 ? typed : [BLANK_RANGE],
});

export function useRangesForm(typed: ClockRange[]): RangesForm {
  return useCheckedForm(rangesForm, orBlank(typed));
}

/** Starts over whenever `saved` is other hours, unless something has been typed. */
export function useSavedRangesForm(saved: readonly ClockRange[]): RangesForm {
  const form = useRangesForm(typedRanges(saved));
  const { isDirty } = form.formState;
  const follow = useEffectEvent(() => {
    if (!isDirty) showRanges(form, saved);
  });
  const words = describeRanges(saved);
  useEffect(() => follow(), [words]);
  return form;
}

export function showRanges(
  form: RangesForm,
  ranges: readonly ClockRange[],
): void {
  form.reset(orBlank(typedRanges(ranges)));
}
