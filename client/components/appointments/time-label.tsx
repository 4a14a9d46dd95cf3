import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { formatDay, formatShopTime, formatTimeOfDay } from '@/services/format';
import { Text } from '@/components/ui/text';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'color'> {
  startAt: string;
  endAt?: string;
  shopOffsetMin: number;
  withDay?: boolean;
}

/** A time in the device's zone, with the shop's under it where the two differ. */
export function TimeLabel({
  startAt,
  endAt,
  shopOffsetMin,
  withDay,
  variant = 'strong',
  color,
}: Props): ReactElement {
  const day = withDay ? `${formatDay(startAt)} · ` : '';
  const end = endAt ? ` – ${formatTimeOfDay(endAt)}` : '';
  const shopTime = formatShopTime(startAt, shopOffsetMin);
  return (
    <View>
      <Text variant={variant} color={color}>
        {day + formatTimeOfDay(startAt) + end}
      </Text>
      {shopTime && (
        <Text variant="caption" color={color}>
          {shopTime}
        </Text>
      )}
    </View>
  );
}
