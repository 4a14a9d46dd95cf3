import { MINUTE_MS } from '@barbershop/core/calendar-date';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { GuestMessage } from '@/components/notices/ready-message';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useClock } from '@/hooks/clock';
import { dropFromUntold, useUntoldGuests } from '@/hooks/untold-guests';
import { useStyles } from './agenda-styles';
import { Fold } from './fold';

/** Long enough to go to WhatsApp and come back. */
const FRESH_MS = 5 * MINUTE_MS;

/**
 * The guests whom the barber's changes affect, who get no notice. Older news is folded away, and
 * an appointment's page leaves out what it had no part in.
 */
export function UntoldGuests({
  appointmentId,
}: {
  appointmentId?: string;
}): ReactElement | null {
  const styles = useStyles();
  const [openedAt] = useState(() => Date.now());
  const untold = useUntoldGuests().filter(
    ({ visit, notedAt }) =>
      visit.id === (appointmentId ?? visit.id) || notedAt >= openedAt,
  );
  const latest = Math.max(...untold.map(({ notedAt }) => notedAt));
  const isFresh =
    useClock((now) => Number(now.getTime() - latest < FRESH_MS)) === 1;
  if (untold.length === 0) return null;
  return (
    <Card style={styles.waiting}>
      <Fold
        key={isFresh ? latest : null}
        startsOpen={isFresh}
        tone="warning"
        label={t`Let them know (${untold.length})`}
      >
        {[
          ...untold.map((each) => (
            <View
              key={each.visit.id + each.visit.customerId}
              style={styles.waitingRow}
            >
              <GuestMessage
                {...each}
                onSent={() => dropFromUntold([each.visit])}
              />
            </View>
          )),
          <Row key="dismiss">
            <Column grow>
              <Text variant="caption">{t`Guests get no notice from the app`}</Text>
            </Column>
            <Button
              compact
              variant="plain"
              label={t`Dismiss`}
              onPress={() => dropFromUntold(untold.map(({ visit }) => visit))}
            />
          </Row>,
        ]}
      </Fold>
    </Card>
  );
}
