import { specialDatesOf } from '@barbershop/core/hours';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { Section } from '@/components/stack';
import { Text } from '@/components/text';
import { useOwnShop } from '@/hooks/own-shop';
import { useCall } from '@/hooks/use-call';
import { formatRelativeDate, formatWeekday } from '@/services/format';
import { DayHoursEditor, type DayHoursProps } from './day-hours-editor';
import { HoursCard } from './hours-card';
import { WEEK } from '@/services/hours-text';
import { ShopClockNote } from './shop-clock-note';
import { WeekdaySheet } from './weekday-sheet';

export function OpeningHours(): ReactElement {
  const { id: shopId, today } = useOwnShop();
  const read = useCall('readHours', { shopId });
  const [weekday, setWeekday] = useState<number | null>(null);
  const [day, setDay] = useState<Omit<DayHoursProps, 'onClose'> | null>(null);

  return (
    <Page
      title="Hours"
      onRefresh={read.refetch}
      footer={
        <Button
          icon={Plus}
          label="Time off or extra hours"
          disabled={!read.data}
          onPress={() => setDay({ date: today, task: 'close' })}
        />
      }
    >
      <ShopClockNote />
      <QueryState query={read}>
        {(hours) => (
          <>
            <Section title="Every week">
              {WEEK.map((each) => (
                <HoursCard
                  key={each}
                  when={formatWeekday(each)}
                  ranges={hours.blocks.filter(
                    (block) => block.weekday === each,
                  )}
                  onPress={() => setWeekday(each)}
                />
              ))}
            </Section>
            <Section title="Special dates">
              {hours.exceptions.length === 0 && (
                <Text variant="small">
                  None coming up. Holidays, late openings and blocked time will
                  be listed here.
                </Text>
              )}
              {specialDatesOf(hours).map(({ date, until, closed, ranges }) => (
                <HoursCard
                  key={date}
                  when={[...new Set([date, until])]
                    .map((each) => formatRelativeDate(each, today))
                    .join(' – ')}
                  ranges={closed ? [] : ranges}
                  onPress={() =>
                    setDay(
                      closed
                        ? { date, until, task: 'close' }
                        : { date, task: 'replace' },
                    )
                  }
                />
              ))}
            </Section>
            {weekday !== null && (
              <WeekdaySheet
                weekday={weekday}
                blocks={hours.blocks}
                onClose={() => setWeekday(null)}
              />
            )}
            {day && (
              <DayHoursEditor
                {...day}
                hours={hours}
                onClose={() => setDay(null)}
              />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}
