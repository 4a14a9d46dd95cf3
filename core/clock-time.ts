import { plainText } from './typed-text';

/** `HH:MM` on a shop's wall clock, from 00:00 to 24:00. */
export type ClockTime = string;

export interface ClockRange {
  startTime: ClockTime;
  endTime: ClockTime;
}

export const MINUTES_PER_DAY = 1440;

export function minuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function clockTimeAt(minute: number): ClockTime {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minute / 60))}:${twoDigits(minute % 60)}`;
}

const TYPED_TIME =
  /^(\d{1,2})(?:(?:[:.,h時]|uhr)?(\d\d)(?::00|min|分)?)?(?:h(?:s|rs?|oras?)?\.?|uhr|時|o['’]?clock|([ap])\.?(?:m\.?)?)?$/;
const NOON = /^(12(:00)?)?(noon|midday|meio-?dia)$/;
const MIDNIGHT = /^(12(:00)?)?(midnight|meia-?noite)$/;
const HALF_DAY = MINUTES_PER_DAY / 2;

function compact(typed: string): string {
  return plainText(typed).toLowerCase().replace(/\s/g, '');
}

/** The minutes of the day that a text can mean: a bare `3:30` has two, and `03:30` or `3:30pm` one. */
function readingsOf(typed: string): number[] {
  const text = compact(typed);
  if (NOON.test(text)) return [HALF_DAY];
  if (MIDNIGHT.test(text)) return [0];
  const [, hourText, minuteText = '0', half] = TYPED_TIME.exec(text) ?? [];
  if (!hourText) return [];

  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (minute > 59 || (half && (hour < 1 || hour > 12))) return [];
  if (half) return [(hour % 12) * 60 + minute + (half === 'p' ? HALF_DAY : 0)];
  const total = hour * 60 + minute;
  if (total > MINUTES_PER_DAY) return [];
  const bare = hour < 12 && !hourText.startsWith('0');
  return bare ? [total, total + HALF_DAY] : [total];
}

function clockTimeOf(minute: number | undefined): ClockTime | null {
  return minute === undefined ? null : clockTimeAt(minute);
}

/** Reads `9`, `9:00`, `0900`, `9.30`, `9h30`, `9 Uhr`, `5pm` or `noon`. A bare `3:30` is at night. */
export function readClockTime(typed: string): ClockTime | null {
  return clockTimeOf(readingsOf(typed)[0]);
}

/** With no hours to go by, 6 to 11 are the morning and 1 to 5 the afternoon. */
const DAYTIME: ClockRange = { startTime: '06:00', endTime: '17:59' };

/** As `readClockTime`, but a bare `3:30` is whichever of its readings lies nearer the `open` hours. */
export function readFormTime(
  typed: string,
  open: readonly ClockRange[] = [],
): ClockTime | null {
  const minutesOutside = (minute: number): number =>
    Math.min(
      ...(open.length > 0 ? open : [DAYTIME]).map(({ startTime, endTime }) =>
        Math.max(
          0,
          minuteOfDay(startTime) - minute,
          minute - minuteOfDay(endTime),
        ),
      ),
    );
  const [nearest] = readingsOf(typed).sort(
    (a, b) => minutesOutside(a) - minutesOutside(b),
  );
  return clockTimeOf(nearest);
}

/** A form's two fields: from `9` to `5` is 09:00–17:00, and from `20` to `2` passes midnight. */
export function readFormRange(
  typed: ClockRange,
  open: readonly ClockRange[] = [],
): Record<keyof ClockRange, ClockTime | null> {
  const startTime = readFormTime(typed.startTime, open);
  const start = minuteOfDay(startTime ?? DAYTIME.startTime);
  const ends = readingsOf(typed.endTime);
  return {
    startTime,
    endTime: clockTimeOf(ends.find((end) => end > start) ?? ends[0]),
  };
}

const MINUTES = String.raw`(?:m|mins?\.?|minutes?|minutos?|['’]|分)?`;
const HOURS = String.raw`(?:h|hs|hrs?|hours?|horas?|時間)`;
const ONLY_MINUTES = new RegExp(String.raw`^(\d{1,4})(?:\.0)? ?${MINUTES}$`);
const ONLY_HOURS = new RegExp(
  String.raw`^(\d{1,2}(?:[.,](?:5|25|75))?) ?${HOURS}$`,
);
const HOURS_AND_MINUTES = new RegExp(
  String.raw`^(\d{1,2})(?::(?=\d\d)| ?${HOURS} ?(?:and |e )?)([0-5]?\d) ?${MINUTES}$`,
);

/** Reads `30`, `30 min`, `1h30`, `1:30` or `1.5 hours`, in minutes. `1.30 h` could mean two things, and is not read. */
export function readLength(typed: string): number | null {
  const text = plainText(typed).toLowerCase();
  const [, onlyMinutes] = ONLY_MINUTES.exec(text) ?? [];
  if (onlyMinutes) return Number(onlyMinutes);
  const [, hours, minutes = '0'] =
    ONLY_HOURS.exec(text) ?? HOURS_AND_MINUTES.exec(text) ?? [];
  return hours ? Number(hours.replace(',', '.')) * 60 + Number(minutes) : null;
}

/** Sorted, with ranges that touch or overlap joined into one. */
export function joinRanges(ranges: readonly ClockRange[]): ClockRange[] {
  const joined: ClockRange[] = [];
  const sorted = [...ranges].sort(
    (a, b) => minuteOfDay(a.startTime) - minuteOfDay(b.startTime),
  );
  for (const { startTime, endTime } of sorted) {
    const last = joined.at(-1);
    if (!last || startTime > last.endTime) joined.push({ startTime, endTime });
    else if (endTime > last.endTime) last.endTime = endTime;
  }
  return joined;
}

export function rangesOverlap(a: ClockRange, b: ClockRange): boolean {
  return a.startTime < b.endTime && b.startTime < a.endTime;
}
