import { useNavigation } from '@react-navigation/native';
import { calculateOrderTotals, isCustomerOrderActive, type Product } from '@spineout/logic';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile, RowGroup } from '@/components';
import { AddLineButtons } from '@/features/orders/AddLineButtons';
import { LineList } from '@/features/orders/LineList';
import { LineScanner, type ScanNotice } from '@/features/orders/LineScanner';
import { sumBy } from '@/features/orders/quantities';
import { StopScanningFooter } from '@/features/orders/StopScanningFooter';
import { TotalsCard } from '@/features/orders/TotalsCard';
import { useLineEditor } from '@/features/orders/useLineEditor';
import { executeDerivedMutations } from '@/features/session/derived-mutations';
import { useSession } from '@/features/session/SessionContext';
import { buildCustomerAddition, buildCustomerLineRemoval } from './customer-order-mutations';
import type { CustomerOrderDetail } from './customer-order-queries';
import { CustomerLineRow } from './CustomerLineRow';
import { CustomerLineSheet } from './CustomerLineSheet';
import { CustomerOrderFooter } from './CustomerOrderFooter';
import { CustomerOrderHeader } from './CustomerOrderHeader';

export function CustomerOrderEditor({ order }: { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { lines } = order;
  const isActive = isCustomerOrderActive(order.status);
  const editor = useLineEditor(isActive, buildCustomerLineRemoval);
  const { isEditable, isScanning, editedLine } = editor;
  const [contactTitle, ...contactDetails] = order.contactNote?.split('\n') ?? [];

  function addProduct(product: Product): Promise<void> {
    return executeDerivedMutations(session, (executor) =>
      buildCustomerAddition(executor, order.id, product.id),
    );
  }

  function describeProduct(productId: string): ScanNotice | null {
    const line = lines.find((candidate) => candidate.productId === productId);
    if (!line) return null;
    return {
      tone: 'success',
      message: t('orders.lines.scanned', { title: line.title, qty: line.qty }),
    };
  }

  function openDetails(): void {
    navigation.navigate('CustomerOrderEdit', { orderId: order.id });
  }

  return (
    <>
      {isScanning && <LineScanner onProduct={addProduct} describeProduct={describeProduct} />}
      <LineList
        lines={isScanning ? [...lines].reverse() : lines}
        renderLine={(line) => <CustomerLineRow line={line} onPress={() => editor.openLine(line)} />}
        onRemove={isEditable ? editor.removeLine : undefined}
        header={!isScanning && <CustomerOrderHeader order={order} />}
        sectionTitle={t('orders.customer.itemCount', { count: sumBy(lines, (line) => line.qty) })}
        emptyTitle={t('orders.lines.empty')}
        emptyHint={isEditable ? t('orders.lines.emptyHint') : undefined}
        controls={
          isEditable &&
          !isScanning && <AddLineButtons onScan={editor.startScanning} onProduct={addProduct} />
        }
        footer={
          <>
            {contactTitle !== undefined && (
              <RowGroup>
                <GroupRow
                  title={contactTitle}
                  subtitle={contactDetails.join('\n')}
                  leading={<IconTile icon={Phone} />}
                  onPress={isEditable ? openDetails : undefined}
                />
              </RowGroup>
            )}
            {order.status !== 'cancelled' && lines.length > 0 && (
              <TotalsCard
                totals={calculateOrderTotals(lines)}
                deposit={order.deposit}
                balanceLabel={t(isActive ? 'orders.customer.toPay' : 'orders.customer.balance')}
              />
            )}
          </>
        }
      />
      {isScanning && <StopScanningFooter onPress={editor.stopScanning} />}
      {isEditable && !isScanning && lines.length > 0 && <CustomerOrderFooter order={order} />}
      <CustomerLineSheet
        line={editedLine}
        onClose={editor.closeLine}
        onRemove={editor.removeLine}
      />
    </>
  );
}
