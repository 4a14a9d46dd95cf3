import { type CallName, contract } from '@barbershop/core/contract';
import { type Call, pathParameters } from '@barbershop/core/contract/call';
import type { Language } from '@barbershop/core/language/languages';
import { SOURCE_LANGUAGE } from '@barbershop/core/language/phrase';
import {
  type FieldMessages,
  invalid,
  notFound,
} from '@barbershop/core/refusal';
import type { Backend } from '../backend';
import { type Caller, findCaller } from '../models/accounts/sessions';
import { assertRoom, constraintRefusal } from '../models/database-errors';
import { inLanguage } from '../services/speakers';
import { wordStandIns } from '../services/stand-ins';
import { assertRoleFits, assertShopFits } from './admission';
import { answerKeyOf } from './answer-keys';
import { routes } from './index';
import type { Context } from './route';

const MAX_FIELD_MESSAGES = 50;

export interface Envelope {
  token: string | undefined;
  address: string;
  language: Language;
  /** Called only once the caller is let in, so that a stranger's upload is never read. */
  readInput(): unknown;
  hangUp?: () => AbortSignal;
  /** Gives what an earlier call with this key was answered, if that is still at hand. */
  reuse?: (key: string, answer: () => Promise<unknown>) => Promise<unknown>;
}

async function admit(
  backend: Backend,
  call: Call,
  { token, address }: Envelope,
  now: Date,
): Promise<Caller | null> {
  const caller =
    call.access !== 'public' && token
      ? await findCaller(backend.database.db, token, now)
      : null;
  await (caller
    ? backend.limits.callsByUser.spend(caller.id)
    : backend.limits.callsByAddress.spend(address));
  assertRoleFits(call, caller, Boolean(token));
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
  const { address, language, hangUp, reuse } = envelope;
  if (call.method !== 'GET') assertRoom(backend.database);
  const raw = await envelope.readInput();
  const input = inLanguage(language, () => clean(call, raw));
  assertShopFits(call, caller, input.shopId);

  const { db, transaction } = backend.database;
  // The types cannot follow that `admit` and `clean` gave this route what it declares.
  const route = routes[callName] as (
    input: unknown,
    context: Context<Caller | null>,
  ) => Promise<unknown>;
  const context = {
    backend,
    db,
    transaction,
    callName,
    caller,
    address,
    language,
    now,
    hangUp,
  };
  async function answer(): Promise<unknown> {
    try {
      const output = await route(input, context);
      if (language !== SOURCE_LANGUAGE)
        inLanguage(language, () => wordStandIns(output));
      return output;
    } catch (error) {
      throw constraintRefusal(error) ?? error;
    }
  }
  const key = answerKeyOf(input, context);
  return key && reuse ? reuse(key, answer) : answer();
}
