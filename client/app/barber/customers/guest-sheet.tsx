import type { InputOf } from '@barbershop/core/contract';
import {
  type Customer,
  guestDetails,
} from '@barbershop/core/contract/customers';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  EMAIL_FIELD,
  GUEST_NAME_FIELD,
  GUEST_PHONE_FIELD,
} from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useAppNavigation } from '@/hooks/navigation';
import { useOwnShop } from '@/hooks/own-shop';
import { usePhone } from '@/hooks/phone';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useDebounced } from '@/hooks/use-debounced';
import { useEditForm } from '@/hooks/use-edit-form';
import { toast } from '@/services/toast';
import { CustomerCard } from './customer-card';

interface Props {
  /** Left out to add a new one. */
  guest?: Customer;
  onClose: () => void;
}

const MOST_LOOKALIKES = 3;

/** Those on the list whose name or phone is what is being typed. */
function Lookalikes({
  fullName = '',
  phone,
  onClose,
}: {
  fullName?: string;
  phone?: string | null;
  onClose: () => void;
}): ReactElement | null {
  const { id: shopId } = useOwnShop();
  const { navigate } = useAppNavigation();
  const search = (q: string): InputOf<'listCustomers'> | null =>
    q.length > 2 ? { shopId, q, limit: MOST_LOOKALIKES } : null;
  const byName =
    useCall('listCustomers', search(useDebounced(fullName.trim())), {
      background: true,
    }).data?.items ?? [];
  const byPhone =
    useCall('listCustomers', search(useDebounced(phone?.trim() ?? '')), {
      background: true,
    }).data?.items ?? [];
  const found = [
    ...byPhone,
    ...byName.filter(({ id }) => !byPhone.some((other) => other.id === id)),
  ];
  if (found.length === 0) return null;
  return (
    <Column gap="sm">
      <Text variant="label">{t`Already on your list`}</Text>
      {found.map((customer) => (
        <CustomerCard
          key={customer.id}
          customer={customer}
          onPick={({ id }) => {
            onClose();
            navigate('CustomerDetail', { customerId: id });
          }}
        />
      ))}
    </Column>
  );
}

export function GuestSheet({ guest, onClose }: Props): ReactElement {
  const { id: shopId, country } = useOwnShop();
  const form = useEditForm(guestDetails, {
    fullName: guest?.fullName ?? '',
    phone: usePhone(guest?.phone, country),
    email: guest?.email ?? '',
  });
  const typed = useWatch({ control: form.control });
  const onDone = ({ fullName }: Customer): void => {
    onClose();
    toast.success(guest ? t`${fullName} saved` : t`${fullName} added`);
  };
  const add = useCallMutation('addGuest', { form, onDone });
  const edit = useCallMutation('editCustomer', { form, onDone });
  const submit = guest
    ? form.handleEdits((edits) =>
        edit.run({ shopId, customerId: guest.id, ...edits }),
      )
    : form.handleSubmit((details) => add.run({ shopId, ...details }));

  return (
    <Sheet
      title={guest ? t`Edit guest` : t`Add a guest`}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <WriteButton
          write={guest ? edit : add}
          label={guest ? t`Save` : t`Add as new`}
          onPress={submit}
        />
      }
    >
      {!guest && (
        <Text variant="small">{t`A guest needs no account. You book for them, and they earn points like anyone else.`}</Text>
      )}
      <FormField
        control={form.control}
        name="fullName"
        {...GUEST_NAME_FIELD}
        autoFocus={!guest}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        control={form.control}
        name="phone"
        {...GUEST_PHONE_FIELD}
        onSubmitEditing={() => submit()}
      />
      <FormField
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        autoComplete="off"
        label={t`Email (optional)`}
        hint={t`For their confirmations and reminders.`}
        onSubmitEditing={() => submit()}
      />
      {!guest && <Lookalikes {...typed} onClose={onClose} />}
    </Sheet>
  );
}
