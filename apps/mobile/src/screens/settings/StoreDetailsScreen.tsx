import { buildFieldUpdate, storeSchema } from '@spineout/logic';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormInput, Notice, Page, PageScrollView, TopBar } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { CurrencyField } from '@/features/forms/CurrencyField';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useInputSchemas } from '@/features/forms/useInputSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useSubmitAction } from '@/features/forms/useSubmitAction';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { TimeZoneField } from '@/features/settings/TimeZoneField';
import type { ScreenProps } from '@/navigation/root-stack';
import { useShowToast } from '@/state/AppStoresContext';

export function StoreDetailsScreen({ navigation }: ScreenProps<'StoreDetails'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { executeMutations } = useSession();
  const { formatRateInput } = useFormatters();
  const inputSchemas = useInputSchemas();
  // Comparing with the row as it was opened avoids reverting an edit that syncs in meanwhile.
  const [initialStore] = useState(useAccount().store);
  const form = useSchemaForm(
    storeSchema
      .pick({ name: true, currency: true, timeZone: true })
      .extend({ defaultTaxRate: inputSchemas.rate }),
    {
      name: initialStore.name,
      currency: initialStore.currency,
      timeZone: initialStore.timeZone,
      defaultTaxRate: formatRateInput(initialStore.defaultTaxRate),
    },
  );
  const { allowNavigation, promptSheet } = useUnsavedChangesGuard(form.formState.isDirty);
  const saveStore = useSubmitAction(form, async (values) => {
    const payload = buildFieldUpdate(initialStore, values);
    if (Object.keys(payload.changes).length > 0) {
      await executeMutations([{ table: 'stores', op: 'update', payload }]);
      showToast({ message: t('settings.store.saved') });
    }
    allowNavigation();
    navigation.goBack();
  });

  return (
    <Page>
      <TopBar title={t('settings.store.title')} dismissal="close" />
      <PageScrollView footer={<SubmitButton label={t('common.saveChanges')} action={saveStore} />}>
        <FormInput
          form={form}
          name="name"
          nextName="defaultTaxRate"
          label={t('settings.store.name')}
          autoCapitalize="words"
        />
        <Controller
          control={form.control}
          name="currency"
          render={({ field }) => (
            <>
              <CurrencyField value={field.value} onChange={field.onChange} />
              {field.value !== initialStore.currency && (
                <Notice
                  tone="warning"
                  message={t('settings.store.currencyWarning', { currency: field.value })}
                />
              )}
            </>
          )}
        />
        <FormInput
          form={form}
          name="defaultTaxRate"
          label={t('settings.store.defaultTaxRate')}
          hint={t('settings.store.defaultTaxRateHint')}
          placeholder="0"
          unit="%"
          inputMode="decimal"
        />
        <Controller
          control={form.control}
          name="timeZone"
          render={({ field, fieldState }) => (
            <TimeZoneField
              value={field.value}
              onChange={field.onChange}
              errorMessage={fieldState.error?.message}
            />
          )}
        />
      </PageScrollView>
      {promptSheet}
    </Page>
  );
}
