import {
  type ClockRange,
  type ClockTime,
  readClockTime,
} from '@barbershop/core/clock-time';
import type { Wait } from '@barbershop/core/contract/waitlist';
import { t } from '@lingui/core/macro';
import { FIRST_WEEKDAY, formatClockTime } from './index';

/** The seven weekdays, in the order of the device's calendar. */
export const WEEK = Array.from(
  { length: 7 },
  (_, index) => (FIRST_WEEKDAY + index) % 7,
);

export const BLANK_RANGE = { startTime: '', endTime: '' };

/** A time as it goes into a field: in the device's style, unless that could not be read back. */
export function clockText(time: ClockTime): string {
  const local = formatClockTime(time);
  return readClockTime(local) === time.replace('24:', '00:') ? local : time;
}

export function typedRanges(ranges: readonly ClockRange[]): ClockRange[] {
  return ranges.map(({ startTime, endTime }) => ({
    startTime: clockText(startTime),
    endTime: clockText(endTime),
  }));
}

export function describeRanges(
  ranges: readonly ClockRange[],
  separator = ', ',
): string {
  const each = ranges.map(
    ({ startTime, endTime }) =>
      `${formatClockTime(startTime)} – ${formatClockTime(endTime)}`,
  );
  return each.join(separator) || t`Closed`;
}

export const PARTS_OF_DAY: { fromTime?: ClockTime; toTime?: ClockTime }[] = [
  {},
  { toTime: '12:00' },
  { fromTime: '12:00', toTime: '17:00' },
  { fromTime: '17:00' },
];

export function startRangeWords({
  fromTime,
  toTime,
}: Partial<Pick<Wait, 'fromTime' | 'toTime'>>): string {
  if (fromTime && toTime)
    return describeRanges([{ startTime: fromTime, endTime: toTime }]);
  if (fromTime) return t`After ${formatClockTime(fromTime)}`;
  return toTime ? t`Until ${formatClockTime(toTime)}` : t`Any time`;
}
