import { typedCount } from '@barbershop/core/contract/fields';
import { adjustment, type PointsCard } from '@barbershop/core/contract/points';
import { phrase } from '@barbershop/core/language/phrase';
import { adjustmentRefusal, unlocksReward } from '@barbershop/core/points';
import { t } from '@lingui/core/macro';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { WriteButton } from '@/components/ui/write-button';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { toast } from '@/services/toast';
import { formatPoints } from './points-words';

function directions(): { value: Direction; label: string }[] {
  return [
    { value: 'add', label: t`Add` },
    { value: 'take', label: t`Take off` },
  ];
}

type Direction = 'add' | 'take';

function usualReasons(direction: Direction): string[] {
  return direction === 'add'
    ? [t`Paper stamp card`, t`Referred a friend`, t`Thank you`]
    : [t`Added by mistake`, t`Visit refunded`];
}

const typedAdjustment = z.object({
  delta: typedCount(phrase('Points')).pipe(adjustment.shape.delta),
  note: adjustment.shape.note,
});

function outcomeOf(card: PointsCard, delta: number | undefined): string {
  const { balance, pointsRewardThreshold: threshold } = card;
  if (!delta) return t`${card.customerName} has ${formatPoints(balance)}`;
  const points = formatPoints(balance + delta);
  const unlocks = unlocksReward(balance, delta, threshold);
  return (
    adjustmentRefusal(balance, delta)?.message ??
    (unlocks
      ? t`New balance: ${points}, which unlocks a reward`
      : t`New balance: ${points}`)
  );
}

interface Props {
  card: PointsCard;
  onClose: () => void;
}

export function AdjustSheet({ card, onClose }: Props): ReactElement {
  const { shopId, customerId, customerName } = card;
  const [direction, setDirection] = useState<Direction>('add');
  const sign = direction === 'add' ? 1 : -1;
  const form = useCheckedForm(typedAdjustment, { delta: '', note: '' });
  const typed = useWatch({ control: form.control });
  const amount = typedAdjustment.shape.delta.safeParse(typed.delta).data;
  const adjust = useCallMutation('adjustPoints', {
    form,
    onDone: ({ balance }) => {
      onClose();
      toast.success(t`Points adjusted`, {
        body: t`${customerName} now has ${formatPoints(balance)}`,
      });
    },
  });
  const submit = form.handleSubmit(({ delta, note }) =>
    adjust.run({ shopId, customerId, delta: sign * delta, note }),
  );
  const points = amount ? formatPoints(amount) : t`points`;

  return (
    <Sheet
      title={t`Adjust points`}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={
        <WriteButton
          write={adjust}
          label={direction === 'add' ? t`Add ${points}` : t`Take off ${points}`}
          onPress={submit}
        />
      }
    >
      <Segments
        options={directions()}
        value={direction}
        onChange={(chosen) => {
          setDirection(chosen);
          form.clearErrors('delta');
        }}
      />
      <FormField
        control={form.control}
        name="delta"
        label={t`Points`}
        icon={Sparkles}
        inputMode="numeric"
        hint={outcomeOf(card, amount && sign * amount)}
        onSubmitEditing={() => form.setFocus('note')}
      />
      <FormField
        control={form.control}
        name="note"
        label={t`Reason`}
        icon={MessageSquareText}
        hint={t`The customer sees this in their history.`}
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Row wrap gap="sm">
        {usualReasons(direction).map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() =>
              form.setValue('note', reason, {
                shouldDirty: true,
                shouldValidate: true,
              })
            }
          />
        ))}
      </Row>
    </Sheet>
  );
}
