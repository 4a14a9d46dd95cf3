import type { OutputOf } from '@barbershop/core/contract';
import type { List } from '@barbershop/core/contract/call';
import type { Notice } from '@barbershop/core/contract/notices';
import * as z from 'zod';
import type { Caller } from '../models/accounts/sessions';
import {
  inboxState,
  markRead,
  markShown,
  readInboxBefore,
  readNoticesAfter,
  readRevision,
  type StoredNotice,
} from '../models/notices/notices';
import { pageOf, readCursor } from '../models/paging';
import { wordedNotice } from '../services/notices/words';
import { inLanguage } from '../services/speakers';
import type { Context, Routes } from './route';

const PAGE_SIZE = 100;

function wordedPage(
  { caller, language }: Context<Caller>,
  notices: StoredNotice[],
  limit: number,
): List<Notice> {
  return inLanguage(caller.language ?? language, () =>
    pageOf(notices, limit, ({ id }) => id, wordedNotice),
  );
}

export const noticeRoutes = {
  async collectNotices(
    { after, wait, revision, reportsShown, limit = PAGE_SIZE, ...page },
    context,
  ) {
    const { db, backend, caller, hangUp } = context;
    const seen = readCursor(page, z.int()) ?? after;
    const look = async (): Promise<OutputOf<'collectNotices'>> => ({
      ...(revision !== undefined && {
        revision: await readRevision(db, caller.id),
      }),
      ...wordedPage(
        context,
        await readNoticesAfter(db, caller.id, seen, limit + 1),
        limit,
      ),
    });
    let news = await look();
    if (news.items.length === 0 && news.revision === revision && wait > 0) {
      const left = hangUp?.();
      await backend.noticeWatch.wait(
        { userId: caller.id, after: seen, revision },
        wait * 1000,
        left,
      );
      if (!left?.aborted) news = await look();
    }
    const last = news.items.at(-1);
    if (last && reportsShown !== 'true')
      await markShown(db, caller.id, seen, last.id);
    return news;
  },

  markNoticesShown: ({ upTo }, { db, caller }) =>
    markShown(db, caller.id, 0, upTo),

  async readInbox({ limit = PAGE_SIZE, ...page }, context) {
    const { db, caller } = context;
    const state = await inboxState(db, caller.id);
    const notices = await readInboxBefore(
      db,
      caller.id,
      readCursor(page, z.int()),
      limit + 1,
    );
    return { ...wordedPage(context, notices, limit), ...state };
  },

  markInboxRead: ({ upTo }, { db, caller }) => markRead(db, caller.id, upTo),
} satisfies Partial<Routes>;
