import { contract } from '@barbershop/core/contract';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import {
  CURRENT_PASSWORD_FIELD,
  EMAIL_FIELD,
} from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { Page } from '@/components/ui/page';
import { WriteButton } from '@/components/ui/write-button';
import { useNow } from '@/hooks/clock';
import type { RouteProps } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { toast } from '@/services/toast';
import { needsPassword } from './password';

export function ChangeEmail({
  navigation,
}: RouteProps<'ChangeEmail'>): ReactElement {
  const profile = useProfile();
  const asksPassword = needsPassword(profile, useNow());
  const form = useCheckedForm(contract.changeEmail.input, {
    email: profile.pendingEmail ?? profile.email,
    password: '',
  });
  const change = useCallMutation('changeEmail', {
    form,
    onDone: ({ pendingEmail }) => {
      toast.success(
        pendingEmail
          ? t`Open the link that we sent to ${pendingEmail}`
          : t`Email saved`,
      );
      navigation.goBack();
    },
  });
  const submit = form.handleSubmit(change.run);
  return (
    <Page
      title={t`Change email`}
      footer={
        <WriteButton write={change} label={t`Save email`} onPress={submit} />
      }
    >
      <FormField
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        hint={
          profile.emailConfirmed
            ? t`Your address changes once you have confirmed the new one.`
            : undefined
        }
      />
      {asksPassword && (
        <FormField
          control={form.control}
          name="password"
          {...CURRENT_PASSWORD_FIELD}
          onSubmitEditing={() => submit()}
        />
      )}
    </Page>
  );
}
