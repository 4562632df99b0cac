import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ProgressTrack } from '@/components';
import { IMPORT_PHASES, type ImportPhase } from './useFileImport';

export function ImportProgress({ phase }: { phase: ImportPhase }): ReactNode {
  const { t } = useTranslation();
  const step = IMPORT_PHASES.indexOf(phase) + 1;
  const stepCount = IMPORT_PHASES.length;
  const title = t(`imports.phases.${phase}`);
  return (
    <EmptyState icon={FileUp} title={title} message={t('imports.progress', { step, stepCount })}>
      <ProgressTrack fraction={step / (stepCount + 1)} label={title} />
    </EmptyState>
  );
}
