import {
  type CalendarDate,
  dateAfter,
  DAY_MS,
  daysBetween,
  HOUR_MS,
  MINUTE_MS,
  utcDateOf,
} from '@barbershop/core/calendar-date';
import { type ClockTime, minuteOfDay } from '@barbershop/core/clock-time';
import { spokenLanguage } from '@barbershop/core/language/phrase';
import type { Span } from '@barbershop/core/spans';
import { t } from '@lingui/core/macro';
import { deviceRegion } from './region';

export { formatMoney } from '@barbershop/core/money';

type Instant = Date | string | number;

/** The weekday that the device's calendar starts on; 0 is Sunday. */
export const FIRST_WEEKDAY = deviceRegion().firstWeekday;
export const KM_PER_MILE = 1.609344;

interface Conventions {
  locale: string;
  uses24Hours: boolean;
  usesMiles: boolean;
  numbers: Intl.NumberFormat;
  dates: Map<string, Intl.DateTimeFormat>;
  /** By minute of the day: an agenda words the same few again and again. */
  times: Map<number, string>;
}

function conventionsOf(language: string): Conventions {
  const device = deviceRegion();
  const isDevices = device.tag.split('-')[0] === language.split('-')[0];
  const locale = isDevices ? device.tag : language;
  const clock = new Intl.DateTimeFormat(locale, {
    hour: 'numeric',
    timeZone: 'UTC',
  });
  // A language chosen against the device's may have no AM and PM to say.
  const countsTo24 = !isDevices && clock.format(13 * HOUR_MS).includes('13');
  return {
    locale,
    uses24Hours: device.uses24Hours || countsTo24,
    usesMiles: device.usesMiles,
    numbers: new Intl.NumberFormat(locale),
    dates: new Map(),
    times: new Map(),
  };
}

const byLanguage = new Map<string, Conventions>();

/** Words follow the app's language; the clock and the distances follow the device's region. */
export function conventions(): Conventions {
  const language = spokenLanguage();
  const known = byLanguage.get(language) ?? conventionsOf(language);
  byLanguage.set(language, known);
  return known;
}

const STYLES = {
  time12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  time24: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  /** Tue, Jan 12 */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Tuesday, January 12 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Jan 12, 2027 */
  dated: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Jan 12 */
  monthDay: { month: 'short', day: 'numeric' },
  /** January 2027 */
  month: { month: 'long', year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = Exclude<keyof typeof STYLES, 'time12' | 'time24'>;

/** Formats a wall-clock reading held as UTC, since Hermes is unreliable with named zones. */
function formatWall(wall: number, style: keyof typeof STYLES): string {
  const { locale, dates } = conventions();
  const formatter =
    dates.get(style) ??
    new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: 'UTC' });
  dates.set(style, formatter);
  return formatter.format(wall);
}

function formatWallTime(wall: number): string {
  const { times, uses24Hours } = conventions();
  const minute = Math.floor((wall % DAY_MS) / MINUTE_MS);
  const words =
    times.get(minute) ?? formatWall(wall, uses24Hours ? 'time24' : 'time12');
  times.set(minute, words);
  return words;
}

/** For a date that stands alone: many languages write "ter." in a sentence and "Ter" on a tile. */
export function asLabel(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1).replace(/\.$/, '');
}

/** The device's minutes east of UTC. */
export function deviceOffsetAt(instant: Instant): number {
  return -new Date(instant).getTimezoneOffset();
}

function wallOf(instant: Instant, offsetMin = deviceOffsetAt(instant)): number {
  return new Date(instant).getTime() + offsetMin * MINUTE_MS;
}

/** The date on the device, or at `offsetMin` east of UTC. */
export function dateOf(instant: Instant, offsetMin?: number): CalendarDate {
  return utcDateOf(wallOf(instant, offsetMin));
}

/** The time on the device, or at `offsetMin` east of UTC. */
export function formatTimeOfDay(instant: Instant, offsetMin?: number): string {
  return formatWallTime(wallOf(instant, offsetMin));
}

export function formatClockTime(time: ClockTime): string {
  return formatWallTime(minuteOfDay(time) * MINUTE_MS);
}

export function formatCalendarDate(
  date: CalendarDate,
  style: DateStyle = 'short',
): string {
  return formatWall(Date.parse(date), style);
}

export function formatDay(
  instant: Instant,
  style: DateStyle = 'short',
): string {
  return formatCalendarDate(dateOf(instant), style);
}

export function formatDayAndTime(instant: Instant): string {
  const day = formatDay(instant);
  const time = formatTimeOfDay(instant);
  return t`${day} at ${time}`;
}

/** "Today", "Tomorrow", "Yesterday" or the date, with its year when that is not this one. */
export function formatRelativeDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const named = [t`Yesterday`, t`Today`, t`Tomorrow`][
    daysBetween(today, date) + 1
  ];
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return named ?? formatCalendarDate(date, sameYear ? 'short' : 'dated');
}

/** 0 is Sunday. */
export function formatWeekday(
  weekday: number,
  style: 'weekday' | 'weekdayShort' = 'weekday',
): string {
  const aSunday = '1970-01-04';
  return asLabel(formatCalendarDate(dateAfter(aSunday, weekday), style));
}

export function formatShopClock(
  instant: Instant,
  shopOffsetMin: number,
): string {
  const time = formatTimeOfDay(instant, shopOffsetMin);
  return t`${time} shop time`;
}

/** "Jan 12, 9:00 AM shop time", or null where the shop's clock and the device's agree. */
export function formatShopTime(
  instant: Instant,
  shopOffsetMin: number,
): string | null {
  if (shopOffsetMin === deviceOffsetAt(instant)) return null;
  const shopDate = dateOf(instant, shopOffsetMin);
  const day =
    shopDate === dateOf(instant)
      ? ''
      : `${formatCalendarDate(shopDate, 'monthDay')}, `;
  return day + formatShopClock(instant, shopOffsetMin);
}

/** "America/New York". */
export function formatZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}

export function formatNumber(value: number): string {
  return conventions().numbers.format(value);
}

/** In the device's unit: "350 m", "4.3 km" or "2.6 mi". */
export function formatDistance(km: number): string {
  const tenths = (value: number): string =>
    formatNumber(Math.round(value * 10) / 10);
  if (conventions().usesMiles) return `${tenths(km / KM_PER_MILE)} mi`;
  const metres = Math.round(km * 100) * 10;
  return metres < 1000 ? `${metres} m` : `${tenths(km)} km`;
}

export function formatDuration(length: number): string {
  const hours = Math.floor(length / 60);
  const minutes = length % 60;
  if (hours === 0) return t`${minutes} min`;
  return minutes === 0 ? t`${hours} h` : t`${hours} h ${minutes} min`;
}

/** "9:00 AM – 9:30 AM", on the device's clock. */
export function formatSpan({ start, end }: Span): string {
  return `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`;
}
