import { t } from '@lingui/core/macro';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { MenuRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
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
          label={t`Sign out`}
          onPress={signOut}
        />
        <MenuRow
          icon={Trash2}
          tone="danger"
          label={t`Delete my account`}
          onPress={() => {
            onClose();
            navigation.navigate('DeleteAccount');
          }}
        />
      </Column>
    </Sheet>
  );
}
