import { destination, pino, stdTimeFunctions } from 'pino';
import { unwrapped } from '../models/database-errors';

export const log = pino(
  { timestamp: stdTimeFunctions.isoTime, base: { pid: process.pid } },
  destination(2),
);

const SAFE_FIELDS = ['code', 'syscall', 'table', 'constraint', 'responseCode'];

/** Messages are left out: a database or mail server quotes what it was sent. */
function described(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const { stack = '', message } = error;
  return {
    type: error.constructor.name,
    ...Object.fromEntries(
      Object.entries(error).filter(([field]) => SAFE_FIELDS.includes(field)),
    ),
    stack: stack.replace(message, '').match(/(?<=^ {4}at ).*/gm),
  };
}

/** `what` must hold nothing that a user sent. */
export function logFailure(what: string, error: unknown): void {
  log.error({ error: described(unwrapped(error)) }, `${what} failed`);
}
