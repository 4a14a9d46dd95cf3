import { nameOfLanguage } from '@barbershop/core/language/languages';
import { t } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card, RowCard } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm-dialog';
import { LanguageSheet } from '@/components/ui/language-sheet';
import { Page } from '@/components/ui/page';
import { PhoneNumber } from '@/components/ui/phone-number';
import { Avatar } from '@/components/ui/photo';
import { MenuRow } from '@/components/ui/rows';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { signOut } from '@/hooks/account';
import { useOffline } from '@/hooks/connection';
import { useLanguage } from '@/hooks/language';
import { useAppNavigation } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { saveFile } from '@/services/device/files';

export function ProfileMenu(): ReactElement {
  const { navigate } = useAppNavigation();
  const { fullName, email, phone, photoUrl, hasPassword } = useProfile();
  const language = useLanguage();
  const [choosingLanguage, setChoosingLanguage] = useState(false);
  const download = useCallMutation('exportOwnData', {
    refreshes: [],
    onDone: (data) =>
      saveFile(
        'my-data.json',
        'application/json',
        JSON.stringify(data, null, 2),
      ),
  });
  const offline = useOffline();

  async function leave(): Promise<void> {
    const question = {
      title: t`Sign out while offline?`,
      message: t`Your saved appointments will be removed from this device, and you cannot sign in until you are back online.`,
      confirmLabel: t`Sign out anyway`,
      destructive: true,
    };
    if (!offline || (await confirm(question))) await signOut();
  }

  return (
    <Page title={t`Profile`}>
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
            {phone && (
              <Text variant="small">
                <PhoneNumber phone={phone} />
              </Text>
            )}
          </Column>
        </Row>
      </Card>
      <RowCard>
        <MenuRow
          icon={UserRound}
          label={t`Edit profile`}
          hint={t`Name, photo and phone`}
          onPress={() => navigate('EditDetails')}
        />
        <MenuRow
          icon={Bell}
          label={t`Notifications`}
          hint={t`What you are told about`}
          onPress={() => navigate('Notifications')}
        />
        <MenuRow
          icon={CalendarSync}
          label={t`Calendar feed`}
          onPress={() => navigate('CalendarFeed')}
        />
        <MenuRow
          icon={Languages}
          label={t`Language`}
          hint={nameOfLanguage(language)}
          onPress={() => setChoosingLanguage(true)}
        />
        <MenuRow
          icon={Mail}
          label={t`Change email`}
          onPress={() => navigate('ChangeEmail')}
        />
        <MenuRow
          icon={KeyRound}
          label={hasPassword ? t`Change password` : t`Set a password`}
          onPress={() => navigate('Password')}
        />
      </RowCard>
      <RowCard>
        <MenuRow
          icon={Download}
          tone="neutral"
          label={t`Download my data`}
          disabled={download.busy}
          onPress={() => download.run({})}
        />
        <MenuRow
          icon={BookOpen}
          tone="neutral"
          label={t`Data credits`}
          onPress={() => navigate('Credits')}
        />
        <MenuRow
          icon={Trash}
          tone="danger"
          label={t`Delete my account`}
          onPress={() => navigate('DeleteAccount')}
        />
      </RowCard>
      <Button
        variant="danger"
        icon={LogOut}
        label={t`Sign out`}
        onPress={leave}
      />
      {choosingLanguage && (
        <LanguageSheet onClose={() => setChoosingLanguage(false)} />
      )}
    </Page>
  );
}
