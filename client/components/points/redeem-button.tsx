import type { Appointment } from '@barbershop/core/contract/appointments';
import { isRewardReady } from '@barbershop/core/points';
import { t } from '@lingui/core/macro';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm-dialog';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { toast } from '@/services/toast';
import { formatPoints } from './points-words';

interface Props extends Pick<ButtonProps, 'compact' | 'variant' | 'style'> {
  shopId: string;
  customerId: string;
  customerName: string;
  balance: number;
  threshold: number;
}

function ReadyRedeemButton({
  shopId,
  customerId,
  customerName,
  balance,
  threshold,
  ...look
}: Props): ReactElement {
  const { rewardDescription } = useOwnShop();
  const redeem = useCallMutation('redeemReward', {
    onDone: (posted) =>
      toast.success(t`Reward redeemed`, {
        body: t`${customerName} has ${formatPoints(posted.balance)} left`,
      }),
  });

  async function askAndRedeem(): Promise<void> {
    const agreed = await confirm({
      title: t`Redeem “${rewardDescription}”?`,
      message: t`This takes ${formatPoints(threshold)} from ${customerName} and leaves ${formatPoints(balance - threshold)}. A mistake can be undone in their points history.`,
      confirmLabel: t`Redeem ${formatPoints(threshold)}`,
    });
    if (agreed)
      await redeem.run({ shopId, customerId, expectedThreshold: threshold });
  }

  return (
    <Button
      icon={Gift}
      variant="secondary"
      label={t`Redeem reward`}
      spokenLabel={t`Redeem reward for ${customerName}`}
      busy={redeem.busy}
      disabled={Boolean(redeem.blocked)}
      onPress={askAndRedeem}
      {...look}
    />
  );
}

/** For the barber's screens. Shows nothing until a reward is ready. */
export function RedeemButton(props: Props): ReactElement | null {
  if (!isRewardReady(props.balance, props.threshold)) return null;
  return <ReadyRedeemButton key={props.customerId} {...props} />;
}

export function rewardOf({
  shopId,
  customerId,
  customerName,
  balance,
  pointsRewardThreshold: threshold,
}: Appointment): Props {
  return { shopId, customerId, customerName, balance, threshold };
}
