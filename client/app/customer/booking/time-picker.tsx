import type { CalendarDate } from '@barbershop/core/calendar-date';
import type { Shop } from '@barbershop/core/contract/shops';
import type { Slot } from '@barbershop/core/contract/slots';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { Callout } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { IconButton } from '@/components/icon-button';
import { MonthPicker } from '@/components/month-picker';
import { MissingAnswer, QueryState } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Section } from '@/components/stack';
import { Text } from '@/components/text';
import type { TimeChoice } from '@/hooks/time-choice';
import { deviceOffsetAt, formatCalendarDate } from '@/services/format';
import { callNumber } from '@/services/phone';
import { DayStrip, markOf } from './day-strip';
import { SlotGroups } from '@/components/slot-groups';

interface Props {
  shop: Shop;
  choice: TimeChoice;
  value: Slot | undefined;
  onChange: () => void;
}

export function TimePicker({
  shop,
  choice,
  value,
  onChange,
}: Props): ReactElement {
  const [monthOpen, setMonthOpen] = useState(false);
  const { phone } = shop;
  const { date, offered } = choice;
  const days = choice.days.data?.items;
  if (!days) return <MissingAnswer query={choice.days} />;
  if (!date) {
    return (
      <EmptyState
        icon={CalendarOff}
        title={`No free times in the next ${days.length} days`}
        hint="A new day opens every day, and cancellations free up times."
        action={
          phone
            ? { label: 'Call the shop', onPress: () => callNumber(phone) }
            : undefined
        }
      />
    );
  }

  function chooseDate(next: CalendarDate): void {
    setMonthOpen(false);
    if (next === date) return;
    choice.chooseDate(next);
    onChange();
  }
  function chooseSlot(next: Slot): void {
    choice.chooseSlot(next);
    if (next.startAt !== value?.startAt) onChange();
  }
  const zonesDiffer = offered.some(
    (slot) => slot.shopOffsetMin !== deviceOffsetAt(slot.startAt),
  );

  return (
    <Section
      title={formatCalendarDate(date, 'long')}
      action={
        <IconButton
          icon={CalendarDays}
          label="Open calendar"
          onPress={() => setMonthOpen(true)}
        />
      }
    >
      <DayStrip days={days} value={date} onChange={chooseDate} />
      {zonesDiffer && (
        <Callout
          tone="neutral"
          icon={Globe}
          message="This shop is in another time zone. The dates above are the shop's, and the times below are yours."
        />
      )}
      <QueryState query={choice.slots}>
        {() =>
          offered.length === 0 ? (
            <Text color="muted">No free times on this day. Try another.</Text>
          ) : (
            <SlotGroups
              date={date}
              slots={offered}
              value={value}
              onChange={chooseSlot}
            />
          )
        }
      </QueryState>
      {monthOpen && (
        <Sheet title="Choose a date" onClose={() => setMonthOpen(false)}>
          <MonthPicker
            value={date}
            minDate={days.at(0)?.date}
            maxDate={days.at(-1)?.date}
            marks={Object.fromEntries(
              days.map((day) => [day.date, markOf(day)]),
            )}
            onChange={chooseDate}
          />
        </Sheet>
      )}
    </Section>
  );
}
