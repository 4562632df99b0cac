import { lineQtySchema, noteSchema, stockQtySchema, type Product } from '@spineout/logic';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  BottomSheet,
  Button,
  FormInput,
  SegmentedControl,
  Text,
  type SheetProps,
} from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { QuantityInput } from '@/features/forms/QuantityInput';
import { useInputSchemas } from '@/features/forms/useInputSchemas';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useShowToast } from '@/state/AppStoresContext';
import { useRecordMovements } from './useRecordMovements';

const ADJUSTMENT_MODES = ['set', 'writeOff', 'refund'] as const;
type AdjustmentMode = (typeof ADJUSTMENT_MODES)[number];

interface AdjustmentProps {
  product: Product;
  onClose: () => void;
}

/** Administrators set the quantity, write copies off or record a refund. Staff record refunds. */
export function AdjustStockSheet({
  product,
  ...sheetProps
}: AdjustmentProps & SheetProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  return (
    <BottomSheet
      {...sheetProps}
      title={t(isAdmin ? 'stock.adjust.title' : 'stock.adjust.refund.label')}
    >
      {isAdmin ? (
        <AdjustmentModes product={product} onClose={sheetProps.onClose} />
      ) : (
        <AdjustmentForm mode="refund" product={product} onClose={sheetProps.onClose} />
      )}
    </BottomSheet>
  );
}

function AdjustmentModes(props: AdjustmentProps): ReactNode {
  const { t } = useTranslation();
  const [mode, setMode] = useState<AdjustmentMode>('set');
  const { store } = useAccount();
  const modes = ADJUSTMENT_MODES.filter(
    (value) => value !== 'refund' || store.salesSource === 'app',
  );
  const segments = modes.map((value) => ({
    value,
    label: t(`stock.adjust.${value}.label`),
  }));
  return (
    <>
      <SegmentedControl segments={segments} value={mode} onChange={setMode} />
      <AdjustmentForm key={mode} mode={mode} {...props} />
    </>
  );
}

function AdjustmentForm({
  mode,
  product,
  onClose,
}: AdjustmentProps & { mode: AdjustmentMode }): ReactNode {
  const { t } = useTranslation();
  const { executeMutations } = useSession();
  const { formatCount } = useFormatters();
  const { createInteger } = useInputSchemas();
  const showToast = useShowToast();
  const recordMovements = useRecordMovements();
  const form = useSchemaForm(
    z.object({
      qty: createInteger(mode === 'set' ? stockQtySchema : lineQtySchema),
      note: noteSchema,
    }),
    { qty: mode === 'set' ? String(Math.max(0, product.onHand)) : '1', note: '' },
  );

  const save = useAction(
    form.handleSubmit(async ({ qty, note }) => {
      const productId = product.id;
      const message = t(`stock.adjust.${mode}.done`, { count: qty });
      if (mode === 'set') {
        await executeMutations([
          { table: 'stock_levels', op: 'insert', payload: { productId, qty, note } },
        ]);
        showToast({ message });
      } else if (mode === 'writeOff') {
        await recordMovements([{ productId, delta: -qty, reason: 'manual', note }], message);
      } else {
        await recordMovements([{ productId, delta: qty, reason: 'sale_adjust', note }], message);
      }
      onClose();
    }),
  );

  return (
    <>
      <Text color="textSecondary">
        {t(`stock.adjust.${mode}.hint`, { qty: formatCount(product.onHand) })}
      </Text>
      <QuantityInput
        form={form}
        name="qty"
        label={t(`stock.adjust.${mode}.qtyLabel`)}
        minQty={mode === 'set' ? 0 : 1}
      />
      <FormInput
        form={form}
        name="note"
        label={t('common.optionalNote')}
        placeholder={t(`stock.adjust.${mode}.notePlaceholder`)}
      />
      <Button label={t(`stock.adjust.${mode}.submit`)} isBusy={save.isBusy} onPress={save.run} />
    </>
  );
}
