import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { isHistoryIncomplete } from './sales-queries';
import { useDatedQuery } from './useDatedQuery';

/** Shows while a first sync is still pulling old movements. */
export function IncompleteHistoryNotice(): ReactNode {
  const { t } = useTranslation();
  const { data: isIncomplete } = useDatedQuery({
    queryKey: ['isHistoryIncomplete'],
    tables: ['stock_movements'],
    read: isHistoryIncomplete,
  });
  return isIncomplete ? <Notice tone="info" message={t('reports.historyIncomplete')} /> : null;
}
