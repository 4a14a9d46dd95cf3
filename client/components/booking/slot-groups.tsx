import type { CalendarDate } from '@barbershop/core/calendar-date';
import type { Slot } from '@barbershop/core/contract/slots';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { dateOf, formatDay } from '@/services/format';
import { SlotGrid } from './slot-grid';

interface Props {
  /** The shop's date that the slots belong to. */
  date: CalendarDate;
  slots: Slot[];
  value: Slot | undefined;
  onChange: (slot: Slot) => void;
  disabled?: boolean;
}

function partOfDay({ startAt }: Slot): string {
  const hour = new Date(startAt).getHours();
  if (hour < 12) return t`Morning`;
  return hour < 17 ? t`Afternoon` : t`Evening`;
}

/** Slots by the part of the device's day, which is named where it is not the shop's. */
export function SlotGroups({
  date,
  slots,
  value,
  ...grid
}: Props): ReactElement {
  const datesDiffer = slots.some(({ startAt }) => dateOf(startAt) !== date);
  const headingOf = (slot: Slot): string =>
    datesDiffer
      ? t`${partOfDay(slot)} of ${formatDay(slot.startAt, 'long')}`
      : partOfDay(slot);
  return (
    <>
      {[...new Set(slots.map(headingOf))].map((heading) => (
        <Column key={heading} gap="sm">
          <Text variant="label">{heading}</Text>
          <SlotGrid
            slots={slots.filter((slot) => headingOf(slot) === heading)}
            value={value?.startAt}
            {...grid}
          />
        </Column>
      ))}
    </>
  );
}
