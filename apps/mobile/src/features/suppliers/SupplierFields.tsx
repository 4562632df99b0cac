import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormInput } from '@/components';
import type { SupplierForm } from './useSupplierForm';

export function SupplierFields({ form }: { form: SupplierForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormInput
        form={form}
        name="name"
        nextName="leadDays"
        label={t('orders.suppliers.fields.name')}
        autoCapitalize="words"
      />
      <FormInput
        form={form}
        name="leadDays"
        nextName="accountNumber"
        label={t('orders.suppliers.fields.leadDays')}
        inputMode="numeric"
      />
      <FormInput
        form={form}
        name="accountNumber"
        nextName="discountRate"
        label={t('orders.suppliers.fields.accountNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormInput
        form={form}
        name="discountRate"
        nextName="contactNote"
        label={t('orders.suppliers.fields.discountRate')}
        hint={t('orders.suppliers.discountHint')}
        unit="%"
        inputMode="decimal"
      />
      <FormInput
        form={form}
        name="contactNote"
        label={t('orders.suppliers.fields.contactNote')}
        multiline
      />
    </>
  );
}
