import Barcode from 'lucide-react-native/icons/barcode';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getResponseData } from '@/api/api-client';
import { MenuSheet, type SheetProps } from '@/components';
import { useShareCsv } from '@/features/documents/share-hooks';
import { useDocumentActions } from '@/features/documents/useDocumentActions';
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
  const baseName = `order-${order.number ?? 'new'}`;

  const shareCsv = useShareCsv();
  const shareText = useAction(() =>
    shareSheet.shareText(formatOrderText(t, order, store, formatMoney)),
  );
  const documentActions = useDocumentActions({
    baseName,
    downloadPdf: (api, query) =>
      getResponseData(
        api.GET('/purchase-orders/{id}/pdf', {
          params: { path: { id: order.id }, query },
          parseAs: 'arrayBuffer',
        }),
      ),
    formatCsv: () => formatOrderCsv(t, order, store),
    csvDescription: t('orders.purchase.share.csvHint'),
  });

  return (
    <MenuSheet
      {...sheetProps}
      title={t('orders.purchase.share.title')}
      actions={[
        ...documentActions,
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
