import type {
  Appointment,
  StatusChange,
} from '@barbershop/core/contract/appointments';
import { priceText } from '@barbershop/core/money';
import { isRewardReady, rewardWorth } from '@barbershop/core/points';
import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import Gift from 'lucide-react-native/icons/gift';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';
import type { VisitSheetProps } from '@/app/common/appointment/cancel-sheet';
import {
  announceStatus,
  visitInWords,
} from '@/app/common/appointment/status-change';
import { formatPoints } from '@/components/points/points-words';
import {
  PriceField,
  typedPrice,
  unlessEmpty,
} from '@/components/shops/price-field';
import { Callout } from '@/components/ui/callout';
import { ToggleRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useEditForm } from '@/hooks/use-edit-form';
import { formatMoney } from '@/services/format';

type Paid = Pick<StatusChange, 'paidCents' | 'useReward' | 'expectedThreshold'>;

interface Payment {
  fields: ReactElement;
  /** Checks what was typed, and then sends it. */
  submit: (send: (paid: Paid) => unknown) => Promise<unknown>;
}

/** What completing a visit asks: whether the reward is used, and what was paid if not the usual. */
export function usePayment(visit: Appointment): Payment {
  const { currency, priceCents, pointsRewardThreshold: threshold } = visit;
  const form = useCheckedForm(
    z.object({ paidCents: unlessEmpty(typedPrice(currency)) }),
    { paidCents: '' },
  );
  const [wanted, setWanted] = useState(visit.wantsReward);
  const ready = isRewardReady(visit.balance, threshold);
  const withReward = wanted && ready;
  const due = priceCents - (withReward ? rewardWorth(visit) : 0);

  return {
    submit: (send) =>
      form.handleSubmit((typed) =>
        send({
          ...typed,
          ...(withReward && { useReward: true, expectedThreshold: threshold }),
        }),
      )(),
    fields: (
      <>
        {ready && (
          <ToggleRow
            icon={Gift}
            label={t`Use their reward`}
            hint={t`${visit.rewardDescription} for ${formatPoints(threshold)}`}
            value={wanted}
            onChange={setWanted}
          />
        )}
        {visit.wantsReward && !ready && (
          <Callout
            tone="warning"
            message={t`They asked for their reward, but no longer have the points.`}
          />
        )}
        <Text variant="strong">{t`To pay: ${formatMoney(due, currency)}`}</Text>
        <PriceField
          control={form.control}
          name="paidCents"
          currency={currency}
          label={t`Amount taken, if different`}
          icon={Banknote}
          placeholder={priceText(due, currency)}
        />
      </>
    ),
  };
}

export function CompleteSheet({
  appointment,
  onClose,
}: VisitSheetProps): ReactElement {
  const { id: appointmentId, customerName, points, startAt } = appointment;
  const payment = usePayment(appointment);
  const complete = useCallMutation('setAppointmentStatus', {
    inline: true,
    onDone: (done) => {
      onClose();
      announceStatus(done);
    },
  });
  return (
    <Sheet
      title={t`Complete ${customerName}’s visit?`}
      onClose={onClose}
      footer={
        <WriteButton
          write={complete}
          label={t`Complete visit`}
          onPress={() =>
            payment.submit((paid) =>
              complete.run({
                appointmentId,
                status: 'completed',
                expectedStartAt: startAt,
                ...paid,
              }),
            )
          }
        />
      }
    >
      <Column>
        <Text>{visitInWords(appointment)}</Text>
        {points > 0 && (
          <Text variant="small">{t`Earns ${formatPoints(points)}`}</Text>
        )}
      </Column>
      {payment.fields}
    </Sheet>
  );
}

export function AmountSheet({
  appointment,
  onClose,
}: VisitSheetProps): ReactElement {
  const { id: appointmentId, currency, paidCents } = appointment;
  const form = useEditForm(z.object({ paidCents: typedPrice(currency) }), {
    paidCents: priceText(paidCents ?? 0, currency),
  });
  const save = useCallMutation('editAppointment', { form, onDone: onClose });
  const submit = form.handleEdits((edits) =>
    save.run({ appointmentId, ...edits }),
  );
  return (
    <Sheet
      title={t`Change amount`}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={<WriteButton write={save} label={t`Save`} onPress={submit} />}
    >
      <PriceField
        control={form.control}
        name="paidCents"
        currency={currency}
        label={t`Amount taken`}
        icon={Banknote}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
