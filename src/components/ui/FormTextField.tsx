import { useField } from 'formik';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps extends Omit<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'onBlur'> {
  /** Path of a string in the enclosing Formik form's values. */
  name: string;
}

/** A TextField bound to Formik. Its error shows once the field is touched or the form submitted. */
export function FormTextField({ name, ...fieldProps }: FormTextFieldProps): ReactElement {
  const [field, meta, helpers] = useField<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      error={meta.touched ? meta.error : undefined}
      onChangeText={(text) => void helpers.setValue(text)}
      onBlur={() => void helpers.setTouched(true)}
    />
  );
}
