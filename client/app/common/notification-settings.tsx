import type { Role } from '@barbershop/core/status';
import type { ReactElement } from 'react';
import { Callout } from '@/components/callout';
import { RowCard } from '@/components/card';
import { Page } from '@/components/page';
import { ToggleRow } from '@/components/rows';
import { Text } from '@/components/text';
import { WriteProblem } from '@/components/write-button';
import { useProfile } from '@/hooks/session';
import { useCall } from '@/hooks/use-call';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/services/toast';

interface Toggle {
  setting:
    'notifyBookings' | 'notifyReminders' | 'notifyPoints' | 'notifyByEmail';
  label: string;
  hint: string;
}

const TOGGLES: Record<Role, Toggle[]> = {
  barber: [
    {
      setting: 'notifyBookings',
      label: 'Bookings',
      hint: 'Requests, moves and cancellations',
    },
    {
      setting: 'notifyReminders',
      label: 'Reminders',
      hint: 'An evening summary of tomorrow',
    },
  ],
  customer: [
    {
      setting: 'notifyBookings',
      label: 'Bookings',
      hint: 'Confirmations, moves and cancellations',
    },
    {
      setting: 'notifyReminders',
      label: 'Reminders',
      hint: '24 hours before an appointment',
    },
    {
      setting: 'notifyPoints',
      label: 'Points',
      hint: 'Points earned and rewards ready',
    },
  ],
};
const BY_EMAIL: Toggle = {
  setting: 'notifyByEmail',
  label: 'Email',
  hint: 'Mail me what I miss in the app',
};

export function NotificationSettings(): ReactElement {
  const profile = useProfile();
  const sendsMail = useCall('checkHealth', {}, { background: true }).data
    ?.sendsMail;
  const save = useWrite('editProfile', { refreshes: [] });
  const resend = useWrite('resendConfirmation', {
    refreshes: [],
    onDone: () => toast.success('Email sent', { body: profile.email }),
  });
  const toggles = [
    ...TOGGLES[profile.role ?? 'customer'],
    ...(sendsMail ? [BY_EMAIL] : []),
  ];
  return (
    <Page title="Notifications">
      <RowCard>
        {toggles.map(({ setting, ...words }) => (
          <ToggleRow
            key={setting}
            {...words}
            value={profile[setting]}
            disabled={Boolean(save.blocked)}
            onChange={(on) => save.run({ [setting]: on })}
          />
        ))}
      </RowCard>
      <WriteProblem write={save} />
      {sendsMail && !profile.emailConfirmed && (
        <Callout
          tone="warning"
          title="Confirm your email address"
          message={`We only mail ${profile.email} once you have opened the link that we sent there.`}
          action={{
            label: 'Send it again',
            busy: resend.busy,
            onPress: () => resend.run({}),
          }}
        />
      )}
      <Text variant="small">
        News reaches you while the app is open, and waits in your inbox while it
        is closed.
        {sendsMail === false && ' This server sends no mail.'}
      </Text>
    </Page>
  );
}
