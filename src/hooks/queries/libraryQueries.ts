import type { CatalogBook } from '@hushleaf/contract/books';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useServices } from '@/contexts/services';
import type { BookFilter, BookSort } from '@/domain/books/bookFilter';
import { MINUTE_MS } from '@/domain/localDate';
import { cacheKeys } from './cacheKeys';
import { useLocalQuery } from './useLocalQuery';
import { usePagedLocalQuery } from './usePagedLocalQuery';

export function useLibraryOverviewQuery() {
  return useLocalQuery(['library', 'overview'], ({ library }) => library.getOverview());
}

export type BookListQuery = ReturnType<typeof useBookListQuery>;

export function useBookListQuery(filter: BookFilter, sort: BookSort, pageSize?: number) {
  return usePagedLocalQuery(
    ['library', 'books', filter, sort, pageSize],
    ({ library }, range) => library.listBooks(filter, sort, range),
    pageSize,
  );
}

/** The spines of each shelf. They load alongside the overview, ahead of the tasks of a launch. */
export function useShelfQueries() {
  return {
    toRead: useBookListQuery({ shelf: 'toRead' }, 'recent'),
    reading: useBookListQuery({ shelf: 'reading' }, 'recent'),
    finished: useBookListQuery({ shelf: 'finished' }, 'recent'),
  };
}

export function useBookCountQuery(filter: BookFilter) {
  return useLocalQuery(['library', 'count', filter], ({ library }) => library.countBooks(filter), {
    placeholderData: keepPreviousData,
  });
}

export function useLibraryTagsQuery() {
  return useLocalQuery(['library', 'tags'], ({ library }) => library.listTags());
}

/** Pairs each of `books` with the library's copy of it, if there is one. */
export function useOwnershipQuery(books: CatalogBook[]) {
  return useLocalQuery(
    ['library', 'ownership', books],
    async ({ library }) => {
      const ownedBooks = await library.findOwnedBooks(books);
      return books.map((book, index) => ({ book, ownedBook: ownedBooks[index] ?? null }));
    },
    { placeholderData: keepPreviousData },
  );
}

/** Sends no request while `isOnline` is false, and searches by itself once it is true again. */
export function useCatalogSearchQuery(text: string, isOnline: boolean) {
  const { library } = useServices();
  return useQuery({
    queryKey: cacheKeys.external('catalog', text),
    queryFn: ({ signal }) => library.searchCatalog(text, signal),
    enabled: text !== '' && isOnline,
    staleTime: 5 * MINUTE_MS,
  });
}
