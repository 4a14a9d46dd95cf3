import { t } from '@lingui/core/macro';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/callout';
import { useNow } from '@/hooks/clock';
import { useOwnShop } from '@/hooks/own-shop';
import { deviceOffsetAt, formatTimeOfDay, formatZone } from '@/services/format';

/** Shown only where the device keeps another time than the shop. */
export function ShopClockNote(): ReactElement | null {
  const { timeZone, shopOffsetMin } = useOwnShop();
  const now = useNow();
  if (shopOffsetMin === deviceOffsetAt(now)) return null;
  return (
    <Callout
      tone="info"
      icon={Globe}
      message={t`Hours are on the shop’s clock (${formatZone(timeZone)}), where it is now ${formatTimeOfDay(now, shopOffsetMin)}.`}
    />
  );
}
