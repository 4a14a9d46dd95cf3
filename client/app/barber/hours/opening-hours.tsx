import { specialDatesOf } from '@barbershop/core/hours';
import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { QueryState } from '@/components/ui/query-state';
import { MenuRow } from '@/components/ui/rows';
import { Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useOwnShop } from '@/hooks/own-shop';
import { useTeam, useTimeOff } from '@/hooks/team';
import { useCall } from '@/hooks/use-call';
import { formatRelativeDate } from '@/services/format';
import { dotted } from '@/services/format/counts';
import { DayHoursEditor, type DayHoursProps } from './day-hours-editor';
import { HoursCard } from './hours-card';
import { ShopClockNote } from './shop-clock-note';
import { timeOffInWords, useTimeOffRemoval } from './time-off';
import { WeeklyHours } from './weekday-sheet';

function ComingTimeOff(): ReactElement | null {
  const { id: shopId } = useOwnShop();
  const { members, hasTeam } = useTeam(shopId);
  const coming = useTimeOff(shopId).data?.items;
  const askToRemove = useTimeOffRemoval();
  if (!coming?.length) return null;
  return (
    <Section title={t`Time off`}>
      <RowCard>
        {coming.map((absence) => (
          <MenuRow
            key={absence.id}
            label={timeOffInWords(absence)}
            hint={dotted(
              hasTeam && members.find(({ id }) => id === absence.staffId)?.name,
              absence.note,
            )}
            onPress={() => askToRemove(absence)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function OpeningHours(): ReactElement {
  const { id: shopId, today } = useOwnShop();
  const read = useCall('readHours', { shopId });

  const [day, setDay] = useState<Omit<DayHoursProps, 'onClose'> | null>(null);

  return (
    <Page
      title={t`Hours`}
      onRefresh={read.refetch}
      footer={
        <Button
          icon={Plus}
          label={t`Time off or extra hours`}
          disabled={!read.data}
          onPress={() => setDay({ date: today, task: 'close' })}
        />
      }
    >
      <ShopClockNote />
      <QueryState query={read}>
        {(hours) => (
          <>
            <Section title={t`Every week`}>
              <WeeklyHours blocks={hours.blocks} />
            </Section>
            <Section title={t`Special dates`}>
              {hours.exceptions.length === 0 && (
                <Text variant="small">{t`None coming up. Holidays and late openings will be listed here.`}</Text>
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
            <ComingTimeOff />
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
