import { t } from '@lingui/core/macro';
import { encode } from 'js-base64';
import BookUser from 'lucide-react-native/icons/book-user';
import FileUp from 'lucide-react-native/icons/file-up';
import { unparse } from 'papaparse';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TickList } from '@/components/ui/tick-list';
import {
  type PhoneContact,
  readContacts,
} from '@/services/device/address-book';
import { pickFile, type Upload } from '@/services/device/pick-file';
import { toast } from '@/services/toast';

function ContactsSheet({
  contacts,
  onChoose,
  onClose,
}: {
  contacts: PhoneContact[];
  onChoose: (upload: Upload) => void;
  onClose: () => void;
}): ReactElement {
  const [ticked, setTicked] = useState<string[]>([]);

  function send(): void {
    const chosen = contacts.filter(({ id }) => ticked.includes(id));
    onClose();
    onChoose({
      fileName: 'contacts.csv',
      data: encode(unparse(chosen, { columns: ['name', 'phone', 'email'] })),
    });
  }

  return (
    <Sheet
      tall
      title={t`Choose contacts`}
      onClose={onClose}
      footer={
        <Button
          label={t`Continue with ${ticked.length}`}
          disabled={ticked.length === 0}
          onPress={send}
        />
      }
    >
      <TickList
        options={contacts.map(({ id, name, phone }) => ({
          value: id,
          label: name,
          hint: phone,
        }))}
        value={ticked}
        onChange={setTicked}
      />
    </Sheet>
  );
}

export function ImportSources({
  ofCustomers,
  onChoose,
}: {
  ofCustomers: boolean;
  onChoose: (upload: Upload) => void;
}): ReactElement {
  const [pasted, setPasted] = useState('');
  const [contacts, setContacts] = useState<PhoneContact[] | null>(null);

  async function chooseFile(): Promise<void> {
    const picked = await pickFile();
    if (picked && 'problem' in picked) toast.error(picked.problem);
    else if (picked) onChoose(picked);
  }

  async function openContacts(): Promise<void> {
    const found = await readContacts?.().catch(() => null);
    if (found) setContacts(found);
    else toast.error(t`Allow access to your contacts in your settings first`);
  }

  return (
    <>
      <Text>
        {ofCustomers
          ? t`Choose a CSV, Excel or vCard file. You see what will be added before anything is saved.`
          : t`Choose an .ics calendar file, or a sheet with a date, a time and a name. You see what will be added before anything is saved.`}
      </Text>
      <Button icon={FileUp} label={t`Choose a file`} onPress={chooseFile} />
      {ofCustomers && readContacts && (
        <Button
          variant="outline"
          icon={BookUser}
          label={t`Choose contacts`}
          onPress={openContacts}
        />
      )}
      <Field
        multiline
        label={t`Or paste a list`}
        placeholder={
          ofCustomers
            ? t`One on each line: name, phone`
            : t`Rows from a spreadsheet, with their headings`
        }
        autoCorrect={false}
        value={pasted}
        onChangeText={setPasted}
      />
      {pasted.trim() !== '' && (
        <Button
          variant="secondary"
          label={t`Read this list`}
          onPress={() =>
            onChoose({ fileName: 'pasted.txt', data: encode(pasted) })
          }
        />
      )}
      {contacts && (
        <ContactsSheet
          contacts={contacts}
          onChoose={onChoose}
          onClose={() => setContacts(null)}
        />
      )}
    </>
  );
}
