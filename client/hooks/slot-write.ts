import type { InputOf } from '@barbershop/core/contract';
import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Slot } from '@barbershop/core/contract/slots';
import type { Refusal } from '@barbershop/core/refusal';
import { useState } from 'react';
import { isWorthRetrying } from '@/services/failures';
import { refresh } from './query-client';
import type { TimeChoice } from './time-choice';
import { useWrite, type WriteState } from './use-write';

type SlotCall = 'requestAppointment' | 'moveAppointment';

const TIME_REFUSALS = ['slot_taken', 'slot_unavailable'];
const GONE = 'That time is no longer free. Please choose another';
const SAFE_TO_RETRY = 'It may have gone through, and Retry will not book twice';

export interface SlotWriteState extends WriteState {
  slot: Slot | undefined;
}

interface SlotWrite<Name extends SlotCall> extends SlotWriteState {
  /** Sent, and not refused: it is under way, or may have taken effect unseen. */
  unanswered: boolean;
  refusedAs: string | undefined;
  send: (input: InputOf<Name>) => void;
  startOver: () => void;
}

/**
 * Books or moves onto the chosen slot. A call whose answer was lost may itself have
 * taken that slot off the list, so it stays on screen and is repeated exactly as sent.
 */
export function useSlotWrite<Name extends SlotCall>(
  name: Name,
  time: TimeChoice,
  onDone: (appointment: Appointment) => void,
): SlotWrite<Name> {
  const [sent, setSent] = useState<{ slot?: Slot; input: InputOf<Name> }>();
  const [refusal, setRefusal] = useState<Refusal>();
  const write = useWrite(name, {
    onDone: (output) => onDone(output as Appointment),
    onRefused: (refused) => {
      setRefusal(refused);
      if (!isWorthRetrying(refused)) setSent(undefined);
      if (TIME_REFUSALS.includes(refused.code)) time.chooseSlot(null);
      if (refused.status === 404) void refresh();
      return true;
    },
  });

  const canRetry = refusal !== undefined && isWorthRetrying(refusal);
  const refusalText = canRetry
    ? `${refusal.message}. ${SAFE_TO_RETRY}`
    : refusal?.message;
  return {
    busy: write.busy,
    blocked: write.blocked,
    canRetry,
    problem: refusalText ?? (time.gone && !sent ? GONE : null),
    slot: sent?.slot ?? time.slot,
    unanswered: sent !== undefined,
    refusedAs: refusal?.code,
    send: (input) => {
      const attempt = sent ?? { slot: time.slot, input };
      setSent(attempt);
      setRefusal(undefined);
      void write.run(attempt.input);
    },
    startOver: () => {
      setSent(undefined);
      setRefusal(undefined);
    },
  };
}
