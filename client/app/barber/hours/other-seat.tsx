import { serviceIdsOf } from '@barbershop/core/book/terms';
import type { Stranded } from '@barbershop/core/contract/availability';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { SlotGrid } from '@/components/booking/slot-grid';
import { barbersFor } from '@/components/team/barber-row';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { QueryState } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { useTeam } from '@/hooks/team';
import { useCall } from '@/hooks/use-call';
import { dateOf } from '@/services/format';
import { DateRow } from './date-row';

export type Seat = NonNullable<Stranded['proposed']>;

/** Lets the barber pick any free time for a stranded visit. */
export function OtherSeat({
  appointment,
  proposed,
  onPick,
}: Stranded & { onPick: (seat: Seat) => void }): ReactElement {
  const { id: appointmentId, shopId } = appointment;
  const from = proposed ?? appointment;
  const serviceIds = serviceIdsOf(appointment);
  const barbers = barbersFor(useTeam(shopId).barbers, serviceIds);
  const [date, setDate] = useState(dateOf(from.startAt, from.shopOffsetMin));
  const [staffId, setStaffId] = useState(from.staffId);
  const slots = useCall(
    'listSlots',
    { shopId, appointmentId, serviceIds, staffId, date, view: 'barber' },
    { background: true },
  );
  return (
    <>
      {barbers.length > 1 && (
        <ChoiceChips
          label={t`Barber`}
          options={barbers}
          value={barbers.find(({ id }) => id === staffId)}
          nameOf={({ name }) => name}
          onChange={({ id }) => setStaffId(id)}
        />
      )}
      <DateRow label={t`Date`} value={date} onChange={setDate} />
      <QueryState query={slots}>
        {({ items }) =>
          items.length > 0 ? (
            <SlotGrid
              slots={items}
              value={null}
              onChange={(slot) => onPick({ ...slot, staffId })}
            />
          ) : (
            <Text variant="small">{t`No free times on this day. Try another.`}</Text>
          )
        }
      </QueryState>
    </>
  );
}
