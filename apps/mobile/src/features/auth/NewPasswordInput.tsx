import { MIN_PASSWORD_LENGTH } from '@spineout/logic';
import type { ReactNode } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormInput } from '@/components';

interface NewPasswordInputProps<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  onSubmit: () => void;
}

/** The last field of a form that sets a password. The keyboard's return key calls `onSubmit`. */
export function NewPasswordInput<Values extends FieldValues, Output>({
  onSubmit,
  ...inputProps
}: NewPasswordInputProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  return (
    <FormInput
      {...inputProps}
      hint={t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
      isPassword
      autoComplete="new-password"
      enterKeyHint="go"
      onSubmitEditing={() => onSubmit()}
    />
  );
}
