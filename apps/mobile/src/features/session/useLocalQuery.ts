import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { LocalTableName, SqlExecutor } from '@/database/local-database';
import { useSession } from './SessionContext';
import { useIsScreenFocused } from './useIsScreenFocused';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tables: readonly LocalTableName[] };
  }
}

interface LocalQueryOptions<Data> {
  queryKey: QueryKey;
  /** The query runs again after each commit that changes one of these tables. */
  tables: readonly LocalTableName[];
  read: (executor: SqlExecutor) => Promise<Data>;
  /** Shows the previous result while a changed `queryKey` loads. */
  keepsPreviousData?: boolean;
}

/**
 * Reads from the phone's database and stays current. While the screen is covered, a commit only
 * marks the result as stale, and the query runs when the screen regains the focus.
 */
export function useLocalQuery<Data>({
  queryKey,
  tables,
  read,
  keepsPreviousData,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useSession();
  const isFocused = useIsScreenFocused();
  return useQuery({
    queryKey,
    meta: { tables },
    staleTime: Infinity,
    enabled: isFocused,
    notifyOnChangeProps: isFocused ? undefined : [],
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    queryFn: ({ signal }) =>
      database.readWithPriority((executor) => {
        // Of the reads that wait for a long write, only the last does any work.
        if (signal.aborted) throw new Error('query was superseded before it started');
        return read(executor);
      }),
  });
}

export function invalidateLocalQueries(
  queryClient: QueryClient,
  changedTables: ReadonlySet<LocalTableName>,
): void {
  void queryClient.invalidateQueries({
    predicate: (query) => query.meta?.tables.some((table) => changedTables.has(table)) ?? false,
  });
}
