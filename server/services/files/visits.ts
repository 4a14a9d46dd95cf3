import type { CalendarDate } from '@barbershop/core/calendar-date';
import {
  minuteOfDay,
  readFormTime,
  readLength,
} from '@barbershop/core/clock-time';
import type { CleanInputOf } from '@barbershop/core/contract';
import { calendarDate } from '@barbershop/core/contract/fields';
import type { Meaning } from '@barbershop/core/contract/transfers';
import { phrase, type Phrase } from '@barbershop/core/language/phrase';
import { Refusal } from '@barbershop/core/refusal';
import { minutesOf } from '@barbershop/core/spans';
import { plainText } from '@barbershop/core/typed-text';
import { instantAt } from '@barbershop/core/zone';
import type { ShopRow } from '../../models/shops/shops';
import { cellsOf, type Sheet } from './columns';
import { type Person, personOf, writtenIn } from './people';
import type { Problem, Row } from './table';

export interface Visit {
  row: number;
  person: Person;
  start: number;
  durationMin?: number | undefined;
  service?: string | undefined;
  barber?: string | undefined;
}

type DateOrder = CleanInputOf<'importAppointments'>['dateOrder'];

const YEAR_FIRST = /(\d{4})[-/.](\d\d?)[-/.](\d\d?)T?/;
const YEAR_LAST = /(?<!\d)(\d\d?)[-/.](\d\d?)[-/.](\d{4}|\d\d)(?!\d)/;
const NAMED_MONTH =
  /(?:(\d\d?)(?:st|nd|rd|th)?[-/ .]*(?:de )?([a-zç]{3,})\.?|([a-zç]{3,})\.? (\d\d?)(?:st|nd|rd|th)?)[-/ ,]+(?:de )?(\d{4}|\d\d(?![:\d]))/i;
const MONTHS = [
  'jan',
  'feb fev',
  'mar',
  'apr abr',
  'may mai',
  'jun',
  'jul',
  'aug ago',
  'sep set',
  'oct out',
  'nov',
  'dec dez',
];

/** A date that can only be read one way decides for the whole file. Otherwise the owner is asked. */
function orderOf(texts: string[], chosen: DateOrder): DateOrder {
  const pairs = texts.flatMap((text) => {
    const [date, first, second] =
      (!YEAR_FIRST.test(text) && YEAR_LAST.exec(text)) || [];
    return date ? [{ date, first: Number(first), second: Number(second) }] : [];
  });
  const dayFirst = pairs.some(({ first }) => first > 12);
  const monthFirst = pairs.some(({ second }) => second > 12);
  const doubtful = pairs.find(({ first, second }) => first !== second);
  if (chosen || !doubtful) return chosen;
  if (dayFirst !== monthFirst) return dayFirst ? 'day-first' : 'month-first';
  const question = phrase(
    'In a date such as {date}, does the day or the month come first?',
    { date: doubtful.date },
  );
  throw new Refusal(422, 'date_order_needed', question, {
    dateOrder: question,
  });
}

/** The date in a cell, and whatever follows it. */
function readDate(
  text: string,
  order: DateOrder,
): { date: CalendarDate; rest: string } | null {
  const match =
    YEAR_FIRST.exec(text) ?? YEAR_LAST.exec(text) ?? NAMED_MONTH.exec(text);
  if (!match) return null;
  const [whole, a = '', b = '', c = '', d = '', e] = match;
  const monthNamed = String(
    MONTHS.findIndex((names) =>
      names.includes((b || c).slice(0, 3).toLowerCase()),
    ) + 1,
  );
  const [year = '', month = '', day = ''] = e
    ? [e, monthNamed, a || d]
    : a.length === 4
      ? [a, b, c]
      : order === 'month-first'
        ? [c, a, b]
        : [c, b, a];
  const date = calendarDate.safeParse(
    `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  ).data;
  return date
    ? {
        date,
        rest: text
          .slice(match.index + whole.length)
          .replace(/^[\s,]*((at|às) )?/i, ''),
      }
    : null;
}

const WITH_OFFSET = /^\d\d:\d\d(:[\d.]+)?(Z|[+-]\d\d:\d\d)$/;

export function visitsInSheet(
  sheet: Sheet,
  shop: Pick<ShopRow, 'timeZone' | 'country'>,
  chosenOrder: DateOrder,
  problems: Problem[],
): Visit[] {
  const cell = (row: Row, meaning: Meaning): string =>
    plainText(cellsOf(sheet, row, meaning)[0] ?? '');
  const dateText = (row: Row): string => cell(row, 'date') || cell(row, 'time');
  const order = orderOf(sheet.rows.map(dateText), chosenOrder);

  function instantOf(date: CalendarDate, typed: string): number | null {
    if (WITH_OFFSET.test(typed)) return Date.parse(`${date}T${typed}`) || null;
    const time = readFormTime(typed);
    return time ? instantAt(shop.timeZone, date, minuteOfDay(time)) : null;
  }

  return sheet.rows.flatMap((each) => {
    const { row } = each;
    const report = (message: Phrase): [] => (
      problems.push({ row, message }),
      []
    );
    if (/^(cancel|no.?show|falta|desmarcad)/i.test(cell(each, 'status')))
      return [];
    const day = readDate(dateText(each), order);
    if (!day)
      return report(
        phrase('“{value}” is not a date', {
          value: dateText(each).slice(0, 60),
        }),
      );
    const timeIn = (meaning: Meaning): string =>
      readDate(cell(each, meaning), order)?.rest ?? cell(each, meaning);
    const times = timeIn('time') || day.rest;
    const [from = '', until = timeIn('endTime')] = WITH_OFFSET.test(times)
      ? [times]
      : times.split(/ ?\p{Pd} ?/u);
    const start = instantOf(day.date, from);
    if (start === null)
      return report(
        phrase('“{value}” is not a time', { value: times.slice(0, 60) }),
      );

    const length = cell(each, 'length');
    const end = instantOf(day.date, until);
    const durationMin = length
      ? readLength(length)
      : until
        ? end && minutesOf({ start, end })
        : undefined;
    if (durationMin === null)
      return report(
        phrase('“{value}” is not a length or an end time', {
          value: (length || until).slice(0, 60),
        }),
      );
    const person = personOf(writtenIn(sheet, each), shop.country, problems);
    return person
      ? {
          row,
          person,
          start,
          durationMin,
          service: cell(each, 'service'),
          barber: cell(each, 'barber'),
        }
      : [];
  });
}
