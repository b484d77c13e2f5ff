import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import {NumberField, TextField, type TextFieldProps} from './TextField';

export interface FormFieldProps<TValues extends FieldValues, TOutput> extends TextFieldProps {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
  kind?: 'text' | 'integer' | 'decimal';
}

/** A text or number field bound to a string value of a react-hook-form form. */
export function FormField<TValues extends FieldValues, TOutput>({
  control,
  name,
  kind = 'text',
  ...fieldProps
}: FormFieldProps<TValues, TOutput>): ReactElement {
  const {field, fieldState} = useController({control, name});
  const boundProps = {
    ref: field.ref,
    value: field.value,
    onChangeText: field.onChange,
    onBlur: field.onBlur,
    error: fieldState.error?.message,
    ...fieldProps,
  };
  return kind === 'text' ? (
    <TextField {...boundProps} />
  ) : (
    <NumberField isInteger={kind === 'integer'} {...boundProps} />
  );
}
