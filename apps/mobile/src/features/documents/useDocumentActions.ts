import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import type { ApiClient } from '@/api/api-client';
import type { MenuAction } from '@/components';
import { useShareCsv, useSharePdf } from './share-hooks';
import { useDocumentOptions, type DocumentOptions } from './useDocumentOptions';

interface SharedDocument {
  /** The file name without its extension. */
  baseName: string;
  downloadPdf: (api: ApiClient, options: DocumentOptions) => Promise<ArrayBuffer>;
  formatCsv: () => string;
  csvDescription: string;
}

/** Returns the menu actions that share a document as a PDF and as a CSV file. */
export function useDocumentActions({
  baseName,
  downloadPdf,
  formatCsv,
  csvDescription,
}: SharedDocument): MenuAction[] {
  const { t } = useTranslation();
  const options = useDocumentOptions();
  const sharePdf = useSharePdf(`${baseName}.pdf`, (api) => downloadPdf(api, options));
  const shareCsv = useShareCsv();
  return [
    {
      label: t('orders.purchase.share.pdf'),
      description: t('orders.purchase.share.pdfHint'),
      icon: FileText,
      onPress: sharePdf.run,
    },
    {
      label: t('orders.purchase.share.csv'),
      description: csvDescription,
      icon: FileSpreadsheet,
      onPress: () => shareCsv.run(`${baseName}.csv`, formatCsv()),
    },
  ];
}
