import { contract } from '@barbershop/core/contract';
import type { ReactElement } from 'react';
import { useDiscardGuard } from '@/components/discard-guard';
import { NAME_FIELD, PHONE_FIELD } from '@/components/common-fields';
import { FormField } from '@/components/form-field';
import { Page } from '@/components/page';
import { PhotoChooser } from '@/components/photo-chooser';
import { WriteButton } from '@/components/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { formatPhoneNumber } from '@/services/phone';
import { toast } from '@/services/toast';

export function EditDetails({
  navigation,
}: RouteProps<'EditDetails'>): ReactElement {
  const { fullName, phone, photoUrl, role } = useProfile();
  const form = useCheckedForm(contract.editProfile.input, {
    fullName,
    phone: phone ? formatPhoneNumber(phone) : '',
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const setPhoto = useWrite('setProfilePhoto', { refreshes: [] });
  const save = useWrite('editProfile', {
    form,
    onDone: () => {
      toast.success('Profile saved');
      allowLeaving();
      navigation.goBack();
    },
  });
  return (
    <Page
      title="Edit profile"
      footer={
        <WriteButton
          write={save}
          label="Save"
          onPress={form.handleSubmit(save.run)}
        />
      }
    >
      <PhotoChooser
        name={fullName}
        photoUrl={photoUrl}
        busy={setPhoto.busy}
        disabled={Boolean(setPhoto.blocked)}
        onChange={(photo) => setPhoto.run({ base64: photo?.base64 ?? null })}
      />
      <FormField control={form.control} name="fullName" {...NAME_FIELD} />
      <FormField
        control={form.control}
        name="phone"
        {...PHONE_FIELD}
        hint={
          role === 'customer'
            ? 'Your barbers see it, so that they can reach you.'
            : "Customers see your shop's phone, not this one."
        }
      />
    </Page>
  );
}
