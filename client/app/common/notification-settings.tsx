import type { Role } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { EmailConfirmation } from '@/components/notices/email-confirmation';
import { RowCard } from '@/components/ui/card';
import { Page } from '@/components/ui/page';
import { ToggleRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { WriteProblem } from '@/components/ui/write-button';
import { useProfile } from '@/hooks/session';
import { useCall } from '@/hooks/use-call';
import { useCallMutation } from '@/hooks/use-call-mutation';

interface Toggle {
  setting:
    'notifyBookings' | 'notifyReminders' | 'notifyPoints' | 'notifyByEmail';
  label: string;
  hint: string;
}

function togglesByRole(): Record<Role, Toggle[]> {
  return {
    barber: [
      {
        setting: 'notifyBookings',
        label: t`Bookings`,
        hint: t`Requests and moves. You are always told of a cancellation`,
      },
      {
        setting: 'notifyReminders',
        label: t`Reminders`,
        hint: t`An evening summary of tomorrow`,
      },
    ],
    customer: [
      {
        setting: 'notifyBookings',
        label: t`Bookings`,
        hint: t`Confirmations and moves. You are always told of a cancellation`,
      },
      {
        setting: 'notifyReminders',
        label: t`Reminders`,
        hint: t`24 hours before an appointment`,
      },
      {
        setting: 'notifyPoints',
        label: t`Points`,
        hint: t`Points earned and rewards ready`,
      },
    ],
  };
}

function emailToggle(): Toggle {
  return {
    setting: 'notifyByEmail',
    label: t`Email`,
    hint: t`Mail me what I miss in the app`,
  };
}

export function NotificationSettings(): ReactElement {
  const profile = useProfile();
  const sendsMail = useCall('checkHealth', {}, { background: true }).data
    ?.sendsMail;
  const save = useCallMutation('editProfile', { refreshes: [] });

  const toggles = [
    ...togglesByRole()[profile.role ?? 'customer'],
    ...(sendsMail ? [emailToggle()] : []),
  ];
  return (
    <Page title={t`Notifications`}>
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
      <EmailConfirmation />
      <Text variant="small">{t`News reaches you while the app is open, and waits in your inbox while it is closed.`}</Text>
      {sendsMail === false && (
        <Text variant="small">{t`This server sends no mail`}</Text>
      )}
    </Page>
  );
}
