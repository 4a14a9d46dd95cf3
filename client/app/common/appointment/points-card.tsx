import type { Appointment } from '@barbershop/core/contract/appointments';
import type { Role } from '@barbershop/core/status';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/card';
import { MenuRow } from '@/components/rows';
import { useAppNavigation } from '@/hooks/navigation';
import { formatCount } from '@/services/format';

export function PointsCard({
  appointment,
}: {
  appointment: Appointment;
  role: Role;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const { status, points, balance, shopId, customerId } = appointment;
  if (status !== 'completed' || points === 0) return null;
  return (
    <RowCard>
      <MenuRow
        icon={Star}
        label={`Earned ${formatCount(points, 'point')}`}
        hint={`Balance: ${formatCount(balance, 'point')}`}
        onPress={() => navigation.navigate('Ledger', { shopId, customerId })}
      />
    </RowCard>
  );
}
