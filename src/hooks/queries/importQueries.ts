import { keepPreviousData } from '@tanstack/react-query';
import { useLocalQuery } from './useLocalQuery';

export function usePendingLookupCount(): number {
  return (
    useLocalQuery(['imports', 'pendingLookups'], ({ imports }) => imports.countPendingLookups())
      .data ?? 0
  );
}

export function useAttachableBooksQuery(query: string, limit: number) {
  return useLocalQuery(
    ['imports', 'books', query, limit],
    ({ imports }) => imports.searchBooks(query, limit),
    {
      placeholderData: keepPreviousData,
    },
  );
}
