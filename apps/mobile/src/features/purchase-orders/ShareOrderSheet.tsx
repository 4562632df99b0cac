import Barcode from 'lucide-react-native/icons/barcode';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getResponseData } from '@/api/api-client';
import { MenuSheet, type SheetProps } from '@/components';
import { useShareCsv, useSharePdf } from '@/features/documents/share-hooks';
import { useDocumentOptions } from '@/features/documents/useDocumentOptions';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useAccount } from '@/features/session/AccountContext';
import { useServices } from '@/platform/ServicesContext';
import { formatCodeList, formatOrderCsv, formatOrderText } from './order-documents';
import type { PurchaseOrderDetail } from './purchase-order-queries';

export function ShareOrderSheet({
  order,
  ...sheetProps
}: SheetProps & { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { shareSheet } = useServices();
  const { formatMoney } = useFormatters();
  const documentOptions = useDocumentOptions();
  const baseName = `order-${order.number ?? 'new'}`;

  const shareCsv = useShareCsv();
  const shareText = useAction(() =>
    shareSheet.shareText(formatOrderText(t, order, store, formatMoney)),
  );
  const sharePdf = useSharePdf(`${baseName}.pdf`, (api) =>
    getResponseData(
      api.GET('/purchase-orders/{id}/pdf', {
        params: { path: { id: order.id }, query: documentOptions },
        parseAs: 'arrayBuffer',
      }),
    ),
  );

  return (
    <MenuSheet
      {...sheetProps}
      title={t('orders.purchase.share.title')}
      actions={[
        {
          label: t('orders.purchase.share.pdf'),
          description: t('orders.purchase.share.pdfHint'),
          icon: FileText,
          onPress: sharePdf.run,
        },
        {
          label: t('orders.purchase.share.csv'),
          description: t('orders.purchase.share.csvHint'),
          icon: FileSpreadsheet,
          onPress: () => shareCsv.run(`${baseName}.csv`, formatOrderCsv(t, order, store)),
        },
        {
          label: t('orders.purchase.share.codeList'),
          description: t('orders.purchase.share.codeListHint'),
          icon: Barcode,
          onPress: () => shareCsv.run(`${baseName}-isbn.csv`, formatCodeList(order)),
        },
        {
          label: t('orders.purchase.share.text'),
          description: t('orders.purchase.share.textHint'),
          icon: MessageSquareText,
          onPress: shareText.run,
        },
      ]}
    />
  );
}
