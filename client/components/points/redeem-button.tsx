import { isRewardReady } from '@barbershop/core/points';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { useOwnShop } from '@/hooks/own-shop';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/services/toast';
import { Button, type ButtonProps } from '../button';
import { confirm } from '../confirm-dialog';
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
  const redeem = useWrite('redeemReward', {
    onDone: (posted) =>
      toast.success('Reward redeemed', {
        body: `${customerName} has ${formatPoints(posted.balance)} left`,
      }),
  });

  async function askAndRedeem(): Promise<void> {
    const agreed = await confirm({
      title: `Redeem “${rewardDescription}”?`,
      message: `This takes ${formatPoints(threshold)} from ${customerName} and leaves ${formatPoints(balance - threshold)}. A mistake can be undone in their points history.`,
      confirmLabel: `Redeem ${formatPoints(threshold)}`,
    });
    if (agreed) await redeem.run({ shopId, customerId });
  }

  return (
    <Button
      icon={Gift}
      variant="secondary"
      label="Redeem reward"
      spokenLabel={`Redeem reward for ${customerName}`}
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
