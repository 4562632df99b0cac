import { isIsbn } from '@spineout/logic';
import { skipToken, useQuery } from '@tanstack/react-query';
import { getResponseData, type ApiClient } from '@/api/api-client';
import { ApiError } from '@/api/api-error';
import type { paths } from '@/api/generated';
import { useSession } from '@/features/session/SessionContext';

const LOOKUP_TIMEOUT_MS = 3_000;

export type BookRecord =
  paths['/lookup/isbn/{isbn}']['get']['responses'][200]['content']['application/json'];

interface BookLookup {
  /** Null unless `code` is an ISBN that the server found in time. */
  book: BookRecord | null;
  isLoading: boolean;
}

export function useBookLookup(code: string | null): BookLookup {
  const { createApi } = useSession();
  const hasIsbn = code !== null && isIsbn(code);
  const { data, isLoading } = useQuery({
    queryKey: ['bookLookup', code],
    queryFn: hasIsbn ? () => fetchBook(createApi(LOOKUP_TIMEOUT_MS), code) : skipToken,
    staleTime: (query) => (query.state.data ? Infinity : 0),
  });
  return { book: data ?? null, isLoading };
}

async function fetchBook(api: ApiClient, isbn: string): Promise<BookRecord | null> {
  try {
    return await getResponseData(api.GET('/lookup/isbn/{isbn}', { params: { path: { isbn } } }));
  } catch (error) {
    // With no match or no answer, the user fills in the form.
    if (error instanceof ApiError) return null;
    throw error;
  }
}
