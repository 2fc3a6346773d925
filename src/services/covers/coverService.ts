import type { BookRecord } from '@/domain/books/book';
import { pickSpineColor } from '@/domain/books/spineColor';
import type { Dependencies } from '../serviceContext';

const MAX_COVER_SIZE = 900;

export type StoredCover = Pick<BookRecord, 'coverPath' | 'spineColor'>;

export function createCoverService({
  api,
  coverPalette,
  media,
}: Dependencies<'api' | 'coverPalette' | 'media'>) {
  /** Deletes the file at `coverPath` if it cannot be decoded. */
  function toStoredCover(coverPath: string): Promise<StoredCover> {
    return media.deleteFileOnFailure(coverPath, async () => ({
      coverPath,
      spineColor: pickSpineColor(await coverPalette.getSwatches(media.getUri(coverPath))),
    }));
  }

  /** Stores the server's cover. The caller assigns the result to a book. */
  async function storeServerCover(coverUrl: string): Promise<StoredCover> {
    const { bytes, extension } = await api.fetchCover(coverUrl);
    return toStoredCover(await media.saveBytes(bytes, extension));
  }

  return {
    storeServerCover,
    resolveCoverUrl: (coverUrl: string) => api.resolveCoverUrl(coverUrl),

    /** Stores the reader's own image. The caller assigns the result to a book. */
    storeOwnCover: async (uri: string) => toStoredCover(await media.savePhoto(uri, MAX_COVER_SIZE)),
  };
}

export type CoverService = ReturnType<typeof createCoverService>;
