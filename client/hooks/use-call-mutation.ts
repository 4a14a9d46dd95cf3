import {
  type CallName,
  contract,
  type InputOf,
  type OutputOf,
} from '@barbershop/core/contract';
import {
  appointment,
  type Appointment,
} from '@barbershop/core/contract/appointments';
import type { Call } from '@barbershop/core/contract/call';
import { requestFor } from '@barbershop/core/contract/client';
import { shop, type Shop } from '@barbershop/core/contract/shops';
import type { Refusal } from '@barbershop/core/refusal';
import { t } from '@lingui/core/macro';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { serverSilent } from '@/services/api/connectivity';
import { isWorthRetrying } from '@/services/api/failures';
import { rememberLink } from '@/services/device/private-links';
import { randomId } from '@/services/device/random-id';
import { clearToasts, toast } from '@/services/toast';
import { callServer } from './call-server';
import { useOffline } from './connection';
import {
  findOutWhatHappened,
  noteLostAnswer,
  useAnswerLost,
} from './lost-answers';
import { keepAnswer, refresh } from './query-client';
import { readsChangedBy } from './refreshes';
import { sessionToken } from './session';

export function offlineReason(): string {
  return t`You are offline. Changes need a connection.`;
}

export interface WriteOptions<
  Name extends CallName,
  Values extends FieldValues,
> {
  /** Not called once its screen has closed. */
  onDone?: (output: OutputOf<Name>, input: InputOf<Name>) => unknown;
  /** Return true if the refusal has been dealt with, and should not be shown. */
  onRefused?: (refusal: Refusal) => boolean | void;
  /** The reads that this changes, asked for again after success or a conflict. Its subject's, unless given. */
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

interface Intention<Name extends CallName> {
  input: InputOf<Name>;
  /** Whose it is. */
  token: string | null;
}

function keepWritten(call: Call, output: unknown): void {
  if (call.output === appointment) {
    const written = output as Appointment;
    keepAnswer('readAppointment', { appointmentId: written.id }, written);
  } else if (call.output === shop) {
    const written = output as Shop;
    keepAnswer('readShop', { shopId: written.id }, written);
    if (written.staffId)
      keepAnswer('listMyShops', {}, { items: [written], next: null });
  } else if (call === contract.bookAsVisitor) {
    const {
      token,
      appointment: { shopId, shopName },
    } = output as OutputOf<'bookAsVisitor'>;
    void rememberLink({ token, shopId, shopName });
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

/**
 * Makes a call that changes something. Each run is one intention with an id of its own, and
 * none is sent until it is known what became of every earlier one.
 */
export function useCallMutation<
  Name extends CallName,
  Values extends FieldValues = FieldValues,
>(name: Name, options: WriteOptions<Name, Values> = {}): Write<Name> {
  const {
    onDone,
    onRefused,
    refreshes = readsChangedBy(name),
    form,
    inline = Boolean(form),
  } = options;
  const call: Call = contract[name];
  const blocked = useOffline() ? offlineReason() : null;
  const inDoubt = useAnswerLost();
  const [failure, setFailure] = useState<Refusal | null>(null);
  const inFlight = useRef(new Set<string>());
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  async function show(
    output: OutputOf<Name>,
    { input, token }: Intention<Name>,
  ): Promise<boolean> {
    // A late answer must not land in the next user's cache.
    if (token !== sessionToken()) return false;
    setFailure(null);
    keepWritten(call, output);
    void refresh(refreshes);
    if (isMounted.current) await onDone?.(output, input);
    else toast.success(t`Your last change was saved`);
    return true;
  }

  async function send(intention: Intention<Name>): Promise<boolean> {
    const { input, token } = intention;
    const target = name + requestFor(name, input).path;
    if (
      (await findOutWhatHappened()).includes(target) ||
      token !== sessionToken()
    )
      return false;
    const id = 'id' in call.input.shape ? randomId() : undefined;
    const ask = (): Promise<OutputOf<Name>> =>
      callServer(name, id ? { ...input, id } : input);
    const finish = async (): Promise<boolean> => {
      const output = await ask();
      clearToasts();
      return show(output, intention);
    };
    const output = await ask().catch((refusal: Refusal) => {
      if (id && isWorthRetrying(refusal))
        noteLostAnswer({ id, target, token, finish });
      throw refusal;
    });
    return show(output, intention);
  }

  function report(refusal: Refusal, intention: Intention<Name>): void {
    if (intention.token !== sessionToken()) return;
    if (refusal.code === 'unreachable') serverSilent.set(true);
    if (
      refusal.status === 409 ||
      refusal.code === 'slot_unavailable' ||
      isWorthRetrying(refusal)
    )
      void refresh(refreshes);
    if (
      isMounted.current &&
      (onRefused?.(refusal) || putBesideFields(refusal, form))
    )
      return;
    setFailure(refusal);
    if (inline && isMounted.current) return;
    const retry = { label: t`Retry`, onPress: () => void attempt(intention) };
    toast.error(refusal.message, {
      action: isWorthRetrying(refusal) ? retry : undefined,
    });
  }

  const mutation = useMutation({
    mutationKey: [name],
    mutationFn: send,
    onError: report,
    networkMode: 'always',
    gcTime: 0,
  });

  function attempt(intention: Intention<Name>): Promise<boolean> {
    const key = JSON.stringify(intention.input);
    if (blocked) toast.error(blocked);
    if (blocked || inFlight.current.has(key)) return Promise.resolve(false);
    inFlight.current.add(key);
    setFailure(null);
    return mutation
      .mutateAsync(intention)
      .catch(() => false)
      .finally(() => inFlight.current.delete(key));
  }

  const problem = inline && failure ? failure.message : null;
  return {
    run: (input) => attempt({ input, token: sessionToken() }),
    blocked,
    busy: mutation.isPending,
    problem:
      problem && inDoubt
        ? t`${problem}. We are finding out whether it was saved`
        : problem,
    canRetry: failure !== null && isWorthRetrying(failure),
    clearProblem: () => setFailure(null),
  };
}
