import { calculateOrderTotals, isCustomerOrderActive, type Product } from '@spineout/logic';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet, useSheet } from '@/components';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { AddLineButtons } from '@/features/orders/AddLineButtons';
import { LineEditorFooter } from '@/features/orders/LineEditorFooter';
import { LineList } from '@/features/orders/LineList';
import { LineScanner } from '@/features/orders/LineScanner';
import { LineSearchSheet } from '@/features/orders/LineSearchSheet';
import { sumBy } from '@/features/orders/quantities';
import type { ScanResult } from '@/features/orders/ScanResultRow';
import { useLineEditor } from '@/features/orders/useLineEditor';
import { executeDerivedMutations } from '@/features/session/derived-mutations';
import { useSession } from '@/features/session/SessionContext';
import { buildCustomerAddition, buildCustomerLineRemoval } from './customer-order-mutations';
import type { CustomerOrderDetail } from './customer-order-queries';
import { CustomerLineRow } from './CustomerLineRow';
import { CustomerLineSheet } from './CustomerLineSheet';
import { CustomerOrderDetails } from './CustomerOrderDetails';
import { CustomerOrderFooter } from './CustomerOrderFooter';
import { CustomerOrderHeader } from './CustomerOrderHeader';

export function CustomerOrderEditor({ order }: { order: CustomerOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { formatMoney } = useFormatters();
  const { lines, deposit } = order;
  const isActive = isCustomerOrderActive(order.status);
  const editor = useLineEditor(isActive, buildCustomerLineRemoval);
  const { isEditable, isScanning, editedLine, searchSheetRef, addLineProps } = editor;
  const canAddMore = isEditable && !isScanning && lines.length > 0;
  // A ready order has a menu instead of the two buttons, which would push its balance off screen.
  const isReady = order.status === 'ready';
  const addMenu = useSheet();

  function addProduct(product: Product): Promise<void> {
    return executeDerivedMutations(session, (executor) =>
      buildCustomerAddition(executor, order.id, product.id),
    );
  }

  function describeProduct(productId: string): ScanResult | null {
    const line = lines.find((candidate) => candidate.productId === productId);
    if (!line) return null;
    return {
      tone: 'success',
      title: line.title,
      details: t('orders.lines.scanned', { qty: line.qty }),
    };
  }

  return (
    <>
      {isScanning && <LineScanner onProduct={addProduct} describeProduct={describeProduct} />}
      <LineList
        lines={isScanning ? [...lines].reverse() : lines}
        renderLine={(line) => (
          <CustomerLineRow
            line={line}
            isEditable={isEditable}
            onPress={() => editor.openLine(line)}
          />
        )}
        onRemove={isEditable ? editor.removeLine : undefined}
        header={!isScanning && <CustomerOrderHeader order={order} />}
        sectionTitle={joinDetails(
          t('orders.customer.itemCount', { count: sumBy(lines, (line) => line.qty) }),
          deposit > 0 &&
            lines.length > 0 &&
            `${t('orders.total')} ${formatMoney(calculateOrderTotals(lines).total)}`,
        )}
        emptyTitle={t('orders.lines.empty')}
        emptyHint={isEditable ? t('orders.lines.emptyHint') : undefined}
        sectionAction={
          canAddMore && isReady ? { label: t('common.add'), onPress: addMenu.open } : undefined
        }
        controls={canAddMore && !isReady && <AddLineButtons {...addLineProps} />}
        footer={<CustomerOrderDetails order={order} isEditable={isEditable} />}
      />
      <LineEditorFooter editor={editor} lineCount={lines.length}>
        {isEditable && <CustomerOrderFooter order={order} />}
      </LineEditorFooter>
      <MenuSheet
        {...addMenu.props}
        title={t('orders.lines.add')}
        actions={[
          { label: t('common.scan'), icon: ScanBarcode, onPress: addLineProps.onScan },
          { label: t('common.search'), icon: Search, onPress: addLineProps.onSearch },
        ]}
      />
      <LineSearchSheet ref={searchSheetRef} onSelect={addProduct} />
      <CustomerLineSheet
        line={editedLine}
        onClose={editor.closeLine}
        onRemove={editor.removeLine}
      />
    </>
  );
}
