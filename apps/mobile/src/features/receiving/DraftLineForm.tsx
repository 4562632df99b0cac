import { MAX_LINE_QTY, stockQtySchema } from '@spineout/logic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormInput } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { QuantityInput } from '@/features/forms/QuantityInput';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useInputSchemas } from '@/features/forms/useInputSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { ProductHeading } from '@/features/products/ProductHeading';
import { useAccount } from '@/features/session/AccountContext';
import type { DraftLine } from './receipt-draft';

interface DraftLineFormProps {
  line: DraftLine;
  onSave: (qty: number, unitCost: number) => Promise<void>;
}

export function DraftLineForm({ line, onSave }: DraftLineFormProps): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccount().store;
  const { formatMoneyInput } = useFormatters();
  const { createInteger, price } = useInputSchemas();
  const form = useSchemaForm(
    z.object({ qty: createInteger(stockQtySchema.max(MAX_LINE_QTY)), unitCost: price }),
    { qty: String(line.scannedQty), unitCost: formatMoneyInput(line.unitCost) },
  );
  const save = useAction(
    form.handleSubmit(({ qty, unitCost }) => onSave(qty, unitCost)),
    'inline',
  );
  return (
    <>
      <ProductHeading product={line} details={null} />
      <QuantityInput form={form} name="qty" label={t('orders.receiving.qty')} minQty={0} />
      <FormInput
        form={form}
        name="unitCost"
        label={t('orders.receiving.invoicedCost')}
        unit={currency}
        inputMode="decimal"
      />
      <SubmitButton label={t('orders.lines.save')} action={save} />
    </>
  );
}
