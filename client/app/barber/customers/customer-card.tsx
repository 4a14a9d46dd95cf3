import type { Customer } from '@barbershop/core/contract/customers';
import { rewardsReady } from '@barbershop/core/points';
import { type ReactElement } from 'react';
import { Card } from '@/components/card';
import { Avatar } from '@/components/photo';
import { RewardReadyBadge } from '@/components/points/reward-ready-badge';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useToday } from '@/hooks/clock';
import { useOwnShop } from '@/hooks/own-shop';
import { dateOf, formatCount, formatRelativeDate } from '@/services/format';
import { formatPhoneNumber } from '@/services/phone';

interface Props {
  customer: Customer;
  onPick: (customer: Customer) => void;
}

export function CustomerCard({ customer, onPick }: Props): ReactElement {
  const today = useToday();
  const { fullName, phone, guest, balance, lastVisitAt } = customer;
  // Where it has to wrap, it does so between the two.
  const contact = [
    phone && formatPhoneNumber(phone).replaceAll(' ', '\u00a0'),
    guest && (phone ? '(guest)' : 'Guest'),
  ]
    .filter(Boolean)
    .join(' ');
  const visit = lastVisitAt
    ? `Last visit: ${formatRelativeDate(dateOf(lastVisitAt), today)}`
    : 'No visits yet';
  const points = formatCount(balance, 'point');
  const threshold = useOwnShop().pointsRewardThreshold;
  const reward = rewardsReady(balance, threshold) > 0 && 'reward ready';
  return (
    <Card
      onPress={() => onPick(customer)}
      label={[fullName, contact, visit, points, reward]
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
          <RewardReadyBadge balance={balance} threshold={threshold} />
        </Column>
        <Column>
          <Text variant="strong" centered color={balance ? 'accent' : 'muted'}>
            {balance.toLocaleString()}
          </Text>
          <Text variant="caption" centered>
            {balance === 1 ? 'point' : 'points'}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
