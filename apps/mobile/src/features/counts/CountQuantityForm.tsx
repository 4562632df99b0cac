import { MAX_STOCK_QTY } from '@spineout/logic';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useAction } from '@/features/errors/useAction';
import { QuantityInput } from '@/features/forms/QuantityInput';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useInputSchemas } from '@/features/forms/useInputSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';

interface CountQuantityFormProps {
  label: string;
  submitLabel: string;
  initialQty: number;
  minQty: number;
  onSubmit: (qty: number) => Promise<void>;
}

export function CountQuantityForm({
  label,
  submitLabel,
  initialQty,
  minQty,
  onSubmit,
}: CountQuantityFormProps): ReactNode {
  const { createInteger } = useInputSchemas();
  const qtySchema = createInteger(z.int().min(minQty).max(MAX_STOCK_QTY));
  const form = useSchemaForm(z.object({ qty: qtySchema }), { qty: String(initialQty) });
  const submit = useAction(
    form.handleSubmit(({ qty }) => onSubmit(qty)),
    'inline',
  );

  return (
    <>
      <QuantityInput
        form={form}
        name="qty"
        label={label}
        minQty={minQty}
        enterKeyHint="done"
        onSubmitEditing={() => submit.run()}
      />
      <SubmitButton label={submitLabel} action={submit} />
    </>
  );
}
