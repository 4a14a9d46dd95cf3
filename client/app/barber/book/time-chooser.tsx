import { type CalendarDate, dateAfter } from '@barbershop/core/calendar-date';
import { LIMITS } from '@barbershop/core/limits';
import { LOOK_BACK_DAYS } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { SlotGroups } from '@/components/booking/slot-groups';
import { WeekPicker } from '@/components/calendar/week-picker';
import type { TileMark } from '@/components/calendar/week-tiles';
import { BelowFold } from '@/components/ui/after-paint';
import { Chip } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { QueryState } from '@/components/ui/query-state';
import { Row, Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { BarberTime } from '@/hooks/barber-time';
import { useCall } from '@/hooks/use-call';
import { formatClockTime, formatTimeOfDay } from '@/services/format';
import { counted } from '@/services/format/counts';
import { firstOfWeek } from '@/services/format/week';

/** What has to fit: some services, or with `appointmentId` the appointment being moved. */
export interface Fit {
  shopId: string;
  serviceIds: string;
  staffId: string | undefined;
  durationMin?: number;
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
  const firstDate = dateAfter(today, -LOOK_BACK_DAYS);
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
    if (tile < firstDate || tile > lastDate)
      return { disabled: true, closed: true };
    const day = days?.items.find((listed) => listed.date === tile);
    if (!day || tile < today) return {};
    if (day.freeSlots > 0)
      return {
        note: t`${day.freeSlots} free`,
        spokenNote: counted.freeTimes(day.freeSlots),
      };
    const note = day.closed
      ? t({ message: 'Closed', context: 'narrow tile' })
      : t`Full`;
    return { note, spokenNote: note, closed: true };
  }

  return (
    <Section
      title={t`When`}
      action={
        <Chip
          icon={Zap}
          label={t`Now`}
          selected={Boolean(isNow)}
          onPress={time.pickNow}
        />
      }
    >
      <WeekPicker
        {...{ date, today, markOf }}
        minDate={firstDate}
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
        label={t`Type any time, or choose below`}
        icon={Clock}
        placeholder={t`Such as ${formatClockTime('17:20')}`}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        value={typed}
        readAs={typed && startAt && formatTimeOfDay(startAt)}
        onChangeText={time.type}
        onBlur={() => typed && time.demand()}
        error={typed ? time.problem : undefined}
      />
      <BelowFold>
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
                {date < today
                  ? t`This day is over. Type the time at which the visit began.`
                  : t`Nothing is free in this day’s hours. Choose another day, or type a time.`}
              </Text>
            )
          }
        </QueryState>
      </BelowFold>
    </Section>
  );
}
