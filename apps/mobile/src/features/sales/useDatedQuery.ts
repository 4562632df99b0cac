import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { startOfToday } from 'date-fns/startOfToday';
import type { LocalTableName, SqlExecutor } from '@/database/local-database';
import { useLocalQuery } from '@/features/session/useLocalQuery';

interface DatedQueryOptions<Data> {
  queryKey: QueryKey;
  tables: readonly LocalTableName[];
  read: (executor: SqlExecutor, today: Date) => Promise<Data>;
}

/** Reads an aggregate that depends on today's date. */
export function useDatedQuery<Data>({
  queryKey,
  tables,
  read,
}: DatedQueryOptions<Data>): UseQueryResult<Data> {
  const today = startOfToday();
  return useLocalQuery({
    queryKey: [...queryKey, today],
    tables,
    read: (executor) => read(executor, today),
    keepsPreviousData: true,
  });
}
