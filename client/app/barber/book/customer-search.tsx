import type { Customer } from '@barbershop/core/contract/customers';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';
import { RowCard } from '@/components/card';
import { Avatar } from '@/components/photo';
import { StaleNote } from '@/components/query-state';
import { MenuRow } from '@/components/rows';
import { SearchField } from '@/components/search-field';
import { Column } from '@/components/stack';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { useCustomerSearch } from '@/hooks/customers';
import { useDebounced } from '@/hooks/use-debounced';
import { formatCount } from '@/services/format';
import { formatPhoneNumber } from '@/services/phone';
import { useStyles } from './book-styles';

const MOST_MATCHES = 5;

export function CustomerLine({ customer }: { customer: Customer }): ReactNode {
  const { fullName, photoUrl, phone, visits } = customer;
  return (
    <>
      <Avatar size={40} name={fullName} photoUrl={photoUrl} />
      <Column grow>
        <Text color="strong" numberOfLines={2}>
          {fullName}
        </Text>
        <Text variant="small">
          {[phone && formatPhoneNumber(phone), formatCount(visits, 'visit')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
    </>
  );
}

interface Props {
  typed: string;
  error: string | undefined;
  ref: Ref<TextInput>;
  onType: (text: string) => void;
  onPick: (customer: Customer) => void;
  onNewGuest: () => void;
}

/** One field both finds a listed customer and names a new guest. */
export function CustomerSearch({
  typed,
  error,
  ref,
  onType,
  onPick,
  onNewGuest,
}: Props): ReactElement {
  const styles = useStyles();
  const search = useCustomerSearch(typed);
  const wanted = typed.trim();
  // The answer to an earlier text could get the wrong person booked.
  const searched = useDebounced(wanted) === wanted && !search.isPlaceholderData;
  const matches = searched ? (search.data?.items ?? []) : [];
  return (
    <>
      <SearchField
        ref={ref}
        autoFocus
        label="Name or phone"
        autoCapitalize="words"
        value={typed}
        error={error}
        onChangeText={onType}
      />
      <StaleNote query={search} />
      {wanted !== '' && (
        <RowCard>
          <MenuRow
            icon={UserRoundPlus}
            label={`Add “${wanted}” as a new guest`}
            onPress={onNewGuest}
          />
          {matches.slice(0, MOST_MATCHES).map((customer) => (
            <Touchable
              key={customer.id}
              onPress={() => onPick(customer)}
              style={styles.match}
            >
              <CustomerLine customer={customer} />
            </Touchable>
          ))}
        </RowCard>
      )}
      {wanted !== '' && matches.length > MOST_MATCHES && (
        <Text variant="small">
          More customers match. Keep typing to narrow them down.
        </Text>
      )}
    </>
  );
}
