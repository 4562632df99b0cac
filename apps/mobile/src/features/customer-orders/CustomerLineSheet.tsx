import { useNavigation } from '@react-navigation/native';
import type { PricedLine } from '@spineout/logic';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, GroupRow, IconTile, RowGroup, useSheet } from '@/components';
import { LineForm } from '@/features/orders/LineForm';
import { AddToOrderSheet } from '@/features/purchase-orders/AddToOrderSheet';
import { formatOrderStatus } from '@/features/purchase-orders/purchase-order-display';
import { executeDerivedMutations } from '@/features/session/derived-mutations';
import { useSession } from '@/features/session/SessionContext';
import { buildCustomerLineUpdate } from './customer-order-mutations';
import type { CustomerLineDetail } from './customer-order-queries';

interface CustomerLineSheetProps {
  /** Null closes the sheet. */
  line: CustomerLineDetail | null;
  onClose: () => void;
  onRemove: (line: CustomerLineDetail) => void;
}

/** Edits one line, orders its uncovered copies and opens its purchase orders. */
export function CustomerLineSheet({ line, onClose, onRemove }: CustomerLineSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const orderSheet = useSheet();
  const [lineToOrder, setLineToOrder] = useState<CustomerLineDetail | null>(null);

  async function saveLine(editedLine: CustomerLineDetail, values: PricedLine): Promise<void> {
    await executeDerivedMutations(session, (executor) =>
      buildCustomerLineUpdate(executor, editedLine, values),
    );
    onClose();
  }

  function orderLine(): void {
    setLineToOrder(line);
    onClose();
    orderSheet.open();
  }

  function openPurchaseOrder(orderId: string): void {
    onClose();
    navigation.navigate('PurchaseOrder', { orderId });
  }

  return (
    <>
      <BottomSheet isOpen={line !== null} onClose={onClose} title={t('orders.lines.edit')}>
        {line && (
          <LineForm
            product={line}
            initialValues={line}
            unitPriceLabel={t('orders.lines.unitPrice')}
            onSave={(values) => saveLine(line, values)}
            onRemove={() => onRemove(line)}
          />
        )}
        {line && line.uncoveredQty + line.linkedLines.length > 0 && (
          <RowGroup>
            {line.uncoveredQty > 0 && (
              <GroupRow
                title={t('orders.customer.order', { count: line.uncoveredQty })}
                leading={<IconTile icon={Plus} />}
                onPress={orderLine}
              />
            )}
            {line.linkedLines.map(({ id, poId, number, status }) => (
              <GroupRow
                key={id}
                title={t('orders.customer.openPurchaseOrder')}
                subtitle={formatOrderStatus(t, { number, status })}
                leading={<IconTile icon={Package} />}
                onPress={() => openPurchaseOrder(poId)}
              />
            ))}
          </RowGroup>
        )}
      </BottomSheet>
      {lineToOrder && (
        <AddToOrderSheet
          {...orderSheet.props}
          requests={[
            {
              productId: lineToOrder.productId,
              qty: lineToOrder.uncoveredQty,
              customerOrderLineId: lineToOrder.id,
            },
          ]}
          usualSupplierId={lineToOrder.supplierId}
        />
      )}
    </>
  );
}
