import { contract } from '@barbershop/core/contract';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { EMAIL_FIELD } from '@/components/common-fields';
import { FormField } from '@/components/form-field';
import { WriteButton } from '@/components/write-button';
import type { RouteProps } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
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
  const send = useWrite('sendSignInLink', {
    form,
    refreshes: [],
    onDone: (_, { email }) => setSentTo(email),
  });
  const submit = form.handleSubmit(send.run);
  const noMailNote = noMail && (
    <Callout
      tone="warning"
      title="This server sends no mail"
      message="Links are saved in its outbox folder. Ask whoever runs it to pass yours on."
    />
  );

  if (sentTo) {
    return (
      <AuthPage
        title={noMail ? 'Your link is ready' : 'Check your email'}
        hint={`The link for ${sentTo} works once, for 15 minutes.`}
      >
        {noMailNote}
        <Button
          variant="outline"
          label="Ask for another link"
          onPress={() => setSentTo(null)}
        />
      </AuthPage>
    );
  }
  return (
    <AuthPage
      title="Sign in by email"
      hint="Get a link that signs you in, and lets you set a new password."
    >
      {noMailNote}
      <FormField
        control={form.control}
        name="email"
        {...EMAIL_FIELD}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <WriteButton write={send} label="Send the link" onPress={submit} />
    </AuthPage>
  );
}
