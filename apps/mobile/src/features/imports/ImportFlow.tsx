import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Lock from 'lucide-react-native/icons/lock';
import { EmptyState } from '@/components';
import { useAccount } from '@/features/session/AccountContext';
import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { ImportProgress } from './ImportProgress';
import { ImportResult } from './ImportResult';
import type { FileImport } from './useFileImport';

interface ImportFlowProps {
  kind: 'products' | 'sales';
  fileImport: FileImport;
  /** The number of rows that the import changes, or has changed. */
  changeCount: number;
  previewContent: ReactNode;
  resultContent: ReactNode;
}

/** Shows the current step of `fileImport`. */
export function ImportFlow({
  kind,
  fileImport,
  changeCount,
  previewContent,
  resultContent,
}: ImportFlowProps): ReactNode {
  const { t } = useTranslation();
  const { isAdmin } = useAccount();
  const { file, result, submit } = fileImport;

  if (!isAdmin) return <EmptyState icon={Lock} title={t('errors.forbidden')} />;
  if (!file) return <ImportIntro kind={kind} onPickFile={fileImport.pickFile.run} />;
  if (result) {
    return (
      <ImportResult title={t(`imports.${kind}.done`, { count: changeCount })}>
        {resultContent}
      </ImportResult>
    );
  }
  if (submit.isBusy) return <ImportProgress phase={fileImport.phase} />;
  return (
    <ImportPreview
      fileImport={fileImport}
      fileName={file.name}
      submitLabel={changeCount === 0 ? null : t(`imports.${kind}.submit`, { count: changeCount })}
    >
      {previewContent}
    </ImportPreview>
  );
}
