import type { Service } from '@barbershop/core/contract/services';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Scissors from 'lucide-react-native/icons/scissors';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { confirm } from '@/components/confirm-dialog';
import { FormField } from '@/components/form-field';
import { ToggleRow } from '@/components/rows';
import { Sheet } from '@/components/sheet';
import { WriteButton } from '@/components/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/services/toast';
import { NEW_SERVICE, serviceForm, typedTerms } from './service-form';

interface Props {
  /** Left out to add a new one. */
  service?: Service;
  onClose: () => void;
}

export function ServiceSheet({ service, onClose }: Props): ReactElement {
  const { id: shopId, currency } = useOwnShop();
  const wasActive = service?.active ?? true;
  const [active, setActive] = useState(wasActive);
  const form = useCheckedForm(
    serviceForm(currency),
    service ? typedTerms(service, currency) : NEW_SERVICE,
  );
  const onDone = ({ name }: Service): void => {
    onClose();
    toast.success(`${name} saved`);
  };
  const offer = useWrite('offerService', { form, onDone });
  const edit = useWrite('editService', { form, onDone });
  const withdraw = useWrite('withdrawService', {
    onDone: ({ name, deleted }) => {
      onClose();
      if (deleted) return toast.success(`${name} deleted`);
      toast.info(`${name} deactivated`, {
        body: 'It has appointments, so it is hidden from booking and not deleted.',
      });
    },
  });
  const submit = form.handleSubmit((terms) =>
    service
      ? edit.run({ serviceId: service.id, ...terms, active })
      : offer.run({ shopId, ...terms }),
  );

  async function askToDelete({ id, name }: Service): Promise<void> {
    const sure = await confirm({
      title: `Delete ${name}?`,
      message:
        'If it has ever been booked, it is deactivated instead. Its appointments stay as they are.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (sure) await withdraw.run({ serviceId: id });
  }

  return (
    <Sheet
      title={service ? 'Edit service' : 'New service'}
      dirty={form.formState.isDirty || active !== wasActive}
      onClose={onClose}
      footer={
        <WriteButton
          write={service ? edit : offer}
          label="Save service"
          onPress={submit}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        label="Name"
        icon={Scissors}
        autoFocus={!service}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('priceCents')}
      />
      <FormField
        control={form.control}
        name="priceCents"
        label={`Price (${currency})`}
        hint={service && 'Appointments already booked keep their price.'}
        icon={Banknote}
        inputMode="decimal"
      />
      <FormField
        control={form.control}
        name="durationMin"
        label="Duration (minutes)"
        icon={Clock}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormField
        control={form.control}
        name="points"
        label="Points earned"
        icon={Star}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      {service && (
        <>
          <ToggleRow
            label="Active"
            hint="An inactive service cannot be booked"
            value={active}
            onChange={setActive}
          />
          <Button
            compact
            variant="danger"
            icon={Trash2}
            label="Delete service"
            busy={withdraw.busy}
            disabled={Boolean(withdraw.blocked)}
            onPress={() => askToDelete(service)}
          />
        </>
      )}
    </Sheet>
  );
}
