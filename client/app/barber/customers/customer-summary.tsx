import type { Customer } from '@barbershop/core/contract/customers';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ContactButtons } from '@/components/ui/contact-buttons';
import { PhoneNumber } from '@/components/ui/phone-number';
import { Avatar } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/clock';
import { useOwnShop } from '@/hooks/own-shop';
import { dateOf, formatRelativeDate } from '@/services/format';
import { counted } from '@/services/format/counts';

export function CustomerSummary({
  customer,
}: {
  customer: Customer;
}): ReactElement {
  const today = useToday();
  const { country } = useOwnShop();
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
            {phone ? (
              <PhoneNumber {...{ phone, country }} />
            ) : (
              t`No phone number`
            )}
          </Text>
          <Text variant="small">
            {counted.visits(visits)} · {counted.noShows(noShows)}
          </Text>
          {lastVisitAt && (
            <Text variant="small">{t`Last visit: ${formatRelativeDate(dateOf(lastVisitAt), today)}`}</Text>
          )}
        </Column>
      </Row>
      {customer.blocked && <Badge tone="warning" label={t`Blocked`} />}
      <ContactButtons {...{ phone, country }} />
    </Card>
  );
}
