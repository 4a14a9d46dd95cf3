import * as z from 'zod';
import { LIMITS } from '../limits';
import { NOTICE_KINDS } from '../notifier';
import { listOf, nothing, paging, type Call } from './call';
import { queryNumber, uuid } from './fields';

export const notice = z.object({
  id: z.number(),
  kind: z.enum(NOTICE_KINDS),
  appointmentId: uuid.nullable(),
  shopId: uuid.nullable(),
  customerId: uuid.nullable(),
  title: z.string(),
  body: z.string(),
  silent: z
    .boolean()
    .describe('Its toggle is off: refresh the screen, and raise nothing'),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notice = z.infer<typeof notice>;

const noticeId = queryNumber('A notice id', 0, Number.MAX_SAFE_INTEGER).pipe(
  z.int('A notice id is a whole number'),
);

export const noticeCalls = {
  collectNotices: {
    method: 'GET',
    path: '/me/notices',
    access: 'account',
    summary:
      'List the notices after an id, oldest first, waiting up to `wait` seconds for one',
    input: z.object({
      after: noticeId.default(0),
      wait: queryNumber('Wait', 0, LIMITS.waitSeconds).default(0),
      ...paging,
    }),
    output: listOf(notice),
  },
  readInbox: {
    method: 'GET',
    path: '/me/inbox',
    access: 'account',
    summary: 'List notices that are not silent, newest first',
    input: z.object(paging),
    output: listOf(notice).extend({
      unread: z.number(),
      latestId: z
        .number()
        .describe('Where to start collecting from; 0 with no notices'),
    }),
  },
  markInboxRead: {
    method: 'POST',
    path: '/me/inbox/read',
    access: 'account',
    summary: 'Mark notices as read, up to an id',
    input: z.object({ upTo: noticeId }),
    output: nothing,
  },
} satisfies Record<string, Call>;
