import type { PointsCard } from '@barbershop/core/contract/points';
import { t } from '@lingui/core/macro';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { CardStanding } from '@/components/points/card-standing';
import { FriendLink } from '@/components/points/friend-link';
import { PointsActions } from '@/components/points/points-actions';
import { isClaimable, RewardVoucher } from '@/components/points/reward-voucher';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import { useOffline } from '@/hooks/connection';
import type { RouteProps } from '@/hooks/navigation';
import { useOwnShopIfOpen } from '@/hooks/own-shop';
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
  // A saved copy may show a reward that has been redeemed since.
  const offline = useOffline();
  if (!isBarber && !offline && isClaimable(card))
    return <RewardVoucher card={card} />;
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
  const mayUndo = useOwnShopIfOpen()?.isOwner && card && !card.customerGone;
  const mayBook = !isBarber && card && !card.shopClosed;
  return (
    <Page
      scroll={false}
      title={t`Points history`}
      subtitle={isBarber ? card?.customerName : card?.shopName}
      footer={
        mayBook && (
          <Button
            label={t`Book a visit`}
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
              {!isBarber && <FriendLink card={card} />}
              {card.items.length > 0 && (
                <Text variant="section">{t`Activity`}</Text>
              )}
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
            title={t`Nothing here yet`}
            hint={
              isBarber
                ? t`Complete a visit to award points, or use Adjust to bring in a paper stamp card.`
                : t`Your first completed visit will show here.`
            }
          />
        }
      />
    </Page>
  );
}
