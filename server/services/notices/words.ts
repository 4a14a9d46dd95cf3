import type { Notice } from '@barbershop/core/contract/notices';
import { phrase, worded } from '@barbershop/core/language/phrase';
import type { StoredNotice } from '../../models/notices/notices';
import { STAND_INS } from '../stand-ins';
import { pointsWords } from './points-words';
import {
  type Names,
  type NoticeWords,
  shopTimeOf,
  visitWords,
} from './visit-words';

function wordsOf(notice: StoredNotice, names: Names): NoticeWords {
  const { kind, facts } = notice;
  const { shop, customer, country } = names;
  switch (facts?.about) {
    case 'visit':
      return visitWords(
        kind,
        facts,
        names,
        notice.userId === notice.customerId ? 'customer' : 'barber',
      );
    case 'points':
      return pointsWords(kind, facts, names);
    case 'day':
      return {
        title: phrase(
          '{count, plural, one {# appointment} other {# appointments}} tomorrow',
          { count: facts.count },
        ),
        body: [
          phrase('The first is on {time}', {
            time: shopTimeOf(facts, country),
          }),
        ],
      };
    case 'opening':
      return {
        title: phrase('A time came free at {shop}', { shop }),
        body: [
          `${facts.service}, ${shopTimeOf(facts, country)}`,
          phrase('The first to book has it'),
        ],
      };
    case 'joining':
      return {
        title: phrase('{customer} accepted your invite', { customer }),
        body: [
          facts.wasGuest
            ? phrase('Their history and points are now in their account')
            : phrase('They are now on your customer list'),
        ],
      };
    case 'address':
      return {
        title: phrase('{shop} has a new address', { shop }),
        body: [facts.address],
      };
    default:
      return {
        title: notice.title.replace(
          /\{(shop|customer)\}/g,
          (_, who: 'shop' | 'customer') => names[who],
        ),
        body: [notice.body],
      };
  }
}

/** In the language that is spoken now. */
export function wordedNotice(notice: StoredNotice): Notice {
  const {
    id,
    kind,
    appointmentId,
    shopId,
    customerId,
    silent,
    read,
    facts,
    names,
  } = notice;
  const { title, body } = wordsOf(notice, {
    ...names,
    shop: notice.shopClosed ? worded(STAND_INS.shop) : names.shop,
    customer: notice.customerGone ? worded(STAND_INS.customer) : names.customer,
  });
  return {
    id,
    kind,
    appointmentId,
    shopId,
    customerId,
    date: facts && 'date' in facts ? facts.date : null,
    opening:
      facts?.about === 'opening'
        ? {
            startAt: facts.startAt,
            serviceIds: facts.serviceIds,
            staffId: facts.staffId,
          }
        : null,
    title: worded(title),
    body: body
      .flatMap((sentence) =>
        sentence ? worded(sentence).replace(/\.+$/, '') : [],
      )
      .join('. '),
    silent,
    read,
    createdAt: notice.createdAt.toISOString(),
  };
}
