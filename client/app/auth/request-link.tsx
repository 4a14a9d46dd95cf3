import { contract } from '@barbershop/core/contract';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { EMAIL_FIELD } from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { WriteButton } from '@/components/ui/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { AuthPage } from './auth-page';

export function RequestLink({
  route,
}: RouteProps<'RequestLink'>): ReactElement {
  const [sentTo, setSentTo] = useState<string | null>(null);
  const noMail =
    useCall('checkHealth', {}, { background: true }).data?.sendsMail === false;
  const form = useCheckedForm(contract.sendSignInLink.input, {
    email: route.params?.email ?? '',
  });
  const send = useCallMutation('sendSignInLink', {
    form,
    refreshes: [],
    onDone: (_, { email }) => setSentTo(email),
  });
  const submit = form.handleSubmit(send.run);
  const noMailNote = noMail && (
    <Callout
      tone="warning"
      title={t`This server sends no mail`}
      message={t`Links are saved in its outbox folder. Ask whoever runs it to pass yours on.`}
    />
  );

  if (sentTo) {
    return (
      <AuthPage
        title={noMail ? t`Your link is ready` : t`Check your email`}
        hint={t`The link for ${sentTo} works once, for 15 minutes.`}
      >
        {noMailNote}
        <Button
          variant="outline"
          label={t`Ask for another link`}
          onPress={() => setSentTo(null)}
        />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title={t`Sign in by email`}
      hint={t`Get a link that signs you in, and lets you set a new password.`}
    >
      {noMailNote}
      <FormField
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <WriteButton write={send} label={t`Send the link`} onPress={submit} />
    </AuthPage>
  );
}
