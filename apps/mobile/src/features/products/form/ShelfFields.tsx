import { canEditProductField, type Product } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldRow, FormInput, SectionHeader, VStack } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { SuggestionChips } from '@/features/forms/SuggestionChips';
import { useAccount } from '@/features/session/AccountContext';
import { useLocations } from '../product-hooks';
import type { ProductForm } from './product-form-schema';

interface ShelfFieldsProps {
  form: ProductForm;
  product?: Product;
}

export function ShelfFields({ form, product }: ShelfFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { member, isAdmin } = useAccount();
  const { formatCount } = useFormatters();
  const locations = useLocations().map((summary) => summary.location);
  const location = useWatch({ control: form.control, name: 'location' });
  const canEditReorderLevel = !product || canEditProductField(member.role, 'reorderLevel');
  const fieldAfterOnHand = canEditReorderLevel ? 'reorderLevel' : 'notes';

  return (
    <>
      <VStack>
        <SectionHeader title={t('products.form.shelfSection')} />
        <FormInput
          form={form}
          name="location"
          nextName={isAdmin ? 'onHand' : fieldAfterOnHand}
          label={t('products.fields.location')}
          placeholder={t('products.form.locationPlaceholder')}
        />
      </VStack>
      <SuggestionChips
        suggestions={locations}
        text={location}
        onSelect={(value) => form.setValue('location', value, { shouldDirty: true })}
      />
      {canEditReorderLevel && (
        <FieldRow>
          {isAdmin && (
            <FormInput
              form={form}
              name="onHand"
              nextName="reorderLevel"
              label={t('products.fields.onHand')}
              placeholder={formatCount(product?.onHand ?? 0)}
              inputMode="numeric"
            />
          )}
          <FormInput
            form={form}
            name="reorderLevel"
            nextName="notes"
            label={t('products.fields.reorderLevel')}
            hint={t('products.form.reorderLevelHint')}
            placeholder={t('common.none')}
            inputMode="numeric"
          />
        </FieldRow>
      )}
      <FormInput form={form} name="notes" label={t('products.fields.notes')} multiline />
      {isAdmin && (
        <FormInput
          form={form}
          name="sku"
          label={t('products.fields.sku')}
          hint={t('products.form.skuHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </>
  );
}
