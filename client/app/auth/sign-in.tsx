import { contract } from '@barbershop/core/contract';
import { t } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EMAIL_FIELD } from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { beginSession } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { AuthPage } from './auth-page';

export function SignIn({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const form = useCheckedForm(contract.signIn.input, {
    email: '',
    password: '',
  });
  const signIn = useCallMutation('signIn', { form, onDone: beginSession });
  const submit = form.handleSubmit(signIn.run);
  const askForLink = (): void =>
    navigation.navigate('RequestLink', { email: form.getValues('email') });
  return (
    <AuthPage
      title={t`Welcome back`}
      hint={t`Sign in to see your appointments.`}
    >
      <FormField
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        control={form.control}
        name="password"
        label={t`Password`}
        icon={Lock}
        password
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <WriteButton write={signIn} label={t`Sign in`} onPress={submit} />
      <Button
        variant="outline"
        icon={Mail}
        label={t`Email me a link`}
        onPress={askForLink}
      />
      <Button
        variant="plain"
        compact
        label={t`Forgot your password?`}
        onPress={askForLink}
      />
      <Button
        variant="plain"
        compact
        label={t`New here? Create an account`}
        onPress={() => navigation.replace('SignUp')}
      />
    </AuthPage>
  );
}
