import * as z from 'zod';
import { noInput, type Call } from './call';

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
  describeApi: {
    method: 'GET',
    path: '/openapi.json',
    access: 'public',
    summary: 'Read this API as an OpenAPI document',
    input: noInput,
    output: z.looseObject({ openapi: z.string() }),
  },
} satisfies Record<string, Call>;
