import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { MenuRow } from '@/components/rows';
import { Sheet } from '@/components/sheet';
import { Column } from '@/components/stack';
import { signOut } from '@/hooks/account';
import { useAppNavigation } from '@/hooks/navigation';
import { useProfile } from '@/hooks/session';

/** The ways out for a barber who has no Profile tab yet. */
export function AccountSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Sheet title={useProfile().fullName} onClose={onClose}>
      <Column>
        <MenuRow
          icon={LogOut}
          tone="neutral"
          label="Sign out"
          onPress={signOut}
        />
        <MenuRow
          icon={Trash2}
          tone="danger"
          label="Delete my account"
          onPress={() => {
            onClose();
            navigation.navigate('DeleteAccount');
          }}
        />
      </Column>
    </Sheet>
  );
}
