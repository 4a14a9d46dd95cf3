import { useState, type ReactElement } from 'react';
import * as z from 'zod';
import { Chip } from '@/components/chip';
import { FormField } from '@/components/form-field';
import { MenuRow } from '@/components/rows';
import { Sheet } from '@/components/sheet';
import { Row } from '@/components/stack';
import { WriteButton } from '@/components/write-button';
import { useOwnShop } from '@/hooks/own-shop';
import { useCheckedForm } from '@/hooks/use-checked-form';
import { useWrite } from '@/hooks/use-write';
import { toast } from '@/services/toast';
import {
  TYPED_SETTINGS,
  type SettingName,
  type TypedSetting,
} from './typed-settings';

interface Props {
  name: SettingName;
}

function SettingSheet({
  name,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const shop = useOwnShop();
  const setting: TypedSetting = TYPED_SETTINGS[name];
  const { label, unit, suggestions = [] } = setting;
  const form = useCheckedForm(z.object({ [name]: setting.schema }), {
    [name]: setting.text(shop),
  });
  const save = useWrite('editShop', {
    form,
    onDone: () => {
      onClose();
      toast.success(`${label} saved`);
    },
  });
  const submit = form.handleSubmit((change) =>
    save.run({ shopId: shop.id, ...change }),
  );
  return (
    <Sheet
      title={label}
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<WriteButton write={save} label="Save" onPress={submit} />}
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
  const setting: TypedSetting = TYPED_SETTINGS[name];
  const { label, icon, text, summary = text } = setting;
  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        hint={summary(shop) || 'Not set'}
        onPress={() => setEditing(true)}
      />
      {editing && (
        <SettingSheet name={name} onClose={() => setEditing(false)} />
      )}
    </>
  );
}
