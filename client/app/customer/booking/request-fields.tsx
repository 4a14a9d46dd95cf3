import type { Shop } from '@barbershop/core/contract/shops';
import { isRewardReady } from '@barbershop/core/points';
import { t } from '@lingui/core/macro';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactElement } from 'react';
import { RewardWish } from '@/components/points/reward-wish';
import { Button } from '@/components/ui/button';
import {
  EMAIL_FIELD,
  NAME_FIELD,
  PHONE_FIELD,
} from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { useViewerAt } from '@/hooks/session';
import { useCall } from '@/hooks/use-call';
import type { BookingRequest } from './use-request';

/** What is asked under the summary: a visitor's details, a first-timer's phone, the reward and a note. */
export function RequestFields({
  shop,
  request,
}: {
  shop: Shop;
  request: BookingRequest;
}): ReactElement {
  const viewer = useViewerAt(shop.id);
  const lacksPhone = viewer !== null && !viewer.phone && !viewer.guestOf;
  const counts = useCall('countAppointments', lacksPhone ? {} : null, {
    background: true,
  }).data;
  const field = {
    control: request.form.control,
    readOnly: request.booking.locked,
  };
  return (
    <>
      {!viewer && (
        <>
          <FormField
            {...field}
            name="fullName"
            {...NAME_FIELD}
            enterKeyHint="next"
            onSubmitEditing={() => request.form.setFocus('phone')}
          />
          <FormField
            {...field}
            name="phone"
            {...PHONE_FIELD}
            label={t`Phone`}
          />
          <FormField
            {...field}
            name="email"
            {...EMAIL_FIELD}
            label={t`Email (optional)`}
            hint={t`For your confirmation and a reminder.`}
          />
          <Button
            compact
            variant="plain"
            label={t`I have an account`}
            onPress={request.signInFirst}
          />
        </>
      )}
      {counts && counts.upcoming + counts.past === 0 && (
        <FormField
          {...field}
          name="phone"
          {...PHONE_FIELD}
          hint={t`Your barbers see it, so that they can reach you.`}
        />
      )}
      {isRewardReady(shop.balance, shop.pointsRewardThreshold) && (
        <RewardWish
          reward={shop.rewardDescription}
          value={request.wantsReward}
          disabled={request.booking.locked}
          onChange={request.setWantsReward}
        />
      )}
      <FormField
        {...field}
        name="note"
        label={t`Note for your barber (optional)`}
        placeholder={t`Anything they should know`}
        icon={MessageSquareText}
        multiline
      />
    </>
  );
}
