import { contract } from '@barbershop/core/contract';
import { INVITE_CODE_LENGTH } from '@barbershop/core/contract/invites';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Callout } from '@/components/callout';
import { FormField } from '@/components/form-field';
import { Page } from '@/components/page';
import { Spinner } from '@/components/query-state';
import { ShopCard } from '@/components/shop-card';
import { Text } from '@/components/text';
import { WriteButton } from '@/components/write-button';
import { useOpenTab, type RouteProps } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { isWorthRetrying } from '@/services/failures';
import { toast } from '@/services/toast';

/** Whose invite it is, or why it is of no use, before anything is shared. */
function Invitation({ code }: { code: string }): ReactElement | null {
  const {
    data: shop,
    error,
    isLoading,
  } = useCall('previewInvite', { code }, { background: true });
  if (shop) return <ShopCard shop={shop} status={shop.barberName} />;
  if (isLoading) return <Spinner />;
  if (!error || isWorthRetrying(error)) return null;
  return (
    <Callout tone="warning" message={error.fields?.code ?? error.message} />
  );
}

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
  const { isDirty, errors } = form.formState;
  const submit = form.handleSubmit(redeem.run);
  return (
    <Page
      title={code ? 'You are invited' : 'Enter invite code'}
      footer={
        <WriteButton write={redeem} label="Accept invite" onPress={submit} />
      }
    >
      {code !== '' && !isDirty && !errors.code && <Invitation code={code} />}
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
