import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { TABLE_NAMES } from '@spineout/logic';
import { useFormatters } from '@/features/format/FormattersProvider';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { listOutboxGroups, type OutboxGroupList } from './outbox-groups';
import { listReplacedEdits, type ReplacedEdit } from './replaced-edits';

interface SyncEntries {
  rejected: OutboxGroupList;
  pending: OutboxGroupList;
  replacedEdits: ReplacedEdit[];
}

export function useSyncEntries(): UseQueryResult<SyncEntries> {
  const { t, i18n } = useTranslation();
  const formatters = useFormatters();
  return useLocalQuery({
    queryKey: ['syncEntries', i18n.language],
    tables: ['outbox_items', ...TABLE_NAMES],
    keepsPreviousData: true,
    read: async (executor) => {
      const context = { executor, t, formatters };
      return {
        rejected: await listOutboxGroups(context, 'rejected'),
        pending: await listOutboxGroups(context, 'pending'),
        replacedEdits: await listReplacedEdits(context),
      };
    },
  });
}
