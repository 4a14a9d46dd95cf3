import {
  guestDetails,
  type Customer,
} from '@barbershop/core/contract/customers';
import type { ReactElement } from 'react';
import {
  GUEST_NAME_FIELD,
  GUEST_PHONE_FIELD,
} from '@/components/common-fields';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { WriteButton } from '@/components/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { formatPhoneNumber } from '@/services/phone';
import { toast } from '@/services/toast';

interface Props {
  /** Left out to add a new one. */
  guest?: Customer;
  onClose: () => void;
}

export function GuestSheet({ guest, onClose }: Props): ReactElement {
  const { id: shopId } = useOwnShop();
  const form = useCheckedForm(guestDetails, {
    fullName: guest?.fullName ?? '',
    phone: guest?.phone ? formatPhoneNumber(guest.phone) : '',
  });
  const onDone = ({ fullName }: Customer): void => {
    onClose();
    toast.success(`${fullName} ${guest ? 'saved' : 'added'}`);
  };
  const add = useWrite('addGuest', { form, onDone });
  const edit = useWrite('editCustomer', { form, onDone });
  const submit = form.handleSubmit((details) =>
    guest
      ? edit.run({ shopId, customerId: guest.id, ...details })
      : add.run({ shopId, ...details }),
  );

  return (
    <Sheet
      title={guest ? 'Edit guest' : 'Add a guest'}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <WriteButton
          write={guest ? edit : add}
          label={guest ? 'Save' : 'Add guest'}
          onPress={submit}
        />
      }
    >
      {!guest && (
        <Text variant="small">
          A guest needs no account. You book for them, and they earn points like
          anyone else.
        </Text>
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
    </Sheet>
  );
}
