import type { Appointment } from '@barbershop/core/contract/appointments';
import { t } from '@lingui/core/macro';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { againOf } from '@/components/booking/book-again';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/navigation';

export function BookAgainButton({
  visit,
}: {
  visit: Appointment;
}): ReactElement {
  const { shopName, serviceName } = visit;
  const navigation = useAppNavigation();
  return (
    <Button
      compact
      variant="secondary"
      icon={Repeat}
      label={t`Book again`}
      spokenLabel={t`Book again: ${serviceName} at ${shopName}`}
      onPress={() => navigation.navigate('Booking', againOf(visit))}
    />
  );
}
