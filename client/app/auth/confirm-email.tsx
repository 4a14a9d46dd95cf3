import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { AuthPage } from './auth-page';

export function ConfirmEmail({
  navigation,
  route,
}: RouteProps<'ConfirmEmail'>): ReactElement {
  const [confirmed, setConfirmed] = useState(false);
  const confirmation = useCallMutation('confirmEmail', {
    inline: true,
    refreshes: ['readProfile'],
    onDone: () => setConfirmed(true),
  });
  if (confirmed) {
    return (
      <AuthPage
        title={t`Email confirmed`}
        hint={t`We can now mail you what you miss in the app.`}
      >
        <Button label={t`Done`} onPress={() => navigation.popToTop()} />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title={t`Confirm your email`}
      hint={t`Go on only if you created this account yourself.`}
    >
      <WriteButton
        write={confirmation}
        label={t`Confirm my address`}
        onPress={() => confirmation.run({ code: route.params?.code ?? '' })}
      />
    </AuthPage>
  );
}
