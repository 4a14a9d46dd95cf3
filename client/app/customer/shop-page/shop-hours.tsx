import { dateAfter, weekdayOf } from '@barbershop/core/calendar-date';
import { type ClockRange, joinRanges } from '@barbershop/core/clock-time';
import type { Shop } from '@barbershop/core/contract/shops';
import { BOOKING_WINDOW_DAYS } from '@barbershop/core/contract/slots';
import { type Hours, specialDatesOf } from '@barbershop/core/hours';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { Row, Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/clock';
import { useCall } from '@/hooks/use-call';
import {
  formatCalendarDate,
  formatShopTime,
  formatWeekday,
} from '@/services/format';
import { describeRanges, WEEK } from '@/services/format/hours-text';
import { styles } from './shop-page-styles';

interface LineProps {
  day: string;
  ranges: readonly ClockRange[];
  isToday?: boolean;
}

function HoursLine({ day, ranges, isToday }: LineProps): ReactElement {
  const usualInk = ranges.length > 0 ? 'body' : 'muted';
  const look = isToday
    ? ({ variant: 'label', color: 'accent' } as const)
    : ({ variant: 'small', color: usualInk } as const);
  return (
    <Row accessible style={styles.hoursLine}>
      <Text {...look} style={styles.hoursDay}>
        {day}
      </Text>
      <Text {...look} style={styles.hoursRanges}>
        {describeRanges(joinRanges(ranges), '\n')}
      </Text>
    </Row>
  );
}

function ComingExceptions({
  shop,
  hours,
}: {
  shop: Shop;
  hours: Hours;
}): ReactElement | null {
  const horizon = dateAfter(shop.today, BOOKING_WINDOW_DAYS);
  const coming = specialDatesOf(hours).filter(({ date }) => date < horizon);
  if (coming.length === 0) return null;
  return (
    <Card>
      <Text variant="label" color="strong">{t`Special dates`}</Text>
      {coming.map(({ date, until, closed, ranges }) => (
        <HoursLine
          key={date}
          day={[...new Set([date, until])]
            .map((each) => formatCalendarDate(each))
            .join(' – ')}
          ranges={closed ? [] : ranges}
          isToday={date === shop.today}
        />
      ))}
    </Card>
  );
}

export function ShopHours({ shop }: { shop: Shop }): ReactElement {
  const shopTime = formatShopTime(useNow(), shop.shopOffsetMin);
  return (
    <Section title={t`Opening hours`}>
      {shopTime && (
        <Text variant="small">{t`On the shop’s clock. It is now ${shopTime}.`}</Text>
      )}
      <QueryState query={useCall('readHours', { shopId: shop.id })}>
        {(hours) => (
          <>
            <Card>
              {WEEK.map((weekday) => (
                <HoursLine
                  key={weekday}
                  day={formatWeekday(weekday)}
                  ranges={hours.blocks.filter(
                    (block) => block.weekday === weekday,
                  )}
                  isToday={
                    weekday === weekdayOf(shop.today) &&
                    hours.exceptions[0]?.date !== shop.today
                  }
                />
              ))}
            </Card>
            <ComingExceptions shop={shop} hours={hours} />
          </>
        )}
      </QueryState>
    </Section>
  );
}
