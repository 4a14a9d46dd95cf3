import type { CallName, CleanInputOf } from '@barbershop/core/contract';
import type { Caller } from '../models/accounts/sessions';
import { isTimeless } from '../models/book/appointment-views';
import type { Context } from './route';

/** The agenda's reads, which every device of a team asks for after each change. */
function followsRevision(callName: CallName, input: object): boolean {
  return callName === 'listAppointments'
    ? isTimeless((input as CleanInputOf<'listAppointments'>).view)
    : callName === 'listOpenings';
}

/** Names an answer that is the same for a whole team until the shop next changes; null for any other. */
export function answerKeyOf(
  input: object,
  { callName, caller, language }: Context<Caller | null>,
): string | null {
  return caller?.shopId && followsRevision(callName, input)
    ? JSON.stringify([
        caller.shopId,
        caller.revision,
        language,
        callName,
        input,
      ])
    : null;
}
