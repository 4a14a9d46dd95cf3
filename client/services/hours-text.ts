import {
  readClockTime,
  type ClockRange,
  type ClockTime,
} from '@barbershop/core/clock-time';
import { FIRST_WEEKDAY, formatClockTime } from './format';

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
  return each.join(separator) || 'Closed';
}
