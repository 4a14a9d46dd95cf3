import type { Appointment } from '@barbershop/core/contract/appointments';
import { isRewardReady } from '@barbershop/core/points';
import { t } from '@lingui/core/macro';
import Gift from 'lucide-react-native/icons/gift';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { formatPoints } from '@/components/points/points-words';
import { RewardProgress } from '@/components/points/reward-progress';
import { Card } from '@/components/ui/card';
import { MenuRow } from '@/components/ui/rows';
import { useAppNavigation } from '@/hooks/navigation';
import { useStyles } from './appointment-styles';

/** What a completed visit earned, and a reward that is ready. */
export function VisitPoints({
  appointment,
  children,
}: {
  appointment: Appointment;
  children?: ReactNode;
}): ReactElement | null {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { status, points, balance, shopId, customerId } = appointment;
  const threshold = appointment.pointsRewardThreshold;
  const earned = status === 'completed' && points > 0;
  const ready = status !== 'cancelled' && isRewardReady(balance, threshold);
  if (appointment.customerGone || appointment.shopClosed || !(earned || ready))
    return null;
  return (
    <Card style={styles.points}>
      <MenuRow
        icon={earned ? Star : Gift}
        label={earned ? t`Earned ${formatPoints(points)}` : t`Reward ready`}
        hint={t`Balance: ${formatPoints(balance)}`}
        onPress={() => navigation.navigate('Ledger', { shopId, customerId })}
      />
      {earned && (
        <View style={styles.reward}>
          <RewardProgress compact {...{ balance, threshold }} />
        </View>
      )}
      {children}
    </Card>
  );
}
