import { t } from '@lingui/core/macro';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { useAppNavigation } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';

export function InboxBell(): ReactElement {
  const navigation = useAppNavigation();
  const unread =
    useCall('readInbox', { limit: 1 }, { background: true }).data?.unread ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={unread ? t`Inbox, ${unread} unread` : t`Inbox`}
      count={unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
