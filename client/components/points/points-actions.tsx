import type { PointsCard } from '@barbershop/core/contract/points';
import { t } from '@lingui/core/macro';
import Diff from 'lucide-react-native/icons/diff';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/stack';
import { useOffline } from '@/hooks/connection';
import { useOwnShop } from '@/hooks/own-shop';
import { AdjustSheet } from './adjust-sheet';
import { RedeemButton } from './redeem-button';

interface Props {
  card: PointsCard;
  /** A button to sit beside Adjust. */
  children?: ReactNode;
}

/** What a barber can do to a balance: redeem it when it is enough, and adjust it. */
export function PointsActions({ card, children }: Props): ReactElement {
  const [adjusting, setAdjusting] = useState(false);
  const { isOwner } = useOwnShop();
  const offline = useOffline();
  return (
    <Column gap="sm">
      <RedeemButton
        compact
        variant="primary"
        shopId={card.shopId}
        customerId={card.customerId}
        customerName={card.customerName}
        balance={card.balance}
        threshold={card.pointsRewardThreshold}
      />
      <Row gap="sm">
        {isOwner && (
          <Button
            compact
            variant="outline"
            icon={Diff}
            label={t`Adjust`}
            spokenLabel={t`Adjust points`}
            disabled={offline}
            onPress={() => setAdjusting(true)}
            style={styles.half}
          />
        )}
        {children ? <Column style={styles.half}>{children}</Column> : null}
      </Row>
      {adjusting && (
        <AdjustSheet card={card} onClose={() => setAdjusting(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1 } });
