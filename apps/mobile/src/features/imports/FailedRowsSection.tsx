import { formatCsv, unescapeCsvCell } from '@spineout/logic';
import type { TFunction } from 'i18next';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupRow, IconTile } from '@/components';
import { useAction } from '@/features/errors/useAction';
import { useServices } from '@/platform/ServicesContext';
import type { FileReport, ImportRowError } from './import-api';
import { RowListSection } from './RowListSection';

export function FailedRowsSection({ report }: { report: FileReport }): ReactNode {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const shareRows = useAction(() =>
    shareSheet.shareFile({
      name: `${t('imports.failedRows.title')}.csv`,
      mimeType: 'text/csv',
      content: formatFailedRows(t, report),
    }),
  );
  return (
    <RowListSection
      title={t('imports.failedRows.title')}
      rows={report.rowErrors}
      describeRow={(rowError) => ({ title: rowError.label, subtitle: getReason(t, rowError) })}
    >
      <GroupRow
        title={t('imports.failedRows.share')}
        titleColor="accentText"
        subtitle={t('imports.failedRows.shareHint')}
        leading={<IconTile icon={Share} color="accentText" />}
        trailing={null}
        onPress={shareRows.run}
      />
    </RowListSection>
  );
}

function getReason(
  t: TFunction,
  { errorCode, field, value, firstRowNumber }: ImportRowError,
): string {
  return t(`imports.rowErrors.${errorCode}`, {
    field: field && t(`imports.fields.${field}`),
    value,
    firstRowNumber,
  });
}

/** Keeps the file's own columns, so that the corrected rows can be imported. */
function formatFailedRows(t: TFunction, { columns, rowErrors }: FileReport): string {
  const headers = columns.map(
    ({ header }, index) => header || t('imports.columns.unnamed', { number: index + 1 }),
  );
  return formatCsv([
    [t('imports.failedRows.rowHeader'), t('imports.failedRows.reasonHeader'), ...headers],
    ...rowErrors.map((rowError) => [
      rowError.rowNumber,
      getReason(t, rowError),
      ...rowError.cells.map(unescapeCsvCell),
    ]),
  ]);
}
