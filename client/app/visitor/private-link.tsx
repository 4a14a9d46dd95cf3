import { uuid } from '@barbershop/core/contract/fields';
import type { Refusal } from '@barbershop/core/refusal';
import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { AuthPage } from '@/app/auth/auth-page';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Page } from '@/components/ui/page';
import { MissingAnswer } from '@/components/ui/query-state';
import { WriteButton } from '@/components/ui/write-button';
import { type RouteProps, useAppNavigation } from '@/hooks/navigation';
import { enterAsGuest, useGuestOf } from '@/hooks/private-link';
import { sessionToken, useSession } from '@/hooks/session';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useStore } from '@/hooks/use-store';
import { isWorthRetrying } from '@/services/api/failures';
import {
  forgetLink,
  openedToken,
  rememberedLinks,
} from '@/services/device/private-links';
import { toast } from '@/services/toast';

/** A link names its shop before the secret, so that a dead one can still offer the shop's page. */
function DeadLink({ token }: { token: string }): ReactElement {
  const navigation = useAppNavigation();
  const shopId = uuid.safeParse(token.slice(0, 36)).data;
  const hasPages = navigation.getState().routeNames.includes('ShopPage');
  const shop = useCall('readShop', shopId && hasPages ? { shopId } : null, {
    background: true,
  }).data;
  useEffect(() => void forgetLink(token), [token]);
  return (
    <AuthPage
      title={t`This link no longer works`}
      hint={t`Ask your barber for a new one.`}
    >
      {shop && (
        <Button
          label={t`Open ${shop.name}`}
          onPress={() => navigation.replace('ShopPage', { shopId: shop.id })}
        />
      )}
    </AuthPage>
  );
}

export function PrivateLink({
  route,
  navigation,
}: RouteProps<'PrivateLink'>): ReactElement {
  const [remembered] = useState(rememberedLinks.get()[0]?.token);
  const token = useStore(openedToken) ?? remembered ?? '';
  const current = useSession();
  const account =
    current.state === 'signedIn' && !current.profile.guestOf
      ? current.profile
      : null;
  const query = useGuestOf(token);
  const guest = query.data;
  const adopt = useCallMutation('adoptGuest', {
    inline: true,
    onDone: async ({ name }) => {
      await forgetLink(token);
      toast.success(t`Your visits at ${name} are now in your account`);
      navigation.popToTop();
    },
  });

  const goOn = useEffectEvent(() => {
    if (token === sessionToken()) navigation.popToTop();
    else if (!account)
      enterAsGuest(token).catch(({ message }: Refusal) => toast.error(message));
    else if (route.params?.keep && account.role === 'customer')
      void adopt.run({ token });
  });
  const guestId = guest?.token;
  useEffect(() => {
    if (guestId) goOn();
  }, [guestId]);

  if (query.error && !isWorthRetrying(query.error) && !adopt.busy)
    return <DeadLink token={token} />;
  if (!guest || !account)
    return (
      <Page>
        <MissingAnswer query={query} />
      </Page>
    );
  const [name, shop] = [guest.profile.fullName, guest.shop.name];
  return (
    <AuthPage
      title={t`A private link`}
      hint={t`It opens the visits and points of ${name} at ${shop}.`}
    >
      {account.role === 'customer' ? (
        <WriteButton
          write={adopt}
          label={t`That is me: add them to my account`}
          onPress={() => adopt.run({ token })}
        />
      ) : (
        <Callout
          message={t`To see it as they do, open it where you are not signed in.`}
        />
      )}
    </AuthPage>
  );
}
