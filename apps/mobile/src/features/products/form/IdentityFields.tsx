import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormInput, IconButton, SegmentedControl } from '@/components';
import { SuggestionChips } from '@/features/forms/SuggestionChips';
import { useCategories } from '../product-hooks';
import { CodeScanner } from './CodeScanner';
import type { ProductForm } from './product-form-schema';
import { TitleFields } from './TitleFields';
import { useBookPrefill } from './useBookPrefill';

interface IdentityFieldsProps {
  form: ProductForm;
  isNewProduct: boolean;
}

export function IdentityFields({ form, isNewProduct }: IdentityFieldsProps): ReactNode {
  const { t } = useTranslation();
  const categories = useCategories();
  const prefillStatus = useBookPrefill(form, isNewProduct);
  const [isScanning, setIsScanning] = useState(false);
  const [kind, code, category] = useWatch({
    control: form.control,
    name: ['kind', 'code', 'category'],
  });
  const hasCodeHint = code === '' || prefillStatus !== 'none';

  function fillCode(scannedCode: string): void {
    form.setValue('code', scannedCode, { shouldDirty: true, shouldValidate: true });
    setIsScanning(false);
  }

  return (
    <>
      <SegmentedControl
        segments={[
          { value: 'book', label: t('products.kinds.book') },
          { value: 'merchandise', label: t('products.kinds.merchandise') },
        ]}
        value={kind}
        onChange={(value) => form.setValue('kind', value, { shouldDirty: true })}
      />
      <FormInput
        form={form}
        name="code"
        nextName="title"
        label={t('products.fields.code')}
        hint={hasCodeHint ? t(`products.form.codeHints.${prefillStatus}`) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        trailing={
          <IconButton
            variant={isScanning ? 'selected' : 'plain'}
            icon={ScanBarcode}
            label={t('scanning.scanBarcode')}
            onPress={() => setIsScanning(!isScanning)}
          />
        }
      />
      {isScanning && <CodeScanner onCode={fillCode} />}
      <TitleFields form={form} nextName="publisher" />
      <FormInput
        form={form}
        name="publisher"
        nextName="category"
        label={t(kind === 'book' ? 'products.fields.publisher' : 'products.form.brand')}
        autoCapitalize="words"
      />
      <FormInput
        form={form}
        name="category"
        nextName="retailPrice"
        label={t('products.fields.category')}
      />
      <SuggestionChips
        suggestions={categories}
        text={category}
        onSelect={(value) => form.setValue('category', value, { shouldDirty: true })}
      />
    </>
  );
}
