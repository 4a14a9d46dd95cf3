import { contract } from '@barbershop/core/contract';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { EMAIL_FIELD } from '@/components/common-fields';
import { FormField } from '@/components/form-field';
import { WriteButton } from '@/components/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { beginSession } from '@/hooks/session';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { AuthPage } from './auth-page';

export function SignIn({ navigation }: RouteProps<'SignIn'>): ReactElement {
  const form = useCheckedForm(contract.signIn.input, {
    email: '',
    password: '',
  });
  const signIn = useWrite('signIn', { form, onDone: beginSession });
  const submit = form.handleSubmit(signIn.run);
  const askForLink = (): void =>
    navigation.navigate('RequestLink', { email: form.getValues('email') });
  return (
    <AuthPage title="Welcome back" hint="Sign in to see your appointments.">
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
        label="Password"
        icon={Lock}
        password
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <WriteButton write={signIn} label="Sign in" onPress={submit} />
      <Button
        variant="outline"
        icon={Mail}
        label="Email me a link"
        onPress={askForLink}
      />
      <Button
        variant="plain"
        compact
        label="Forgot your password?"
        onPress={askForLink}
      />
      <Button
        variant="plain"
        compact
        label="New here? Create an account"
        onPress={() => navigation.replace('SignUp')}
      />
    </AuthPage>
  );
}
