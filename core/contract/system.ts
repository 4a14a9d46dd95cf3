import * as z from 'zod';
import { type Call, noInput } from './call';
import { uuid } from './fields';

const choice = z.object({
  value: z.string(),
  label: z.string(),
  hint: z.string().optional(),
});

export const systemCalls = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    access: 'public',
    summary: 'Check that the server and its database answer',
    input: noInput,
    output: z.object({
      status: z.literal('ok'),
      sendsMail: z.boolean(),
      publicUrl: z.string(),
    }),
  },
  settleCall: {
    method: 'POST',
    path: '/receipts/settle',
    access: 'public',
    summary:
      'Find out whether the call with this `id` went through. If it has not, it never will',
    input: z.object({ callId: uuid }),
    output: z.object({ wentThrough: z.boolean() }),
  },
  listRegions: {
    method: 'GET',
    path: '/regions',
    access: 'account',
    summary:
      'List the countries, time zones and currencies that a shop can have',
    input: noInput,
    output: z.object({
      country: z.array(choice),
      timeZone: z.array(choice),
      currency: z.array(choice),
    }),
  },
  describeApi: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'Read this API as an OpenAPI document',
    input: noInput,
    output: z.looseObject({ openapi: z.string() }),
  },
} satisfies Record<string, Call>;
