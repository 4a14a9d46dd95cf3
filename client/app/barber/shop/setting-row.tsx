import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import * as z from 'zod';
import { Chip } from '@/components/ui/chip';
import { FormField } from '@/components/ui/form-field';
import { MenuRow } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import { WriteButton } from '@/components/ui/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { usePhone } from '@/hooks/phone';
import { useCallMutation } from '@/hooks/use-call-mutation';
import { useEditForm } from '@/hooks/use-edit-form';
import { toast } from '@/services/toast';
import {
  type SettingName,
  type TypedSetting,
  typedSettings,
} from './typed-settings';

interface Props {
  name: SettingName;
}

function SettingSheet({
  name,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const shop = useOwnShop();
  const setting: TypedSetting = typedSettings()[name];
  const { label, unit, suggestions = [] } = setting;
  const form = useEditForm(z.object({ [name]: setting.schema }), {
    [name]: setting.text(shop),
  });
  const save = useCallMutation('editShop', {
    form,
    onDone: () => {
      onClose();
      toast.success(t`${label} saved`);
    },
  });
  const submit = form.handleEdits((change) =>
    save.run({ shopId: shop.id, ...change }),
  );
  return (
    <Sheet
      title={label}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<WriteButton write={save} label={t`Save`} onPress={submit} />}
    >
      <FormField
        control={form.control}
        name={name}
        label={unit ? `${label} (${unit})` : label}
        hideLabel={!unit}
        icon={setting.icon}
        hint={setting.hint}
        autoFocus
        autoCorrect={false}
        onSubmitEditing={() => submit()}
        {...setting.keyboard}
      />
      {suggestions.length > 0 && (
        <Row gap="sm" wrap>
          {suggestions.map((text) => (
            <Chip
              key={text}
              label={text}
              spokenLabel={unit && `${text} ${unit}`}
              onPress={() =>
                form.setValue(name, text, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          ))}
        </Row>
      )}
    </Sheet>
  );
}

/** A setting with its value, which opens a sheet to change it. */
export function SettingRow({ name }: Props): ReactElement {
  const shop = useOwnShop();
  const [editing, setEditing] = useState(false);
  const setting: TypedSetting = typedSettings()[name];
  const { label, icon, text, summary = text } = setting;
  const phone = usePhone(name === 'phone' ? shop.phone : null, shop.country);
  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        hint={phone || summary(shop) || t`Not set`}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <SettingSheet name={name} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
