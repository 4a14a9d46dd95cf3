import type { Customer } from '@barbershop/core/contract/customers';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  MessageButtons,
  recipientOf,
} from '@/components/notices/ready-message';
import { formatPoints } from '@/components/points/points-words';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/clock';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { dateOf, formatRelativeDate } from '@/services/format';

/** A ready message that asks a customer back, and when the last one went. */
export function Nudge({ customer }: { customer: Customer }): ReactElement {
  const {
    id: shopId,
    name,
    pointsRewardThreshold,
    rewardDescription: reward,
  } = useOwnShop();
  const today = useToday();
  const record = useCallMutation('editCustomer', {
    refreshes: ['listPointsGroup'],
  });
  const { id: customerId, balance, nudgedAt } = customer;
  const [points, cost] = [
    formatPoints(balance),
    formatPoints(pointsRewardThreshold),
  ];
  return (
    <>
      <MessageButtons
        to={recipientOf(customer)}
        text={t`You have ${points} at ${name}, and ${cost} get you: ${reward}. Book your next visit here:`}
        onSent={() => record.run({ shopId, customerId, nudged: true })}
      />
      {nudgedAt && (
        <Text
          variant="caption"
          centered
        >{t`Last message: ${formatRelativeDate(dateOf(nudgedAt), today)}`}</Text>
      )}
    </>
  );
}
