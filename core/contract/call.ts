import * as z from 'zod';
import { LIMITS } from '../limits';
import { queryNumber } from './fields';

/**
 * Who may call. `account` is anyone signed in, even before choosing a role;
 * `member` is either role; `owner` is the barber of the path's `:shopId`.
 */
export type Access =
  'public' | 'account' | 'member' | 'barber' | 'customer' | 'owner';

export interface Call<
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  summary: string;
  /** Path parameters, plus the query of a GET or the body of anything else. */
  input: Input;
  output: Output;
}

export const API_ROOT = '/api/v1';
export const noInput = z.object({});
export const nothing = z.void();

/** Bytes with their media type, sent as they are and not as JSON. */
export const file = z.object({
  contentType: z.string(),
  bytes: z.custom<Uint8Array>(),
});

export interface List<Item> {
  items: Item[];
  next: string | null;
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const paging = {
  cursor: z.string().max(2000, 'This cursor is not valid').optional(),
  limit: queryNumber('Page size', 1, LIMITS.pageSize)
    .pipe(z.int('Page size must be a whole number'))
    .optional(),
};

export function pathParameters(call: Call): string[] {
  return [...call.path.matchAll(/:(\w+)/g)].map((match) => match[0].slice(1));
}
