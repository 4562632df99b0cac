import { countLabelsPerSheet, LABEL_SHEETS, MAX_LABEL_COUNT } from '@spineout/logic';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getResponseData } from '@/api/api-client';
import { Button, Notice, PageFooter, Text, useSheet } from '@/components';
import { useSharePdf } from '@/features/documents/share-hooks';
import { useDocumentOptions } from '@/features/documents/useDocumentOptions';
import { joinDetails } from '@/features/format/join-details';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { AddLineButtons, FirstLineFooter } from '@/features/orders/AddLineButtons';
import { LineList } from '@/features/orders/LineList';
import { LineScanner } from '@/features/orders/LineScanner';
import { changeLineQty, sumBy } from '@/features/orders/quantities';
import type { ScanResult } from '@/features/orders/ScanResultRow';
import { ProductSearchSheet } from '@/features/products/ProductSearchSheet';
import { useAccount } from '@/features/session/AccountContext';
import { addLabel, type LabelLine, type LabelProduct } from './label-lines';
import { type LabelLayout, LabelLayoutRows } from './LabelLayoutRows';
import { LabelLineRow } from './LabelLineRow';

const DEFAULT_SHEET_NAMES = { A4: 'a4_21', LETTER: 'letter_30' } as const;
/** The currencies of the countries whose shelf prices exclude tax. */
const NET_PRICE_CURRENCIES = ['USD', 'CAD'];

export function LabelEditor({ initialLines }: { initialLines: LabelLine[] }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccount().store;
  const { paperSize, language } = useDocumentOptions();
  const [editedLines, setEditedLines] = useState<LabelLine[] | null>(null);
  const [hasUnprintedEdits, setHasUnprintedEdits] = useState(false);
  const [isScanning, setIsScanning] = useState(false);
  const [layout, setLayout] = useState<LabelLayout>({
    sheetName: DEFAULT_SHEET_NAMES[paperSize],
    startIndex: 0,
    pricesIncludeTax: !NET_PRICE_CURRENCIES.includes(currency),
  });
  const searchSheet = useSheet();
  const addLineProps = { onScan: () => setIsScanning(true), onSearch: searchSheet.open };
  const guard = useUnsavedChangesGuard(hasUnprintedEdits);
  const lines = editedLines ?? initialLines;
  const labelCount = sumBy(lines, (line) => line.qty);
  const sheetCount = Math.ceil(
    (layout.startIndex + labelCount) / countLabelsPerSheet(LABEL_SHEETS[layout.sheetName]),
  );
  const isOverLimit = labelCount > MAX_LABEL_COUNT;

  const sharePdf = useSharePdf('labels.pdf', async (api) => {
    const body = {
      ...layout,
      language,
      lines: lines.map(({ id, qty }) => ({ productId: id, qty })),
    };
    const content = await getResponseData(
      api.POST('/labels/pdf', { body, parseAs: 'arrayBuffer' }),
    );
    setHasUnprintedEdits(false);
    return content;
  });

  function updateLines(update: (currentLines: LabelLine[]) => LabelLine[]): void {
    setEditedLines((currentLines) => update(currentLines ?? initialLines));
    setHasUnprintedEdits(true);
  }

  function addProduct(product: LabelProduct): Promise<void> {
    updateLines((currentLines) => addLabel(currentLines, product));
    return Promise.resolve();
  }

  function describeProduct(productId: string): ScanResult | null {
    const line = lines.find(({ id }) => id === productId);
    if (!line) return null;
    return {
      tone: 'success',
      title: line.title,
      details: t('labels.labelCount', { count: line.qty }),
    };
  }

  return (
    <>
      {isScanning && <LineScanner onProduct={addProduct} describeProduct={describeProduct} />}
      <LineList
        lines={lines}
        renderLine={(line) => (
          <LabelLineRow
            line={line}
            includesTax={layout.pricesIncludeTax}
            onStep={(delta) =>
              updateLines((currentLines) => changeLineQty(currentLines, line.id, delta))
            }
          />
        )}
        header={!isScanning && <LabelLayoutRows layout={layout} onChange={setLayout} />}
        sectionTitle={joinDetails(
          t('labels.labelCount', { count: labelCount }),
          labelCount > 0 && t('labels.sheetCount', { count: sheetCount }),
        )}
        emptyTitle={t('labels.empty')}
        emptyHint={t('orders.lines.emptyHint')}
        controls={!isScanning && lines.length > 0 && <AddLineButtons {...addLineProps} />}
        footer={
          <Text variant="secondary" color="textSecondary">
            {t('labels.printHint')}
          </Text>
        }
      />
      {lines.length === 0 && !isScanning ? (
        <FirstLineFooter {...addLineProps} />
      ) : (
        <PageFooter>
          {isOverLimit && (
            <Notice tone="warning" message={t('labels.tooMany', { limit: MAX_LABEL_COUNT })} />
          )}
          {isScanning ? (
            <Button label={t('orders.lines.stopScanning')} onPress={() => setIsScanning(false)} />
          ) : (
            <Button
              icon={Printer}
              label={t('labels.share')}
              isDisabled={labelCount === 0 || isOverLimit}
              isBusy={sharePdf.isBusy}
              onPress={sharePdf.run}
            />
          )}
        </PageFooter>
      )}
      <ProductSearchSheet {...searchSheet.props} onSelect={addProduct} />
      {guard.promptSheet}
    </>
  );
}
