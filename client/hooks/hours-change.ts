import type { Appointment } from '@barbershop/core/contract/appointments';
import type {
  HoursChange,
  Stranded,
  StrandedDecision,
} from '@barbershop/core/contract/availability';
import { useRef, useState } from 'react';
import { noteForGuests } from './untold-guests';
import { allWrites } from './all-writes';
import { useOwnShop } from './own-shop';
import { refresh } from './query-client';
import { useCallMutation, type WriteState } from './use-call-mutation';

export type HoursEdit = Partial<Omit<HoursChange, 'shopId'>>;

interface Review {
  edit: HoursEdit;
  stranded: Stranded[];
}

export interface HoursChangeFlow extends WriteState {
  /** Saves at once, unless appointments would be stranded. */
  propose: (edit: HoursEdit) => Promise<unknown>;
  /** What waits for the barber's decisions, if anything. */
  stranded: Stranded[] | null;
  /** The agenda changed during the review, which now shows fresh times. */
  overtaken: boolean;
  /** A save was refused, since it would have overwritten another device's. */
  wasStale: boolean;
  decide: (decisions: StrandedDecision[]) => Promise<unknown>;
  leaveReview: () => void;
}

function noteDecisions(
  stranded: Stranded[],
  decisions: StrandedDecision[],
): void {
  const visits = new Map(
    stranded.map(({ appointment }) => [appointment.id, appointment]),
  );
  const decided = (action: StrandedDecision['action']): Appointment[] =>
    decisions.flatMap((decision) => {
      const visit = visits.get(decision.appointmentId);
      return visit && decision.action === action
        ? { ...visit, ...decision, shopHasTeam: false }
        : [];
    });
  noteForGuests('cancelled', decided('cancel'));
  noteForGuests(
    'moved',
    decided('move').filter(
      ({ id, startAt }) => startAt !== visits.get(id)?.startAt,
    ),
  );
  noteForGuests(
    'handed_over',
    decided('move').filter(
      ({ id, startAt }) => startAt === visits.get(id)?.startAt,
    ),
  );
}

/** What was saved when the editing began, or after a refusal what is saved now. */
export function useExpected<Saved>(
  saved: Saved,
  dirty: boolean,
  { wasStale }: HoursChangeFlow,
): Saved {
  const [seen, setSeen] = useState(saved);
  if (!dirty && seen !== saved) setSeen(saved);
  return wasStale ? saved : seen;
}

/** The one way in which an open shop's hours change: preview, review if needed, apply. */
export function useHoursChange(onSaved: () => void): HoursChangeFlow {
  const { id: shopId } = useOwnShop();
  const [review, setReview] = useState<Review | null>(null);
  const [overtaken, setOvertaken] = useState(false);
  const [saved, setSaved] = useState(false);
  const [wasStale, setWasStale] = useState(false);
  const conflicted = useRef(false);

  const apply = useCallMutation('applyHoursChange', {
    inline: true,
    // Waits, so that the next editor cannot start from the old hours.
    onDone: async (_, { decisions }) => {
      setSaved(true);
      noteDecisions(review?.stranded ?? [], decisions ?? []);
      await refresh(['readHours']);
      onSaved();
    },
    onRefused: ({ status }) => (conflicted.current = status === 409),
  });
  const preview = useCallMutation('previewHoursChange', {
    inline: true,
    refreshes: ['readHours', 'listStaff'],
    onRefused: ({ code }) => {
      if (code !== 'changed_elsewhere') return;
      setWasStale(true);
      setReview(null);
    },
    onDone: ({ items }, edit) =>
      items.length > 0
        ? setReview({ edit: edit as HoursEdit, stranded: items })
        : save(edit as HoursEdit, []),
  });

  async function save(
    edit: HoursEdit,
    decisions: StrandedDecision[],
  ): Promise<void> {
    conflicted.current = false;
    await apply.run({ ...edit, shopId, decisions });
    if (!conflicted.current) return;
    setOvertaken(review !== null);
    await preview.run({ ...edit, shopId });
  }

  const writes = allWrites(apply, preview);
  return {
    propose: (edit) => {
      apply.clearProblem();
      return preview.run({ ...edit, shopId });
    },
    decide: async (decisions) => review && save(review.edit, decisions),
    leaveReview: () => {
      apply.clearProblem();
      setOvertaken(false);
      setReview(null);
    },
    stranded: review?.stranded ?? null,
    overtaken,
    wasStale,
    ...writes,
    busy: writes.busy || saved,
  };
}
