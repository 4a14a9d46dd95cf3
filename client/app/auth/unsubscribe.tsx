import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { AuthPage } from './auth-page';

export function Unsubscribe({
  route,
}: RouteProps<'Unsubscribe'>): ReactElement {
  const [stopped, setStopped] = useState(false);
  const stop = useCallMutation('stopMail', {
    inline: true,
    onDone: () => setStopped(true),
  });
  return (
    <AuthPage
      title={stopped ? t`Emails stopped` : t`Stop these emails?`}
      hint={t`Your appointments stay as they are.`}
    >
      {!stopped && (
        <WriteButton
          write={stop}
          label={t`Stop the emails`}
          onPress={() => stop.run({ code: route.params?.code ?? '' })}
        />
      )}
    </AuthPage>
  );
}
