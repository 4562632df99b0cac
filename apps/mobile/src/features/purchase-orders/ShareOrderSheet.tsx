import Barcode from 'lucide-react-native/icons/barcode';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FILE_TRANSFER_TIMEOUT_MS, getResponseData } from '@/api/api-client';
import { MenuSheet, type SheetProps } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useAccount } from '@/features/session/AccountContext';
import { useSession } from '@/features/session/SessionContext';
import { useServices } from '@/platform/ServicesContext';
import { useShowToast } from '@/state/AppStoresContext';
import { formatCodeList, formatOrderCsv, formatOrderText } from './order-documents';
import type { PurchaseOrderDetail } from './purchase-order-queries';

/** The currencies of the countries that print on US Letter. */
const LETTER_PAPER_CURRENCIES = ['USD', 'CAD', 'MXN'];

export function ShareOrderSheet({
  order,
  ...sheetProps
}: SheetProps & { order: PurchaseOrderDetail }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { shareSheet } = useServices();
  const { createApi, requireSync } = useSession();
  const { formatMoney } = useFormatters();
  const showToast = useShowToast();
  const baseName = `order-${order.number ?? 'new'}`;

  const shareCsv = useAction((name: string, content: string) =>
    shareSheet.shareFile({ name, mimeType: 'text/csv', content }),
  );
  const shareText = useAction(() =>
    shareSheet.shareText(formatOrderText(t, order, store, formatMoney)),
  );
  const sharePdf = useAction(async () => {
    showToast({ message: t('orders.purchase.share.preparingPdf') });
    await requireSync();
    const paperSize = LETTER_PAPER_CURRENCIES.includes(store.currency) ? 'LETTER' : 'A4';
    const bytes = await getResponseData(
      createApi(FILE_TRANSFER_TIMEOUT_MS).GET('/purchase-orders/{id}/pdf', {
        params: { path: { id: order.id }, query: { paperSize } },
        parseAs: 'arrayBuffer',
      }),
    );
    await shareSheet.shareFile({
      name: `${baseName}.pdf`,
      mimeType: 'application/pdf',
      content: new Uint8Array(bytes),
    });
  });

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
