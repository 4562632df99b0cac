import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormInput } from '@/components';
import type { SupplierForm } from './useSupplierForm';

interface SupplierFieldsProps {
  form: SupplierForm;
  hasContactFields?: boolean;
}

export function SupplierFields({ form, hasContactFields }: SupplierFieldsProps): ReactNode {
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
        nextName="discountRate"
        label={t('orders.suppliers.fields.leadDays')}
        inputMode="numeric"
      />
      <FormInput
        form={form}
        name="discountRate"
        nextName={hasContactFields ? 'accountNumber' : undefined}
        label={t('orders.suppliers.fields.discountRate')}
        hint={t('orders.suppliers.discountHint')}
        unit="%"
        inputMode="decimal"
      />
      {hasContactFields && (
        <>
          <FormInput
            form={form}
            name="accountNumber"
            nextName="contactNote"
            label={t('orders.suppliers.fields.accountNumber')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FormInput
            form={form}
            name="contactNote"
            label={t('orders.suppliers.fields.contactNote')}
            multiline
          />
        </>
      )}
    </>
  );
}
