import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Callout } from '@/components/ui/callout';
import { Row } from '@/components/ui/stack';
import { useAppNavigation } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { toast } from '@/services/toast';

/** Shows only while an address waits to be confirmed, on a server that can mail. */
export function EmailConfirmation(): ReactElement | null {
  const { email, emailConfirmed, pendingEmail } = useProfile();
  const address = emailConfirmed ? pendingEmail : email;
  const sendsMail = useCall('checkHealth', address ? {} : null, {
    background: true,
  }).data?.sendsMail;
  const { navigate } = useAppNavigation();
  const resend = useCallMutation('resendConfirmation', {
    onDone: () => toast.success(t`Email sent`),
  });
  if (!address || !sendsMail) return null;
  return (
    <Callout
      tone="warning"
      title={t`Confirm your email address`}
      message={t`We only mail ${address} once you have opened the link that we sent there.`}
    >
      <Row wrap gap="sm">
        <Button
          compact
          variant="outline"
          label={t`Send it again`}
          busy={resend.busy}
          onPress={() => resend.run({})}
        />
        <Button
          compact
          variant="outline"
          label={t`Change it`}
          onPress={() => navigate('ChangeEmail')}
        />
      </Row>
    </Callout>
  );
}
