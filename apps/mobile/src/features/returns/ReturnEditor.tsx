import {
  calculateAvailableQty,
  getLocationKey,
  type PricedLine,
  type Product,
} from '@spineout/logic';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, GroupRow, IconTile, Notice, RowGroup, VStack } from '@/components';
import { AddLineButtons } from '@/features/orders/AddLineButtons';
import { groupBy } from '@/features/orders/group-by';
import { GroupedLineList } from '@/features/orders/GroupedLineList';
import { LineEditorFooter } from '@/features/orders/LineEditorFooter';
import { LineForm } from '@/features/orders/LineForm';
import { LineScanner } from '@/features/orders/LineScanner';
import { LineSearchSheet } from '@/features/orders/LineSearchSheet';
import type { ScanResult } from '@/features/orders/ScanResultRow';
import { useLineEditor } from '@/features/orders/useLineEditor';
import { executeDerivedMutations } from '@/features/session/derived-mutations';
import { useSession } from '@/features/session/SessionContext';
import {
  buildReturnAddition,
  buildReturnLineRemoval,
  buildReturnLineUpdate,
} from './return-mutations';
import {
  listUnavailableProductIds,
  type ReturnDetail,
  type ReturnLineDetail,
} from './return-queries';
import { ReturnFooter } from './ReturnFooter';
import { ReturnHeader } from './ReturnHeader';
import { ReturnLineRow } from './ReturnLineRow';

/** Shows a return as a pull list, grouped by location. */
export function ReturnEditor({ supplierReturn }: { supplierReturn: ReturnDetail }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { status, lines, receiptsByProductId } = supplierReturn;
  const editor = useLineEditor(status === 'draft', buildReturnLineRemoval);
  const { isEditable, isScanning, editedLine, searchSheetRef, addLineProps } = editor;
  const unavailableIds = isEditable ? listUnavailableProductIds(lines) : [];

  function addProduct(product: Product): Promise<void> {
    return executeDerivedMutations(session, (executor) =>
      buildReturnAddition(executor, supplierReturn, product),
    );
  }

  function describeProduct(productId: string): ScanResult | null {
    const line = lines.find((candidate) => candidate.productId === productId);
    if (!line) return null;
    const { title, qty } = line;
    if (!unavailableIds.includes(productId)) {
      return { tone: 'success', title, details: t('returns.scanned', { qty }) };
    }
    const count = Math.max(0, calculateAvailableQty(line));
    return { tone: 'warning', title, details: t('returns.exceedsAvailable', { count }) };
  }

  async function saveLine(line: ReturnLineDetail, { qty, unitPrice }: PricedLine): Promise<void> {
    await session.executeMutations([buildReturnLineUpdate(line, { qty, unitCost: unitPrice })]);
    editor.closeLine();
  }

  return (
    <>
      {isScanning && <LineScanner onProduct={addProduct} describeProduct={describeProduct} />}
      <GroupedLineList
        groups={groupBy(lines, (line) => getLocationKey(line.location)).map((group) => ({
          title: group[0].location ?? t('reports.value.unnamed.location'),
          lines: group,
        }))}
        renderLine={(line) => (
          <ReturnLineRow
            line={line}
            receipt={receiptsByProductId[line.productId]}
            isEditable={isEditable}
            isUnavailable={unavailableIds.includes(line.productId)}
            onPress={() => editor.openLine(line)}
          />
        )}
        header={
          <VStack gap="md">
            {!isScanning && <ReturnHeader supplierReturn={supplierReturn} />}
            {!isScanning && unavailableIds.length > 0 && (
              <Notice tone="warning" message={t('returns.unavailableNotice')} />
            )}
            {isEditable && !isScanning && lines.length > 0 && <AddLineButtons {...addLineProps} />}
            {lines.length === 0 && (
              <RowGroup>
                <GroupRow
                  title={t('returns.noLines')}
                  subtitle={isEditable ? t('orders.lines.emptyHint') : null}
                  leading={<IconTile icon={ScanBarcode} />}
                />
              </RowGroup>
            )}
          </VStack>
        }
      />
      <LineEditorFooter editor={editor} lineCount={lines.length}>
        <ReturnFooter supplierReturn={supplierReturn} canConfirm={unavailableIds.length === 0} />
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
            initialValues={{ qty: editedLine.qty, unitPrice: editedLine.unitCost, taxRate: '0' }}
            hasTaxRate={false}
            unitPriceLabel={t('returns.unitCredit')}
            onSave={(values) => saveLine(editedLine, values)}
            onRemove={() => editor.removeLine(editedLine)}
          />
        )}
      </BottomSheet>
    </>
  );
}
