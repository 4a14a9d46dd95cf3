import type { Customer } from '@barbershop/core/contract/customers';
import { t } from '@lingui/core/macro';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { TextInput } from 'react-native';
import { RowCard } from '@/components/ui/card';
import { Avatar } from '@/components/ui/photo';
import { StaleNote } from '@/components/ui/query-state';
import { MenuRow } from '@/components/ui/rows';
import { SearchField } from '@/components/ui/search-field';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCustomerSearch } from '@/hooks/customers';
import { useOwnShop } from '@/hooks/own-shop';
import { usePhone } from '@/hooks/phone';
import { useDebounced } from '@/hooks/use-debounced';
import { counted, dotted } from '@/services/format/counts';
import { useStyles } from './book-styles';

const MOST_MATCHES = 5;

export function CustomerLine({ customer }: { customer: Customer }): ReactNode {
  const { fullName, photoUrl, phone, visits } = customer;
  const shownPhone = usePhone(phone, useOwnShop().country);
  return (
    <>
      <Avatar size={40} name={fullName} photoUrl={photoUrl} />
      <Column grow>
        <Text color="strong" numberOfLines={2}>
          {fullName}
        </Text>
        <Text variant="small">
          {dotted(shownPhone, counted.visits(visits))}
        </Text>
      </Column>
    </>
  );
}

interface Props {
  typed: string;
  error?: string;
  ref?: Ref<TextInput>;
  autoFocus: boolean;
  /** Is not offered. */
  exceptId?: string;
  onType: (text: string) => void;
  onPick: (customer: Customer) => void;
  onNewGuest?: () => void;
}

/** One field both finds a listed customer and names a new guest. */
export function CustomerSearch({
  typed,
  error,
  ref,
  autoFocus,
  exceptId,
  onType,
  onPick,
  onNewGuest,
}: Props): ReactElement {
  const styles = useStyles();
  const search = useCustomerSearch(typed);
  const wanted = typed.trim();
  // The answer to an earlier text could get the wrong person booked.
  const searched = useDebounced(wanted) === wanted && !search.isPlaceholderData;
  const matches = searched
    ? (search.data?.items.filter(({ id }) => id !== exceptId) ?? [])
    : [];
  return (
    <>
      <SearchField
        ref={ref}
        autoFocus={autoFocus}
        label={t`Name or phone`}
        autoCapitalize="words"
        value={typed}
        error={error}
        onChangeText={onType}
      />
      <StaleNote query={search} />
      {wanted !== '' && (
        <RowCard>
          {matches.slice(0, MOST_MATCHES).map((customer) => (
            <Touchable
              key={customer.id}
              onPress={() => onPick(customer)}
              style={styles.match}
            >
              <CustomerLine customer={customer} />
            </Touchable>
          ))}
          {onNewGuest && (
            <MenuRow
              icon={UserRoundPlus}
              label={t`Add “${wanted}” as a new guest`}
              disabled={!searched && !search.isPaused}
              onPress={onNewGuest}
            />
          )}
        </RowCard>
      )}
      {wanted !== '' && matches.length > MOST_MATCHES && (
        <Text variant="small">{t`More customers match. Keep typing to narrow them down.`}</Text>
      )}
    </>
  );
}
