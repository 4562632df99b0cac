import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useIsHistoryIncomplete } from '@/features/session/useIsHistoryIncomplete';

export function IncompleteHistoryNotice(): ReactNode {
  const { t } = useTranslation();
  const isIncomplete = useIsHistoryIncomplete();
  return isIncomplete ? <Notice tone="info" message={t('reports.historyIncomplete')} /> : null;
}
