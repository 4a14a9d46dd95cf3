import { clientOver } from '@barbershop/core/contract/client';
import type { CallName } from '@barbershop/core/contract';
import { Refusal } from '@barbershop/core/refusal';
import { timedOut, unreachable } from '@/services/api/failures';
import { language } from '@/services/device/language';
import { ask } from './backend';
import { phone } from './phone';

/** `answer_lost` is a call that takes effect and then times out. */
type Fault = 'unreachable' | 'timed_out' | 'server_error' | 'answer_lost';

let fault: { kind: Fault; only?: CallName[] } | null = null;

/** Every call that the app has made in this test. */
export const callsMade: { name: CallName; input: any }[] = [];

/** Makes the app's calls fail, all of them or only some, until called with null. */
export function failCalls(kind: Fault | null, only?: CallName[]) {
  fault = kind && { kind, only };
}

function faultOf(name: CallName) {
  if (phone.connected === false) return 'unreachable';
  return fault && (fault.only?.includes(name) ?? true) ? fault.kind : null;
}

/** Stands in for services/api/client.ts. */
export function apiClient(token: string | null) {
  return clientOver(async (name, input) => {
    callsMade.push({ name, input });
    const kind = faultOf(name);
    if (kind === 'unreachable') throw unreachable();
    if (kind === 'timed_out') throw timedOut();
    if (kind === 'server_error')
      throw new Refusal(500, 'internal', 'Something went wrong on the server');
    const answer = await ask(
      'call',
      name,
      input,
      token ?? undefined,
      language.get(),
    );
    // Asked again, since a long poll may have lost its connection while it waited.
    if (faultOf(name)) throw timedOut();
    return answer;
  });
}
