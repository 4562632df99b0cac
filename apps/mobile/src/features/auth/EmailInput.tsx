import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormInput, type FormFieldProps } from '@/components';

export function EmailInput<Values extends FieldValues, Output>(
  fieldProps: FormFieldProps<Values, Output>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormInput
      {...fieldProps}
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
