import type { CatalogBook } from '@hushleaf/contract/books';
import type { Executor } from '@/db/database';
import { insertBooks } from '@/db/repositories/bookRepository';
import {
  countBooks,
  countBooksByShelf,
  findCurrentBook,
  listBooks,
  listMatchCandidates,
} from '@/db/repositories/libraryRepository';
import { insertReads } from '@/db/repositories/readRepository';
import { listTags } from '@/db/repositories/tagRepository';
import { AppError } from '@/domain/appError';
import type { Book, BookDetails, BookRecord } from '@/domain/books/book';
import type { BookFilter, BookSort } from '@/domain/books/bookFilter';
import { createBookRecord } from '@/domain/books/createBookRecord';
import { type BookIdentity, findOwnedBook } from '@/domain/books/findOwnedBook';
import { toLocalDate } from '@/domain/localDate';
import type { PageRange } from '@/domain/pageRange';
import { createInitialRead, type FinishDetails } from '@/domain/reads/createInitialRead';
import type { CoverService, StoredCover } from '../covers/coverService';
import type { Dependencies } from '../serviceContext';

/** How long adding waits for the cover, so that the new spine appears in its final colour. */
const COVER_TIMEOUT_MS = 1_000;

export interface NewBook
  extends
    BookDetails,
    Pick<BookRecord, 'source'>,
    Partial<Pick<BookRecord, 'coverUrl' | 'isLookupPending'>> {}

export interface ShelfChoice extends Pick<BookRecord, 'shelf'> {
  /** Used only on Finished. */
  finish: FinishDetails;
}

type IsbnLookup =
  | { status: 'owned'; book: Book }
  | { status: 'found'; book: CatalogBook }
  | { status: 'unavailable' };

async function findOwnedBooks(executor: Executor, identities: BookIdentity[]) {
  const candidates = await listMatchCandidates(executor, identities);
  return identities.map((identity) => findOwnedBook(identity, candidates));
}

export function createLibraryService({
  analytics,
  api,
  clock,
  covers,
  createId,
  database,
  media,
}: Dependencies<'analytics' | 'api' | 'clock' | 'createId' | 'database' | 'media'> & {
  covers: CoverService;
}) {
  /** Returns the stored cover, or null if its download fails or exceeds `COVER_TIMEOUT_MS`. */
  async function tryStoringCover(coverUrl: string): Promise<StoredCover | null> {
    const download = covers.storeServerCover(coverUrl).catch(() => null);
    const timeout = new Promise<null>((resolve) => setTimeout(resolve, COVER_TIMEOUT_MS, null));
    const cover = await Promise.race([download, timeout]);
    if (!cover) void download.then(deleteCover);
    return cover;
  }

  const deleteCover = (cover: StoredCover | null) => media.deleteFiles([cover?.coverPath ?? null]);

  return {
    getOverview: () =>
      database.read(async (executor) => ({
        shelfCounts: await countBooksByShelf(executor),
        currentBook: await findCurrentBook(executor),
      })),
    listBooks: (filter: BookFilter, sort: BookSort, range: PageRange) =>
      database.read((executor) => listBooks(executor, filter, sort, range)),
    countBooks: (filter: BookFilter) => database.read((executor) => countBooks(executor, filter)),
    listTags: () => database.read(listTags),

    /** Returns, for each of `identities`, the library's copy or null. */
    findOwnedBooks: (identities: BookIdentity[]) =>
      database.read((executor) => findOwnedBooks(executor, identities)),

    searchCatalog: (query: string, signal?: AbortSignal) => api.searchBooks(query, signal),

    /** Asks the server only if no library book has `isbn13`. */
    async lookUpIsbn(isbn13: string): Promise<IsbnLookup> {
      const [sameEdition] = await database.read((executor) =>
        listBooks(executor, { text: isbn13 }, 'recent', { offset: 0, limit: 1 }),
      );
      if (sameEdition) return { status: 'owned', book: sameEdition };
      try {
        const book = await api.getBookByIsbn(isbn13);
        const [otherEdition] = await database.read((executor) => findOwnedBooks(executor, [book]));
        return otherEdition ? { status: 'owned', book: otherEdition } : { status: 'found', book };
      } catch (error) {
        if (error instanceof AppError) return { status: 'unavailable' };
        throw error;
      }
    },

    /**
     * Adds `newBook`, or changes nothing and returns the library's copy if it is already owned. A
     * book whose cover is not stored in time is left pending for the look-up worker.
     */
    async addBook(newBook: NewBook, { shelf, finish }: ShelfChoice) {
      const cover = newBook.coverUrl ? await tryStoringCover(newBook.coverUrl) : null;
      const book = createBookRecord({
        isLookupPending: Boolean(newBook.coverUrl) && !cover,
        ...newBook,
        ...cover,
        id: createId(),
        shelf,
        createdAt: clock.now(),
      });
      let isInserted = false;
      try {
        const bookId = await database.write(async (executor) => {
          const [ownedBook] = await findOwnedBooks(executor, [book]);
          if (ownedBook) return ownedBook.id;
          const today = toLocalDate(book.createdAt);
          const read = createInitialRead(book, { id: createId(), today }, finish);
          await insertBooks(executor, [book]);
          await insertReads(executor, read ? [read] : []);
          return book.id;
        });
        isInserted = bookId === book.id;
        if (isInserted) analytics.trackEvent({ name: 'bookAdded', source: book.source });
        return { bookId, isDuplicate: !isInserted };
      } finally {
        if (!isInserted) await deleteCover(cover);
      }
    },
  };
}
