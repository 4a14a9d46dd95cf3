import { withWeekdays } from '@barbershop/core/hours';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useRangesForm } from '@/app/barber/hours/ranges-form';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { openAfterSignIn } from '@/services/device/pending-link';
import { typedRanges } from '@/services/format/hours-text';
import { toast } from '@/services/toast';
import { RangeFields } from '../hours/range-fields';
import { ShopClockNote } from '../hours/shop-clock-note';
import { WeekdayChips } from '../hours/weekday-chips';
import { forgetDraft, type StepProps, useKeptForm } from './draft';
import { StepPage } from './step-page';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const NINE_TO_FIVE = [{ startTime: '09:00', endTime: '17:00' }];

/** Saving the hours marks the shop as set up, which ends the wizard. */
export function HoursStep({ draft, keep }: StepProps): ReactElement {
  const { id: shopId, name } = useOwnShop();
  const { weekdays = MONDAY_TO_FRIDAY } = draft;
  const form = useRangesForm(draft.ranges ?? typedRanges(NINE_TO_FIVE));
  useKeptForm(form, keep);
  const save = useCallMutation('setHours', {
    inline: true,
    onDone: () => {
      toast.success(t`${name} is open for booking`);
      openAfterSignIn('/shop/link?isNew=true');
      return forgetDraft();
    },
  });
  const submit = form.handleSubmit(
    (typed) =>
      weekdays.length > 0 &&
      save.run({ shopId, blocks: withWeekdays([], weekdays, typed) }),
  );

  return (
    <StepPage
      step="hours"
      keep={keep}
      question={t`When are you open?`}
      hint={t`Start with your usual hours. Afterwards each day can have its own, under Shop.`}
      nextLabel={t`Open my shop`}
      write={save}
      onNext={submit}
    >
      <ShopClockNote />
      <Column gap="sm">
        <WeekdayChips
          label={t`Days`}
          value={weekdays}
          onChange={(changed) => keep({ weekdays: changed })}
        />
        {weekdays.length === 0 && (
          <Text
            variant="small"
            color="danger"
            role="alert"
          >{t`Choose at least one day`}</Text>
        )}
      </Column>

      <RangeFields form={form} />
    </StepPage>
  );
}
