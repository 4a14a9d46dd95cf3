import { LIMITS } from '@barbershop/core/limits';
import { t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Field, type FieldProps } from './field';
import { IconButton } from './icon-button';

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** The label doubles as the placeholder. */
export function SearchField(props: Props): ReactElement {
  return (
    <Field
      hideLabel
      icon={Search}
      placeholder={props.label}
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={LIMITS.searchChars}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon={X}
            label={t`Clear`}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
