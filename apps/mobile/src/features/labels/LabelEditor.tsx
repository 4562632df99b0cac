import { countLabelsPerSheet, LABEL_SHEETS, MAX_LABEL_COUNT } from '@spineout/logic';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getResponseData } from '@/api/api-client';
import { Button, Notice, PageFooter, Stepper, Text } from '@/components';
import { getPaperSize } from '@/features/documents/document-formats';
import { useSharePdf } from '@/features/documents/share-hooks';
import { useFormatters } from '@/features/format/FormattersProvider';
import { joinDetails } from '@/features/format/join-details';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import { AddLineButtons } from '@/features/orders/AddLineButtons';
import { LineList } from '@/features/orders/LineList';
import { LineRow } from '@/features/orders/LineRow';
import { LineScanner, type ScanNotice } from '@/features/orders/LineScanner';
import { sumBy } from '@/features/orders/quantities';
import { useAccount } from '@/features/session/AccountContext';
import { type LabelLine, type LabelProduct, stepLabelQty } from './label-lines';
import { type LabelLayout, LabelLayoutRows } from './LabelLayoutRows';

const DEFAULT_SHEET_NAMES = { A4: 'a4_21', LETTER: 'letter_30' } as const;

export function LabelEditor({ initialLines }: { initialLines: LabelLine[] }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccount().store;
  const { formatCount, formatMoney } = useFormatters();
  const [editedLines, setEditedLines] = useState<LabelLine[] | null>(null);
  const [hasUnprintedEdits, setHasUnprintedEdits] = useState(false);
  const [isScanning, setIsScanning] = useState(false);
  const [layout, setLayout] = useState<LabelLayout>({
    sheetName: DEFAULT_SHEET_NAMES[getPaperSize(currency)],
    startIndex: 0,
  });
  const guard = useUnsavedChangesGuard(hasUnprintedEdits);
  const lines = editedLines ?? initialLines;
  const labelCount = sumBy(lines, (line) => line.qty);
  const sheetCount = Math.ceil(
    (layout.startIndex + labelCount) / countLabelsPerSheet(LABEL_SHEETS[layout.sheetName]),
  );
  const isOverLimit = labelCount > MAX_LABEL_COUNT;

  const sharePdf = useSharePdf('labels.pdf', async (api) => {
    const body = { ...layout, lines: lines.map(({ id, qty }) => ({ productId: id, qty })) };
    const content = await getResponseData(
      api.POST('/labels/pdf', { body, parseAs: 'arrayBuffer' }),
    );
    setHasUnprintedEdits(false);
    return content;
  });

  function stepQty(product: LabelProduct, delta: number): void {
    setEditedLines((current) => stepLabelQty(current ?? initialLines, product, delta));
    setHasUnprintedEdits(true);
  }

  function addProduct(product: LabelProduct): Promise<void> {
    stepQty(product, 1);
    return Promise.resolve();
  }

  function describeProduct(productId: string): ScanNotice | null {
    const line = lines.find(({ id }) => id === productId);
    if (!line) return null;
    return {
      tone: 'success',
      message: joinDetails(line.title, t('labels.labelCount', { count: line.qty })),
    };
  }

  return (
    <>
      {isScanning && <LineScanner onProduct={addProduct} describeProduct={describeProduct} />}
      <LineList
        lines={lines}
        renderLine={(line) => (
          <LineRow
            product={line}
            trailing={
              <Stepper
                subject={line.title}
                valueText={formatCount(line.qty)}
                onStep={(delta) => stepQty(line, delta)}
              />
            }
          >
            <Text variant="secondary" color={line.retailPrice === 0 ? 'warning' : 'textSecondary'}>
              {line.retailPrice === 0 ? t('products.noPrice') : formatMoney(line.retailPrice)}
            </Text>
          </LineRow>
        )}
        header={!isScanning && <LabelLayoutRows layout={layout} onChange={setLayout} />}
        sectionTitle={joinDetails(
          t('labels.labelCount', { count: labelCount }),
          labelCount > 0 && t('labels.sheetCount', { count: sheetCount }),
        )}
        emptyTitle={t('labels.empty')}
        emptyHint={t('orders.lines.emptyHint')}
        controls={
          !isScanning && (
            <AddLineButtons onScan={() => setIsScanning(true)} onProduct={addProduct} />
          )
        }
        footer={
          <Text variant="secondary" color="textSecondary">
            {t('labels.printHint')}
          </Text>
        }
      />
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
      {guard.promptSheet}
    </>
  );
}
