import {
  privateNotes,
  type Customer,
} from '@barbershop/core/contract/customers';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { Card } from '@/components/card';
import { FormField } from '@/components/form-field';
import { Sheet } from '@/components/sheet';
import { Column, Row } from '@/components/stack';
import { Text } from '@/components/text';
import { WriteButton } from '@/components/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { useTheme } from '@/theme';

const notesForm = z.object({ notes: privateNotes });
const PROMPT = 'Clipper guard, usual style, allergies…';

interface Props {
  customer: Customer;
}

function NotesSheet({
  customer,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { id: shopId } = useOwnShop();
  const form = useCheckedForm(notesForm, { notes: customer.notes ?? '' });
  const save = useWrite('editCustomer', {
    form,
    refreshes: ['readCustomer', 'listCustomers'],
    onDone: onClose,
  });
  const submit = form.handleSubmit(({ notes }) =>
    save.run({ shopId, customerId: customer.id, notes }),
  );
  return (
    <Sheet
      title="Private notes"
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<WriteButton write={save} label="Save notes" onPress={submit} />}
    >
      <FormField
        control={form.control}
        name="notes"
        label="Notes"
        hint="Only you can see these."
        placeholder={PROMPT}
        icon={Lock}
        multiline
        autoFocus
      />
    </Sheet>
  );
}

export function PrivateNotes({ customer }: Props): ReactElement {
  const { colors } = useTheme();
  const [editing, setEditing] = useState(false);
  const { notes } = customer;
  return (
    <>
      <Card
        label={notes ? `Private notes: ${notes}` : 'Add private notes'}
        onPress={() => setEditing(true)}
      >
        <Row>
          <Column grow gap="xs">
            <Text variant="strong">Private notes</Text>
            <Text variant={notes ? 'body' : 'small'}>{notes ?? PROMPT}</Text>
          </Column>
          <Pencil size={20} color={colors.muted} />
        </Row>
      </Card>
      {editing && (
        <NotesSheet customer={customer} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
