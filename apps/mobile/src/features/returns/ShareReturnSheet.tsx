import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getResponseData } from '@/api/api-client';
import { MenuSheet, type SheetProps } from '@/components';
import { formatCsvDate } from '@/features/documents/csv-formats';
import { useDocumentActions } from '@/features/documents/useDocumentActions';
import { useAccount } from '@/features/session/AccountContext';
import { formatReturnCsv } from './return-csv';
import type { ReturnDetail } from './return-queries';

export function ShareReturnSheet({
  supplierReturn,
  ...sheetProps
}: SheetProps & { supplierReturn: ReturnDetail }): ReactNode {
  const { t } = useTranslation();
  const { currency } = useAccount().store;
  const { id, confirmedAt, createdAt } = supplierReturn;
  const actions = useDocumentActions({
    baseName: `return-${formatCsvDate(confirmedAt ?? createdAt)}`,
    downloadPdf: (api, query) =>
      getResponseData(
        api.GET('/supplier-returns/{id}/pdf', {
          params: { path: { id }, query },
          parseAs: 'arrayBuffer',
        }),
      ),
    formatCsv: () => formatReturnCsv(t, supplierReturn, currency),
    csvDescription: t('returns.csvHint'),
  });

  return <MenuSheet {...sheetProps} title={t('returns.share')} actions={actions} />;
}
