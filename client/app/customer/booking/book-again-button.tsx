import type { Appointment } from '@barbershop/core/contract/appointments';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { useAppNavigation } from '@/hooks/navigation';

export function BookAgainButton({
  visit: { shopId, serviceId, shopName, serviceName },
}: {
  visit: Appointment;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      compact
      variant="secondary"
      icon={Repeat}
      label="Book again"
      spokenLabel={`Book again: ${serviceName} at ${shopName}`}
      onPress={() => navigation.navigate('Booking', { shopId, serviceId })}
    />
  );
}
