import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect } from 'react';
import { ShopDetails } from '@/app/customer/shop-page/shop-page';
import { ShopCard } from '@/components/shops/shop-card';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { RouteProps } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { holdLink } from '@/services/device/pending-link';

/** An invite, opened by someone with no account. A listed shop can be booked at once. */
export function Invitation({
  route,
  navigation,
}: RouteProps<'Invite'>): ReactElement {
  const code = route.params?.code ?? '';
  const query = useCall('previewInvite', { code }, { background: true });
  const invite = query.data;
  useEffect(() => void holdLink(`/invite/${encodeURIComponent(code)}`), [code]);

  const waysIn = (
    <Row wrap gap="sm">
      <Button
        compact
        label={t`Create account`}
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        compact
        variant="outline"
        label={t`Sign in`}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Row>
  );
  if (invite?.discoverable && ['shop', 'friend'].includes(invite.inviteKind))
    return (
      <ShopDetails
        shopId={invite.id}
        lead={
          <Callout
            message={t`You are invited. Book now, or accept with an account.`}
          >
            {waysIn}
          </Callout>
        }
      />
    );
  return (
    <Page title={t`You are invited`}>
      {invite && <ShopCard shop={invite} status={invite.barberName} />}
      {code !== '' && query.error && (
        <Callout tone="warning" message={query.error.message} />
      )}
      <Text>
        {invite?.inviteKind === 'team'
          ? t`Create an account or sign in to join the team.`
          : t`Create an account or sign in to accept.`}
      </Text>
      {waysIn}
    </Page>
  );
}
