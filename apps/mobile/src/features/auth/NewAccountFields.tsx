import type { NewAccount } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormInput, SectionHeader, VStack } from '@/components';
import { EmailInput } from './EmailInput';
import { NewPasswordInput } from './NewPasswordInput';

/** The fields of `newAccountSchema`, bound to the enclosing `FormProvider`. */
export function NewAccountFields({ onSubmit }: { onSubmit: () => void }): ReactNode {
  const { t } = useTranslation();
  const form = useFormContext<NewAccount>();
  return (
    <>
      <VStack>
        <SectionHeader title={t('auth.accountSection')} />
        <FormInput
          form={form}
          name="displayName"
          nextName="email"
          label={t('auth.displayName')}
          autoComplete="name"
          autoCapitalize="words"
        />
      </VStack>
      <EmailInput form={form} name="email" nextName="password" />
      <NewPasswordInput
        form={form}
        name="password"
        label={t('auth.password')}
        onSubmit={onSubmit}
      />
    </>
  );
}
