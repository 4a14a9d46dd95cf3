import type { Appointment } from '@barbershop/core/contract/appointments';
import { t } from '@lingui/core/macro';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { SamePhone } from '@/app/barber/customers/merging';
import { RowCard } from '@/components/ui/card';
import { InfoRow } from '@/components/ui/rows';
import { useCall } from '@/hooks/use-call';
import { formatDay, formatMoney } from '@/services/format';
import { dotted } from '@/services/format/counts';

/** What the barber wants to know before the cut: their own notes, and what was done last time. */
export function BriefCard({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement | null {
  const brief = useCall(
    'readAppointmentBrief',
    { appointmentId: appointment.id },
    { background: true },
  ).data;
  if (!brief) return null;
  const { notes, lastVisit: last, samePhone } = brief;
  const {
    customerId: id,
    customerName: fullName,
    customerGuest: guest,
  } = appointment;
  return (
    <>
      <SamePhone customer={{ id, fullName, guest }} others={samePhone} />
      {(notes ?? last) && (
        <RowCard>
          {notes && (
            <InfoRow icon={Lock} label={t`Private notes`}>
              {notes}
            </InfoRow>
          )}
          {last && (
            <InfoRow
              icon={History}
              label={t`Last time, ${formatDay(last.startAt, 'dated')}`}
            >
              {dotted(
                last.serviceName,
                formatMoney(last.paidCents ?? last.priceCents, last.currency),
                last.shopHasTeam && last.staffName,
              )}
            </InfoRow>
          )}
        </RowCard>
      )}
    </>
  );
}
