import type { Role } from '@barbershop/core/status';
import { t } from '@lingui/core/macro';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import Gift from 'lucide-react-native/icons/gift';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm-dialog';
import { Page } from '@/components/ui/page';
import { InfoRow } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useOwnShopIfOpen } from '@/hooks/own-shop';
import { endSession, useProfile } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';

function consequencesFor(who: Role | 'staff'): [LucideIcon, string][] {
  const erased = t`Your name, email, phone, photos and notes are erased within 30 days.`;
  const consequences: Record<typeof who, [LucideIcon, string][]> = {
    staff: [
      [
        Store,
        t`You leave the team. Your appointments stay in the shop’s book under “Former barber”.`,
      ],
      [Eraser, erased],
    ],
    customer: [
      [
        CalendarX,
        t`Your upcoming appointments are cancelled, and your barbers are told.`,
      ],
      [Gift, t`You lose your points at every shop.`],
      [Eraser, erased],
      [
        BookOpen,
        t`Past visits stay in your barbers’ books as “Deleted customer”.`,
      ],
    ],
    barber: [
      [
        CalendarX,
        t`Every upcoming appointment is cancelled, and your customers are told.`,
      ],
      [
        Store,
        t`Your shop disappears, with its invites, its guests and its points program.`,
      ],
      [Eraser, erased],
      [BookOpen, t`Customers keep their past visits under “Closed shop”.`],
    ],
  };

  return consequences[who];
}

export function DeleteAccount(): ReactElement {
  const { role, email } = useProfile();
  const isStaff = useOwnShopIfOpen()?.isOwner === false;
  const deletion = useCallMutation('deleteAccount', {
    inline: true,
    refreshes: [],
    onDone: () => endSession('deleted'),
  });

  async function askAndDelete(): Promise<void> {
    const sure = await confirm({
      title: t`Delete your account?`,
      message: t`${email} will be signed out everywhere. This cannot be undone.`,
      confirmLabel: t`Delete for good`,
      cancelLabel: t`Keep my account`,
      destructive: true,
    });
    if (sure) await deletion.run({});
  }

  return (
    <Page
      title={t`Delete account`}
      footer={
        <WriteButton
          write={deletion}
          variant="destructive"
          label={t`Delete my account`}
          onPress={askAndDelete}
        />
      }
    >
      <Text>{t`You are signed out at once and cannot sign in again.`}</Text>
      <RowCard>
        {consequencesFor(isStaff ? 'staff' : (role ?? 'customer')).map(
          ([icon, text]) => (
            <InfoRow key={text} icon={icon}>
              {text}
            </InfoRow>
          ),
        )}
      </RowCard>
    </Page>
  );
}
