import { useLocalQuery } from './useLocalQuery';

/** Fails with `bookNotFound` once the book has been deleted. */
export function useBookQuery(bookId: string) {
  return useLocalQuery(['books', 'detail', bookId], ({ books }) => books.getBook(bookId));
}
