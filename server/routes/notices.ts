import * as z from 'zod';
import {
  inboxState,
  markCollected,
  markRead,
  readInboxBefore,
  readNoticesAfter,
} from '../models/notices';
import { pageOf, readCursor } from '../models/paging';
import type { Routes } from './route';

const PAGE_SIZE = 100;

export const noticeRoutes = {
  async collectNotices(
    { after, wait, limit = PAGE_SIZE, ...page },
    { db, backend, caller, hangUp },
  ) {
    const seen = readCursor(page, z.int()) ?? after;
    let notices = await readNoticesAfter(db, caller.id, seen, limit + 1);
    if (notices.length === 0 && wait > 0) {
      const left = hangUp?.();
      await backend.noticeWatch.wait(caller.id, seen, wait * 1000, left);
      if (!left?.aborted)
        notices = await readNoticesAfter(db, caller.id, seen, limit + 1);
    }
    const list = pageOf(
      notices,
      limit,
      ({ id }) => id,
      (notice) => notice,
    );
    const last = list.items.at(-1);
    if (last) await markCollected(db, caller.id, seen, last.id);
    return list;
  },

  async readInbox({ limit = PAGE_SIZE, ...page }, { db, caller }) {
    const state = await inboxState(db, caller.id);
    const notices = await readInboxBefore(
      db,
      caller.id,
      readCursor(page, z.int()),
      limit + 1,
    );
    return {
      ...pageOf(
        notices,
        limit,
        ({ id }) => id,
        (notice) => notice,
      ),
      ...state,
    };
  },

  markInboxRead: ({ upTo }, { db, caller }) => markRead(db, caller.id, upTo),
} satisfies Partial<Routes>;
