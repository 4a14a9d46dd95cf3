import type { Appointment } from '@barbershop/core/contract/appointments';
import { addWeeks } from 'date-fns/addWeeks';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useAppNavigation } from '@/hooks/navigation';
import { useStyles } from './appointment-styles';

const USUAL_WEEKS = [2, 3, 4, 6];

/** The same customer, service, weekday and time. For an old visit, the weeks count from the past week. */
export function BookAgainInWeeks({
  appointment: { customerId, serviceId, startAt },
  now,
}: {
  appointment: Appointment;
  now: Date;
}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const weeksSince = Math.max(0, differenceInWeeks(now, startAt));
  return (
    <>
      <Text variant="label">Book again in</Text>
      <Row gap="xs" wrap>
        {USUAL_WEEKS.map((weeks) => (
          <Button
            key={weeks}
            compact
            variant="secondary"
            label={`${weeks} weeks`}
            spokenLabel={`Book again in ${weeks} weeks`}
            style={styles.weeks}
            onPress={() =>
              navigation.navigate('BookSomeoneIn', {
                customerId,
                serviceId,
                startAt: addWeeks(startAt, weeksSince + weeks).toISOString(),
              })
            }
          />
        ))}
      </Row>
    </>
  );
}

export function BookAgain({
  appointment: { shopId, serviceId },
}: {
  appointment: Appointment;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      icon={Repeat}
      label="Book again"
      onPress={() => navigation.navigate('Booking', { shopId, serviceId })}
    />
  );
}
