import { name } from '@barbershop/core/contract/fields';
import type { StaffMember } from '@barbershop/core/contract/team';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';
import { Callout } from '@/components/ui/callout';
import { GUEST_NAME_FIELD } from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { ToggleRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { TickList } from '@/components/ui/tick-list';
import { WriteButton } from '@/components/ui/write-button';
import { useAppNavigation } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { idsOf } from '@/hooks/service-choice';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useEditForm } from '@/hooks/use-edit-form';

const nameForm = z.object({ name });

interface Props {
  /** Left out to add a new one. */
  barber?: StaffMember;
  onClose: () => void;
}

/** A barber's name, and the services that they do. */
export function BarberSheet({ barber, onClose }: Props): ReactElement {
  const { id: shopId } = useOwnShop();
  const { navigate } = useAppNavigation();
  const services =
    useCall(
      'listServices',
      { shopId },
      { background: true },
    ).data?.items.filter(({ active }) => active) ?? [];
  const saved = barber?.serviceIds ?? null;
  const [chosen, setChosen] =
    useState<Record<'serviceIds' | 'expectedServiceIds', string[] | null>>();
  const serviceIds = chosen ? chosen.serviceIds : saved;
  const choose = (ids: string[] | null): void =>
    setChosen({ expectedServiceIds: saved, ...chosen, serviceIds: ids });
  const form = useEditForm(nameForm, { name: barber?.name ?? '' });
  const add = useCallMutation('addStaff', {
    form,
    onDone: ({ id }) => {
      onClose();
      navigate('Barber', { staffId: id });
    },
  });
  const edit = useCallMutation('editStaff', {
    form,
    onDone: onClose,
    onRefused: ({ code }) => {
      if (code === 'changed_elsewhere') setChosen(undefined);
    },
  });
  const submit = barber
    ? form.handleEdits((edits) =>
        edit.run({ staffId: barber.id, ...edits, ...chosen }),
      )
    : form.handleSubmit((typed) => add.run({ shopId, ...typed, serviceIds }));

  return (
    <Sheet
      title={barber ? t`Name and services` : t`Add a barber`}
      onClose={onClose}
      dirty={form.formState.isDirty || Boolean(chosen)}
      footer={
        <WriteButton
          write={barber ? edit : add}
          label={t`Save`}
          onPress={submit}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        {...GUEST_NAME_FIELD}
        autoFocus={!barber}
      />
      <ToggleRow
        label={t`Does every service`}
        value={serviceIds === null}
        onChange={(all) => choose(all ? null : idsOf(services))}
      />
      {serviceIds && (
        <TickList
          options={services.map((service) => ({
            value: service.id,
            label: service.name,
            hint: service.category ?? undefined,
          }))}
          value={serviceIds}
          onChange={choose}
        />
      )}
      {serviceIds?.length === 0 && (
        <Callout
          message={t`With no service they take no bookings, as a receptionist.`}
        />
      )}
    </Sheet>
  );
}
