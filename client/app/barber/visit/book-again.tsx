import type { Appointment } from '@barbershop/core/contract/appointments';
import { t } from '@lingui/core/macro';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import type { ReactElement } from 'react';
import { useStyles } from '@/app/common/appointment/appointment-styles';
import { againOf } from '@/components/booking/book-again';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useAppNavigation } from '@/hooks/navigation';

const USUAL_WEEKS = [2, 3, 4, 6];

/** The same customer, services, weekday and time. For an old visit, the weeks count from the past week. */
export function BookAgainInWeeks({
  appointment,
  now,
}: {
  appointment: Appointment;
  now: Date;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { customerId, startAt } = appointment;
  const { serviceIds, staffId } = againOf(appointment);
  const weeksSince = Math.max(0, differenceInWeeks(now, startAt));
  return (
    <>
      <Text variant="label">{t`Book again in`}</Text>
      <Row gap="xs" wrap>
        {USUAL_WEEKS.map((weeks) => (
          <Button
            key={weeks}
            compact
            variant="secondary"
            label={t`${weeks} weeks`}
            spokenLabel={t`Book again in ${weeks} weeks`}
            style={styles.weeks}
            onPress={() =>
              navigation.navigate('BookSomeoneIn', {
                customerId,
                serviceIds,
                staffId,
                startAt: addWeeks(startAt, weeksSince + weeks).toISOString(),
              })
            }
          />
        ))}
      </Row>
    </>
  );
}
