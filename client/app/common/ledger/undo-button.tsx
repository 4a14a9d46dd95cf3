import type { LedgerEntry, PointsCard } from '@barbershop/core/contract/points';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { confirm } from '@/components/confirm-dialog';
import { formatPoints } from '@/components/points/points-words';
import { useWrite } from '@/hooks/use-write';
import { formatDay } from '@/services/format';
import { toast } from '@/services/toast';

interface Props {
  card: PointsCard;
  redemption: LedgerEntry;
}

export function UndoButton({ card, redemption }: Props): ReactElement {
  const { shopId, customerId, customerName } = card;
  const points = formatPoints(-redemption.delta);
  const undo = useWrite('undoRedemption', {
    onDone: ({ balance }) =>
      toast.success('Points given back', {
        body: `${customerName} now has ${formatPoints(balance)}`,
      }),
  });

  async function askAndUndo(): Promise<void> {
    const agreed = await confirm({
      title: 'Undo this redemption?',
      message: `${customerName} gets ${points} back. Both entries stay in the history.`,
      confirmLabel: `Give back ${points}`,
    });
    if (agreed)
      await undo.run({ shopId, customerId, transactionId: redemption.id });
  }

  return (
    <Button
      compact
      variant="plain"
      icon={Undo2}
      label="Undo"
      spokenLabel={`Undo the redemption of ${formatDay(redemption.createdAt, 'dated')}`}
      busy={undo.busy}
      disabled={Boolean(undo.blocked)}
      onPress={askAndUndo}
    />
  );
}
