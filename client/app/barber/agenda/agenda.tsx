import type { CalendarDate } from '@barbershop/core/calendar-date';
import { LIMITS } from '@barbershop/core/limits';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { IconButton } from '@/components/icon-button';
import { InboxBell } from '@/components/inbox-bell';
import { Page } from '@/components/page';
import { QueryState } from '@/components/query-state';
import { Segments } from '@/components/segments';
import { WeekPicker } from '@/components/week/week-picker';
import type { TileMark } from '@/components/week/week-tiles';
import { useAgendaWeek, useWaiting } from '@/hooks/agenda';
import type { RouteProps } from '@/hooks/navigation';
import { refresh } from '@/hooks/query-client';
import { useClock } from '@/hooks/clock';
import { formatCount } from '@/services/format';
import { firstOfWeek } from '@/services/week';
import { useAgendaDate } from './agenda-date';
import { useStyles } from './agenda-styles';
import { planWeek, soonestStart, totalsOf, type DayPlan } from './day-plan';
import { DayView } from './day-view';
import { Waiting } from './waiting';
import { WeekView } from './week-view';

const VIEWS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

function tileMarkOf(day: DayPlan | undefined): TileMark {
  if (!day) return {};
  const { count } = totalsOf([day]);
  const closed = day.open?.length === 0;
  if (count === 0 && closed)
    return { closed, note: 'Closed', spokenNote: 'closed' };
  return {
    closed,
    note: count || undefined,
    spokenNote: formatCount(count, 'appointment'),
  };
}

export function Agenda({
  route,
  navigation,
}: RouteProps<'Agenda'>): ReactElement {
  const styles = useStyles();
  const [view, setView] = useState<'day' | 'week'>('day');
  const { date, today, turnTo } = useAgendaDate({ route, navigation });
  const first = firstOfWeek(date);
  const { appointments, openings } = useAgendaWeek(date);
  // Read here in both views, so that turning to an unsaved week on a weak signal never counts as a blank screen.
  const requests = useWaiting('needs_answer').data;
  const soonest = useClock(soonestStart);
  const days = useMemo(
    () =>
      appointments.data
        ? planWeek(
            first,
            appointments.data.items,
            openings.data?.items,
            soonest,
          )
        : [],
    [first, appointments.data, openings.data, soonest],
  );
  const planOf = (wanted: CalendarDate): DayPlan | undefined =>
    days.find((day) => day.date === wanted);
  // The header answers a tap at once, and the day or week under it follows.
  const shown = useDeferredValue(
    useMemo(() => ({ view, date, first, days }), [view, date, first, days]),
  );
  const day = shown.days.find((each) => each.date === shown.date);

  return (
    <Page
      title="Agenda"
      scroll={shown.view === 'day'}
      onRefresh={refresh}
      action={
        <>
          {date !== today && (
            <Button
              compact
              variant="plain"
              label="Today"
              style={styles.today}
              onPress={() => turnTo(today)}
            />
          )}
          <InboxBell />
          <IconButton
            variant="primary"
            icon={Plus}
            label="New appointment"
            onPress={() => navigation.navigate('BookSomeoneIn', { date })}
          />
        </>
      }
      header={
        <WeekPicker
          date={date}
          today={today}
          overGrid={view === 'week'}
          markOf={(tile) => tileMarkOf(planOf(tile))}
          onTurn={turnTo}
          onPick={(picked) => {
            turnTo(picked);
            setView('day');
          }}
          trailing={
            <View style={styles.views}>
              <Segments options={VIEWS} value={view} onChange={setView} />
            </View>
          }
        />
      }
    >
      {shown.view === 'day' && <Waiting requests={requests} />}
      <QueryState query={appointments}>
        {({ next }) => (
          <>
            {next && (
              <Callout
                tone="warning"
                message={`Only the first ${LIMITS.pageSize} appointments of this week are shown.`}
              />
            )}
            {shown.view === 'week' && (
              <WeekView first={shown.first} days={shown.days} />
            )}
            {shown.view === 'day' && day && <DayView day={day} today={today} />}
          </>
        )}
      </QueryState>
    </Page>
  );
}
