import type { Listing } from '@barbershop/core/contract/discovery';
import type { Shop } from '@barbershop/core/contract/shops';
import { t } from '@lingui/core/macro';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatPoints } from '@/components/points/points-words';
import { Card } from '@/components/ui/card';
import { Avatar } from '@/components/ui/photo';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatMoney } from '@/services/format';
import { space, useTheme } from '@/theme';

interface Props {
  shop: Shop | Listing;
  /** The line under the name. */
  status: ReactNode;
  onPress?: () => void;
  /** Goes under the rest, and may be a button. */
  children?: ReactNode;
}

export function ShopCard({
  shop,
  status,
  onPress,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const Summary = onPress ? Touchable : View;
  return (
    <Card style={styles.card}>
      <Summary {...(onPress && { onPress })} style={styles.summary}>
        <Avatar square size={72} name={shop.name} photoUrl={shop.photoUrl} />
        <Column grow style={styles.lines}>
          <Text variant="strong" numberOfLines={3}>
            {shop.name}
          </Text>
          <Row wrap style={styles.facts}>
            <Text variant="small">{status}</Text>
            {shop.fromPriceCents !== null && (
              <Text
                variant="label"
                color="strong"
              >{t`From ${formatMoney(shop.fromPriceCents, shop.currency)}`}</Text>
            )}
          </Row>
          <Row gap="xs">
            <View>
              <Gift size={14} color={colors.muted} />
            </View>
            <Text
              variant="caption"
              numberOfLines={2}
              style={styles.reward}
            >{t`${shop.rewardDescription} at ${formatPoints(shop.pointsRewardThreshold)}`}</Text>
          </Row>
        </Column>
      </Summary>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { gap: space.xs },
  facts: { justifyContent: 'space-between', rowGap: 0, columnGap: space.sm },
  reward: { flexShrink: 1 },
});
