import {
  keepPreviousData,
  useQuery,
  type QueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { LocalTableName, SqlExecutor } from '@/database/local-database';
import { useSession } from './SessionContext';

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
  /** While false, a commit only marks the result as stale. Defaults to true. */
  isSubscribed?: boolean;
}

/** Reads from the phone's database and stays current. */
export function useLocalQuery<Data>({
  queryKey,
  tables,
  read,
  keepsPreviousData,
  isSubscribed = true,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useSession();
  return useQuery({
    queryKey,
    meta: { tables },
    staleTime: Infinity,
    subscribed: isSubscribed,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    queryFn: ({ signal }) =>
      database.read((executor) => {
        // During a burst of writes, only the last queued read does any work.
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
