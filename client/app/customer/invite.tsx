import { contract } from '@barbershop/core/contract';
import { INVITE_CODE_LENGTH } from '@barbershop/core/contract/invites';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { FormField } from '@/components/form-field';
import { Page } from '@/components/page';
import { Text } from '@/components/text';
import { WriteButton } from '@/components/write-button';
import { useOpenTab, type RouteProps } from '@/hooks/navigation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/services/toast';

/** A link only fills in the code, since accepting shows a barber who you are. */
function InviteForm({ code = '' }: { code?: string }): ReactElement {
  const openTab = useOpenTab();
  const form = useCheckedForm(contract.redeemInvite.input, { code });
  const redeem = useWrite('redeemInvite', {
    form,
    onDone: (shop) => {
      toast.success(`${shop.name} is now under My barbers`);
      openTab('Home');
    },
  });
  const submit = form.handleSubmit(redeem.run);
  return (
    <Page
      title={code ? 'You are invited' : 'Enter invite code'}
      footer={
        <WriteButton write={redeem} label="Accept invite" onPress={submit} />
      }
    >
      <Text>
        Accepting adds the shop to My barbers, and puts your name, photo and
        phone on its customer list.
      </Text>
      <FormField
        control={form.control}
        name="code"
        label="Invite code"
        hint={`${INVITE_CODE_LENGTH} letters and digits, or the whole link`}
        icon={Ticket}
        autoFocus={!code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
    </Page>
  );
}

export function Invite({ route }: RouteProps<'Invite'>): ReactElement {
  const code = route.params?.code;
  return <InviteForm key={code} code={code} />;
}
