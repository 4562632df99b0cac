import { useFocusEffect } from '@react-navigation/native';
import type { Count } from '@spineout/logic';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { selectRowById } from '@/database/row-reader';
import { useSession } from '@/features/session/SessionContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';
import { COUNT_SYNC_INTERVAL_MS, DEFAULT_SYNC_INTERVAL_MS } from '@/sync/sync-scheduler';
import {
  listFinishedCounts,
  listUnfinishedCounts,
  readCountProgress,
  type CountProgress,
} from './count-queries';

const EMPTY_PROGRESS: CountProgress = { lineCount: 0, countedLineCount: 0 };

export function useCounts(): UseQueryResult<{ unfinished: Count[]; finished: Count[] }> {
  return useLocalQuery({
    queryKey: ['counts'],
    tables: ['counts'],
    read: async (executor) => ({
      unfinished: await listUnfinishedCounts(executor),
      finished: await listFinishedCounts(executor),
    }),
  });
}

export function useCount(countId: string): UseQueryResult<Count | null> {
  return useLocalQuery({
    queryKey: ['count', countId],
    tables: ['counts'],
    read: (executor) => selectRowById(executor, 'counts', countId),
  });
}

export function useCountProgress(countId: string): CountProgress {
  const { data = EMPTY_PROGRESS } = useLocalQuery({
    queryKey: ['countProgress', countId],
    tables: ['count_lines'],
    read: (executor) => readCountProgress(executor, countId),
  });
  return data;
}

/** Syncs more often while the screen has the focus, so that other phones' scans appear. */
export function useCountSyncInterval(): void {
  const { syncScheduler } = useSession();
  useFocusEffect(
    useCallback(() => {
      syncScheduler.setIntervalMs(COUNT_SYNC_INTERVAL_MS);
      return () => syncScheduler.setIntervalMs(DEFAULT_SYNC_INTERVAL_MS);
    }, [syncScheduler]),
  );
}
