import type { Appointment } from '@barbershop/core/contract/appointments';
import { t } from '@lingui/core/macro';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactElement, ReactNode } from 'react';
import { TimeLabel } from '@/components/appointments/time-label';
import { RowCard } from '@/components/ui/card';
import { InfoRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { formatDay, formatDuration, formatMoney } from '@/services/format';

type Visit = Pick<
  Appointment,
  | 'startAt'
  | 'endAt'
  | 'shopOffsetMin'
  | 'serviceName'
  | 'durationMin'
  | 'priceCents'
  | 'currency'
  | 'shopName'
  | 'shopAddress'
>;

interface Props {
  visit: Visit;
  barber?: string;
  /** Goes under the service. */
  children?: ReactNode;
}

/** When, what and where, the same before and after booking. */
export function VisitCard({ visit, barber, children }: Props): ReactElement {
  const { startAt, endAt, shopOffsetMin, priceCents, currency } = visit;
  return (
    <RowCard>
      <InfoRow icon={Clock}>
        <Text color="strong">{formatDay(startAt, 'long')}</Text>
        <TimeLabel {...{ startAt, endAt, shopOffsetMin }} />
      </InfoRow>
      <InfoRow
        icon={Scissors}
        trailing={
          <Text variant="strong">{formatMoney(priceCents, currency)}</Text>
        }
      >
        <Text color="strong">{visit.serviceName}</Text>
        <Text variant="small">{formatDuration(visit.durationMin)}</Text>
        {barber && <Text variant="small">{t`With ${barber}`}</Text>}
        {children}
      </InfoRow>
      <InfoRow icon={MapPin}>
        <Text color="strong">{visit.shopName}</Text>
        <Text variant="small">{visit.shopAddress}</Text>
      </InfoRow>
    </RowCard>
  );
}
