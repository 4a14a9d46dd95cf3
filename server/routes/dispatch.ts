import { contract, type CallName } from '@barbershop/core/contract';
import { pathParameters, type Call } from '@barbershop/core/contract/call';
import {
  invalid,
  notFound,
  Refusal,
  type FieldMessages,
} from '@barbershop/core/refusal';
import type { Backend } from '../backend';
import { constraintRefusal } from '../models/database-errors';
import { findCaller, type Caller } from '../models/sessions';
import { routes } from './index';
import type { Context } from './route';

const MAX_FIELD_MESSAGES = 50;

export interface Envelope {
  token: string | undefined;
  address: string;
  /** Called only once the caller is let in, so that a stranger's upload is never read. */
  readInput(): unknown;
  hangUp?: () => AbortSignal;
}

async function admit(
  backend: Backend,
  { access }: Call,
  { token, address }: Envelope,
  now: Date,
): Promise<Caller | null> {
  const caller =
    access !== 'public' && token
      ? await findCaller(backend.database.db, token, now)
      : null;
  await (caller
    ? backend.limits.callsByUser.spend(caller.id)
    : backend.limits.callsByAddress.spend(address));
  if (access === 'public') return null;
  if (!caller) throw new Refusal(401, 'unauthenticated', 'Please sign in');
  if (access === 'account') return caller;
  if (!caller.role)
    throw new Refusal(403, 'wrong_role', 'Choose barber or customer first');
  const needed = access === 'owner' ? 'barber' : access;
  if (needed !== 'member' && needed !== caller.role) {
    throw new Refusal(403, 'wrong_role', `Only a ${needed} can do that`);
  }
  return caller;
}

function clean(call: Call, raw: unknown): Record<string, unknown> {
  const result = call.input.safeParse(raw);
  if (result.success) return result.data;
  const fields: FieldMessages = {};
  for (const { path, message } of result.error.issues.slice(
    0,
    MAX_FIELD_MESSAGES,
  )) {
    fields[path.join('.')] ??= message;
  }
  const namesNothing = pathParameters(call).some(
    (name) => name.endsWith('Id') && name in fields,
  );
  throw namesNothing ? notFound('Item') : invalid(fields);
}

/** Answers one call of the contract, whether it came over HTTP or from memory. */
export async function dispatch(
  backend: Backend,
  callName: CallName,
  envelope: Envelope,
): Promise<unknown> {
  const call: Call = contract[callName];
  const now = backend.clock();
  const caller = await admit(backend, call, envelope, now);
  const input = clean(call, await envelope.readInput());
  if (call.access === 'owner' && input.shopId !== caller?.shopId)
    throw notFound('Shop');

  const { db, transaction } = backend.database;
  const { address, hangUp } = envelope;
  // The types cannot follow that `admit` and `clean` gave this route what it declares.
  const route = routes[callName] as (
    input: unknown,
    context: Context<Caller | null>,
  ) => Promise<unknown>;
  try {
    return await route(input, {
      backend,
      db,
      transaction,
      callName,
      caller,
      address,
      now,
      hangUp,
    });
  } catch (error) {
    throw constraintRefusal(error) ?? error;
  }
}
