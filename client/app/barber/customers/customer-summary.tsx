import type { Customer } from '@barbershop/core/contract/customers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Avatar } from '@/components/photo';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useToday } from '@/hooks/clock';
import { dateOf, formatCount, formatRelativeDate } from '@/services/format';
import { callNumber, formatPhoneNumber, messageNumber } from '@/services/phone';

export function CustomerSummary({
  customer,
}: {
  customer: Customer;
}): ReactElement {
  const today = useToday();
  const { phone, visits, noShows, lastVisitAt } = customer;
  return (
    <Card>
      <Row gap="lg">
        <Avatar
          name={customer.fullName}
          photoUrl={customer.photoUrl}
          size={64}
        />
        <Column grow>
          <Text variant="strong" selectable>
            {phone ? formatPhoneNumber(phone) : 'No phone number'}
          </Text>
          <Text variant="small">
            {formatCount(visits, 'visit')} · {formatCount(noShows, 'no-show')}
          </Text>
          {lastVisitAt && (
            <Text variant="small">
              Last visit: {formatRelativeDate(dateOf(lastVisitAt), today)}
            </Text>
          )}
        </Column>
      </Row>
      {phone && (
        <Row gap="sm">
          <Column grow>
            <Button
              compact
              variant="outline"
              icon={Phone}
              label="Call"
              onPress={() => callNumber(phone)}
            />
          </Column>
          <Column grow>
            <Button
              compact
              variant="outline"
              icon={MessageCircle}
              label="Message"
              onPress={() => messageNumber(phone)}
            />
          </Column>
        </Row>
      )}
    </Card>
  );
}
