import { rewardsReady } from '@barbershop/core/points';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { readyWords } from './points-words';

interface Props {
  balance: number;
  threshold: number;
}

/** Shows nothing until the balance reaches the threshold. */
export function RewardReadyBadge({
  balance,
  threshold,
}: Props): ReactElement | null {
  const rewards = rewardsReady(balance, threshold);
  if (rewards === 0) return null;
  return <Badge tone="accent" icon={Gift} label={readyWords(rewards)} />;
}
