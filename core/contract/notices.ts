import * as z from 'zod';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { NOTICE_KINDS } from '../notifier';
import { type Call, listOf, nothing, paging } from './call';
import { queryNumber, uuid } from './fields';

export const notice = z.object({
  id: z.number(),
  kind: z
    .string()
    .describe(
      `One of ${NOTICE_KINDS.join(', ')}. Expect more in later versions`,
    ),
  appointmentId: uuid.nullable(),
  shopId: uuid.nullable(),
  customerId: uuid.nullable(),
  date: z
    .string()
    .nullable()
    .describe("The shop's date that a summary or a free time is about"),
  opening: z
    .object({
      startAt: z.string(),
      serviceIds: z.array(uuid),
      staffId: uuid.nullable(),
    })
    .nullable()
    .describe('The time that came free'),
  title: z.string(),
  body: z.string(),
  silent: z
    .boolean()
    .describe('Its toggle is off: refresh the screen, and raise nothing'),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notice = z.infer<typeof notice>;

const noticeId = queryNumber(
  phrase('A notice id'),
  0,
  Number.MAX_SAFE_INTEGER,
).pipe(z.int(fault('A notice id is a whole number')));

export const noticeCalls = {
  collectNotices: {
    method: 'GET',
    path: '/me/notices',
    access: 'account',
    summary:
      'List the notices after an id, oldest first, waiting up to `wait` seconds for one',
    input: z.object({
      after: noticeId.default(0),
      wait: queryNumber(phrase('Wait'), 0, LIMITS.waitSeconds).default(0),
      reportsShown: z
        .enum(['true', 'false'])
        .optional()
        .describe(
          'If `true`, a notice is still mailed unless `POST /me/notices/shown` follows',
        ),
      revision: queryNumber(phrase('Revision'), -1, Number.MAX_SAFE_INTEGER)
        .optional()
        .describe(
          "For a team: also answers as soon as the shop's revision is another",
        ),
      ...paging,
    }),
    output: listOf(notice).extend({ revision: z.number().optional() }),
  },
  markNoticesShown: {
    method: 'POST',
    path: '/me/notices/shown',
    access: 'account',
    summary:
      'Say that notices up to an id were shown, so that they are not mailed',
    input: z.object({ upTo: noticeId }),
    output: nothing,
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
