import { useState, type ReactElement, type Ref } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import {
  GUEST_NAME_FIELD,
  GUEST_PHONE_FIELD,
} from '@/components/common-fields';
import { FormField } from '@/components/form-field';
import { QueryState } from '@/components/query-state';
import { Row, Section } from '@/components/stack';
import { useOwnShop } from '@/hooks/own-shop';
import { keepAnswer } from '@/hooks/query-client';
import { useCall } from '@/hooks/use-call';
import { guestFrom, type Clean, type Typed, type Who } from './booking-form';
import { CustomerLine, CustomerSearch } from './customer-search';

interface Props {
  who: Who;
  form: UseFormReturn<Typed, unknown, Clean>;
  /** Book was pressed with nobody chosen. */
  missed: boolean;
  searchRef: Ref<TextInput>;
  onChange: (who: Who) => void;
}

function ListedCustomer({ customerId }: { customerId: string }): ReactElement {
  const query = useCall('readCustomer', {
    shopId: useOwnShop().id,
    customerId,
  });
  return (
    <QueryState query={query}>
      {(customer) => (
        <Card>
          <Row>
            <CustomerLine customer={customer} />
          </Row>
        </Card>
      )}
    </QueryState>
  );
}

export function WhoSection({
  who,
  form,
  missed,
  searchRef,
  onChange,
}: Props): ReactElement {
  const { id: shopId } = useOwnShop();
  const [typed, setTyped] = useState('');
  const { control } = form;
  if (!who) {
    return (
      <Section title="Customer">
        <CustomerSearch
          ref={searchRef}
          typed={typed}
          error={missed ? 'Choose a customer, or add a new guest' : undefined}
          onType={setTyped}
          onPick={(customer) => {
            keepAnswer(
              'readCustomer',
              { shopId, customerId: customer.id },
              customer,
            );
            onChange({ customerId: customer.id });
          }}
          onNewGuest={() => {
            form.setValue('guest', guestFrom(typed));
            onChange('guest');
          }}
        />
      </Section>
    );
  }
  return (
    <Section
      title={who === 'guest' ? 'New guest' : 'Customer'}
      action={
        <Button
          compact
          variant="plain"
          label="Change"
          spokenLabel="Change customer"
          onPress={() => onChange(null)}
        />
      }
    >
      {who === 'guest' ? (
        <>
          <FormField
            control={control}
            name="guest.fullName"
            {...GUEST_NAME_FIELD}
          />
          <FormField
            control={control}
            name="guest.phone"
            {...GUEST_PHONE_FIELD}
          />
        </>
      ) : (
        <ListedCustomer customerId={who.customerId} />
      )}
    </Section>
  );
}
