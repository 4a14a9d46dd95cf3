import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import type { againOf } from '@/components/booking/book-again';
import { SlotGrid } from '@/components/booking/slot-grid';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/clock';
import { useAppNavigation } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { dateOf, formatRelativeDate } from '@/services/format';

const TIMES_SHOWN = 3;

/** The first free times for some services, each one tap from confirming. */
export function NextTimes({
  wanted,
  name,
}: {
  wanted: ReturnType<typeof againOf>;
  name: string;
}): ReactElement | null {
  const { navigate } = useAppNavigation();
  const today = useToday();
  const date = useCall('listDays', wanted, {
    background: true,
  }).data?.items.find(({ freeSlots }) => freeSlots > 0)?.date;
  const slots = useCall('listSlots', date ? { ...wanted, date } : null, {
    background: true,
  }).data?.items;
  if (!slots?.[0]) return null;
  const day = formatRelativeDate(dateOf(slots[0].startAt), today);
  return (
    <Column gap="sm">
      <Text
        variant="label"
        color="accent"
      >{t`Next free for ${name}: ${day}`}</Text>
      <SlotGrid
        slots={slots.slice(0, TIMES_SHOWN)}
        value={null}
        onChange={({ startAt }) => navigate('Booking', { ...wanted, startAt })}
      />
    </Column>
  );
}
