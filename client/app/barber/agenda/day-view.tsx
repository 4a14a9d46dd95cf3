import { liesWithin } from '@barbershop/core/spans';
import { isLive } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { BelowFold } from '@/components/ui/after-paint';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/stack';
import { useNow } from '@/hooks/clock';
import { useAppNavigation } from '@/hooks/navigation';
import { dateOf } from '@/services/format';
import { DayFoot, DayHead, type DayProps, useWaiters } from './day-frame';
import type { Booking, DayPlan } from './day-plan';
import { Break, Entry, Gap, NowLine, TimeOffLine } from './entries';
import { Fold } from './fold';

/** More finished visits than this are folded, so that today opens near the line for now. */
const MOST_EARLIER_SHOWN = 2;
/** More lines than a phone shows at once. */
const FIRST_DRAWN = 8;

/** Keyed by place, so that another day fills the same rows in, which costs far less than new ones. */
function entryOf(
  { appointment, outsideHours }: Booking,
  place: number,
): ReactElement {
  return (
    <Entry key={place} appointment={appointment} outsideHours={outsideHours} />
  );
}

function Timeline({ day }: { day: DayPlan }): ReactElement {
  const now = useNow();
  const waiters = useWaiters(day);
  const isToday = day.date === dateOf(now);
  const finished = day.bookings.filter(
    ({ end, appointment }) =>
      !isLive(appointment.status) && end <= now.getTime(),
  );
  const folded =
    isToday && finished.length > MOST_EARLIER_SHOWN ? finished : [];
  const lines = [
    ...day.bookings
      .filter((booking) => !folded.includes(booking))
      .map((booking, place) => ({
        at: booking.start,
        line: entryOf(booking, place),
      })),
    ...(isToday && day.bookings.length > 0
      ? [{ at: now.getTime(), line: <NowLine key="now" now={now} /> }]
      : []),
    ...day.breaks.map((span, place) => ({
      at: span.start,
      line: <Break key={`break ${place}`} {...span} />,
    })),
    ...day.timeOff.map((off) => ({
      at: off.start,
      line: (
        <TimeOffLine
          key={off.absence.id}
          {...off}
          allDay={liesWithin(day.span, [off])}
        />
      ),
    })),
    // A gap starts no earlier than now, though the plan's clock may be a tick behind this one.
    ...day.gaps.map((gap, place) => ({
      at: Math.max(gap.start, now.getTime()),
      line: (
        <Gap
          key={`gap ${place}`}
          {...gap}
          staffId={day.staffId}
          waiters={waiters}
        />
      ),
    })),
  ]
    .sort((a, b) => a.at - b.at)
    .map(({ line }) => line);

  return (
    <Column gap="sm">
      {folded.length > 0 && (
        <Fold
          key={`finished ${day.date}`}
          label={t`Finished earlier (${folded.length})`}
        >
          {folded.map(entryOf)}
        </Fold>
      )}
      {lines.slice(0, FIRST_DRAWN)}
      <BelowFold>{lines.slice(FIRST_DRAWN)}</BelowFold>
    </Column>
  );
}

export function DayView({ day, today }: DayProps): ReactElement {
  const navigation = useAppNavigation();
  const { date, open, staffId } = day;
  const closed = open?.length === 0 || day.isOff;
  const ahead = date >= today;
  const bookIt = {
    label: t`Book someone in`,
    onPress: () => navigation.navigate('BookSomeoneIn', { date, staffId }),
  };

  return (
    <Column gap="md">
      <DayHead day={day} today={today} />
      {day.bookings.length === 0 && (
        <EmptyState
          icon={closed ? CalendarOff : CalendarCheck}
          title={
            date === today
              ? t`No appointments today`
              : t`No appointments on this day`
          }
          hint={
            day.gaps.length > 0
              ? t`Tap a free stretch to book someone in.`
              : undefined
          }
          action={ahead && day.gaps.length === 0 ? bookIt : undefined}
        />
      )}
      <Timeline day={day} />
      <DayFoot day={day} today={today} />
    </Column>
  );
}
