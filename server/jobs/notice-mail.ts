import { DAY_MS, MINUTE_MS } from '@barbershop/core/calendar-date';
import type { Backend } from '../backend';
import {
  claimUncollected,
  dropUnmailable,
  releaseUncollected,
} from '../models/uncollected-notices';
import { noticeLetter } from '../services/letters';
import { logFailure } from '../services/log';
import { sendMail } from '../services/mail';

const TIME_TO_COLLECT_MS = 2 * MINUTE_MS;

/** Mails the notices that no app collected in time. A failed one is tried again for a day. */
export async function mailUncollectedNotices({
  database: { db },
  settings,
  clock,
}: Backend): Promise<void> {
  const now = clock().getTime();
  const dueBy = new Date(now - TIME_TO_COLLECT_MS);
  await dropUnmailable(
    db,
    dueBy,
    settings.smtpUrl ? new Date(now - DAY_MS) : dueBy,
  );
  if (!settings.smtpUrl) return;

  for (
    let due = await claimUncollected(db, dueBy, 0);
    due;
    due = await claimUncollected(db, dueBy, due.notice.id)
  ) {
    try {
      await sendMail(
        settings,
        noticeLetter(settings.publicUrl, due.email, due.notice),
      );
    } catch (error) {
      logFailure('Mailing a notice', error);
      const { responseCode, code } = error as {
        responseCode?: number;
        code?: string;
      };
      const refusedForGood =
        code === 'EENVELOPE' && Number(responseCode) >= 500;
      if (!refusedForGood) await releaseUncollected(db, due.notice.id);
      // With no answer at all the server is down, and the rest would fail too.
      if (!responseCode) return;
    }
  }
}
