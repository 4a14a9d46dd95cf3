import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { InboxBell } from '@/components/notices/inbox-bell';
import { Page } from '@/components/ui/page';
import { SearchField } from '@/components/ui/search-field';
import type { RouteProps } from '@/hooks/navigation';
import { refresh } from '@/hooks/query-client';
import { useProfile } from '@/hooks/session';
import { HomeOverview } from './overview';
import { SearchResults } from './search-results';

/** After these, Home has something new to show in place of the search. */
const ENDS_A_SEARCH = /^(Booked|Invite)$/;

export function Home({ navigation }: RouteProps<'Home'>): ReactElement {
  const [firstName = ''] = useProfile().fullName.split(' ');
  const searchField = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const searching = typed.trim() !== '';
  useEffect(
    () =>
      navigation.getParent()?.addListener('state', ({ data: { state } }) => {
        if (state.routes.some(({ name }) => ENDS_A_SEARCH.test(name)))
          setTyped('');
      }),
    [navigation],
  );
  return (
    <Page
      title={t`Hi, ${firstName}`}
      action={<InboxBell />}
      scroll={!searching}
      onRefresh={refresh}
      header={
        <SearchField
          ref={searchField}
          label={t`Search shop or barber`}
          value={typed}
          onChangeText={setTyped}
        />
      }
    >
      {searching ? (
        <SearchResults typed={typed.trim()} />
      ) : (
        <HomeOverview onSearch={() => searchField.current?.focus()} />
      )}
    </Page>
  );
}
