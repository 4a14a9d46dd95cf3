import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { InboxBell } from '@/components/inbox-bell';
import { Page } from '@/components/page';
import { SearchField } from '@/components/search-field';
import { refresh } from '@/hooks/query-client';
import { useProfile } from '@/hooks/session';
import { HomeOverview } from './overview';
import { SearchResults } from './search-results';

export function Home(): ReactElement {
  const [firstName] = useProfile().fullName.split(' ');
  const searchField = useRef<TextInput>(null);
  const [typed, setTyped] = useState('');
  const searching = typed.trim() !== '';
  return (
    <Page
      title={`Hi, ${firstName}`}
      action={<InboxBell />}
      scroll={!searching}
      onRefresh={refresh}
      header={
        <SearchField
          ref={searchField}
          label="Search shop or barber"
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
