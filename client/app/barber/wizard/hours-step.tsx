import { blocksOn } from '@barbershop/core/hours';
import type { ReactElement } from 'react';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { useOwnShop } from '@/hooks/own-shop';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/services/toast';
import { typedRanges } from '@/services/hours-text';
import { RangeFields, useRangesForm } from '../hours/range-fields';
import { ShopClockNote } from '../hours/shop-clock-note';
import { WeekdayChips } from '../hours/weekday-chips';
import { forgetDraft, useKeptForm, type StepProps } from './draft';
import { StepPage } from './step-page';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const NINE_TO_FIVE = [{ startTime: '09:00', endTime: '17:00' }];

/** Saving the hours marks the shop as set up, which ends the wizard. */
export function HoursStep({ draft, keep }: StepProps): ReactElement {
  const { id: shopId, name } = useOwnShop();
  const { weekdays = MONDAY_TO_FRIDAY } = draft;
  const form = useRangesForm(draft.ranges ?? typedRanges(NINE_TO_FIVE));
  useKeptForm(form, keep);
  const save = useWrite('setHours', {
    inline: true,
    onDone: () => {
      toast.success(`${name} is open for booking`);
      return forgetDraft();
    },
  });
  const submit = form.handleSubmit(
    ({ ranges }) =>
      weekdays.length > 0 &&
      save.run({ shopId, blocks: blocksOn(weekdays, ranges) }),
  );

  return (
    <StepPage
      step="hours"
      keep={keep}
      question="When are you open?"
      hint="Start with your usual hours. Afterwards each day can have its own, under Shop."
      nextLabel="Open my shop"
      write={save}
      onNext={submit}
    >
      <ShopClockNote />
      <Column gap="sm">
        <WeekdayChips
          label="Days"
          value={weekdays}
          onChange={(changed) => keep({ weekdays: changed })}
        />
        {weekdays.length === 0 && (
          <Text variant="small" color="danger" role="alert">
            Choose at least one day
          </Text>
        )}
      </Column>

      <RangeFields form={form} />
    </StepPage>
  );
}
