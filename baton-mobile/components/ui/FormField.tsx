import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `Field` bound to one string value of a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Field
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
