import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { WriteButton } from '@/components/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { beginSession } from '@/hooks/session';
import { useWrite } from '@/hooks/use-write';
import { handOverToApp } from '@/services/installed-app';
import { openAfterSignIn } from '@/services/pending-link';
import { AuthPage } from './auth-page';

/** The address bar still holds the link when the signed-in screens take over. */
let justRedeemed: string | undefined;

/** Waits for a tap, so that a mail scanner that opens the link does not use it up. */
export function SignInLink({
  navigation,
  route,
}: RouteProps<'SignInLink'>): ReactElement {
  const code = route.params?.code ?? '';
  const [deadCode, setDeadCode] = useState('');
  const wantsNewPassword = useRef(false);
  const redeem = useWrite('redeemSignInLink', {
    inline: true,
    refreshes: [],
    onRefused: ({ status }) => {
      if (status === 410) setDeadCode(code);
      return status === 410;
    },
    onDone: (signedIn) => {
      if (signedIn.passwordCleared)
        openAfterSignIn('/profile/password?after=clearing');
      else if (wantsNewPassword.current)
        openAfterSignIn('/profile/password?after=link');
      justRedeemed = code;
      return beginSession(signedIn);
    },
  });
  useEffect(() => {
    if (code === justRedeemed) navigation.popToTop();
  }, [code, navigation]);

  function signIn(withNewPassword: boolean): Promise<boolean> {
    wantsNewPassword.current = withNewPassword;
    return redeem.run({ code });
  }

  if (code === deadCode) {
    return (
      <AuthPage
        title="This link no longer works"
        hint="A link works once, for 15 minutes."
      >
        <Button
          label="Get a new link"
          onPress={() => navigation.replace('RequestLink')}
        />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title="Finish signing in"
      hint="This link signs you in on this device."
    >
      <WriteButton
        write={redeem}
        label="Continue"
        onPress={() => signIn(false)}
      />
      <Button
        variant="outline"
        label="Continue and set a new password"
        disabled={redeem.busy || Boolean(redeem.blocked)}
        onPress={() => signIn(true)}
      />
      {handOverToApp && (
        <Button
          variant="plain"
          label="Open in the installed app"
          onPress={() =>
            handOverToApp?.(`link?code=${encodeURIComponent(code)}`)
          }
        />
      )}
    </AuthPage>
  );
}
