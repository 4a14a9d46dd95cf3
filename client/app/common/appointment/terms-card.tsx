import type { Appointment } from '@barbershop/core/contract/appointments';
import { isLive, type Role } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Scissors from 'lucide-react-native/icons/scissors';
import Star from 'lucide-react-native/icons/star';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { formatPoints } from '@/components/points/points-words';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { InfoRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { saveToCalendar } from '@/hooks/calendar';
import { formatDuration, formatMoney } from '@/services/format';
import { dotted } from '@/services/format/counts';

/** The terms as they were at booking, whatever the service has become since. */
export function TermsCard({
  appointment,
  viewer,
}: {
  appointment: Appointment;
  viewer: Role;
}): ReactElement {
  const {
    serviceName,
    durationMin,
    priceCents,
    currency,
    points,
    note,
    status,
    paidCents,
    rewardCents,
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
          <Text variant="small">
            {dotted(
              formatDuration(durationMin),
              appointment.shopHasTeam && t`With ${appointment.staffName}`,
            )}
          </Text>
        </InfoRow>
        {paidCents !== null && (
          <InfoRow
            icon={Banknote}
            trailing={
              <Text variant="strong">{formatMoney(paidCents, currency)}</Text>
            }
          >
            <Text color="strong">{t`Paid`}</Text>
            {rewardCents !== null && (
              <Text variant="small">{t`Reward used: ${formatMoney(rewardCents, currency)} off`}</Text>
            )}
          </InfoRow>
        )}
        {isLive(status) && points > 0 && (
          <InfoRow icon={Star}>{t`Earns ${formatPoints(points)}`}</InfoRow>
        )}
        {note && (
          <InfoRow icon={StickyNote} label={t`Note`}>
            {note}
          </InfoRow>
        )}
      </RowCard>
      {isLive(status) && (
        <Button
          compact
          variant="plain"
          icon={CalendarPlus}
          label={t`Add to calendar`}
          onPress={() => saveToCalendar(appointment, viewer)}
        />
      )}
    </>
  );
}
