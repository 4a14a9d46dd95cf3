import {
  chairsMeant,
  narrowedTo,
  type Schedule,
  workingSpans,
} from '@barbershop/core/book/chairs';
import { doesAny } from '@barbershop/core/book/duties';
import { totalsOf } from '@barbershop/core/book/terms';
import {
  type CalendarDate,
  dateAfter,
  datesThrough,
  instantText,
} from '@barbershop/core/calendar-date';
import type { CleanInputOf } from '@barbershop/core/contract';
import type { Takings } from '@barbershop/core/contract/book';
import { assertRange } from '@barbershop/core/refusal';
import { openSpans } from '@barbershop/core/slots';
import { minutesOf } from '@barbershop/core/spans';
import { instantAt } from '@barbershop/core/zone';
import { readSchedule, windowOfDates } from '../models/book/schedules';
import { sumVisits, type TakingsRow } from '../models/book/takings';
import type { Db } from '../models/database';

type Sums = Pick<Takings, 'takenCents' | 'visits'>;

function addTo(
  totals: Map<string, Sums>,
  key: string,
  { takenCents, visits }: Sums,
): void {
  const before = totals.get(key);
  totals.set(key, {
    takenCents: takenCents + (before?.takenCents ?? 0),
    visits: visits + (before?.visits ?? 0),
  });
}

/** Shares an amount by the services' prices, to the cent. */
function sharesOf({
  services,
  serviceName,
  takenCents,
  visits,
}: TakingsRow): [string, Sums][] {
  if (!services) return [[serviceName, { takenCents, visits }]];
  let [left, weight] = [takenCents, totalsOf(services).priceCents];
  return services.map(({ name, priceCents }) => {
    const share =
      weight === 0 ? left : Math.round((left * priceCents) / weight);
    left -= share;
    weight -= priceCents;
    return [name, { takenCents: share, visits }];
  });
}

function workingMinutes(
  schedule: Schedule,
  dates: CalendarDate[],
  staffId: string | undefined,
): number {
  const chairs = narrowedTo(schedule, [], staffId).chairs.filter(doesAny);
  let minutes = 0;
  for (const date of dates) {
    const open = openSpans(schedule, date);
    for (const chair of chairs)
      for (const span of workingSpans(schedule, chair, date, open))
        minutes += minutesOf(span);
  }
  return minutes;
}

const largestFirst = (totals: Map<string, Sums>): [string, Sums][] =>
  [...totals]
    .filter(([, { visits }]) => visits > 0)
    .sort(([, a], [, b]) => b.takenCents - a.takenCents);

/** A visit counts on its start's date in the shop's zone. */
export async function readTakings(
  db: Db,
  callerId: string,
  { shopId, from, to, staffId }: CleanInputOf<'readTakings'>,
): Promise<Takings> {
  assertRange('to', { start: Date.parse(from), end: Date.parse(to) });
  const schedule = chairsMeant(
    await readSchedule(db, { shopId, callerId }, windowOfDates(from, to)),
    [],
    staffId,
  );
  const edges = datesThrough(from, dateAfter(to, 1));
  const dates = edges.slice(0, -1);
  const rows = await sumVisits(
    db,
    shopId,
    edges.map((date) => instantText(instantAt(schedule.timeZone, date, 0))),
    staffId,
  );

  const total = { takenCents: 0, visits: 0, noShows: 0, bookedMin: 0 };
  const days = new Map(
    dates.map((date) => [date, { takenCents: 0, visits: 0 }]),
  );
  const [barbers, services] = [
    new Map<string, Sums>(),
    new Map<string, Sums>(),
  ];
  for (const row of rows) {
    const date = row.day && dates[row.day - 1];
    if (row.staffId) {
      addTo(barbers, row.staffId, row);
      continue;
    }
    if (!date) {
      for (const [name, share] of sharesOf(row)) addTo(services, name, share);
      continue;
    }
    addTo(days, date, row);
    for (const field of [
      'takenCents',
      'visits',
      'noShows',
      'bookedMin',
    ] as const)
      total[field] += row[field];
  }
  return {
    ...total,
    workingMin: workingMinutes(schedule, dates, staffId),
    days: [...days].map(([date, sums]) => ({ date, ...sums })),
    barbers: largestFirst(barbers).map(([staffId, sums]) => ({
      staffId,
      ...sums,
    })),
    services: largestFirst(services).map(([name, sums]) => ({ name, ...sums })),
  };
}
