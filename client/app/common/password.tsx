import { contract } from '@barbershop/core/contract';
import { LIMITS } from '@barbershop/core/limits';
import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { FormField } from '@/components/form-field';
import { Page } from '@/components/page';
import { WriteButton } from '@/components/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/services/toast';

export function Password({
  navigation,
  route,
}: RouteProps<'Password'>): ReactElement {
  const { hasPassword, email } = useProfile();
  const after = route.params?.after;
  const form = useCheckedForm(contract.setPassword.input, {
    currentPassword: '',
    password: '',
  });
  const save = useWrite('setPassword', {
    form,
    refreshes: [],
    // A link only stands in for the current password for a while.
    onRefused: ({ fields }) =>
      void (
        fields?.currentPassword && navigation.setParams({ after: undefined })
      ),
    onDone: () => {
      toast.success('Password saved');
      navigation.goBack();
    },
  });
  const asksCurrent = hasPassword && after !== 'link';
  const submit = form.handleSubmit(save.run);
  return (
    <Page
      title={asksCurrent ? 'Change password' : 'Set a password'}
      footer={
        <WriteButton write={save} label="Save password" onPress={submit} />
      }
    >
      {after === 'clearing' && (
        <Callout
          tone="warning"
          title="Your old password was cleared"
          message="This address had never been confirmed, so we also signed out every other device, in case someone else had registered it."
        />
      )}
      {asksCurrent && (
        <FormField
          control={form.control}
          name="currentPassword"
          label="Current password"
          icon={Lock}
          password
          autoComplete="current-password"
        />
      )}
      <FormField
        control={form.control}
        name="password"
        label="New password"
        hint={`At least ${LIMITS.passwordMinChars} characters. Your other devices will be signed out.`}
        icon={KeyRound}
        password
        autoComplete="new-password"
        onSubmitEditing={() => submit()}
      />
      {asksCurrent && (
        <Button
          variant="plain"
          compact
          label="Forgot it? Email me a link"
          onPress={() => navigation.navigate('RequestLink', { email })}
        />
      )}
    </Page>
  );
}
