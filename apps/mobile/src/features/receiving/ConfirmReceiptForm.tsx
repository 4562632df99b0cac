import { StackActions, useNavigation } from '@react-navigation/native';
import { nullableTextSchema } from '@spineout/logic';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  FilterChip,
  FilterChipRow,
  FormInput,
  Notice,
  SectionHeader,
  Text,
  VStack,
} from '@/components';
import { useAction } from '@/features/errors/useAction';
import { SubmitButton } from '@/features/forms/SubmitButton';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { sumBy } from '@/features/orders/quantities';
import { useSession } from '@/features/session/SessionContext';
import { useSuppliers } from '@/features/suppliers/supplier-hooks';
import { buildReceiptMutation, hasReceivableOrder } from './confirm-receipt';
import type { CustomerHold } from './customer-holds';
import { calculateExcessQty, type ReceiptDraft, sumDraftQuantities } from './receipt-draft';
import { deleteDraftScans } from './receipt-scans';

interface ConfirmReceiptFormProps {
  draft: ReceiptDraft;
  holds: CustomerHold[];
}

/** The content of the sheet that states what `draft` will do, and posts it. */
export function ConfirmReceiptForm({ draft, holds }: ConfirmReceiptFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database, executeMutations } = useSession();
  const form = useSchemaForm(z.object({ invoiceNumber: nullableTextSchema }), {
    invoiceNumber: '',
  });
  const suppliers = (useSuppliers().data ?? []).filter((supplier) => !supplier.archived);
  const [supplierId, setSupplierId] = useState(draft.order?.supplierId ?? null);
  const hasOrder = hasReceivableOrder(draft);
  const excessQty = hasOrder ? sumBy(draft.lines, calculateExcessQty) : 0;
  const quantities = sumDraftQuantities(draft);
  const remainingQty = hasOrder ? quantities.remainingQty : 0;

  const confirm = useAction(
    form.handleSubmit(async ({ invoiceNumber }) => {
      const receipt = buildReceiptMutation(draft, { invoiceNumber, supplierId });
      if (!receipt) return;
      await executeMutations([receipt]);
      const receiptId = receipt.payload.id;
      const result = { receiptId, receivedQty: quantities.scannedQty, remainingQty, holds };
      navigation.dispatch(StackActions.replace('ReceiptResult', result));
      // Queries ignore the scans of a stored receipt, so the result need not wait for this.
      await deleteDraftScans(database, draft.orderId);
    }),
    'inline',
  );

  return (
    <>
      {draft.hasConcurrentReceipt && (
        <Notice tone="warning" message={t('orders.receiving.concurrentReceipt')} />
      )}
      {draft.order && !hasOrder && (
        <Notice tone="warning" message={t('orders.receiving.orderClosed')} />
      )}
      {excessQty > 0 && (
        <Notice tone="warning" message={t('orders.receiving.overReceipt', { count: excessQty })} />
      )}
      {remainingQty > 0 && (
        <Text color="textSecondary">
          {t('orders.receiving.remaining', { count: remainingQty })}
        </Text>
      )}
      {!draft.order && suppliers.length > 0 && (
        <VStack>
          <SectionHeader title={t('orders.suppliers.supplier')} />
          <FilterChipRow>
            {suppliers.map(({ id, name }) => (
              <FilterChip
                key={id}
                label={name}
                isSelected={id === supplierId}
                onPress={() => setSupplierId(id === supplierId ? null : id)}
              />
            ))}
          </FilterChipRow>
        </VStack>
      )}
      <FormInput
        form={form}
        name="invoiceNumber"
        label={t('orders.receiving.invoiceNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <SubmitButton
        label={t(excessQty > 0 ? 'orders.receiving.postWithExtras' : 'orders.receiving.post')}
        action={confirm}
      />
    </>
  );
}
