import type {
  HoursChange,
  Stranded,
  StrandedDecision,
} from '@barbershop/core/contract/availability';
import { useRef, useState } from 'react';
import { allWrites } from './all-writes';
import { useOwnShop } from './own-shop';
import { refresh } from './query-client';
import { useWrite, type WriteState } from './use-write';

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
  decide: (decisions: StrandedDecision[]) => Promise<unknown>;
  leaveReview: () => void;
}

/** The one way in which an open shop's hours change: preview, review if needed, apply. */
export function useHoursChange(onSaved: () => void): HoursChangeFlow {
  const { id: shopId } = useOwnShop();
  const [review, setReview] = useState<Review | null>(null);
  const [overtaken, setOvertaken] = useState(false);
  const [saved, setSaved] = useState(false);
  const conflicted = useRef(false);

  const apply = useWrite('applyHoursChange', {
    inline: true,
    // Waits, so that the next editor cannot start from the old hours.
    onDone: async () => {
      setSaved(true);
      await refresh(['readHours']);
      onSaved();
    },
    onRefused: ({ status }) => (conflicted.current = status === 409),
  });
  const preview = useWrite('previewHoursChange', {
    inline: true,
    refreshes: [],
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
    ...writes,
    busy: writes.busy || saved,
  };
}
