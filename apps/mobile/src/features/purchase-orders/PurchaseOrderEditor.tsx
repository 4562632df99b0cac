import {
  calculatePurchaseTotals,
  isPurchaseOrderEditable,
  type PricedLine,
  type Product,
} from '@spineout/logic';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, GroupRow, IconTile, RowGroup } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { AddLineButtons } from '@/features/orders/AddLineButtons';
import { LineEditorFooter } from '@/features/orders/LineEditorFooter';
import { LineForm } from '@/features/orders/LineForm';
import { LineList, MAX_SHORT_LIST_LENGTH } from '@/features/orders/LineList';
import { LineScanner } from '@/features/orders/LineScanner';
import { LineSearchSheet } from '@/features/orders/LineSearchSheet';
import { sumBy } from '@/features/orders/quantities';
import type { ScanResult } from '@/features/orders/ScanResultRow';
import { TotalsCard } from '@/features/orders/TotalsCard';
import { useLineEditor } from '@/features/orders/useLineEditor';
import { executeDerivedMutations } from '@/features/session/derived-mutations';
import { useSession } from '@/features/session/SessionContext';
import { DeliveryRows } from './DeliveryRows';
import { countTitles } from './purchase-order-display';
import {
  buildPurchaseAdditions,
  buildPurchaseLineRemoval,
  buildPurchaseLineUpdate,
} from './purchase-order-mutations';
import type { PurchaseLineDetail, PurchaseOrderDetail } from './purchase-order-queries';
import { PurchaseLineRow } from './PurchaseLineRow';
import { PurchaseOrderFooter } from './PurchaseOrderFooter';
import { PurchaseOrderHeader } from './PurchaseOrderHeader';

export function PurchaseOrderEditor({ order }: { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { formatMoney } = useFormatters();
  const { lines } = order;
  const totals = calculatePurchaseTotals(lines);
  const editor = useLineEditor(isPurchaseOrderEditable(order.status), buildPurchaseLineRemoval);
  const { isEditable, isScanning, editedLine, searchSheetRef, addLineProps } = editor;

  function addProduct(product: Product): Promise<void> {
    return executeDerivedMutations(session, (executor) =>
      buildPurchaseAdditions(executor, order, [{ productId: product.id, qty: 1 }]),
    );
  }

  function describeProduct(productId: string): ScanResult | null {
    const line = lines.find(
      (candidate) => candidate.productId === productId && candidate.customerOrderLineId === null,
    );
    if (!line) return null;
    return {
      tone: 'success',
      title: line.title,
      details: t('orders.lines.scanned', { qty: line.qtyOrdered }),
    };
  }

  async function saveLine(
    line: PurchaseLineDetail,
    { qty, unitPrice, taxRate }: PricedLine,
  ): Promise<void> {
    await session.executeMutations([
      buildPurchaseLineUpdate(line, { qtyOrdered: qty, unitCost: unitPrice, taxRate }),
    ]);
    editor.closeLine();
  }

  return (
    <>
      {isScanning && <LineScanner onProduct={addProduct} describeProduct={describeProduct} />}
      <LineList
        lines={isScanning ? [...lines].reverse() : lines}
        renderLine={(line) => (
          <PurchaseLineRow
            line={line}
            isEditable={isEditable}
            isSent={order.sentAt !== null}
            onPress={() => editor.openLine(line)}
          />
        )}
        onRemove={isEditable ? editor.removeLine : undefined}
        header={!isScanning && <PurchaseOrderHeader order={order} />}
        sectionTitle={joinDetails(
          t('common.titleCount', { count: countTitles(lines) }),
          t('common.copyCount', { count: sumBy(lines, (line) => line.qtyOrdered) }),
          lines.length > MAX_SHORT_LIST_LENGTH && formatMoney(totals.total),
        )}
        emptyTitle={t('orders.lines.empty')}
        emptyHint={isEditable ? t('orders.lines.emptyHint') : undefined}
        controls={
          isEditable && !isScanning && lines.length > 0 && <AddLineButtons {...addLineProps} />
        }
        footer={
          <>
            {lines.length > 0 && <TotalsCard totals={totals} balanceLabel={t('orders.total')} />}
            {order.note !== null && (
              <RowGroup>
                <GroupRow
                  title={t('orders.purchase.note')}
                  subtitle={order.note}
                  leading={<IconTile icon={StickyNote} />}
                />
              </RowGroup>
            )}
            <DeliveryRows orderId={order.id} />
          </>
        }
      />
      <LineEditorFooter editor={editor} lineCount={lines.length}>
        <PurchaseOrderFooter order={order} />
      </LineEditorFooter>
      <LineSearchSheet ref={searchSheetRef} onSelect={addProduct} />
      <BottomSheet
        isOpen={editedLine !== null}
        onClose={editor.closeLine}
        title={t('orders.lines.edit')}
      >
        {editedLine && (
          <LineForm
            product={editedLine}
            initialValues={{
              qty: editedLine.qtyOrdered,
              unitPrice: editedLine.unitCost,
              taxRate: editedLine.taxRate,
            }}
            unitPriceLabel={t('orders.lines.unitCost')}
            onSave={(values) => saveLine(editedLine, values)}
            onRemove={() => editor.removeLine(editedLine)}
          />
        )}
      </BottomSheet>
    </>
  );
}
