import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { DateTimeField } from './DateTimeField';
import type { DateTimeFieldProps } from './dateTimeFieldProps';
import { TextField, type TextFieldProps } from './TextField';

export interface StringFieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: StringFieldBinding<Values, Output> & TextFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: StringFieldBinding<Values, Output> & Omit<DateTimeFieldProps, 'value' | 'onChange'>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateTimeField value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...fieldProps} />
  );
}
