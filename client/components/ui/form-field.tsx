import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import { Field, type FieldProps } from './field';

interface Props<Values extends FieldValues, Clean> extends FieldProps {
  control: Control<Values, unknown, Clean>;
  name: Path<Values>;
  /** Says how the typed text will be understood. */
  read?: (typed: string) => string | null;
}

/** A `Field` bound to a form's text value and its error. */
export function FormField<Values extends FieldValues, Clean>({
  control,
  name,
  read,
  ...rest
}: Props<Values, Clean>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      readAs={read?.(value ?? '')}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}
