import type { PointsCard } from '@barbershop/core/contract/points';
import Diff from 'lucide-react-native/icons/diff';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useOffline } from '@/hooks/connection';
import { Button } from '../button';
import { Column, Row } from '../stack';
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
        <Button
          compact
          variant="outline"
          icon={Diff}
          label="Adjust"
          spokenLabel="Adjust points"
          disabled={offline}
          onPress={() => setAdjusting(true)}
          style={styles.half}
        />
        {children ? <Column style={styles.half}>{children}</Column> : null}
      </Row>
      {adjusting && (
        <AdjustSheet card={card} onClose={() => setAdjusting(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1 } });
