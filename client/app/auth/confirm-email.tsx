import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { WriteButton } from '@/components/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useWrite } from '@/hooks/use-write';
import { AuthPage } from './auth-page';

export function ConfirmEmail({
  navigation,
  route,
}: RouteProps<'ConfirmEmail'>): ReactElement {
  const [confirmed, setConfirmed] = useState(false);
  const confirmation = useWrite('confirmEmail', {
    inline: true,
    refreshes: ['readProfile'],
    onDone: () => setConfirmed(true),
  });
  if (confirmed) {
    return (
      <AuthPage
        title="Email confirmed"
        hint="We can now mail you what you miss in the app."
      >
        <Button label="Done" onPress={() => navigation.popToTop()} />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title="Confirm your email"
      hint="Go on only if you created this account yourself."
    >
      <WriteButton
        write={confirmation}
        label="Confirm my address"
        onPress={() => confirmation.run({ code: route.params?.code ?? '' })}
      />
    </AuthPage>
  );
}
