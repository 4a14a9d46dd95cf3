import type { Appointment } from '@barbershop/core/contract/appointments';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { BookAgainButton } from '@/app/customer/booking/book-again-button';
import { NextTimes } from '@/app/customer/booking/next-times';
import { againOf } from '@/components/booking/book-again';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatDay } from '@/services/format';

/** For a regular who is past their usual gap: their last visit again, at its next free time. */
export function DueBack({ visit }: { visit: Appointment }): ReactElement {
  const { shopName, serviceName } = visit;
  const day = formatDay(visit.startAt, 'monthDay');
  return (
    <Card>
      <Column>
        <Text variant="strong">{t`Due back at ${shopName}`}</Text>
        <Text variant="small">{t`Your last ${serviceName} was on ${day}.`}</Text>
      </Column>
      <NextTimes
        wanted={againOf(visit)}
        name={visit.shopHasTeam ? visit.staffName : serviceName}
      />
      <BookAgainButton visit={visit} />
    </Card>
  );
}
