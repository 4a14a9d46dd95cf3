import { datesThrough, weekdayOf } from '@barbershop/core/calendar-date';
import type { Takings } from '@barbershop/core/contract/book';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOwnShop } from '@/hooks/own-shop';
import {
  formatCalendarDate,
  formatMoney,
  formatWeekday,
} from '@/services/format';
import { space, themedStyles } from '@/theme';
import type { Period } from './period';

/** A bar for each date of a period. */
export function TakingsChart({
  period: { from, to },
  days,
}: {
  period: Period;
  days: Takings['days'];
}): ReactElement {
  const styles = useStyles();
  const { currency } = useOwnShop();
  const dates = datesThrough(from, to);
  const taken = new Map(days.map(({ date, takenCents }) => [date, takenCents]));
  const tallest = Math.max(1, ...taken.values());
  const labels =
    dates.length > 7
      ? [from, to].map((date) => formatCalendarDate(date, 'monthDay'))
      : dates.map((date) => formatWeekday(weekdayOf(date), 'weekdayShort'));
  const spoken = days.map(
    ({ date, takenCents }) =>
      `${formatCalendarDate(date)}: ${formatMoney(takenCents, currency)}`,
  );
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="img"
        aria-label={[t`Takings by day`, ...spoken].join('. ')}
        style={styles.bars}
      >
        {dates.map((date) => (
          <View
            key={date}
            style={[
              styles.bar,
              Boolean(taken.get(date)) && styles.taken,
              { height: `${(100 * (taken.get(date) ?? 0)) / tallest}%` },
            ]}
          />
        ))}
      </View>
      <Row gap="xs" style={dates.length > 7 ? styles.ends : styles.each}>
        {labels.map((label) => (
          <Text key={label} variant="caption" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: space.xs },
  bars: { height: 96, flexDirection: 'row', alignItems: 'flex-end', gap: 3 },
  bar: {
    flex: 1,
    minHeight: 2,
    borderRadius: 3,
    backgroundColor: colors.outline,
  },
  taken: { backgroundColor: colors.accent },
  ends: { justifyContent: 'space-between' },
  each: { justifyContent: 'space-around' },
}));
