import type { Executor } from '@/db/database';
import { countBookContents, listBookMediaPaths } from '@/db/repositories/bookContentsRepository';
import { deleteBook, getBook } from '@/db/repositories/bookRepository';
import { applyHistoryChange, getReadHistory } from '@/db/repositories/readHistoryRepository';
import { findTagName } from '@/db/repositories/tagRepository';
import { AppError } from '@/domain/appError';
import { type BookDetails, MAX_TITLE_LENGTH } from '@/domain/books/book';
import { getFallbackSpineColor } from '@/domain/books/spineColor';
import { toTagKey } from '@/domain/books/textKeys';
import { planEditionCorrection } from '@/domain/reads/readEdits';
import { assertNoActiveSession } from '@/domain/reads/readValidation';
import { validateTag } from '@/domain/reads/tags';
import type { CoverService, StoredCover } from '../covers/coverService';
import type { Dependencies } from '../serviceContext';

/** Returns the path of the cover that the edit replaced or removed. */
async function writeBookEdit(
  executor: Executor,
  bookId: string,
  changes: Partial<BookDetails>,
  cover: StoredCover | null | undefined,
): Promise<string | null> {
  const history = await getReadHistory(executor, bookId);
  const book = { ...history.book, ...changes };
  if (book.title.trim() === '' || book.title.length > MAX_TITLE_LENGTH) {
    throw new AppError('bookTitleInvalid', { maxLength: MAX_TITLE_LENGTH });
  }
  const noCover = {
    coverUrl: null,
    coverPath: null,
    isLookupPending: false,
    spineColor: getFallbackSpineColor(book.title),
  };
  await applyHistoryChange(executor, bookId, {
    book: { ...changes, ...(cover === null ? noCover : cover) },
    savedReads: planEditionCorrection(history, book),
  });
  return cover === undefined ? null : book.coverPath;
}

export function createBookService({
  covers,
  database,
  media,
}: Dependencies<'database' | 'media'> & { covers: Pick<CoverService, 'storeOwnCover'> }) {
  const storeCover = (uri: string) =>
    covers.storeOwnCover(uri).catch((cause: unknown) => {
      throw new AppError('coverUnreadable', {}, { cause });
    });

  return {
    getBook: (bookId: string) => database.read((executor) => getBook(executor, bookId)),

    /** `coverUri` is the image of a new cover; null removes the cover, and undefined keeps it. */
    async editBook(bookId: string, changes: Partial<BookDetails>, coverUri?: string | null) {
      const cover = typeof coverUri === 'string' ? await storeCover(coverUri) : coverUri;
      let unusedPath = cover?.coverPath ?? null;
      try {
        unusedPath = await database.write((executor) =>
          writeBookEdit(executor, bookId, changes, cover),
        );
      } finally {
        await media.deleteFiles([unusedPath]);
      }
    },

    /** A tag that the library already has keeps its existing spelling. */
    addTags: (bookId: string, newTags: string[]) =>
      database.write(async (executor) => {
        newTags.forEach(validateTag);
        const { tags } = await getBook(executor, bookId);
        for (const tag of newTags) tags.push((await findTagName(executor, tag)) ?? tag);
        await applyHistoryChange(executor, bookId, { book: { tags } });
      }),

    removeTag: (bookId: string, removedTag: string) =>
      database.write(async (executor) => {
        const book = await getBook(executor, bookId);
        const tags = book.tags.filter((tag) => toTagKey(tag) !== toTagKey(removedTag));
        await applyHistoryChange(executor, bookId, { book: { tags } });
      }),

    countContents: (bookId: string) =>
      database.read((executor) => countBookContents(executor, bookId)),

    /**
     * Deletes the book with its reads, sessions, notes and media files.
     * @throws AppError `bookHasActiveSession`
     */
    async deleteBook(bookId: string): Promise<void> {
      const mediaPaths = await database.write(async (executor) => {
        assertNoActiveSession((await getReadHistory(executor, bookId)).reads);
        const paths = await listBookMediaPaths(executor, bookId);
        await deleteBook(executor, bookId);
        return paths;
      });
      await media.deleteFiles(mediaPaths);
    },
  };
}
