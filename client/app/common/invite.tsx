import { contract } from '@barbershop/core/contract';
import { INVITE_CODE_LENGTH } from '@barbershop/core/contract/invites';
import { t } from '@lingui/core/macro';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { ShopCard } from '@/components/shops/shop-card';
import { Callout } from '@/components/ui/callout';
import { FormField } from '@/components/ui/form-field';
import { Page } from '@/components/ui/page';
import { Spinner } from '@/components/ui/query-state';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { type RouteProps, useOpenTab } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { isWorthRetrying } from '@/services/api/failures';
import { leaveAddress } from '@/services/device/address-bar';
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
  const isBarber = useProfile().role === 'barber';
  const form = useCheckedForm(contract.redeemInvite.input, { code });
  const redeem = useCallMutation('redeemInvite', {
    form,
    onDone: (shop) => {
      if (isBarber) {
        // The shop's screens take over from here, and would open this link again.
        leaveAddress();
        return toast.success(t`You are now on the team of ${shop.name}`);
      }
      toast.success(t`${shop.name} is now under My barbers`);
      openTab('Home');
    },
  });
  const { isDirty, errors } = form.formState;
  const submit = form.handleSubmit(redeem.run);
  return (
    <Page
      title={code ? t`You are invited` : t`Enter invite code`}
      footer={
        <WriteButton
          write={redeem}
          label={isBarber ? t`Join the team` : t`Accept invite`}
          onPress={submit}
        />
      }
    >
      {code !== '' && !isDirty && !errors.code && <Invitation code={code} />}
      <Text>
        {isBarber
          ? t`With the code from the shop’s owner, you share its agenda and its customers.`
          : t`Accepting adds the shop to My barbers, and puts your name, photo and phone on its customer list.`}
      </Text>
      <FormField
        control={form.control}
        name="code"
        label={t`Invite code`}
        hint={t`${INVITE_CODE_LENGTH} letters and digits, or the whole link`}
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
