import * as z from 'zod';
import { fault, phrase } from '../language/phrase';
import { LIMITS } from '../limits';
import { queryNumber } from './fields';

/**
 * Who may call. `public` never looks at a token, and `anyone` uses one if it is sent.
 * `account` is anyone signed in, even before choosing a role; `member` is either role.
 * `staff` is someone on a shop's team and `owner` its owner; a `shopId` must be that shop's.
 */
export type Access =
  | 'public'
  | 'anyone'
  | 'account'
  | 'member'
  | 'barber'
  | 'customer'
  | 'staff'
  | 'owner';

export interface Call<
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: Access;
  /** A guest's private link may call it too, as a customer of its one shop. */
  guests?: true;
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
  /** Makes it a download. */
  fileName: z.string().optional(),
  /** Its address never gives other bytes, so it may be cached. */
  immutable: z.boolean().optional(),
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
  cursor: z.string().max(2000, fault('This cursor is not valid')).optional(),
  limit: queryNumber(phrase('Page size'), 1, LIMITS.pageSize)
    .pipe(z.int(fault('Page size must be a whole number')))
    .optional(),
};

export function pathParameters(call: Call): string[] {
  return [...call.path.matchAll(/:(\w+)/g)].map((match) => match[0].slice(1));
}
