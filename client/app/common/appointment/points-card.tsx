import type { Appointment } from '@barbershop/core/contract/appointments';
import { isRewardReady } from '@barbershop/core/points';
import type { Role } from '@barbershop/core/status';
import Gift from 'lucide-react-native/icons/gift';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { formatPoints } from '@/components/points/points-words';
import { RedeemButton } from '@/components/points/redeem-button';
import { RewardProgress } from '@/components/points/reward-progress';
import { MenuRow } from '@/components/rows';
import { useAppNavigation } from '@/hooks/navigation';
import { useStyles } from './appointment-styles';

/** What a completed visit earned, and a reward that is ready, which the barber redeems here. */
export function PointsCard({
  appointment,
  role,
}: {
  appointment: Appointment;
  role: Role;
}): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { status, points, balance, shopId, customerId, customerName } =
    appointment;
  const threshold = appointment.pointsRewardThreshold;
  const earned = status === 'completed' && points > 0;
  const ready = status !== 'cancelled' && isRewardReady(balance, threshold);
  if (appointment.customerGone || appointment.shopClosed || !(earned || ready))
    return null;
  return (
    <Card style={styles.points}>
      <MenuRow
        icon={earned ? Star : Gift}
        label={earned ? `Earned ${formatPoints(points)}` : 'Reward ready'}
        hint={`Balance: ${formatPoints(balance)}`}
        onPress={() => navigation.navigate('Ledger', { shopId, customerId })}
      />
      {earned && (
        <View style={styles.reward}>
          <RewardProgress compact {...{ balance, threshold }} />
        </View>
      )}
      {role === 'barber' && (
        <RedeemButton
          compact
          style={styles.reward}
          {...{ shopId, customerId, customerName, balance, threshold }}
        />
      )}
    </Card>
  );
}
