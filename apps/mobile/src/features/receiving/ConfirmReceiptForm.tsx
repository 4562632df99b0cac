import { StackActions, useNavigation } from '@react-navigation/native';
import { nullableTextSchema } from '@spineout/logic';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  Button,
  FilterChip,
  FilterChipRow,
  FormInput,
  Notice,
  SectionHeader,
  Text,
  VStack,
} from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useSchemaForm } from '@/features/forms/useSchemaForm';
import { sumBy } from '@/features/orders/quantities';
import { useSession } from '@/features/session/SessionContext';
import { useSuppliers } from '@/features/suppliers/supplier-hooks';
import { confirmReceipt, hasReceivableOrder } from './confirm-receipt';
import { calculateExcessQty, type ReceiptDraft, sumDraftQuantities } from './receipt-draft';

/** The content of the sheet that states what `draft` will do, and posts it. */
export function ConfirmReceiptForm({ draft }: { draft: ReceiptDraft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const form = useSchemaForm(z.object({ invoiceNumber: nullableTextSchema }), {
    invoiceNumber: '',
  });
  const suppliers = (useSuppliers().data ?? []).filter((supplier) => !supplier.archived);
  const [supplierId, setSupplierId] = useState(draft.order?.supplierId ?? null);
  const hasOrder = hasReceivableOrder(draft);
  const excessQty = hasOrder ? sumBy(draft.lines, calculateExcessQty) : 0;
  const { scannedQty, remainingQty } = sumDraftQuantities(draft);

  const confirm = useAction(
    form.handleSubmit(async ({ invoiceNumber }) => {
      const readyOrderIds = await confirmReceipt(session, draft, { invoiceNumber, supplierId });
      navigation.dispatch(
        StackActions.replace('ReceiptResult', {
          receiptId: draft.firstScan?.receiptId,
          receivedQty: scannedQty,
          readyOrderIds,
        }),
      );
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
      {hasOrder && remainingQty > 0 && (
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
      {confirm.errorMessage !== null && <Notice tone="error" message={confirm.errorMessage} />}
      <Button
        label={t(excessQty > 0 ? 'orders.receiving.postWithExtras' : 'orders.receiving.post')}
        isBusy={confirm.isBusy}
        onPress={confirm.run}
      />
    </>
  );
}
