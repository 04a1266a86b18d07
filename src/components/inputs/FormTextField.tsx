import { useField } from 'formik';
import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps = Omit<TextFieldProps, 'value' | 'error'> & { name: string };

/** Binds a TextField to the Formik field `name`. Its error appears after a blur or a submit. */
export function FormTextField({
  name,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps): ReactElement {
  const [field, meta, helpers] = useField<string>(name);

  return (
    <TextField
      value={field.value}
      error={meta.touched ? meta.error : undefined}
      onChangeText={(text) => {
        void helpers.setValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        void helpers.setTouched(true);
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}
