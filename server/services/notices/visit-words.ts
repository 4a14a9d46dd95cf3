import { type Phrase, phrase, worded } from '@barbershop/core/language/phrase';
import { formatMoney } from '@barbershop/core/money';
import type { NoticeKind } from '@barbershop/core/notifier';
import type { Role } from '@barbershop/core/status';
import { wordShopTime, zoneLabel } from '@barbershop/core/zone';
import type { VisitFacts } from '../../models/notices/facts';

export interface Names {
  shop: string;
  customer: string;
  barber: string | null;
  /** The shop's, which decides how a time is written. */
  country: string;
}

/** The sentences of the body are joined with full stops. */
export interface NoticeWords {
  title: Phrase | string;
  body: (Phrase | string | null | undefined)[];
}

/** The server does not know the reader's zone, so it gives the shop's time and names its zone. */
export function shopTimeOf(
  {
    startAt,
    timeZone,
  }: {
    startAt: string;
    timeZone: string;
  },
  country: string,
): string {
  const start = Date.parse(startAt);
  return `${wordShopTime(timeZone, start, country)} ${zoneLabel(timeZone, start)}`;
}

function titlesForCustomer(
  { shop }: Names,
  { status }: VisitFacts,
): Partial<Record<NoticeKind, Phrase>> {
  return {
    booked: phrase('{shop} booked you in', { shop }),
    repeated: phrase('{shop} booked your regular visits', { shop }),
    confirmed: phrase('{shop} confirmed your appointment', { shop }),
    moved: phrase('{shop} moved your appointment', { shop }),
    changed: phrase('{shop} changed your appointment', { shop }),
    cancelled: phrase('{shop} cancelled your appointment', { shop }),
    completed: phrase('Thanks for visiting {shop}', { shop }),
    no_show: phrase('{shop} marked your appointment as missed', { shop }),
    reminder:
      status === 'requested'
        ? phrase('{shop} has not confirmed your request yet', { shop })
        : phrase('Your appointment at {shop} is coming up', { shop }),
  };
}

function titlesForBarber({
  customer,
}: Names): Partial<Record<NoticeKind, Phrase>> {
  return {
    requested: phrase('{customer} requested an appointment', { customer }),
    booked: phrase('{customer} booked an appointment', { customer }),
    moved: phrase('{customer} moved an appointment', { customer }),
    cancelled: phrase('{customer} cancelled an appointment', { customer }),
  };
}

function seriesWords({ more, everyWeeks }: VisitFacts): Phrase | null {
  if (!more) return null;
  return everyWeeks
    ? phrase(
        'Then {more, plural, one {# more visit} other {# more visits}}, {everyWeeks, plural, one {every week} other {every # weeks}}',
        { more, everyWeeks },
      )
    : phrase(
        'The same goes for {more, plural, one {the visit} other {the # visits}} after it',
        { more },
      );
}

export function visitWords(
  kind: NoticeKind,
  facts: VisitFacts,
  names: Names,
  reader: Role,
): NoticeWords {
  const { service, timeZone, fromStartAt, durationMin, price, reason } = facts;
  const titles =
    reader === 'customer'
      ? titlesForCustomer(names, facts)
      : titlesForBarber(names);
  const to = shopTimeOf(facts, names.country);
  const details = [
    names.barber
      ? phrase('{service} with {barber}', { service, barber: names.barber })
      : service,
    durationMin && phrase('{minutes} min', { minutes: durationMin }),
    price && formatMoney(price.cents, price.currency),
    fromStartAt && fromStartAt !== facts.startAt
      ? phrase('from {from} to {to}', {
          from: shopTimeOf({ startAt: fromStartAt, timeZone }, names.country),
          to,
        })
      : to,
  ];
  return {
    title: titles[kind] ?? service,
    body: [
      details.flatMap((detail) => (detail ? worded(detail) : [])).join(', '),
      seriesWords(facts),
      reason,
    ],
  };
}
