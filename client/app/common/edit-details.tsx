import { contract } from '@barbershop/core/contract';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { NAME_FIELD, PHONE_FIELD } from '@/components/ui/common-fields';
import { useDiscardGuard } from '@/components/ui/discard-guard';
import { FormField } from '@/components/ui/form-field';
import { Page } from '@/components/ui/page';
import { PhotoChooser } from '@/components/ui/photo-chooser';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { usePhone } from '@/hooks/phone';
import { useProfile } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useEditForm } from '@/hooks/use-edit-form';
import { toast } from '@/services/toast';

export function EditDetails({
  navigation,
}: RouteProps<'EditDetails'>): ReactElement {
  const { fullName, phone, photoUrl, role } = useProfile();
  const form = useEditForm(contract.editProfile.input, {
    fullName,
    phone: usePhone(phone),
  });
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const setPhoto = useCallMutation('setProfilePhoto', { refreshes: [] });
  const save = useCallMutation('editProfile', {
    form,
    onDone: () => {
      toast.success(t`Profile saved`);
      allowLeaving();
      navigation.goBack();
    },
  });
  return (
    <Page
      title={t`Edit profile`}
      footer={
        <WriteButton
          write={save}
          label={t`Save`}
          onPress={form.handleEdits(save.run)}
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
            ? t`Your barbers see it, so that they can reach you.`
            : t`Customers see your shop's phone, not this one.`
        }
      />
    </Page>
  );
}
