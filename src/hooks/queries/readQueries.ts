import { useLocalQuery } from './useLocalQuery';

/** Fails with `bookNotFound` once the book has been deleted. */
export function useReadHistoryQuery(bookId: string) {
  return useLocalQuery(['reads', 'history', bookId], ({ reads }) => reads.getHistory(bookId));
}

/** Fails with `readNotFound` once the read has been deleted. */
export function useReadQuery(readId: string) {
  return useLocalQuery(['reads', 'detail', readId], ({ reads }) => reads.getReadInHistory(readId));
}

export function useYearProgressQuery(year: number, enabled: boolean) {
  return useLocalQuery(['reads', 'year', year], ({ reads }) => reads.getYearProgress(year), {
    enabled,
  });
}
