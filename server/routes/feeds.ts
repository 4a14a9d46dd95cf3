import { doesAny } from '@barbershop/core/book/duties';
import { DAY_MS } from '@barbershop/core/calendar-date';
import { API_ROOT } from '@barbershop/core/contract/call';
import { SOURCE_LANGUAGE } from '@barbershop/core/language/phrase';
import { notFound } from '@barbershop/core/refusal';
import { LOOK_BACK_DAYS } from '@barbershop/core/status';
import { changeProfile, findFeedOwner } from '../models/accounts/profiles';
import { digest, newSecret } from '../models/accounts/sessions';
import { listAll } from '../models/book/appointment-views';
import { calendarFileOf } from '../services/calendar-file';
import { inLanguage } from '../services/speakers';
import { wordStandIns } from '../services/stand-ins';
import type { Routes } from './route';

export const feedRoutes = {
  async startCalendarFeed(_, { backend, db, caller }) {
    const secret = newSecret();
    await changeProfile(db, caller.id, { feedHash: digest(secret) });
    return {
      url: `${backend.settings.publicUrl}${API_ROOT}/calendar-feeds/${secret}`,
    };
  },

  endCalendarFeed: (_, { db, caller }) =>
    changeProfile(db, caller.id, { feedHash: null }),

  async readCalendarFeed({ secret }, { db, now }) {
    const owner = await findFeedOwner(db, secret);
    if (!owner?.account.role) throw notFound('File');
    const { account, chair } = owner;
    // Someone who takes no bookings follows the whole shop's.
    const staffId = chair?.active && doesAny(chair) ? chair.id : undefined;
    const from = new Date(
      now.getTime() - LOOK_BACK_DAYS * DAY_MS,
    ).toISOString();
    const items = await listAll(
      db,
      chair ? { shopId: chair.shopId } : { customerId: account.id },
      now,
      { view: 'uncancelled', from, staffId },
    );
    inLanguage(account.language ?? SOURCE_LANGUAGE, () =>
      wordStandIns({ items }),
    );
    const calendar = await calendarFileOf(items, owner.account.role, {
      isFeed: true,
    });
    return {
      contentType: 'text/calendar; charset=utf-8',
      bytes: Buffer.from(calendar),
    };
  },
} satisfies Partial<Routes>;
