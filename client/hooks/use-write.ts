import {
  contract,
  type CallName,
  type InputOf,
  type OutputOf,
} from '@barbershop/core/contract';
import {
  appointment,
  type Appointment,
} from '@barbershop/core/contract/appointments';
import type { Call } from '@barbershop/core/contract/call';
import { shop, type Shop } from '@barbershop/core/contract/shops';
import type { Refusal } from '@barbershop/core/refusal';
import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { serverSilent } from '@/services/connectivity';
import { isWorthRetrying } from '@/services/failures';
import { randomId } from '@/services/random-id';
import { toast } from '@/services/toast';
import { callServer } from './call-server';
import { useOffline } from './connection';
import { keepAnswer, refresh } from './query-client';
import { sessionToken } from './session';

export const OFFLINE_REASON = 'You are offline. Changes need a connection.';

export interface WriteOptions<
  Name extends CallName,
  Values extends FieldValues,
> {
  onDone?: (output: OutputOf<Name>, input: InputOf<Name>) => unknown;
  /** Return true if the refusal has been dealt with, and should not be shown. */
  onRefused?: (refusal: Refusal) => boolean | void;
  /** The reads that this changes, asked for again after success or a conflict. All, unless given. */
  refreshes?: readonly CallName[];
  /** Takes the server's messages for its fields. Implies `inline`. */
  form?: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>;
  /** Leaves a failure in `problem`, for `WriteButton` to show, in place of a toast. */
  inline?: boolean;
}

export interface WriteState {
  busy: boolean;
  /** Why nothing can be written now, in words. */
  blocked: string | null;
  problem: string | null;
  /** The last try timed out or met a server fault. */
  canRetry: boolean;
}

export interface Write<Name extends CallName> extends WriteState {
  /** Never rejects: resolves to whether it worked. The answer goes to `onDone`. */
  run: (input: InputOf<Name>) => Promise<boolean>;
  clearProblem: () => void;
}

function keepWritten(call: Call, output: unknown): void {
  if (call.output === appointment) {
    const written = output as Appointment;
    keepAnswer('readAppointment', { appointmentId: written.id }, written);
  } else if (call.output === shop) {
    const written = output as Shop;
    keepAnswer('readShop', { shopId: written.id }, written);
    if (call.access !== 'customer')
      keepAnswer('listMyShops', {}, { items: [written], next: null });
  }
}

/** True if every message found its field. */
function putBesideFields<Values extends FieldValues>(
  { fields = {} }: Refusal,
  form: WriteOptions<CallName, Values>['form'],
): boolean {
  const messages = Object.entries(fields) as [Path<Values>, string][];
  const placed = messages.filter(
    ([path]) => form?.getValues(path) !== undefined,
  );
  for (const [path, message] of placed)
    form?.setError(path, { message }, { shouldFocus: true });
  return placed.length > 0 && placed.length === messages.length;
}

/** Makes a call that changes something. Where it takes an `id`, a retry repeats the same one. */
export function useWrite<
  Name extends CallName,
  Values extends FieldValues = FieldValues,
>(name: Name, options: WriteOptions<Name, Values> = {}): Write<Name> {
  const {
    onDone,
    onRefused,
    refreshes,
    form,
    inline = Boolean(form),
  } = options;
  const call: Call = contract[name];
  const blocked = useOffline() ? OFFLINE_REASON : null;
  const [running, setRunning] = useState(0);
  const [failure, setFailure] = useState<Refusal | null>(null);
  const inFlight = useRef(new Set<string>());
  const unansweredIds = useRef(new Map<string, string>());

  function report(refusal: Refusal, input: InputOf<Name>): void {
    if (refusal.code === 'unreachable') serverSilent.set(true);
    if (refusal.status === 409 || refusal.code === 'slot_unavailable')
      void refresh(refreshes);
    if (onRefused?.(refusal) || putBesideFields(refusal, form)) return;
    setFailure(refusal);
    if (inline) return;
    const retry = { label: 'Retry', onPress: () => void run(input) };
    toast.error(refusal.message, {
      action: isWorthRetrying(refusal) ? retry : undefined,
    });
  }

  async function run(input: InputOf<Name>): Promise<boolean> {
    if (blocked) toast.error(blocked);
    const attempt = JSON.stringify(input);
    if (blocked || inFlight.current.has(attempt)) return false;

    const id = unansweredIds.current.get(attempt) ?? randomId();
    unansweredIds.current.set(attempt, id);
    inFlight.current.add(attempt);
    setRunning((count) => count + 1);
    setFailure(null);
    const token = sessionToken();
    let output: OutputOf<Name>;
    try {
      output = await callServer(
        name,
        'id' in call.input.shape ? { id, ...input } : input,
      );
    } catch (error) {
      report(error as Refusal, input);
      return false;
    } finally {
      inFlight.current.delete(attempt);
      setRunning((count) => count - 1);
    }
    unansweredIds.current.delete(attempt);
    // A late answer must not land in the next user's cache.
    if (token !== sessionToken()) return false;
    keepWritten(call, output);
    void refresh(refreshes);
    await onDone?.(output, input);
    return true;
  }

  return {
    run,
    blocked,
    busy: running > 0,
    problem: inline && failure ? failure.message : null,
    canRetry: failure !== null && isWorthRetrying(failure),
    clearProblem: () => setFailure(null),
  };
}
