import type { Customer } from '@barbershop/core/contract/customers';
import { rewardsReady } from '@barbershop/core/points';
import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { formatPoints } from '@/components/points/points-words';
import { RewardReadyBadge } from '@/components/points/reward-ready-badge';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Avatar } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/clock';
import { useOwnShop } from '@/hooks/own-shop';
import { usePhone } from '@/hooks/phone';
import { dateOf, formatNumber, formatRelativeDate } from '@/services/format';
import { dotted } from '@/services/format/counts';

interface Props {
  customer: Customer;
  onPick: (customer: Customer) => void;
}

export function CustomerCard({ customer, onPick }: Props): ReactElement {
  const today = useToday();
  const { fullName, phone, guest, balance, lastVisitAt } = customer;
  // Where it has to wrap, it does so between the two.
  const contact = dotted(
    usePhone(phone, useOwnShop().country).replaceAll(' ', '\u00a0'),
    guest && t`Guest`,
  );
  const mark = customer.blocked
    ? t`Blocked`
    : !customer.listed && t`Removed from list`;
  const visit = lastVisitAt
    ? t`Last visit: ${formatRelativeDate(dateOf(lastVisitAt), today)}`
    : t`No visits yet`;
  const points = formatPoints(balance);
  const threshold = useOwnShop().pointsRewardThreshold;
  const reward = rewardsReady(balance, threshold) > 0 && t`Reward ready`;
  return (
    <Card
      onPress={() => onPick(customer)}
      label={[fullName, contact, visit, points, reward, mark]
        .filter(Boolean)
        .join(', ')}
    >
      <Row>
        <Avatar name={fullName} photoUrl={customer.photoUrl} />
        <Column grow>
          <Text variant="strong" numberOfLines={2}>
            {fullName}
          </Text>
          {contact !== '' && <Text variant="small">{contact}</Text>}
          <Text variant="small">{visit}</Text>
          {mark && <Badge tone="warning" label={mark} />}
          <RewardReadyBadge balance={balance} threshold={threshold} />
        </Column>
        <Column>
          <Text variant="strong" centered color={balance ? 'accent' : 'muted'}>
            {formatNumber(balance)}
          </Text>
          <Text variant="caption" centered>
            {plural(balance, { one: 'point', other: 'points' })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
