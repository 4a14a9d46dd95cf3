import { contract } from '@barbershop/core/contract';
import { LIMITS } from '@barbershop/core/limits';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { EMAIL_FIELD, NAME_FIELD } from '@/components/common-fields';
import { FormField } from '@/components/form-field';
import { WriteButton } from '@/components/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { beginSession } from '@/hooks/session';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { AuthPage } from './auth-page';

export function SignUp({ navigation }: RouteProps<'SignUp'>): ReactElement {
  const form = useCheckedForm(contract.signUp.input, {
    fullName: '',
    email: '',
    password: '',
  });
  const signUp = useWrite('signUp', { form, onDone: beginSession });
  const submit = form.handleSubmit(signUp.run);
  return (
    <AuthPage
      title="Create your account"
      hint="For barbers and their customers alike."
    >
      <FormField
        control={form.control}
        name="fullName"
        {...NAME_FIELD}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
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
        hint={`At least ${LIMITS.passwordMinChars} characters`}
        icon={Lock}
        password
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <WriteButton write={signUp} label="Create account" onPress={submit} />
      <Button
        variant="plain"
        compact
        label="I already have an account"
        onPress={() => navigation.replace('SignIn')}
      />
    </AuthPage>
  );
}
