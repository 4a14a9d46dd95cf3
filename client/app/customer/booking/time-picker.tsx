import type { CalendarDate } from '@barbershop/core/calendar-date';
import type { Shop } from '@barbershop/core/contract/shops';
import type { Slot } from '@barbershop/core/contract/slots';
import { t } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactElement, type ReactNode, useState } from 'react';
import { SlotGroups } from '@/components/booking/slot-groups';
import { MonthPicker } from '@/components/calendar/month-picker';
import { Callout } from '@/components/ui/callout';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { MissingAnswer, QueryState } from '@/components/ui/query-state';
import { Sheet } from '@/components/ui/sheet';
import { Section } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { TimeChoice } from '@/hooks/time-choice';
import { callNumber } from '@/services/device/contact';
import { asLabel, deviceOffsetAt, formatCalendarDate } from '@/services/format';
import { DayStrip, markOf } from './day-strip';

interface Props {
  shop: Shop;
  choice: TimeChoice;
  value: Slot | undefined;
  onChange: () => void;
  locked: boolean;
  /** Shown on a day with no free time. */
  whenFull?: ReactNode;
}

export function TimePicker({
  shop,
  choice,
  value,
  onChange,
  locked,
  whenFull,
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
        title={t`No free times in the next ${days.length} days`}
        hint={t`A new day opens every day, and cancellations free up times.`}
        action={
          phone
            ? { label: t`Call the shop`, onPress: () => callNumber(phone) }
            : undefined
        }
      />
    );
  }

  function chooseDate(next: CalendarDate): void {
    setMonthOpen(false);
    if (next === date || locked) return;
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
      title={asLabel(formatCalendarDate(date, 'long'))}
      action={
        <IconButton
          icon={CalendarDays}
          label={t`Open calendar`}
          onPress={() => setMonthOpen(true)}
        />
      }
    >
      <DayStrip days={days} value={date} onChange={chooseDate} />
      {zonesDiffer && (
        <Callout
          tone="neutral"
          icon={Globe}
          message={t`This shop is in another time zone. The dates above are the shop's, and the times below are yours.`}
        />
      )}
      <QueryState query={choice.slots}>
        {() =>
          offered.length === 0 ? (
            <>
              <Text color="muted">{t`No free times on this day. Try another.`}</Text>
              {whenFull}
            </>
          ) : (
            <SlotGroups
              date={date}
              slots={offered}
              value={value}
              onChange={chooseSlot}
              disabled={locked}
            />
          )
        }
      </QueryState>
      {monthOpen && (
        <Sheet title={t`Choose a date`} onClose={() => setMonthOpen(false)}>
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
