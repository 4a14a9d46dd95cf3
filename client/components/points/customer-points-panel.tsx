import { t } from '@lingui/core/macro';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { QueryState } from '@/components/ui/query-state';
import { useAppNavigation } from '@/hooks/navigation';
import { usePagedCall } from '@/hooks/use-call';
import { CardStanding } from './card-standing';
import { PointsActions } from './points-actions';

interface Props {
  shopId: string;
  customerId: string;
}

/** A customer's points on the barber's side. It reads them itself, ready for the history. */
export function CustomerPointsPanel({
  shopId,
  customerId,
}: Props): ReactElement {
  const navigation = useAppNavigation();
  const link = { shopId, customerId };
  const ledger = usePagedCall('readLedger', link, { background: true });
  return (
    <Card>
      <QueryState query={ledger}>
        {(card) => (
          <>
            <CardStanding card={card} />
            <PointsActions card={card}>
              <Button
                compact
                variant="outline"
                icon={ReceiptText}
                label={t`History`}
                spokenLabel={t`Points history`}
                onPress={() => navigation.navigate('Ledger', link)}
              />
            </PointsActions>
          </>
        )}
      </QueryState>
    </Card>
  );
}
