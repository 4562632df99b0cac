import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow, FormInput, SectionHeader, VStack } from '@/components';
import { useAccount } from '@/features/session/AccountContext';
import type { ProductForm } from './product-form-schema';

export function PriceFields({ form }: { form: ProductForm }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccount().store;
  return (
    <>
      <VStack>
        <SectionHeader title={t('products.form.pricesSection')} />
        <FieldRow>
          <FormInput
            form={form}
            name="retailPrice"
            nextName="costPrice"
            label={t('products.fields.retailPrice')}
            unit={currency}
            inputMode="decimal"
          />
          <FormInput
            form={form}
            name="costPrice"
            nextName="taxRate"
            label={t('products.fields.costPrice')}
            unit={currency}
            inputMode="decimal"
          />
        </FieldRow>
      </VStack>
      <FormInput
        form={form}
        name="taxRate"
        nextName="location"
        label={t('products.fields.taxRate')}
        unit="%"
        inputMode="decimal"
      />
    </>
  );
}
