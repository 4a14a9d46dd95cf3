import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Page } from '@/components/page';
import { signOut } from '@/hooks/account';

export function ProfileMenu(): ReactElement {
  return (
    <Page title="Profile">
      <Button variant="danger" label="Sign out" onPress={signOut} />
    </Page>
  );
}
