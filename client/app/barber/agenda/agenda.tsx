import { datesFrom } from '@barbershop/core/calendar-date';
import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Visit } from '@/app/barber/visit/visit-page';
import { WeekPicker } from '@/components/calendar/week-picker';
import type { TileMark } from '@/components/calendar/week-tiles';
import { InboxBell } from '@/components/notices/inbox-bell';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { QueryState } from '@/components/ui/query-state';
import { Segments } from '@/components/ui/segments';
import { useAgendaWeek } from '@/hooks/agenda';
import { useClock } from '@/hooks/clock';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { refresh } from '@/hooks/query-client';
import { useTeam } from '@/hooks/team';
import { useRemembered } from '@/hooks/use-store';
import { useWide } from '@/hooks/use-wide';
import { counted } from '@/services/format/counts';
import { firstOfWeek } from '@/services/format/week';
import { useAgendaDate } from './agenda-date';
import { useStyles } from './agenda-styles';
import { OpenBeside } from './agenda-taps';
import { type DayPlan, plannerOf, soonestStart, sumsOf } from './day-plan';
import { DayView } from './day-view';
import { TeamDay } from './team-day';
import { AgendaLead } from './waiting';
import { WeekView } from './week-view';

function tileMarkOf(day: DayPlan | undefined): TileMark {
  if (!day) return {};
  const { count } = sumsOf([day]);
  const closed = day.open?.length === 0;
  if (count === 0 && closed)
    return {
      closed,
      note: t({ message: 'Closed', context: 'narrow tile' }),
      spokenNote: t`Closed`,
    };
  if (count === 0 && day.isOff)
    return {
      closed: true,
      note: t({ message: 'Off', context: 'narrow tile' }),
      spokenNote: t`Time off`,
    };
  return {
    closed,
    note: count || undefined,
    spokenNote: counted.appointments(count),
  };
}

function AgendaPage({ route, navigation }: RouteProps<'Agenda'>): ReactElement {
  const styles = useStyles();
  const shop = useOwnShop();
  const wide = useWide();
  const [view, setView] = useState<'day' | 'week'>('day');
  const { date, today, turnTo } = useAgendaDate({ route, navigation });
  const first = firstOfWeek(date);
  const { appointments, openings } = useAgendaWeek(date);
  const { barbers, hasTeam } = useTeam(shop.id);
  const [wantedId, setWantedId] = useRemembered(
    'agenda-barber',
    shop.isOwner ? null : shop.staffId,
  );
  const barberWith = (wanted: string | null): string | undefined =>
    barbers.find(({ id }) => id === wanted)?.id;
  // A week's grid has room for one barber, so it opens on the viewer's own chair.
  const inWeek =
    view === 'week' ? (barberWith(shop.staffId) ?? barbers[0]?.id) : undefined;
  const staffId = hasTeam ? (barberWith(wantedId) ?? inWeek) : undefined;

  const soonest = useClock(soonestStart);
  const plan = useMemo(
    () =>
      appointments.data &&
      plannerOf(appointments.data.items, openings.data, soonest),
    [appointments.data, openings.data, soonest],
  );
  const days = useMemo(
    () => (plan ? datesFrom(first, 7).map((each) => plan(each, staffId)) : []),
    [plan, first, staffId],
  );

  // The header answers a tap at once, and the day or week under it follows.
  const layout = view === 'day' && hasTeam && !staffId ? 'columns' : view;
  const shown = useDeferredValue(
    useMemo(
      () => ({ layout, date, first, days, plan }),
      [layout, date, first, days, plan],
    ),
  );
  const day = shown.days.find((each) => each.date === shown.date);
  const lead = <AgendaLead staffId={staffId} />;

  return (
    <Page
      title={t`Agenda`}
      fullWidth={wide && view === 'day'}
      scroll={shown.layout === 'day'}
      onRefresh={refresh}
      action={
        <>
          {date !== today && (
            <Button
              compact
              variant="plain"
              label={t`Today`}
              style={styles.today}
              onPress={() => turnTo(today)}
            />
          )}
          <InboxBell />
          <IconButton
            variant="primary"
            icon={Plus}
            label={t`New appointment`}
            onPress={() =>
              navigation.navigate('BookSomeoneIn', { date, staffId })
            }
          />
        </>
      }
      header={
        <>
          <WeekPicker
            date={date}
            today={today}
            overGrid={view === 'week'}
            markOf={(tile) =>
              tileMarkOf(days.find((each) => each.date === tile))
            }
            onTurn={turnTo}
            onPick={(picked) => {
              turnTo(picked);
              setView('day');
            }}
            trailing={
              <View style={styles.views}>
                <Segments
                  options={[
                    { value: 'day', label: t`Day` },
                    { value: 'week', label: t`Week` },
                  ]}
                  value={view}
                  onChange={setView}
                />
              </View>
            }
          />
          {hasTeam && (
            <View role="radiogroup" aria-label={t`Whose agenda`}>
              <ChipRow>
                {view === 'day' && (
                  <Chip
                    label={t`Everyone`}
                    selected={!staffId}
                    onPress={() => setWantedId(null)}
                  />
                )}
                {barbers.map(({ id, name }) => (
                  <Chip
                    key={id}
                    label={name}
                    selected={id === staffId}
                    onPress={() => setWantedId(id)}
                  />
                ))}
              </ChipRow>
            </View>
          )}
        </>
      }
    >
      {shown.layout === 'day' && lead}
      <QueryState query={appointments}>
        {() => (
          <>
            {shown.layout === 'week' && (
              <WeekView first={shown.first} days={shown.days} />
            )}
            {shown.layout === 'day' && day && (
              <DayView day={day} today={today} />
            )}
            {shown.layout === 'columns' && day && shown.plan && (
              <TeamDay day={day} today={today} plan={shown.plan} lead={lead} />
            )}
          </>
        )}
      </QueryState>
    </Page>
  );
}

export function Agenda(props: RouteProps<'Agenda'>): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const [openId, setOpenId] = useState<string | null>(null);
  return (
    <OpenBeside value={wide ? setOpenId : null}>
      <View style={styles.desk}>
        <AgendaPage {...props} />
        {wide && openId && (
          <View style={styles.panel}>
            <Visit
              appointmentId={openId}
              onReplaced={setOpenId}
              onClose={() => setOpenId(null)}
            />
          </View>
        )}
      </View>
    </OpenBeside>
  );
}
