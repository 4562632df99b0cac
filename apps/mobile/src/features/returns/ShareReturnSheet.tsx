import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getResponseData } from '@/api/api-client';
import { MenuSheet, type SheetProps } from '@/components';
import { formatCsvDate } from '@/features/documents/csv-formats';
import { useShareCsv, useSharePdf } from '@/features/documents/share-hooks';
import { useDocumentOptions } from '@/features/documents/useDocumentOptions';
import { useAccount } from '@/features/session/AccountContext';
import { formatReturnCsv } from './return-display';
import type { ReturnDetail } from './return-queries';

export function ShareReturnSheet({
  supplierReturn,
  ...sheetProps
}: SheetProps & { supplierReturn: ReturnDetail }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccount().store;
  const { id, confirmedAt, createdAt } = supplierReturn;
  const baseName = `return-${formatCsvDate(confirmedAt ?? createdAt)}`;
  const documentOptions = useDocumentOptions();
  const shareCsv = useShareCsv();
  const sharePdf = useSharePdf(`${baseName}.pdf`, (api) =>
    getResponseData(
      api.GET('/supplier-returns/{id}/pdf', {
        params: { path: { id }, query: documentOptions },
        parseAs: 'arrayBuffer',
      }),
    ),
  );

  return (
    <MenuSheet
      {...sheetProps}
      title={t('returns.share')}
      actions={[
        {
          label: t('orders.purchase.share.pdf'),
          description: t('orders.purchase.share.pdfHint'),
          icon: FileText,
          onPress: sharePdf.run,
        },
        {
          label: t('orders.purchase.share.csv'),
          description: t('returns.csvHint'),
          icon: FileSpreadsheet,
          onPress: () =>
            shareCsv.run(`${baseName}.csv`, formatReturnCsv(t, supplierReturn, currency)),
        },
      ]}
    />
  );
}
