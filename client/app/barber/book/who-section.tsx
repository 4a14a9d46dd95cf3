import { t } from '@lingui/core/macro';
import { type ReactElement, type Ref, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import {
  GUEST_NAME_FIELD,
  GUEST_PHONE_FIELD,
} from '@/components/ui/common-fields';
import { FormField } from '@/components/ui/form-field';
import { QueryState } from '@/components/ui/query-state';
import { Row, Section } from '@/components/ui/stack';
import { useOwnShop } from '@/hooks/own-shop';
import { keepAnswer } from '@/hooks/query-client';
import { useCall } from '@/hooks/use-call';
import { type Clean, guestFrom, type Typed, type Who } from './booking-form';
import { CustomerLine, CustomerSearch } from './customer-search';

interface Props {
  who: Who;
  form: UseFormReturn<Typed, unknown, Clean>;
  title: string;
  /** Nobody has to be chosen, so the field waits to be tapped. */
  optional?: boolean;
  /** Book was pressed with nobody chosen. */
  missed?: boolean;
  searchRef?: Ref<TextInput>;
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
  title,
  optional,
  searchRef,
  onChange,
}: Props): ReactElement {
  const { id: shopId } = useOwnShop();
  const [typed, setTyped] = useState('');
  const { control } = form;
  if (!who) {
    return (
      <Section title={title}>
        <CustomerSearch
          autoFocus={!optional}
          ref={searchRef}
          typed={typed}
          error={missed ? t`Choose a customer, or add a new guest` : undefined}
          onType={setTyped}
          onPick={(customer) => {
            keepAnswer(
              'readCustomer',
              { shopId, customerId: customer.id },
              { ...customer, samePhone: [] },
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
      title={who === 'guest' ? t`New guest` : title}
      action={
        <Button
          compact
          variant="plain"
          label={t`Change`}
          spokenLabel={t`Change customer`}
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
