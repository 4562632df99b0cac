import {
  emailSchema,
  isCurrencyCode,
  memberSchema,
  MIN_PASSWORD_LENGTH,
  newPasswordSchema,
  storeSchema,
} from '@spineout/logic';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  FieldRow,
  FormInput,
  Page,
  PageScrollView,
  SectionHeader,
  Text,
  TopBar,
  VStack,
} from '@/components';
import { EMAIL_INPUT_PROPS } from '@/features/auth/input-props';
import { useStartSession } from '@/features/auth/useStartSession';
import { useAction } from '@/features/errors/useAction';
import { CurrencyField } from '@/features/forms/CurrencyField';
import { createRateInputSchema } from '@/features/forms/input-schemas';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { useServices } from '@/platform/ServicesContext';

export function CreateStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { currency, timeZone, decimalSeparator } = useServices().locale;
  const startSession = useStartSession();
  const form = useSchemaForm(
    z.object({
      storeName: storeSchema.shape.name,
      currency: storeSchema.shape.currency,
      defaultTaxRate: createRateInputSchema(t, decimalSeparator),
      displayName: memberSchema.shape.displayName,
      email: emailSchema,
      password: newPasswordSchema,
    }),
    {
      storeName: '',
      currency: isCurrencyCode(currency) ? currency : 'USD',
      defaultTaxRate: '',
      displayName: '',
      email: '',
      password: '',
    },
  );
  const { promptSheet } = useUnsavedChangesGuard(form.formState.isDirty);
  const createStore = useAction(
    form.handleSubmit((values) =>
      startSession((api) => api.POST('/auth/register', { body: { ...values, timeZone } })),
    ),
    'inline',
  );

  return (
    <Page>
      <TopBar title={t('auth.createStore')} />
      <PageScrollView
        footer={<SubmitButton label={t('auth.createStoreSubmit')} action={createStore} />}
      >
        <Text color="textSecondary">{t('auth.createStoreHint')}</Text>
        <FormInput
          form={form}
          name="storeName"
          nextName="defaultTaxRate"
          label={t('auth.storeName')}
          autoCapitalize="words"
        />
        <FieldRow>
          <Controller
            control={form.control}
            name="currency"
            render={({ field }) => <CurrencyField value={field.value} onChange={field.onChange} />}
          />
          <FormInput
            form={form}
            name="defaultTaxRate"
            nextName="displayName"
            label={t('auth.taxRate')}
            placeholder="0"
            unit="%"
            inputMode="decimal"
          />
        </FieldRow>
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
        <FormInput
          form={form}
          name="email"
          nextName="password"
          label={t('auth.email')}
          placeholder={t('auth.emailPlaceholder')}
          {...EMAIL_INPUT_PROPS}
        />
        <FormInput
          form={form}
          name="password"
          label={t('auth.password')}
          hint={t('auth.passwordHint', { limit: MIN_PASSWORD_LENGTH })}
          isPassword
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={() => createStore.run()}
        />
      </PageScrollView>
      {promptSheet}
    </Page>
  );
}
