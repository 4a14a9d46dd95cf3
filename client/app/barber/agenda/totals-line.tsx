import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/text';
import { useOwnShop } from '@/hooks/own-shop';
import { formatCount, formatDuration, formatMoney } from '@/services/format';
import { useStyles } from './agenda-styles';
import { totalsOf, type DayPlan } from './day-plan';

/** The count, booked time and takings of some days. Nothing, where they hold no appointment. */
export function TotalsLine({ days }: { days: DayPlan[] }): ReactElement | null {
  const styles = useStyles();
  const { currency } = useOwnShop();
  const { count, bookedMin, takenCents, expectedCents } = totalsOf(days);
  if (count === 0) return null;
  const taken = `${formatMoney(takenCents, currency)} taken`;
  const expected = formatMoney(expectedCents, currency);
  const takings =
    takenCents === expectedCents
      ? taken
      : takenCents === 0
        ? `${expected} expected`
        : `${taken} of ${expected}`;
  return (
    <View style={styles.totals}>
      <Text variant="small">
        {formatCount(count, 'appointment')} · {formatDuration(bookedMin)}
      </Text>
      <Text variant="label">{takings}</Text>
    </View>
  );
}
