import { useNavigation } from '@react-navigation/native';
import { calculateOrderTotals, isCustomerOrderActive, type Product } from '@spineout/logic';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, GroupRow, IconTile, PageFooter, RowGroup } from '@/components';
import { AddLineButtons } from '@/features/orders/AddLineButtons';
import { LineList } from '@/features/orders/LineList';
import { LineScanner, type ScanNotice } from '@/features/orders/LineScanner';
import { sumBy } from '@/features/orders/quantities';
import { TotalsCard } from '@/features/orders/TotalsCard';
import { useLineRemoval } from '@/features/orders/useLineRemoval';
import { useAccount } from '@/features/session/AccountContext';
import { executeDerivedMutations } from '@/features/session/derived-mutations';
import { useSession } from '@/features/session/SessionContext';
import { buildCustomerAddition, buildCustomerLineRemoval } from './customer-order-mutations';
import type { CustomerLineDetail, CustomerOrderDetail } from './customer-order-queries';
import { CustomerLineRow } from './CustomerLineRow';
import { CustomerLineSheet } from './CustomerLineSheet';
import { CustomerOrderFooter } from './CustomerOrderFooter';
import { CustomerOrderHeader } from './CustomerOrderHeader';

export function CustomerOrderEditor({ order }: { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { isReadOnly } = useAccount();
  const removeWithUndo = useLineRemoval();
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const [editedLine, setEditedLine] = useState<CustomerLineDetail | null>(null);
  const { lines } = order;
  const isActive = isCustomerOrderActive(order.status);
  const isEditable = isActive && !isReadOnly;
  const isScanning = isScannerOpen && isEditable;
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

  function removeLine(line: CustomerLineDetail): void {
    setEditedLine(null);
    removeWithUndo(buildCustomerLineRemoval(line));
  }

  function openLine(line: CustomerLineDetail): void {
    if (isEditable) setEditedLine(line);
    else navigation.navigate('ProductDetail', { productId: line.productId });
  }

  function openDetails(): void {
    navigation.navigate('CustomerOrderEdit', { orderId: order.id });
  }

  return (
    <>
      {isScanning && <LineScanner onProduct={addProduct} describeProduct={describeProduct} />}
      <LineList
        lines={isScanning ? [...lines].reverse() : lines}
        renderLine={(line) => <CustomerLineRow line={line} onPress={() => openLine(line)} />}
        onRemove={isEditable ? removeLine : undefined}
        header={!isScanning && <CustomerOrderHeader order={order} />}
        sectionTitle={t('orders.customer.itemCount', { count: sumBy(lines, (line) => line.qty) })}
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
      {isScanning && (
        <PageFooter>
          <Button label={t('orders.lines.stopScanning')} onPress={() => setIsScannerOpen(false)} />
        </PageFooter>
      )}
      {isEditable && !isScanning && lines.length > 0 && <CustomerOrderFooter order={order} />}
      <CustomerLineSheet
        line={editedLine}
        onClose={() => setEditedLine(null)}
        onRemove={removeLine}
      />
    </>
  );
}
