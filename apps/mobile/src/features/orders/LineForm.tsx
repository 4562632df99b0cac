import { lineQtySchema, type PricedLine } from '@spineout/logic';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, ButtonRow, FieldRow, FormInput, Notice } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { QuantityInput } from '@/features/forms/QuantityInput';
import { useInputSchemas } from '@/features/forms/useInputSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { ProductHeading } from '@/features/products/ProductHeading';
import { useAccount } from '@/features/session/AccountContext';
import type { LineProduct } from './line-product';

interface LineFormProps {
  product: LineProduct;
  initialValues: PricedLine;
  unitPriceLabel: string;
  hasTaxRate?: boolean;
  onSave: (values: PricedLine) => Promise<void>;
  onRemove: () => void;
}

/** The content of a sheet that edits one priced line. */
export function LineForm({
  product,
  initialValues,
  unitPriceLabel,
  hasTaxRate = true,
  onSave,
  onRemove,
}: LineFormProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccount().store;
  const { formatMoneyInput, formatRateInput } = useFormatters();
  const { createInteger, price, rate } = useInputSchemas();
  const form = useSchemaForm(
    z.object({ qty: createInteger(lineQtySchema), unitPrice: price, taxRate: rate }),
    {
      qty: String(initialValues.qty),
      unitPrice: formatMoneyInput(initialValues.unitPrice),
      taxRate: formatRateInput(initialValues.taxRate),
    },
  );
  const save = useAction(
    form.handleSubmit((values) => onSave(values)),
    'inline',
  );

  return (
    <>
      <ProductHeading product={product} details={null} />
      <QuantityInput form={form} name="qty" label={t('orders.lines.qty')} minQty={1} />
      <FieldRow>
        <FormInput
          form={form}
          name="unitPrice"
          nextName={hasTaxRate ? 'taxRate' : undefined}
          label={unitPriceLabel}
          unit={currency}
          inputMode="decimal"
        />
        {hasTaxRate && (
          <FormInput
            form={form}
            name="taxRate"
            label={t('products.fields.taxRate')}
            unit="%"
            inputMode="decimal"
          />
        )}
      </FieldRow>
      {save.errorMessage !== null && <Notice tone="error" message={save.errorMessage} />}
      <ButtonRow>
        <Button
          variant="secondary"
          icon={Trash2}
          label={t('orders.lines.remove')}
          onPress={onRemove}
        />
        <Button label={t('orders.lines.save')} isBusy={save.isBusy} onPress={save.run} />
      </ButtonRow>
    </>
  );
}
