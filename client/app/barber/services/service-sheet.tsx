import type { Service } from '@barbershop/core/contract/services';
import { folded } from '@barbershop/core/typed-text';
import { t } from '@lingui/core/macro';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import Scissors from 'lucide-react-native/icons/scissors';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { lengthReadAs, PriceField } from '@/components/shops/price-field';
import { categoriesOf } from '@/components/shops/service-filter';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Chip } from '@/components/ui/chip';
import { confirm } from '@/components/ui/confirm-dialog';
import { FormField } from '@/components/ui/form-field';
import { ToggleRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { WriteButton } from '@/components/ui/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useEditForm } from '@/hooks/use-edit-form';
import { toast } from '@/services/toast';
import { NEW_SERVICE, serviceForm, typedTerms } from './service-form';

interface Props {
  /** Left out to add a new one. */
  service?: Service;
  all: Service[];
  onClose: () => void;
}

export function ServiceSheet({ service, all, onClose }: Props): ReactElement {
  const { id: shopId, currency } = useOwnShop();
  const [switched, setSwitched] = useState<
    Partial<Pick<Service, 'active' | 'priceFrom'>>
  >({});
  const { active = true, priceFrom = false } = { ...service, ...switched };
  const categories = categoriesOf(all);
  const [showsMore, setShowsMore] = useState(
    categories.length > 0 || priceFrom || Boolean(service?.description),
  );
  const form = useEditForm(
    serviceForm(currency),
    service ? typedTerms(service, currency) : NEW_SERVICE,
  );
  const typedName = folded(useWatch({ control: form.control, name: 'name' }));
  const isRepeated = all.some(
    ({ id, name }) => id !== service?.id && folded(name) === typedName,
  );
  const onDone = ({ name }: Service): void => {
    onClose();
    toast.success(t`${name} saved`);
  };
  const offer = useCallMutation('offerService', { form, onDone });
  const edit = useCallMutation('editService', { form, onDone });
  const withdraw = useCallMutation('withdrawService', {
    onDone: ({ name, deleted }) => {
      onClose();
      if (deleted) return toast.success(t`${name} deleted`);
      toast.info(t`${name} deactivated`, {
        body: t`It has appointments, so it is hidden from booking and not deleted.`,
      });
    },
  });
  const submit = service
    ? form.handleEdits((edits) =>
        edit.run({ serviceId: service.id, ...edits, ...switched }),
      )
    : form.handleSubmit((terms) =>
        offer.run({ shopId, ...terms, ...switched }),
      );

  async function askToDelete({ id, name }: Service): Promise<void> {
    const sure = await confirm({
      title: t`Delete ${name}?`,
      message: t`If it has ever been booked, it is deactivated instead. Its appointments stay as they are.`,
      confirmLabel: t`Delete`,
      destructive: true,
    });
    if (sure) await withdraw.run({ serviceId: id });
  }

  return (
    <Sheet
      title={service ? t`Edit service` : t`New service`}
      dirty={form.formState.isDirty || Object.keys(switched).length > 0}
      onClose={onClose}
      footer={
        <WriteButton
          write={service ? edit : offer}
          label={t`Save service`}
          onPress={submit}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        label={t`Name`}
        icon={Scissors}
        autoFocus={!service}
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('priceCents')}
      />
      {isRepeated && !offer.busy && (
        <Callout
          tone="warning"
          message={t`You already have a service with this name.`}
        />
      )}
      <PriceField
        control={form.control}
        name="priceCents"
        label={t`Price`}
        currency={currency}
        hint={service && t`Appointments already booked keep their price.`}
        icon={Banknote}
      />
      <FormField
        control={form.control}
        name="durationMin"
        label={t`Duration (minutes)`}
        icon={Clock}
        read={lengthReadAs}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormField
        control={form.control}
        name="points"
        label={t`Points earned`}
        icon={Star}
        inputMode="numeric"
        selectTextOnFocus
        onSubmitEditing={() => submit()}
      />
      {showsMore ? (
        <>
          <FormField
            control={form.control}
            name="category"
            label={t`Category (optional)`}
            icon={Tag}
          />
          {categories.length > 0 && (
            <Row wrap gap="sm">
              {categories.map((category) => (
                <Chip
                  key={category}
                  label={category}
                  onPress={() =>
                    form.setValue('category', category, { shouldDirty: true })
                  }
                />
              ))}
            </Row>
          )}
          <FormField
            control={form.control}
            name="description"
            label={t`Description (optional)`}
            multiline
          />
          <ToggleRow
            label={t`Show as a “from” price`}
            hint={t`For a service that may cost more`}
            value={priceFrom}
            onChange={(on) => setSwitched({ ...switched, priceFrom: on })}
          />
        </>
      ) : (
        <Button
          compact
          variant="plain"
          label={t`Category, description, “from” price`}
          onPress={() => setShowsMore(true)}
        />
      )}
      {service && (
        <>
          <ToggleRow
            label={t`Active`}
            hint={t`An inactive service cannot be booked`}
            value={active}
            onChange={(on) => setSwitched({ ...switched, active: on })}
          />
          <Button
            compact
            variant="danger"
            icon={Trash2}
            label={t`Delete service`}
            busy={withdraw.busy}
            disabled={Boolean(withdraw.blocked)}
            onPress={() => askToDelete(service)}
          />
        </>
      )}
    </Sheet>
  );
}
