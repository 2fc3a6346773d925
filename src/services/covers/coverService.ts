import { findBook, updateBook } from '@/db/repositories/bookRepository';
import type { BookRecord } from '@/domain/books/book';
import { pickSpineColor } from '@/domain/books/spineColor';
import type { Dependencies } from '../serviceContext';

const MAX_COVER_SIZE = 900;

export type StoredCover = Pick<BookRecord, 'coverPath' | 'spineColor'>;

export function createCoverService({
  api,
  coverPalette,
  database,
  media,
}: Dependencies<'api' | 'coverPalette' | 'database' | 'media'>) {
  async function describeCover(coverPath: string): Promise<StoredCover> {
    try {
      return {
        coverPath,
        spineColor: pickSpineColor(await coverPalette.getSwatches(media.getUri(coverPath))),
      };
    } catch (error) {
      await media.deleteFiles([coverPath]);
      throw error;
    }
  }

  /** Stores the server's cover. The caller assigns the result to a book. */
  async function storeServerCover(coverUrl: string): Promise<StoredCover> {
    const { bytes, extension } = await api.fetchCover(coverUrl);
    return describeCover(await media.saveBytes(bytes, extension));
  }

  return {
    storeServerCover,
    resolveCoverUrl: (coverUrl: string) => api.resolveCoverUrl(coverUrl),

    /** Stores the reader's own image. The caller assigns the result to a book. */
    storeOwnCover: async (uri: string) => describeCover(await media.savePhoto(uri, MAX_COVER_SIZE)),

    /** Stores the cover at the book's `coverUrl` and its spine colour, unless it has a cover. */
    async downloadCover(bookId: string, coverUrl: string): Promise<void> {
      const cover = await storeServerCover(coverUrl);
      const isAssigned = await database.write(async (executor) => {
        const book = await findBook(executor, bookId);
        if (book?.coverUrl !== coverUrl || book.coverPath) return false;
        await updateBook(executor, bookId, { ...cover, isLookupPending: false });
        return true;
      });
      if (!isAssigned) await media.deleteFiles([cover.coverPath]);
    },
  };
}

export type CoverService = ReturnType<typeof createCoverService>;
