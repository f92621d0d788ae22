import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useLocalize } from '@/context';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A `TextField` bound to react-hook-form. It holds text as typed; the schema does the casting. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  defaultValue,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  const localize = useLocalize();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    defaultValue: defaultValue as FieldPathValue<Values, typeof name>,
  });
  return (
    <TextField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message ? localize(error.message) : undefined}
      {...rest}
    />
  );
}
