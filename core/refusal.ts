import { DAY_MS } from './calendar-date';
import { type Phrase, phrase, worded } from './language/phrase';
import { LIMITS } from './limits';
import type { Span } from './spans';

export type RefusalStatus =
  400 | 401 | 403 | 404 | 409 | 410 | 413 | 422 | 429 | 500 | 503;

/** Messages by the dotted path of the input that they belong beside. */
export type FieldMessages<Words = string> = Record<string, Words>;

/** A string is one that the server has already worded. */
type Words = Phrase | string;

/** A call that was understood and turned down, in words fit for a screen. */
export class Refusal extends Error {
  fields: FieldMessages | undefined;

  /** With no `reason`, the fields' messages are the message. */
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    private readonly reason: Words | null,
    private readonly fieldReasons?: FieldMessages<Words>,
  ) {
    super();
    this.reword();
  }

  /** Words it in the language that is spoken now. */
  reword(): this {
    const fields = Object.entries(this.fieldReasons ?? {}).map(
      ([path, words]) => [path, worded(words)] as const,
    );
    this.fields = this.fieldReasons && Object.fromEntries(fields);
    this.message = this.reason
      ? worded(this.reason)
      : [...new Set(fields.map(([, message]) => message))].join('. ');
    return this;
  }
}

const NOT_FOUND = {
  Appointment: phrase('Appointment not found'),
  Barber: phrase('Barber not found'),
  Call: phrase('Call not found'),
  Customer: phrase('Customer not found'),
  File: phrase('File not found'),
  Item: phrase('Item not found'),
  Photo: phrase('Photo not found'),
  'Points card': phrase('Points card not found'),
  Redemption: phrase('Redemption not found'),
  Service: phrase('Service not found'),
  Shop: phrase('Shop not found'),
};

/** Also for what belongs to someone else, so that ids cannot be probed. */
export function notFound(thing: keyof typeof NOT_FOUND): Refusal {
  return new Refusal(404, 'not_found', NOT_FOUND[thing]);
}

export function invalid(fields: FieldMessages<Words>): Refusal {
  return new Refusal(422, 'invalid', null, fields);
}

export function conflict(code: string, reason: Words): Refusal {
  return new Refusal(409, code, reason);
}

export function wrongRole(reason: Phrase): Refusal {
  return new Refusal(403, 'wrong_role', reason);
}

export function ownerOnly(): Refusal {
  return wrongRole(phrase('Only the owner of the shop can do that'));
}

/** Refuses a save that would overwrite a change which its caller has not seen. */
export function assertUnchanged<Value>(
  saved: Value,
  expected: Value | undefined,
): void {
  if (
    expected !== undefined &&
    JSON.stringify(saved) !== JSON.stringify(expected)
  )
    throw conflict(
      'changed_elsewhere',
      phrase(
        'This was just changed on another device, so nothing was saved. Please check it and try again',
      ),
    );
}

export function rangeRunsBackwards(field: string): Refusal {
  return invalid({ [field]: phrase('The range must end after it starts') });
}

export function assertRange(field: string, { start, end }: Span): void {
  if (end < start) throw rangeRunsBackwards(field);
  if (end - start > LIMITS.rangeDays * DAY_MS)
    throw invalid({
      [field]: phrase('The range can span at most {days} days', {
        days: LIMITS.rangeDays,
      }),
    });
}

export function tooBusy(): Refusal {
  return new Refusal(
    503,
    'busy',
    phrase('The server is busy. Please try again in a moment'),
  );
}
