export type RefusalStatus =
  400 | 401 | 403 | 404 | 409 | 410 | 413 | 422 | 429 | 500 | 503;

/** Messages by the dotted path of the input that they belong beside. */
export type FieldMessages = Record<string, string>;

/** A call that was understood and turned down, in words fit for a screen. */
export class Refusal extends Error {
  constructor(
    readonly status: RefusalStatus,
    readonly code: string,
    message: string,
    readonly fields?: FieldMessages,
  ) {
    super(message);
  }
}

/** Also for what belongs to someone else, so that ids cannot be probed. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, 'not_found', `${thing} not found`);
}

export function invalid(fields: FieldMessages): Refusal {
  const message = [...new Set(Object.values(fields))].join('. ');
  return new Refusal(422, 'invalid', message, fields);
}

export function conflict(code: string, message: string): Refusal {
  return new Refusal(409, code, message);
}
