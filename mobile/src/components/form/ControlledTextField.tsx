import { useController, type Control, type FieldPath } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface ControlledTextFieldProps<Texts extends Record<string, string>, Values> extends TextFieldProps {
  control: Control<Texts, unknown, Values>;
  name: FieldPath<Texts>;
}

/** A TextField bound to a field of a form, whose schema gives translated error messages. */
export function ControlledTextField<Texts extends Record<string, string>, Values>({
  control,
  name,
  ...textFieldProps
}: ControlledTextFieldProps<Texts, Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...textFieldProps}
    />
  );
}
