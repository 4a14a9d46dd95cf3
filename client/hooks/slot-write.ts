import type { InputOf, OutputOf } from '@barbershop/core/contract';
import type { Slot } from '@barbershop/core/contract/slots';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { isWorthRetrying } from '@/services/api/failures';
import { useAnswerLost } from './lost-answers';
import { refresh } from './query-client';
import type { TimeChoice } from './time-choice';
import { useCallMutation, type WriteState } from './use-call-mutation';

type SlotCall = 'requestAppointment' | 'moveAppointment' | 'bookAsVisitor';

const TIME_REFUSALS = ['slot_taken', 'slot_unavailable'];

export interface SlotWriteState extends WriteState {
  slot: Slot | undefined;
}

export interface SlotWrite<Name extends SlotCall> extends SlotWriteState {
  /** Nothing else may be chosen until it is known what became of this. */
  locked: boolean;
  /** Sent, and not refused: it is under way, or may have taken effect unseen. */
  unanswered: boolean;
  refusedAs: string | undefined;
  send: (input: InputOf<Name>) => void;
  startOver: () => void;
}

/**
 * Books or moves onto the chosen slot. A call whose answer was lost may itself have
 * taken that slot off the list, so it stays on screen.
 */
export function useSlotWrite<Name extends SlotCall>(
  name: Name,
  time: TimeChoice,
  onDone: (output: OutputOf<Name>) => unknown,
): SlotWrite<Name> {
  const [sent, setSent] = useState<Slot>();
  const [refusedAs, setRefusedAs] = useState<string>();
  const inDoubt = useAnswerLost();
  const write = useCallMutation(name, {
    inline: true,
    onDone,
    onRefused: (refused) => {
      setRefusedAs(refused.code);
      if (!isWorthRetrying(refused)) setSent(undefined);
      if (TIME_REFUSALS.includes(refused.code)) time.chooseSlot(null);
      if (refused.status === 404 || refused.status === 409) void refresh();
    },
  });
  return {
    ...write,
    refusedAs,
    problem:
      write.problem ??
      (time.gone && !sent
        ? t`That time is no longer free. Please choose another`
        : null),
    slot: sent ?? time.slot,
    unanswered: sent !== undefined,
    locked: sent !== undefined && (write.busy || inDoubt),
    send: (input) => {
      setSent(sent ?? time.slot);
      setRefusedAs(undefined);
      void write.run(input);
    },
    startOver: () => {
      setSent(undefined);
      setRefusedAs(undefined);
      write.clearProblem();
    },
  };
}
