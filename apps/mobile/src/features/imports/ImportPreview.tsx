import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasApiErrorCode } from '@/api/api-error';
import {
  Button,
  EmptyState,
  GroupRow,
  IconTile,
  Notice,
  PageScrollView,
  RowGroup,
  SkeletonRows,
  TextButton,
} from '@/components';
import { getErrorMessage } from '@/features/errors/error-message';
import { useUnsavedChangesGuard } from '@/features/forms/useUnsavedChangesGuard';
import type { FileImport } from './useFileImport';

interface ImportPreviewProps extends PropsWithChildren {
  fileImport: FileImport;
  fileName: string;
  /** Null if the import would change nothing. */
  submitLabel: string | null;
}

export function ImportPreview({
  fileImport,
  fileName,
  submitLabel,
  children,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { preview, pickFile, options } = fileImport;
  const { promptSheet } = useUnsavedChangesGuard(Object.keys(options).length > 0);
  const report = preview.data;
  const rowCountText = report && t('imports.rowCount', { count: report.rowCount });
  return (
    <PageScrollView footer={<PreviewFooter fileImport={fileImport} submitLabel={submitLabel} />}>
      <RowGroup>
        <GroupRow
          title={fileName}
          subtitle={preview.isFetching ? t('imports.reading') : rowCountText}
          leading={<IconTile icon={FileSpreadsheet} color="accentText" />}
          trailing={<TextButton label={t('imports.changeFile')} onPress={pickFile.run} />}
        />
      </RowGroup>
      {preview.isPending && <SkeletonRows />}
      {preview.isError && (
        <EmptyState
          icon={FileX}
          iconColor="error"
          title={t(
            isTransferError(preview.error) ? 'imports.unsentTitle' : 'imports.unreadableTitle',
          )}
          message={getErrorMessage(t, preview.error)}
        />
      )}
      {report?.missingInput && (
        <Notice tone="warning" message={t(`errors.${report.missingInput}`)} />
      )}
      {children}
      {promptSheet}
    </PageScrollView>
  );
}

function PreviewFooter({
  fileImport: { preview, pickFile, submit },
  submitLabel,
}: Omit<ImportPreviewProps, 'fileName'>): ReactNode {
  const { t } = useTranslation();
  if (isTransferError(preview.error)) {
    return (
      <Button
        label={t('common.retry')}
        isBusy={preview.isFetching}
        onPress={() => void preview.refetch()}
      />
    );
  }
  if (preview.isError) {
    return <Button label={t('imports.chooseOtherFile')} onPress={pickFile.run} />;
  }

  const isIncomplete = preview.isPending || preview.data.missingInput !== null;
  return (
    <>
      {submit.errorMessage !== null && (
        <Notice tone="error" message={t('imports.retryHint', { message: submit.errorMessage })} />
      )}
      <Button
        label={submitLabel ?? t(isIncomplete ? 'imports.import' : 'imports.nothingToImport')}
        isBusy={preview.isFetching}
        isDisabled={submitLabel === null || preview.isFetching}
        onPress={submit.run}
      />
    </>
  );
}

function isTransferError(error: unknown): boolean {
  return hasApiErrorCode(error, 'unreachable', 'timeout', 'server_error');
}
