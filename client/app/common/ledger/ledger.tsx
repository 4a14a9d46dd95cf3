import type { PointsCard } from '@barbershop/core/contract/points';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { Page } from '@/components/page';
import { PagedList } from '@/components/paged-list';
import { CardStanding } from '@/components/points/card-standing';
import { PointsActions } from '@/components/points/points-actions';
import { isClaimable, RewardVoucher } from '@/components/points/reward-voucher';
import { Text } from '@/components/text';
import type { RouteProps } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';
import { usePagedCall } from '@/hooks/use-call';
import { LedgerRow } from './ledger-row';
import { UndoButton } from './undo-button';

function Standing({
  card,
  isBarber,
}: {
  card: PointsCard;
  isBarber: boolean;
}): ReactElement {
  if (!isBarber && isClaimable(card)) return <RewardVoucher card={card} />;
  return (
    <Card>
      <CardStanding card={card} />
      {isBarber && !card.customerGone && <PointsActions card={card} />}
    </Card>
  );
}

export function Ledger({
  route,
  navigation,
}: RouteProps<'Ledger'>): ReactElement {
  const { shopId, customerId } = route.params;
  const isBarber = useProfile().role === 'barber';
  const ledger = usePagedCall('readLedger', { shopId, customerId });
  const card = ledger.data;
  const mayUndo = isBarber && card && !card.customerGone;
  const mayBook = !isBarber && card && !card.shopClosed;
  return (
    <Page
      scroll={false}
      title="Points history"
      subtitle={isBarber ? card?.customerName : card?.shopName}
      footer={
        mayBook && (
          <Button
            label="Book a visit"
            onPress={() => navigation.navigate('Booking', { shopId })}
          />
        )
      }
    >
      <PagedList
        query={ledger}
        header={
          card && (
            <>
              <Standing card={card} isBarber={isBarber} />
              {card.items.length > 0 && <Text variant="section">Activity</Text>}
            </>
          )
        }
        row={(entry) => (
          <LedgerRow entry={entry}>
            {mayUndo && entry.reason === 'redeem' && !entry.undone && (
              <UndoButton key={entry.id} card={card} redemption={entry} />
            )}
          </LedgerRow>
        )}
        empty={
          <EmptyState
            icon={ReceiptText}
            title="Nothing here yet"
            hint={
              isBarber
                ? 'Complete a visit to award points, or use Adjust to bring in a paper stamp card.'
                : 'Your first completed visit will show here.'
            }
          />
        }
      />
    </Page>
  );
}
