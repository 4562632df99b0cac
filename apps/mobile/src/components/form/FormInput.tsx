import type { ReactNode } from 'react';
import { Controller, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { InputField, type InputFieldProps } from './InputField';

export interface FormFieldProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The field that the keyboard's return key focuses. */
  nextName?: FieldPath<Values>;
}

/** An `InputField` bound to a string value of a react-hook-form form. */
export function FormInput<Values extends FieldValues, Output>({
  form,
  name,
  nextName,
  ...fieldProps
}: FormFieldProps<Values, Output> & InputFieldProps): ReactNode {
  const nextFieldProps: Partial<InputFieldProps> | undefined = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <InputField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          errorMessage={fieldState.error?.message}
          {...nextFieldProps}
          {...fieldProps}
        />
      )}
    />
  );
}
