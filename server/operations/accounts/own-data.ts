import type { OutputOf } from '@barbershop/core/contract';
import type { Language } from '@barbershop/core/language/languages';
import { readProfile } from '../../models/accounts/profiles';
import type { Caller } from '../../models/accounts/sessions';
import { listAll } from '../../models/book/appointment-views';
import type { Db } from '../../models/database';
import { readNoticesAfter } from '../../models/notices/notices';
import { UNPAGED } from '../../models/paging';
import { readCardsOf } from '../../models/points/cards';
import { readEntries } from '../../models/points/ledger';
import { listServices } from '../../models/shops/services';
import {
  readFollowedShops,
  readShop,
  type Viewer,
} from '../../models/shops/shops';
import { memberOf, readStaff } from '../../models/team/staff';
import { listTimeOff } from '../../models/team/time-off';
import { listWaits } from '../../models/waitlist/entries';
import { wordedEntry } from '../../services/notices/points-words';
import { wordedNotice } from '../../services/notices/words';
import { inLanguage } from '../../services/speakers';

/** Everything that is held about someone. A shop's private notes on them are the shop's. */
export async function gatherOwnData(
  db: Db,
  viewer: Viewer & { caller: Caller },
  language: Language,
): Promise<OutputOf<'exportOwnData'>> {
  const { caller, now } = viewer;
  const customerId = caller.id;
  const points = [];
  for (const card of await readCardsOf(db, { customerId, now })) {
    const { items } = await readEntries(db, card, UNPAGED);
    points.push({
      ...card,
      history: inLanguage(language, () => items.map(wordedEntry)),
    });
  }
  const notices = await readNoticesAfter(db, customerId, 0, UNPAGED.limit);
  const { shopId, staffId } = caller;
  return {
    exportedAt: now.toISOString(),
    profile: await readProfile(db, caller),
    shops: (await readFollowedShops(db, viewer, UNPAGED)).items,
    appointments: await listAll(db, { customerId }, now, { view: 'history' }),
    points,
    waitlist: await listWaits(db, { customerId }, now),
    notices: inLanguage(language, () => notices.map(wordedNotice)),
    work:
      shopId && staffId
        ? {
            shop: await readShop(db, viewer, shopId),
            services: await listServices(db, shopId),
            chair: memberOf(await readStaff(db, shopId, staffId)),
            timeOff: (await listTimeOff(db, shopId, new Date(0))).filter(
              (away) => away.staffId === staffId,
            ),
          }
        : null,
  };
}
