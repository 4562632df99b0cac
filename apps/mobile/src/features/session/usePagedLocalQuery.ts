import { hashKey, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { LocalTableName, SqlExecutor } from '@/database/local-database';
import { useLocalQuery } from './useLocalQuery';

const INITIAL_ROW_LIMIT = 50;

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  tables: readonly LocalTableName[];
  read: (executor: SqlExecutor, limit: number) => Promise<Item[]>;
}

export interface PagedQuery<Item> {
  query: UseQueryResult<Item[]>;
  /** Pass as a list's `onEndReached`. */
  loadMore: () => void;
}

/** Reads the start of a long list. The row limit doubles on `loadMore` and resets with the key. */
export function usePagedLocalQuery<Item>({
  queryKey,
  tables,
  read,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const keyHash = hashKey(queryKey);
  const [paging, setPaging] = useState({ keyHash, limit: INITIAL_ROW_LIMIT });
  const limit = paging.keyHash === keyHash ? paging.limit : INITIAL_ROW_LIMIT;
  const query = useLocalQuery({
    queryKey: [...queryKey, limit],
    tables,
    read: (executor) => read(executor, limit),
    keepsPreviousData: true,
  });

  return {
    query,
    loadMore: () => {
      if (query.data?.length === limit) setPaging({ keyHash, limit: limit * 2 });
    },
  };
}
