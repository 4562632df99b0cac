import { isCurrencyCode, newAccountSchema, storeSchema } from '@spineout/logic';
import type { ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow, FormInput, Page, PageScrollView, Text, TopBar } from '@/components';
import { NewAccountFields } from '@/features/auth/NewAccountFields';
import { useStartSession } from '@/features/auth/useStartSession';
import { CurrencyField } from '@/features/forms/CurrencyField';
import { createRateInputSchema } from '@/features/forms/input-schemas';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSubmitAction } from '@/features/forms/useSubmitAction';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { useServices } from '@/platform/ServicesContext';

const JAPANESE_TAX_PERCENT = '10';

export function CreateStoreScreen(): ReactNode {
  const { t } = useTranslation();
  const { currency, timeZone, decimalSeparator } = useServices().locale;
  const startSession = useStartSession();
  const form = useSchemaForm(
    newAccountSchema.extend({
      storeName: storeSchema.shape.name,
      currency: storeSchema.shape.currency,
      defaultTaxRate: createRateInputSchema(t, decimalSeparator),
    }),
    {
      storeName: '',
      currency: isCurrencyCode(currency) ? currency : 'USD',
      defaultTaxRate: currency === 'JPY' ? JAPANESE_TAX_PERCENT : '',
      displayName: '',
      email: '',
      password: '',
    },
  );
  const { promptSheet } = useUnsavedChangesGuard(form.formState.isDirty);
  const createStore = useSubmitAction(
    form,
    (values) =>
      startSession((api) => api.POST('/auth/register', { body: { ...values, timeZone } })),
    { email_taken: 'email' },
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
        <FormProvider {...form}>
          <NewAccountFields onSubmit={createStore.run} />
        </FormProvider>
      </PageScrollView>
      {promptSheet}
    </Page>
  );
}
