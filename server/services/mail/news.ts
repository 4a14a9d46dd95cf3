import type { Appointment } from '@barbershop/core/contract/appointments';
import { API_ROOT } from '@barbershop/core/contract/call';
import type { NoticeKind } from '@barbershop/core/notifier';
import { isRewardReady } from '@barbershop/core/points';
import { isLive } from '@barbershop/core/status';
import type { Backend } from '../../backend';
import { issueCode } from '../../models/accounts/mailed-codes';
import type { ProfileRow } from '../../models/accounts/profiles';
import { issuePrivateLink } from '../../models/accounts/sessions';
import { readAppointment } from '../../models/book/appointment-views';
import type { Db } from '../../models/database';
import { findNewsReader, type MailRow } from '../../models/notices/mails';
import { readUnshown, type StoredNotice } from '../../models/notices/notices';
import { findCardAsBarber } from '../../models/points/cards';
import { listWaits } from '../../models/waitlist/entries';
import { calendarFileOf } from '../calendar-file';
import { wordedNotice } from '../notices/words';
import { inLanguage } from '../speakers';
import { newsLetter } from './letters';
import type { Letter } from './transport';

const MOST_NOTICES = 1000;
const MOST_SHOWN = 30;
/** These are true only while the visit is still to come, at the time that they name. */
const ABOUT_A_TIME: NoticeKind[] = [
  'requested',
  'booked',
  'repeated',
  'confirmed',
  'moved',
  'changed',
  'reminder',
];

interface Story {
  notice: StoredNotice;
  visit: Appointment | undefined;
}

async function isStillTrue(
  db: Db,
  { notice, visit }: Story,
  now: Date,
): Promise<boolean> {
  const { kind, facts, shopId, userId: customerId } = notice;
  if (facts?.about === 'opening' && shopId) {
    const waits = await listWaits(db, { shopId, customerId }, now, facts.date);
    return waits.length > 0 && Date.parse(facts.startAt) > now.getTime();
  }
  if (kind === 'reward_ready' && shopId) {
    const [card] = await findCardAsBarber(db, { shopId, customerId, now });
    return (
      card !== undefined &&
      isRewardReady(card.balance, card.pointsRewardThreshold)
    );
  }
  if (!visit) return true;
  if (visit.correctedById || visit.customerId !== notice.customerId)
    return false;
  if (!ABOUT_A_TIME.includes(kind)) return true;
  if (
    facts?.about === 'visit' &&
    (facts.startAt !== visit.startAt ||
      (kind === 'reminder' && facts.status !== visit.status))
  )
    return false;
  return kind === 'requested' || kind === 'confirmed'
    ? visit.status === kind
    : isLive(visit.status);
}

/** A guest hears only of their confirmed visits and their waits. */
function isForGuest({ notice: { kind, facts } }: Story): boolean {
  if (facts?.about !== 'visit')
    return kind === 'slot_opened' || kind === 'shop_moved';
  return (
    facts.status === 'confirmed' &&
    (kind === 'cancelled' || ABOUT_A_TIME.includes(kind))
  );
}

async function storiesOf(
  db: Db,
  waiting: StoredNotice[],
  reader: ProfileRow,
  now: Date,
): Promise<Story[]> {
  const latest = new Map(
    waiting.map((notice) => [
      notice.appointmentId ? notice.kind + notice.appointmentId : notice.id,
      notice,
    ]),
  );
  const stories: Story[] = [];
  for (const notice of latest.values()) {
    const { appointmentId, shopId } = notice;
    const story = {
      notice,
      visit: appointmentId
        ? await readAppointment(db, { id: reader.id, shopId }, appointmentId)
        : undefined,
    };
    if (
      (!reader.guest || isForGuest(story)) &&
      (await isStillTrue(db, story, now))
    )
      stories.push(story);
  }
  return stories.slice(-MOST_SHOWN);
}

/** One letter for all of a reader's waiting notices, up to `lastId`; none if none is true any more. */
export async function writeNews(
  { database: { db }, settings: { publicUrl }, clock }: Backend,
  mail: MailRow,
): Promise<{ letter?: Letter; lastId: number }> {
  const now = clock();
  const reader = await findNewsReader(db, mail);
  if (!reader) return { lastId: 0 };
  const waiting = await readUnshown(db, reader.id, MOST_NOTICES);
  const lastId = waiting.at(-1)?.id ?? 0;
  const stories = await storiesOf(db, waiting, reader, now);
  const { shopId, appointmentId } = stories[0]?.notice ?? {};
  if (stories.length === 0) return { lastId };

  const code = await issueCode(
    db,
    'unsubscribe',
    { email: mail.address, profileId: reader.id },
    now,
  );
  const openUrl =
    reader.guest && shopId
      ? (
          await issuePrivateLink(
            db,
            publicUrl,
            { shopId, customerId: reader.id },
            null,
            now,
          )
        ).url
      : `${publicUrl}/${appointmentId && stories.length === 1 ? `appointments/${appointmentId}` : 'inbox'}`;
  const visits = [
    ...new Map(
      stories.flatMap(({ visit }) =>
        visit ? [[visit.id, visit] as const] : [],
      ),
    ).values(),
  ];
  const letter = {
    ...inLanguage(mail.language, () =>
      newsLetter(
        stories.map(({ notice }) => wordedNotice(notice)),
        openUrl,
        `${publicUrl}/unsubscribe?code=${code}`,
      ),
    ),
    to: mail.address,
    stopUrl: `${publicUrl}${API_ROOT}/unsubscribe/${code}`,
    calendar:
      reader.role === 'customer' && visits.length > 0
        ? await calendarFileOf(visits, 'customer')
        : undefined,
  };
  return { letter, lastId };
}
