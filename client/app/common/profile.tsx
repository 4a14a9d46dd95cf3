import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Card, RowCard } from '@/components/card';
import { confirm } from '@/components/confirm-dialog';
import { Page } from '@/components/page';
import { Avatar } from '@/components/photo';
import { MenuRow } from '@/components/rows';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { signOut } from '@/hooks/account';
import { useOffline } from '@/hooks/connection';
import { useAppNavigation } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';
import { formatPhoneNumber } from '@/services/phone';

export function ProfileMenu(): ReactElement {
  const { navigate } = useAppNavigation();
  const { fullName, email, phone, photoUrl, hasPassword } = useProfile();
  const offline = useOffline();

  async function leave(): Promise<void> {
    const question = {
      title: 'Sign out while offline?',
      message:
        'Your saved appointments will be removed from this device, and you cannot sign in until you are back online.',
      confirmLabel: 'Sign out anyway',
      destructive: true,
    };
    if (!offline || (await confirm(question))) await signOut();
  }

  return (
    <Page title="Profile">
      <Card>
        <Row gap="lg">
          <Avatar name={fullName} photoUrl={photoUrl} size={72} />
          <Column grow>
            <Text variant="section" numberOfLines={3}>
              {fullName}
            </Text>
            <Text variant="small" numberOfLines={2}>
              {email}
            </Text>
            {phone && <Text variant="small">{formatPhoneNumber(phone)}</Text>}
          </Column>
        </Row>
      </Card>
      <RowCard>
        <MenuRow
          icon={UserRound}
          label="Edit profile"
          hint="Name, photo and phone"
          onPress={() => navigate('EditDetails')}
        />
        <MenuRow
          icon={Bell}
          label="Notifications"
          hint="What you are told about"
          onPress={() => navigate('Notifications')}
        />
        <MenuRow
          icon={KeyRound}
          label={hasPassword ? 'Change password' : 'Set a password'}
          onPress={() => navigate('Password')}
        />
      </RowCard>
      <RowCard>
        <MenuRow
          icon={BookOpen}
          tone="neutral"
          label="Data credits"
          onPress={() => navigate('Credits')}
        />
        <MenuRow
          icon={Trash}
          tone="danger"
          label="Delete my account"
          onPress={() => navigate('DeleteAccount')}
        />
      </RowCard>
      <Button variant="danger" icon={LogOut} label="Sign out" onPress={leave} />
    </Page>
  );
}
