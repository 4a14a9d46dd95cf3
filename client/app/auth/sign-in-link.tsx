import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { beginSession, useSession } from '@/hooks/session';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { handOverToApp } from '@/services/device/installed-app';
import { openAfterSignIn } from '@/services/device/pending-link';
import { toast } from '@/services/toast';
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
  const redeem = useCallMutation('redeemSignInLink', {
    inline: true,
    refreshes: [],
    onRefused: ({ status }) => {
      if (status === 410) setDeadCode(code);
      return status === 410;
    },
    onDone: async (signedIn) => {
      if (signedIn.passwordCleared)
        openAfterSignIn('/profile/password?after=clearing');
      else if (wantsNewPassword.current)
        openAfterSignIn('/profile/password?after=link');
      justRedeemed = code;
      await beginSession(signedIn);
      if (signedIn.created)
        toast.info(t`A new account was made`, { body: signedIn.profile.email });
    },
  });
  useEffect(() => {
    if (code === justRedeemed) navigation.popToTop();
  }, [code, navigation]);

  function signIn(withNewPassword: boolean): Promise<boolean> {
    wantsNewPassword.current = withNewPassword;
    return redeem.run({ code });
  }

  const preview = useCall(
    'previewSignInLink',
    code === justRedeemed ? null : { code },
    { background: true, staleTime: Infinity },
  );
  const current = useSession();
  const replaced = current.state === 'signedIn' ? current.profile.email : '';
  const email = preview.data?.email;

  if (code === deadCode || (preview.error?.status === 410 && !email)) {
    return (
      <AuthPage
        title={t`This link no longer works`}
        hint={t`A link works once, for 15 minutes.`}
      >
        <Button
          label={t`Get a new link`}
          onPress={() => navigation.replace('RequestLink')}
        />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title={t`Finish signing in`}
      hint={
        email
          ? t`This link signs you in as ${email}.`
          : t`This link signs you in on this device.`
      }
    >
      {preview.data?.isNew && (
        <Callout
          message={t`No account has this address yet, so it makes a new one.`}
        />
      )}
      {Boolean(email && replaced && replaced !== email) && (
        <Callout
          tone="warning"
          message={t`You are signed in as ${replaced}. Going on signs that account out on this device.`}
        />
      )}
      <WriteButton
        write={redeem}
        label={t`Continue`}
        disabled={preview.isLoading}
        onPress={() => signIn(false)}
      />
      <Button
        variant="outline"
        label={t`Continue and set a new password`}
        disabled={redeem.busy || preview.isLoading || Boolean(redeem.blocked)}
        onPress={() => signIn(true)}
      />
      {handOverToApp && (
        <Button
          variant="plain"
          label={t`Open in the installed app`}
          onPress={() =>
            handOverToApp?.(`link?code=${encodeURIComponent(code)}`)
          }
        />
      )}
    </AuthPage>
  );
}
