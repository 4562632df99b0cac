import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, useSheet } from '@/components';
import { useCounts } from '@/features/counts/count-hooks';
import { CountList } from '@/features/counts/list/CountList';
import { StartCountSheet } from '@/features/counts/list/StartCountSheet';
import { QueryContent } from '@/features/errors/QueryContent';
import { TabPage } from '@/features/home/TabPage';
import { useAccount } from '@/features/session/AccountContext';

export function CountsScreen(): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, isReadOnly } = useAccount();
  const query = useCounts();
  const startSheet = useSheet();
  const canStart = isAdmin && !isReadOnly;
  const unfinishedCount = query.data?.unfinished.length ?? 0;
  const emptyMessage = t(isAdmin ? 'counts.empty.admin' : 'counts.empty.staff');
  const emptyState = (
    <EmptyState
      icon={ClipboardCheck}
      title={t('counts.empty.title')}
      message={isReadOnly ? undefined : emptyMessage}
    >
      {canStart && <Button icon={Plus} label={t('counts.start.title')} onPress={startSheet.open} />}
    </EmptyState>
  );

  return (
    <TabPage
      title={t('common.tabs.Counts')}
      caption={
        unfinishedCount === 0
          ? t('counts.noneInProgress')
          : t('counts.inProgress', { count: unfinishedCount })
      }
      actions={
        canStart && (
          <IconButton icon={Plus} label={t('counts.newCount')} onPress={startSheet.open} />
        )
      }
    >
      <QueryContent query={query}>
        {(counts) => <CountList {...counts} emptyState={emptyState} />}
      </QueryContent>
      <StartCountSheet {...startSheet.props} />
    </TabPage>
  );
}
