import { adjustment, type PointsCard } from '@barbershop/core/contract/points';
import { adjustmentRefusal, unlocksReward } from '@barbershop/core/points';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/services/toast';
import { Chip } from '../chip';
import { FormField } from '../form-field';
import { Segments } from '../segments';
import { Sheet } from '../sheet';
import { Row } from '../stack';
import { WriteButton } from '../write-button';
import { formatPoints } from './points-words';
import { typedCount } from '@/services/typed-count';

const DIRECTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'take', label: 'Take off' },
] as const;
type Direction = (typeof DIRECTIONS)[number]['value'];

const USUAL_REASONS: Record<Direction, string[]> = {
  add: ['Paper stamp card', 'Referred a friend', 'Thank you'],
  take: ['Added by mistake', 'Visit refunded'],
};

const typedAdjustment = z.object({
  delta: typedCount('Points').pipe(adjustment.shape.delta),
  note: adjustment.shape.note,
});

function outcomeOf(card: PointsCard, delta: number | undefined): string {
  const { balance, pointsRewardThreshold: threshold } = card;
  if (!delta) return `${card.customerName} has ${formatPoints(balance)}`;
  const unlocks = unlocksReward(balance, delta, threshold);
  return (
    adjustmentRefusal(balance, delta)?.message ??
    `New balance: ${formatPoints(balance + delta)}${unlocks ? ', which unlocks a reward' : ''}`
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
  const adjust = useWrite('adjustPoints', {
    form,
    onDone: ({ balance }) => {
      onClose();
      toast.success('Points adjusted', {
        body: `${customerName} now has ${formatPoints(balance)}`,
      });
    },
  });
  const submit = form.handleSubmit(({ delta, note }) =>
    adjust.run({ shopId, customerId, delta: sign * delta, note }),
  );
  const verb = direction === 'add' ? 'Add' : 'Take off';

  return (
    <Sheet
      title="Adjust points"
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={
        <WriteButton
          write={adjust}
          label={`${verb} ${amount ? formatPoints(amount) : 'points'}`}
          onPress={submit}
        />
      }
    >
      <Segments
        options={DIRECTIONS}
        value={direction}
        onChange={(chosen) => {
          setDirection(chosen);
          form.clearErrors('delta');
        }}
      />
      <FormField
        control={form.control}
        name="delta"
        label="Points"
        icon={Sparkles}
        inputMode="numeric"
        hint={outcomeOf(card, amount && sign * amount)}
        onSubmitEditing={() => form.setFocus('note')}
      />
      <FormField
        control={form.control}
        name="note"
        label="Reason"
        icon={MessageSquareText}
        hint="The customer sees this in their history."
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
      />
      <Row wrap gap="sm">
        {USUAL_REASONS[direction].map((reason) => (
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
