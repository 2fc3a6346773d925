import type { Services } from '@/services/createServices';
import { useLocalQuery } from './useLocalQuery';

/** The book's active read and its position; null if the book is not on Reading. */
export function usePositionQuery(bookId: string) {
  return useLocalQuery(['progress', 'position', bookId], ({ progress }) =>
    progress.findPosition(bookId),
  );
}

export function useReadLogQuery(source: Parameters<Services['progress']['getReadLog']>[0]) {
  return useLocalQuery(['progress', 'log', source], ({ progress }) => progress.getReadLog(source));
}
