import { useNavigation } from '@react-navigation/native';
import {
  calculatePurchaseTotals,
  isPurchaseOrderEditable,
  type PricedLine,
  type Product,
} from '@spineout/logic';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, GroupRow, IconTile, PageFooter, RowGroup } from '@/components';
import { joinDetails } from '@/features/format/join-details';
import { AddLineButtons } from '@/features/orders/AddLineButtons';
import { LineForm } from '@/features/orders/LineForm';
import { LineList } from '@/features/orders/LineList';
import { LineScanner, type ScanNotice } from '@/features/orders/LineScanner';
import { sumBy } from '@/features/orders/quantities';
import { TotalsCard } from '@/features/orders/TotalsCard';
import { useLineRemoval } from '@/features/orders/useLineRemoval';
import { useAccount } from '@/features/session/AccountContext';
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
  const navigation = useNavigation();
  const session = useSession();
  const { isReadOnly } = useAccount();
  const removeWithUndo = useLineRemoval();
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const [editedLine, setEditedLine] = useState<PurchaseLineDetail | null>(null);
  const { lines } = order;
  const isEditable = isPurchaseOrderEditable(order.status) && !isReadOnly;
  const isScanning = isScannerOpen && isEditable;

  function addProduct(product: Product): Promise<void> {
    return executeDerivedMutations(session, (executor) =>
      buildPurchaseAdditions(executor, order, [{ productId: product.id, qty: 1 }]),
    );
  }

  function describeProduct(productId: string): ScanNotice | null {
    const line = lines.find(
      (candidate) => candidate.productId === productId && candidate.customerOrderLineId === null,
    );
    if (!line) return null;
    return {
      tone: 'success',
      message: t('orders.lines.scanned', { title: line.title, qty: line.qtyOrdered }),
    };
  }

  async function saveLine(
    line: PurchaseLineDetail,
    { qty, unitPrice, taxRate }: PricedLine,
  ): Promise<void> {
    await session.executeMutations([
      buildPurchaseLineUpdate(line, { qtyOrdered: qty, unitCost: unitPrice, taxRate }),
    ]);
    setEditedLine(null);
  }

  function removeLine(line: PurchaseLineDetail): void {
    setEditedLine(null);
    removeWithUndo(buildPurchaseLineRemoval(line));
  }

  function openLine(line: PurchaseLineDetail): void {
    if (isEditable) setEditedLine(line);
    else navigation.navigate('ProductDetail', { productId: line.productId });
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
            onPress={() => openLine(line)}
          />
        )}
        onRemove={isEditable ? removeLine : undefined}
        header={!isScanning && <PurchaseOrderHeader order={order} />}
        sectionTitle={joinDetails(
          t('common.titleCount', { count: countTitles(lines) }),
          t('common.copyCount', { count: sumBy(lines, (line) => line.qtyOrdered) }),
        )}
        emptyTitle={t('orders.lines.empty')}
        emptyHint={isEditable ? t('orders.lines.emptyHint') : undefined}
        controls={
          isEditable &&
          !isScanning && (
            <AddLineButtons onScan={() => setIsScannerOpen(true)} onProduct={addProduct} />
          )
        }
        footer={
          <>
            <TotalsCard totals={calculatePurchaseTotals(lines)} balanceLabel={t('orders.total')} />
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
      {isScanning ? (
        <PageFooter>
          <Button label={t('orders.lines.stopScanning')} onPress={() => setIsScannerOpen(false)} />
        </PageFooter>
      ) : (
        <PurchaseOrderFooter order={order} />
      )}
      <BottomSheet
        isOpen={editedLine !== null}
        onClose={() => setEditedLine(null)}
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
            onRemove={() => removeLine(editedLine)}
          />
        )}
      </BottomSheet>
    </>
  );
}
