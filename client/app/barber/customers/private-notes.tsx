import {
  type Customer,
  privateNotes,
} from '@barbershop/core/contract/customers';
import { t } from '@lingui/core/macro';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';
import { Card } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { Sheet } from '@/components/ui/sheet';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { WriteButton } from '@/components/ui/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useEditForm } from '@/hooks/use-edit-form';
import { useTheme } from '@/theme';

const notesForm = z.object({ notes: privateNotes });
const prompt = (): string => t`Clipper guard, usual style, allergies…`;

interface Props {
  customer: Customer;
}

function NotesSheet({
  customer,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { id: shopId } = useOwnShop();
  const form = useEditForm(notesForm, { notes: customer.notes ?? '' });
  const save = useCallMutation('editCustomer', {
    form,
    refreshes: ['readCustomer', 'listCustomers', 'readAppointmentBrief'],
    onDone: onClose,
  });
  const submit = form.handleEdits((edits) =>
    save.run({ shopId, customerId: customer.id, ...edits }),
  );
  return (
    <Sheet
      title={t`Private notes`}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <WriteButton write={save} label={t`Save notes`} onPress={submit} />
      }
    >
      <FormField
        control={form.control}
        name="notes"
        label={t`Notes`}
        hint={t`The customer never sees these.`}
        placeholder={prompt()}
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
        label={notes ? t`Private notes: ${notes}` : t`Add private notes`}
        onPress={() => setEditing(true)}
      >
        <Row>
          <Column grow gap="xs">
            <Text variant="strong">{t`Private notes`}</Text>
            <Text variant={notes ? 'body' : 'small'}>{notes ?? prompt()}</Text>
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
