import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useAppNavigation } from '@/hooks/navigation';
import { useCall } from '@/hooks/use-call';
import { IconButton } from './icon-button';

export function InboxBell(): ReactElement {
  const navigation = useAppNavigation();
  const unread =
    useCall('readInbox', { limit: 1 }, { background: true }).data?.unread ?? 0;
  return (
    <IconButton
      icon={Bell}
      label={unread ? `Inbox, ${unread} unread` : 'Inbox'}
      count={unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
