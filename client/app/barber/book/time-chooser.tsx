import { dateAfter, type CalendarDate } from '@barbershop/core/calendar-date';
import { LIMITS } from '@barbershop/core/limits';
import Clock from 'lucide-react-native/icons/clock';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { Field } from '@/components/field';
import { QueryState } from '@/components/query-state';
import { SlotGroups } from '@/components/slot-groups';
import { Row, Section } from '@/components/stack';
import { Text } from '@/components/text';
import { WeekPicker } from '@/components/week/week-picker';
import type { TileMark } from '@/components/week/week-tiles';
import type { BarberTime } from '@/hooks/barber-time';
import { useCall } from '@/hooks/use-call';
import {
  formatClockTime,
  formatCount,
  formatTimeOfDay,
} from '@/services/format';
import { firstOfWeek } from '@/services/week';

/** What has to fit: a service, or with `appointmentId` the appointment being moved. */
export interface Fit {
  shopId: string;
  serviceId: string;
  appointmentId?: string;
}

export function TimeChooser({
  fit,
  time,
}: {
  fit: Fit;
  time: BarberTime;
}): ReactElement {
  const { date, today, startAt, picked, isNow, typed = '' } = time;
  const lastDate = dateAfter(today, LIMITS.barberWindowDays);
  const asBarber = { ...fit, view: 'barber' } as const;
  const days = useCall(
    'listDays',
    { ...asBarber, from: firstOfWeek(date) },
    { keepPrevious: true },
  ).data;
  const slots = useCall('listSlots', { ...asBarber, date });
  const chosenSlot = slots.data?.items.find((slot) => slot.startAt === picked);
  const offGrid = picked && !isNow && slots.data && !chosenSlot;

  /** A full or closed day can still be chosen, since a barber may book outside the hours. */
  function markOf(tile: CalendarDate): TileMark {
    if (tile < today || tile > lastDate)
      return { disabled: true, closed: true };
    const day = days?.items.find((listed) => listed.date === tile);
    if (!day) return {};
    if (day.freeSlots > 0)
      return {
        note: `${day.freeSlots} free`,
        spokenNote: formatCount(day.freeSlots, 'free time'),
      };
    const note = day.closed ? 'Closed' : 'Full';
    return { note, spokenNote: note, closed: true };
  }

  return (
    <Section
      title="When"
      action={
        <Chip
          icon={Zap}
          label="Now"
          selected={Boolean(isNow)}
          onPress={time.pickNow}
        />
      }
    >
      <WeekPicker
        {...{ date, today, markOf }}
        minDate={today}
        maxDate={lastDate}
        onPick={time.turnTo}
        onTurn={time.turnTo}
      />

      {offGrid && (
        <Row>
          <Chip
            selected
            label={formatTimeOfDay(picked)}
            onPress={() => time.pick(picked)}
          />
        </Row>
      )}
      <Field
        label="Type any time, or choose below"
        icon={Clock}
        placeholder={`Such as ${formatClockTime('17:20')}`}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        onChangeText={time.type}
        onBlur={() => typed && time.demand()}
        error={typed ? time.problem : undefined}
      />
      <QueryState query={slots}>
        {({ items }) =>
          items.length > 0 ? (
            <SlotGroups
              date={date}
              slots={items}
              value={
                isNow
                  ? undefined
                  : items.find((slot) => slot.startAt === startAt)
              }
              onChange={(slot) => time.pick(slot.startAt)}
            />
          ) : (
            <Text variant="small">
              Nothing is free in this day’s hours. Choose another day, or type a
              time.
            </Text>
          )
        }
      </QueryState>
    </Section>
  );
}
