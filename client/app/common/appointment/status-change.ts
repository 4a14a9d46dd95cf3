import type { Appointment } from '@barbershop/core/contract/appointments';
import { t } from '@lingui/core/macro';
import { formatPoints } from '@/components/points/points-words';
import { formatDayAndTime, formatNumber } from '@/services/format';
import { toast } from '@/services/toast';
import { noteForGuests } from '@/hooks/untold-guests';

export function announceStatus(visit: Appointment): void {
  const { status, customerName, points, balance } = visit;
  if (status === 'confirmed') toast.success(t`Confirmed ${customerName}`);
  else if (status === 'cancelled') toast.success(t`Appointment cancelled`);
  else if (status === 'no_show') toast.success(t`Marked as a no-show`);
  else
    toast.success(t`Visit completed`, {
      body:
        points > 0
          ? t`${customerName} earned ${formatPoints(points)} and now has ${formatNumber(balance)}`
          : undefined,
    });
  if (status === 'confirmed' || status === 'cancelled')
    noteForGuests(status, [visit]);
}

export function visitInWords({ serviceName, startAt }: Appointment): string {
  return `${serviceName}, ${formatDayAndTime(startAt)}.`;
}
