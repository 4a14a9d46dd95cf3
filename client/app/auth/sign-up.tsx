import { contract } from '@barbershop/core/contract';
import { LIMITS } from '@barbershop/core/limits';
import { t } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { EMAIL_FIELD, NAME_FIELD } from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { beginSession } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { AuthPage } from './auth-page';

export function SignUp({ navigation }: RouteProps<'SignUp'>): ReactElement {
  const form = useCheckedForm(contract.signUp.input, {
    fullName: '',
    email: '',
    password: '',
  });
  const signUp = useCallMutation('signUp', { form, onDone: beginSession });
  const submit = form.handleSubmit(signUp.run);
  return (
    <AuthPage
      title={t`Create your account`}
      hint={t`For barbers and their customers alike.`}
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
        label={t`Password`}
        hint={t`At least ${LIMITS.passwordMinChars} characters`}
        icon={Lock}
        password
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <WriteButton write={signUp} label={t`Create account`} onPress={submit} />
      <Button
        variant="plain"
        compact
        label={t`I already have an account`}
        onPress={() => navigation.replace('SignIn')}
      />
    </AuthPage>
  );
}
