import { expect, test } from 'vitest';
import { DAY_MS, daysBetween, utcDateOf, weekdayOf } from './calendar-date';

test('remembered dates agree with Date at both ends of every day, past the most that are kept', () => {
  for (let day = -500; day < 9000; day++) {
    const midnight = new Date(day * DAY_MS);
    const date = midnight.toISOString().slice(0, 10);
    expect([
      utcDateOf(day * DAY_MS),
      utcDateOf((day + 1) * DAY_MS - 1),
      weekdayOf(date),
      daysBetween('1970-01-01', date),
    ]).toEqual([date, date, midnight.getUTCDay(), day]);
  }
});
