import type { UseQueryResult } from '@tanstack/react-query';
import { useDatedQuery } from '@/features/sales/useDatedQuery';
import { listSuggestionGroups, REORDER_TABLES, type SuggestionGroup } from './reorder-queries';

export function useSuggestionGroups(
  fallbackSupplierId: string | null,
): UseQueryResult<SuggestionGroup[]> {
  return useDatedQuery({
    queryKey: ['reorderSuggestions', fallbackSupplierId],
    tables: REORDER_TABLES,
    read: (executor, today) => listSuggestionGroups(executor, today, fallbackSupplierId),
  });
}
