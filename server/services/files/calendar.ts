import { DAY_MS } from '@barbershop/core/calendar-date';
import { type Phrase, phrase } from '@barbershop/core/language/phrase';
import { Refusal } from '@barbershop/core/refusal';
import type { Span } from '@barbershop/core/spans';
import { dateIn, instantAt, knownZone } from '@barbershop/core/zone';
import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import type { ShopRow } from '../../models/shops/shops';
import { personOf } from './people';
import { assertFewEnough, type Problem, unusable } from './table';
import type { Visit } from './visits';

/** A daily repeat since 1970 stays under this. */
const MOST_STEPS = 30_000;

/** Says why one event cannot be imported. */
class BadEvent extends Error {
  constructor(readonly reason: Phrase) {
    super();
  }
}

/** Our own zone rules come first, since those in a file are as old as the file. */
function clockOf(
  property: ICAL.Property | null,
  shopZone: string,
): (time: ICAL.Time) => number {
  const named = String(property?.getParameter('tzid') ?? '');
  const zone = named && knownZone(findIana(named)[0] ?? named);
  return (time) => {
    if (
      time.zone === ICAL.Timezone.utcTimezone ||
      (!zone && time.zone?.component)
    )
      return time.toUnixTime() * 1000;
    if (named && !zone)
      throw new BadEvent(
        phrase('The time zone “{zone}” is not known', {
          zone: named.slice(0, 60),
        }),
      );
    return instantAt(
      zone || shopZone,
      time.toString().slice(0, 10),
      time.hour * 60 + time.minute,
    );
  };
}

function instantsOf(
  event: ICAL.Component,
  field: string,
  shopZone: string,
): number[] {
  return event
    .getAllProperties(field)
    .flatMap((property) =>
      (property.getValues() as (ICAL.Time | ICAL.Period)[]).map((value) =>
        clockOf(
          property,
          shopZone,
        )(value instanceof ICAL.Period ? value.start : value),
      ),
    );
}

/** Its own start and those of its repeats, up to `until`. */
function startsOf(
  event: ICAL.Component,
  first: ICAL.Time,
  shopZone: string,
  until: number,
): number[] {
  const toInstant = clockOf(event.getFirstProperty('dtstart'), shopZone);
  const starts = [toInstant(first), ...instantsOf(event, 'rdate', shopZone)];
  const rule = (
    event.getFirstPropertyValue('rrule') as ICAL.Recur | null
  )?.clone();
  if (!rule) return starts;
  const timesADay = [
    rule.parts.BYSECOND,
    rule.parts.BYMINUTE,
    rule.parts.BYHOUR,
  ].reduce((times, part) => times * (part?.length ?? 1), 1);
  if (/SECOND|MINUTE|HOUR/.test(rule.freq) || timesADay > 1)
    throw unusable(
      phrase(
        'An event in this calendar repeats more than once a day, which cannot be imported',
      ),
    );

  const last = Math.min(
    until,
    rule.until
      ? toInstant(rule.until) + (rule.until.isDate ? DAY_MS - 1 : 0)
      : until,
  );
  rule.until = null;
  const repeats = rule.iterator(first);
  for (
    let time = repeats.next();
    time && toInstant(time) <= last;
    time = repeats.next()
  ) {
    if (starts.push(toInstant(time)) > MOST_STEPS)
      throw new BadEvent(phrase('This event repeats too many times'));
  }
  return starts;
}

function eventsIn(text: string): ICAL.Component[] {
  try {
    const parsed = ICAL.parse(text) as unknown[];
    const calendars = (
      typeof parsed[0] === 'string' ? [parsed] : parsed
    ) as unknown[][];
    return calendars.flatMap((calendar) =>
      new ICAL.Component(calendar).getAllSubcomponents('vevent'),
    );
  } catch {
    throw unusable(phrase('This calendar file is damaged or cut short'));
  }
}

/** The visits that start within `window`. Each event counts as a row. */
export function visitsInCalendar(
  text: string,
  shop: Pick<ShopRow, 'timeZone' | 'country'>,
  window: Span,
  problems: Problem[],
): Visit[] {
  const { timeZone } = shop;
  const events = eventsIn(text);
  assertFewEnough(events.length);
  const changesByUid = new Map<unknown, ICAL.Component[]>();
  for (const event of events.filter((each) =>
    each.hasProperty('recurrence-id'),
  )) {
    const uid = event.getFirstPropertyValue('uid');
    changesByUid.set(uid, [...(changesByUid.get(uid) ?? []), event]);
  }

  function visitsOf(event: ICAL.Component, row: number): Visit[] {
    if (/cancelled/i.test(String(event.getFirstPropertyValue('status'))))
      return [];
    const first = event.getFirstPropertyValue('dtstart') as ICAL.Time;
    const changes = event.hasProperty('recurrence-id')
      ? []
      : (changesByUid.get(event.getFirstPropertyValue('uid')) ?? []);
    const skipped = new Set([
      ...instantsOf(event, 'exdate', timeZone),
      ...changes.flatMap((change) =>
        instantsOf(change, 'recurrence-id', timeZone),
      ),
    ]);
    // A skipped date may be given with no time.
    const starts = [
      ...new Set(startsOf(event, first, timeZone, window.end)),
    ].filter(
      (start) =>
        start >= window.start &&
        start < window.end &&
        !skipped.has(start) &&
        !skipped.has(instantAt(timeZone, dateIn(timeZone, start), 0)),
    );
    if (starts.length === 0) return [];

    const title = String(event.getFirstPropertyValue('summary') ?? '');
    if (first.isDate)
      throw new BadEvent(
        phrase('“{title}” lasts all day, so it was left out', {
          title: title.slice(0, 60),
        }),
      );
    const [[start = 0], [end]] = [
      instantsOf(event, 'dtstart', timeZone),
      instantsOf(event, 'dtend', timeZone),
    ];
    const seconds =
      (
        event.getFirstPropertyValue('duration') as ICAL.Duration | null
      )?.toSeconds() ?? ((end ?? start) - start) / 1000;
    const person = personOf(
      { row, name: title, phones: [] },
      shop.country,
      problems,
    );
    return person
      ? starts.map((start) => ({
          row,
          person,
          start,
          durationMin: Math.round(seconds / 60) || undefined,
        }))
      : [];
  }

  const visits: Visit[] = [];
  events.forEach((event, index) => {
    try {
      visits.push(...visitsOf(event, index + 1));
    } catch (error) {
      if (error instanceof Refusal) throw error;
      problems.push({
        row: index + 1,
        message:
          error instanceof BadEvent
            ? error.reason
            : phrase('This event has a date or a repeat that cannot be read'),
      });
    }
    assertFewEnough(visits.length);
  });
  return visits;
}
