import { contract } from '@barbershop/core/contract';
import type { Profile } from '@barbershop/core/contract/accounts';
import { LIMITS } from '@barbershop/core/limits';
import { t } from '@lingui/core/macro';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { CURRENT_PASSWORD_FIELD } from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { Page } from '@/components/ui/page';
import { WriteButton } from '@/components/ui/write-button';
import { useNow } from '@/hooks/clock';
import type { RouteProps } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { toast } from '@/services/toast';

/** A mailed link stands in for the current password for a while. */
export function needsPassword(
  {
    hasPassword,
    passwordFreeUntil,
  }: Pick<Profile, 'hasPassword' | 'passwordFreeUntil'>,
  now: Date,
): boolean {
  return hasPassword && new Date(passwordFreeUntil ?? 0) <= now;
}

export function Password({
  navigation,
  route,
}: RouteProps<'Password'>): ReactElement {
  const { hasPassword, email, passwordFreeUntil } = useProfile();
  const after = route.params?.after;
  const form = useCheckedForm(contract.setPassword.input, {
    currentPassword: '',
    password: '',
  });
  const save = useCallMutation('setPassword', {
    form,
    refreshes: [],

    onDone: () => {
      toast.success(t`Password saved`);
      navigation.goBack();
    },
  });
  const asksCurrent = needsPassword(
    { hasPassword, passwordFreeUntil },
    useNow(),
  );
  const submit = form.handleSubmit(save.run);
  return (
    <Page
      title={asksCurrent ? t`Change password` : t`Set a password`}
      footer={
        <WriteButton write={save} label={t`Save password`} onPress={submit} />
      }
    >
      {after === 'clearing' && (
        <Callout
          tone="warning"
          title={t`Your old password was cleared`}
          message={t`This address had never been confirmed, so we also signed out every other device, in case someone else had registered it.`}
        />
      )}
      {asksCurrent && (
        <FormField
          control={form.control}
          name="currentPassword"
          {...CURRENT_PASSWORD_FIELD}
        />
      )}
      <FormField
        control={form.control}
        name="password"
        label={t`New password`}
        hint={t`At least ${LIMITS.passwordMinChars} characters. Your other devices will be signed out.`}
        icon={KeyRound}
        password
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      {asksCurrent && (
        <Button
          variant="plain"
          compact
          label={t`Forgot it? Email me a link`}
          onPress={() => navigation.navigate('RequestLink', { email })}
        />
      )}
    </Page>
  );
}
