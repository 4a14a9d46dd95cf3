import { plural } from '@lingui/core/macro';

/** Counts that several screens word. */
export const counted = {
  activeServices: (count) =>
    plural(count, { one: '# active service', other: '# active services' }),
  appointments: (count) =>
    plural(count, { one: '# appointment', other: '# appointments' }),
  barbers: (count) => plural(count, { one: '# barber', other: '# barbers' }),
  customers: (count) =>
    plural(count, { one: '# customer', other: '# customers' }),
  days: (count) => plural(count, { one: '# day', other: '# days' }),
  freeTimes: (count) =>
    plural(count, { one: '# free time', other: '# free times' }),
  hours: (count) => plural(count, { one: '# hour', other: '# hours' }),
  moreVisits: (count) =>
    plural(count, { one: '# more visit', other: '# more visits' }),
  noShows: (count) => plural(count, { one: '# no-show', other: '# no-shows' }),
  services: (count) => plural(count, { one: '# service', other: '# services' }),
  shops: (count) => plural(count, { one: '# shop', other: '# shops' }),
  visits: (count) => plural(count, { one: '# visit', other: '# visits' }),
  weeks: (count) => plural(count, { one: '# week', other: '# weeks' }),
} satisfies Record<string, (count: number) => string>;

/** The facts that there are, on one line. */
export function dotted(
  ...facts: (string | false | null | undefined)[]
): string {
  return facts.filter(Boolean).join(' · ');
}
