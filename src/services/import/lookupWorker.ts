import { MAX_ISBN_BATCH_SIZE } from '@hushleaf/contract/books';
import { isValidIsbn13 } from '@hushleaf/contract/isbn';
import pLimit from 'p-limit';
import {
  applyCatalogBooks,
  completeCoverLookup,
  countPendingBooks,
  listPendingBooks,
  type PendingBook,
} from '@/db/repositories/lookupRepository';
import { hasErrorCode } from '@/domain/appError';
import { splitIntoBatches } from '@/domain/collections';
import { createSerialQueue } from '@/domain/serialQueue';
import type { CoverService, StoredCover } from '../covers/coverService';
import type { Dependencies } from '../serviceContext';

/** Each batch is one write, and so one refresh of the screens. */
const COVERS_PER_BATCH = 24;
const CONCURRENT_DOWNLOAD_COUNT = 4;
/** Keeps downloads under half of the server's default limit of 3,000 covers a minute. */
const BATCH_INTERVAL_MS = 1_000;
export const RATE_LIMIT_WINDOW_MS = 60_000;

export type LookupDependencies = Dependencies<
  'api' | 'clock' | 'database' | 'media' | 'network'
> & { covers: CoverService };

/** Completes the books that have `isLookupPending`. The flag is the only state, so a run can stop anywhere. */
export function createLookupWorker({
  api,
  clock,
  covers,
  database,
  media,
  network,
}: LookupDependencies) {
  const enqueue = createSerialQueue();
  let waitingRun: Promise<boolean> | null = null;
  let rateLimitedAt = -Infinity;

  async function processBatches<Book>(
    books: Book[],
    batchSize: number,
    processBatch: (batch: Book[]) => Promise<void>,
  ) {
    for (const [index, batch] of splitIntoBatches(books, batchSize).entries()) {
      if (index > 0) await new Promise((resolve) => setTimeout(resolve, BATCH_INTERVAL_MS));
      await processBatch(batch);
    }
  }

  async function lookUpIsbns(books: PendingBook[]): Promise<void> {
    const isbn13s = [
      ...new Set(books.map((book) => (book.coverUrl ? '' : (book.isbn13 ?? '')))),
    ].filter(isValidIsbn13);
    const catalogBooks = isbn13s.length > 0 ? await api.findBooksByIsbn(isbn13s) : [];
    await database.write((executor) => applyCatalogBooks(executor, books, catalogBooks));
  }

  /** A cover that fails stays pending. Rejects, after storing the others, if further requests would fail too. */
  async function downloadCovers(books: PendingBook[]): Promise<void> {
    const results: [PendingBook, StoredCover | null][] = [];
    const serverErrors: unknown[] = [];
    let fatalError: unknown;
    async function downloadCover(book: PendingBook) {
      if (fatalError || !book.coverUrl) return;
      try {
        results.push([book, await covers.storeServerCover(book.coverUrl)]);
      } catch (error) {
        if (hasErrorCode(error, 'notFound')) results.push([book, null]);
        else if (hasErrorCode(error, 'offline', 'rateLimited')) fatalError = error;
        else serverErrors.push(error);
      }
    }
    const limit = pLimit(CONCURRENT_DOWNLOAD_COUNT);
    await Promise.all(books.map((book) => limit(downloadCover, book)));

    let unusedResults = results;
    try {
      unusedResults = await database.write(async (executor) => {
        const rejectedResults: typeof results = [];
        for (const result of results) {
          if (!(await completeCoverLookup(executor, ...result))) rejectedResults.push(result);
        }
        return rejectedResults;
      });
    } finally {
      await media.deleteFiles(unusedResults.map(([, cover]) => cover?.coverPath ?? null));
    }
    if (fatalError || serverErrors.length === COVERS_PER_BATCH) throw fatalError ?? serverErrors[0];
  }

  async function processPendingBooks(): Promise<boolean> {
    const needsDownload = (book: PendingBook) => book.coverUrl !== null && book.coverPath === null;
    const listBooks = () => database.read(listPendingBooks);
    try {
      const books = await listBooks();
      if (books.length === 0) return true;
      const isInRateLimitWindow = Math.abs(clock.now() - rateLimitedAt) < RATE_LIMIT_WINDOW_MS;
      if (isInRateLimitWindow || !(await network.getState()).isConnected) return false;
      await processBatches(
        books.filter((book) => !needsDownload(book)),
        MAX_ISBN_BATCH_SIZE,
        lookUpIsbns,
      );
      await processBatches(
        (await listBooks()).filter(needsDownload),
        COVERS_PER_BATCH,
        downloadCovers,
      );
      return (await listBooks()).length === 0;
    } catch (error) {
      if (hasErrorCode(error, 'rateLimited')) rateLimitedAt = clock.now();
      return false;
    }
  }

  return {
    countPendingLookups: () => database.read(countPendingBooks),

    /**
     * Processes the pending books after any run in progress; calls made meanwhile share one run.
     * Resolves to whether none is left, and never rejects.
     */
    runLookups: (): Promise<boolean> =>
      (waitingRun ??= enqueue(() => {
        waitingRun = null;
        return processPendingBooks();
      })),
  };
}
