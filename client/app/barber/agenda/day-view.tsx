import type { CalendarDate } from '@barbershop/core/calendar-date';
import { isLive } from '@barbershop/core/status';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { useAppNavigation } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { useNow } from '@/hooks/clock';
import { dateOf, formatRelativeDate, formatTimeOfDay } from '@/services/format';
import { DayHoursSheet } from '../hours/day-hours-sheet';
import type { Booking, DayPlan } from './day-plan';
import { Break, Entry, Gap, NowLine } from './entries';
import { Fold } from './fold';
import { TotalsLine } from './totals-line';

/** More finished visits than this are folded, so that today opens near the line for now. */
const MOST_EARLIER_SHOWN = 2;

/** Keyed by place, so that another day fills the same rows in, which costs far less than new ones. */
function entryOf(
  { appointment, outsideHours }: Booking,
  place: number,
): ReactElement {
  return (
    <Entry key={place} appointment={appointment} outsideHours={outsideHours} />
  );
}

function hoursInWords({ open }: DayPlan): string | null {
  if (!open?.length) return null;
  return `Open ${open.map(({ start, end }) => `${formatTimeOfDay(start)} – ${formatTimeOfDay(end)}`).join(', ')}`;
}

function Timeline({ day }: { day: DayPlan }): ReactElement {
  const now = useNow();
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
    // A gap starts no earlier than now, though the plan's clock may be a tick behind this one.
    ...day.gaps.map((gap, place) => ({
      at: Math.max(gap.start, now.getTime()),
      line: <Gap key={`gap ${place}`} {...gap} />,
    })),
  ].sort((a, b) => a.at - b.at);

  return (
    <Column gap="sm">
      {folded.length > 0 && (
        <Fold
          key={`finished ${day.date}`}
          label={`Finished earlier (${folded.length})`}
        >
          {folded.map(entryOf)}
        </Fold>
      )}
      {lines.map(({ line }) => line)}
      {day.cancelled.length > 0 && (
        <Fold
          key={`cancelled ${day.date}`}
          label={`Cancelled (${day.cancelled.length})`}
        >
          {day.cancelled.map((appointment) => (
            <Entry key={appointment.id} appointment={appointment} />
          ))}
        </Fold>
      )}
    </Column>
  );
}

export function DayView({
  day,
  today,
}: {
  day: DayPlan;
  today: CalendarDate;
}): ReactElement {
  const navigation = useAppNavigation();
  const { shopOffsetMin } = useOwnShop();
  const [changingHours, setChangingHours] = useState(false);
  const { date, open } = day;
  const hours = hoursInWords(day);
  const closed = open?.length === 0;
  const ahead = date >= today;
  const bookIt = {
    label: 'Book someone in',
    onPress: () => navigation.navigate('BookSomeoneIn', { date }),
  };
  return (
    <Column gap="md">
      <Column gap="xs">
        <Row gap="sm">
          <Column grow>
            <Text variant="section">{formatRelativeDate(date, today)}</Text>
          </Column>
          {ahead && (
            <Button
              compact
              variant="outline"
              icon={Clock}
              label="Hours"
              spokenLabel="Hours: block time, add hours or close"
              onPress={() => setChangingHours(true)}
            />
          )}
        </Row>
        <TotalsLine days={[day]} />
        {closed && (
          <Row>
            <Badge tone="neutral" label="Closed all day" />
          </Row>
        )}
      </Column>
      {day.bookings.length === 0 && (
        <EmptyState
          icon={closed ? CalendarOff : CalendarCheck}
          title={
            date === today
              ? 'No appointments today'
              : 'No appointments on this day'
          }
          hint={
            day.gaps.length > 0
              ? 'Tap a free stretch to book someone in.'
              : undefined
          }
          action={ahead && day.gaps.length === 0 ? bookIt : undefined}
        />
      )}
      <Timeline day={day} />
      {hours && (
        <Text variant="caption" centered>
          {hours}
        </Text>
      )}
      {changingHours && (
        // Hours belong to the shop's dates, which far from the shop are not the device's.
        <DayHoursSheet
          date={open?.[0] ? dateOf(open[0].start, shopOffsetMin) : date}
          onClose={() => setChangingHours(false)}
        />
      )}
    </Column>
  );
}
