import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow, FormInput, SectionHeader, VStack } from '@/components';
import { useAccount } from '@/features/session/AccountContext';
import type { ProductForm } from './product-form-schema';

export function PriceFields({ form }: { form: ProductForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <VStack>
        <SectionHeader title={t('products.form.pricesSection')} />
        <PriceRow form={form} nextName="taxRate" />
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

export function PriceRow({
  form,
  nextName,
}: {
  form: ProductForm;
  nextName?: 'taxRate';
}): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccount().store;
  return (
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
        nextName={nextName}
        label={t('products.fields.costPrice')}
        unit={currency}
        inputMode="decimal"
      />
    </FieldRow>
  );
}
