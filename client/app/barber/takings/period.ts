import { type CalendarDate, dateAfter } from '@barbershop/core/calendar-date';
import {
  asLabel,
  formatCalendarDate,
  formatRelativeDate,
} from '@/services/format';
import { firstOfMonth, firstOfWeek } from '@/services/format/week';

export type Unit = 'day' | 'week' | 'month';
export type Period = Record<'from' | 'to', CalendarDate>;

export function periodAround(date: CalendarDate, unit: Unit): Period {
  if (unit === 'day') return { from: date, to: date };
  if (unit === 'week')
    return { from: firstOfWeek(date), to: dateAfter(firstOfWeek(date), 6) };
  const from = firstOfMonth(date);
  return { from, to: dateAfter(firstOfMonth(dateAfter(from, 31)), -1) };
}

export function nameOfPeriod(
  { from, to }: Period,
  unit: Unit,
  today: CalendarDate,
): string {
  if (unit === 'week')
    return [from, to]
      .map((date) => formatCalendarDate(date, 'monthDay'))
      .join(' – ');
  return asLabel(
    unit === 'day'
      ? formatRelativeDate(from, today)
      : formatCalendarDate(from, 'month'),
  );
}
