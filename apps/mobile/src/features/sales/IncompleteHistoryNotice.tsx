import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components';
import { useSession } from '@/features/session/SessionContext';

/** Shows while a first sync is still pulling old movements and the lines of finished counts. */
export function IncompleteHistoryNotice(): ReactNode {
  const { t } = useTranslation();
  const { syncEngine } = useSession();
  const isIncomplete = useStore(syncEngine.status, (status) => status.isHistoryIncomplete);
  return isIncomplete ? <Notice tone="info" message={t('reports.historyIncomplete')} /> : null;
}
