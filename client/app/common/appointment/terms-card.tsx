import type { Appointment } from '@barbershop/core/contract/appointments';
import { isLive, type Role } from '@barbershop/core/status';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Scissors from 'lucide-react-native/icons/scissors';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { RowCard } from '@/components/card';
import { formatPoints } from '@/components/points/points-words';
import { InfoRow } from '@/components/rows';
import { Text } from '@/components/text';
import { saveToCalendar } from '@/hooks/calendar';
import { formatDuration, formatMoney } from '@/services/format';

/** The terms as they were at booking, whatever the service has become since. */
export function TermsCard({
  appointment,
  role,
}: {
  appointment: Appointment;
  role: Role;
}): ReactElement {
  const {
    serviceName,
    durationMin,
    priceCents,
    currency,
    points,
    note,
    status,
  } = appointment;
  return (
    <>
      <RowCard>
        <InfoRow
          icon={Scissors}
          trailing={
            <Text variant="strong">{formatMoney(priceCents, currency)}</Text>
          }
        >
          <Text color="strong">{serviceName}</Text>
          <Text variant="small">{formatDuration(durationMin)}</Text>
        </InfoRow>
        {isLive(status) && points > 0 && (
          <InfoRow icon={Star}>{`Earns ${formatPoints(points)}`}</InfoRow>
        )}
        {note && (
          <InfoRow icon={StickyNote} label="Note">
            {note}
          </InfoRow>
        )}
      </RowCard>
      {isLive(status) && (
        <Button
          compact
          variant="plain"
          icon={CalendarPlus}
          label="Add to calendar"
          onPress={() => saveToCalendar(appointment, role)}
        />
      )}
    </>
  );
}
