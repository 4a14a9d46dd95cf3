import type { Role } from '@barbershop/core/status';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Eraser from 'lucide-react-native/icons/eraser';
import Gift from 'lucide-react-native/icons/gift';
import BookOpen from 'lucide-react-native/icons/book-open';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { RowCard } from '@/components/card';
import { confirm } from '@/components/confirm-dialog';
import { Page } from '@/components/page';
import { InfoRow } from '@/components/rows';
import { Text } from '@/components/text';
import { WriteButton } from '@/components/write-button';
import { endSession, useProfile } from '@/hooks/session';
import { useWrite } from '@/hooks/use-write';

const ERASED =
  'Your name, email, phone, photos and notes are erased within 30 days.';

const CONSEQUENCES: Record<Role, [LucideIcon, string][]> = {
  customer: [
    [
      CalendarX,
      'Your upcoming appointments are cancelled, and your barbers are told.',
    ],
    [Gift, 'You lose your points at every shop.'],
    [Eraser, ERASED],
    [
      BookOpen,
      'Past visits stay in your barbers’ books as “Deleted customer”.',
    ],
  ],
  barber: [
    [
      CalendarX,
      'Every upcoming appointment is cancelled, and your customers are told.',
    ],
    [
      Store,
      'Your shop disappears, with its invites, its guests and its points program.',
    ],
    [Eraser, ERASED],
    [BookOpen, 'Customers keep their past visits under “Closed shop”.'],
  ],
};

export function DeleteAccount(): ReactElement {
  const { role, email } = useProfile();
  const deletion = useWrite('deleteAccount', {
    inline: true,
    refreshes: [],
    onDone: () => endSession('deleted'),
  });

  async function askAndDelete(): Promise<void> {
    const sure = await confirm({
      title: 'Delete your account?',
      message: `${email} will be signed out everywhere. This cannot be undone.`,
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep my account',
      destructive: true,
    });
    if (sure) await deletion.run({});
  }

  return (
    <Page
      title="Delete account"
      footer={
        <WriteButton
          write={deletion}
          variant="destructive"
          label="Delete my account"
          onPress={askAndDelete}
        />
      }
    >
      <Text>You are signed out at once and cannot sign in again.</Text>
      <RowCard>
        {CONSEQUENCES[role ?? 'customer'].map(([icon, text]) => (
          <InfoRow key={text} icon={icon}>
            {text}
          </InfoRow>
        ))}
      </RowCard>
    </Page>
  );
}
