import type { LedgerEntry, PointsCard } from '@barbershop/core/contract/points';
import { t } from '@lingui/core/macro';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { formatPoints } from '@/components/points/points-words';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm-dialog';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { formatDay } from '@/services/format';
import { toast } from '@/services/toast';

interface Props {
  card: PointsCard;
  redemption: LedgerEntry;
}

export function UndoButton({ card, redemption }: Props): ReactElement {
  const { shopId, customerId, customerName } = card;
  const points = formatPoints(-redemption.delta);
  const undo = useCallMutation('undoRedemption', {
    onDone: ({ balance }) =>
      toast.success(t`Points given back`, {
        body: t`${customerName} now has ${formatPoints(balance)}`,
      }),
  });

  async function askAndUndo(): Promise<void> {
    const agreed = await confirm({
      title: t`Undo this redemption?`,
      message: t`${customerName} gets ${points} back. Both entries stay in the history.`,
      confirmLabel: t`Give back ${points}`,
    });
    if (agreed)
      await undo.run({ shopId, customerId, transactionId: redemption.id });
  }

  return (
    <Button
      compact
      variant="plain"
      icon={Undo2}
      label={t`Undo`}
      spokenLabel={t`Undo the redemption of ${formatDay(redemption.createdAt, 'dated')}`}
      busy={undo.busy}
      disabled={Boolean(undo.blocked)}
      onPress={askAndUndo}
    />
  );
}
