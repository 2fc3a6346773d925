import type { Executor } from '@/db/database';
import { getBook } from '@/db/repositories/bookRepository';
import { hasProAccess } from '@/db/repositories/entitlementRepository';
import { insertQuotes } from '@/db/repositories/noteRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { AppError } from '@/domain/appError';
import { type LocalDate, toLocalDate } from '@/domain/localDate';
import { MAX_NOTE_LENGTH } from '@/domain/notes/noteEntry';
import { type Framing, toPixelCrop } from '@/domain/quoteScan/framing';
import type { QuoteContent } from '@/domain/quoteScan/marking';
import { buildPageLayout, type PageLayout } from '@/domain/quoteScan/pageLayout';
import {
  countScannedOn,
  FREE_DAILY_QUOTE_LIMIT,
  scanUsageSetting,
} from '@/domain/quoteScan/scanUsage';
import type { Photo } from '@/platform/photos';
import type { Dependencies } from '../serviceContext';

/** Longest side in pixels at each stage. */
const MAX_PHOTO_SIZES = { cropping: 4096, recognition: 2560, storage: 1600 };

export interface ScannedPage {
  photo: Photo;
  layout: PageLayout;
}

async function readUsage(executor: Executor, today: LocalDate) {
  const scannedCount = countScannedOn(today, await readSetting(executor, scanUsageSetting));
  const limit = (await hasProAccess(executor)) ? Infinity : FREE_DAILY_QUOTE_LIMIT;
  return { scannedCount, remainingCount: Math.max(0, limit - scannedCount) };
}

export function createQuoteScanService({
  analytics,
  clock,
  createId,
  database,
  media,
  photos,
  textRecognition,
}: Dependencies<
  'analytics' | 'clock' | 'createId' | 'database' | 'media' | 'photos' | 'textRecognition'
>) {
  /** Deletes the temporary file of `photo` unless the result refers to it. */
  async function recognizePage(photo: Photo): Promise<ScannedPage | null> {
    let page: ScannedPage | null = null;
    try {
      const layout = buildPageLayout(await textRecognition.recognizeText(photo.uri));
      if (layout.words.length > 0) page = { photo, layout };
      return page;
    } finally {
      if (!page) await media.deleteTemporaryFile(photo.uri);
    }
  }

  function insertCountedQuotes(bookId: string, photoUri: string, quotes: QuoteContent[]) {
    return database.write(async (executor) => {
      const now = clock.now();
      const dayKey = toLocalDate(now);
      await getBook(executor, bookId);
      const { scannedCount, remainingCount } = await readUsage(executor, dayKey);
      if (quotes.length > remainingCount) {
        throw new AppError('scanLimitReached', { limit: FREE_DAILY_QUOTE_LIMIT });
      }
      await writeSetting(executor, scanUsageSetting, {
        dayKey,
        quotesScanned: scannedCount + quotes.length,
      });
      await insertQuotes(
        executor,
        quotes.map(({ text, page }, index) => ({
          id: createId(),
          bookId,
          text: text.trim(),
          page,
          photoUri,
          source: 'scan',
          // Distinct times keep the order of marking.
          createdAt: now + index,
        })),
      );
    });
  }

  return {
    /** Returns how many more scanned quotes can be saved today; Infinity with Pro. */
    getRemainingCount: () =>
      database.read(
        async (executor) => (await readUsage(executor, toLocalDate(clock.now()))).remainingCount,
      ),

    /**
     * Replaces a captured photo with an upright temporary copy, whose size is independent of EXIF
     * data. The captured file is deleted, also on failure.
     */
    preparePhoto: ({ uri }: Photo): Promise<Photo> =>
      photos
        .editPhoto(uri, { maxSize: MAX_PHOTO_SIZES.cropping })
        .catch((cause) => Promise.reject(new AppError('photoUnreadable', {}, { cause })))
        .finally(() => media.deleteTemporaryFile(uri)),

    /** Crops and rotates `source`, and recognizes the result. Returns null if it has no words. */
    async scanPage(source: Photo, framing: Framing): Promise<ScannedPage | null> {
      try {
        const photo = await photos.editPhoto(source.uri, {
          rotationDegrees: framing.rotationDegrees,
          crop: toPixelCrop(source, framing),
          maxSize: MAX_PHOTO_SIZES.recognition,
        });
        return await recognizePage(photo);
      } catch (cause) {
        throw new AppError('scanFailed', {}, { cause });
      }
    },

    /** Saves and counts all of `quotes`, or none. They share one stored copy of `photo`. */
    async saveQuotes(bookId: string, photo: Photo, quotes: QuoteContent[]): Promise<void> {
      if (quotes.length === 0 || quotes.some(({ text }) => text.trim() === '')) {
        throw new AppError('scanQuoteEmpty');
      }
      if (quotes.some(({ text }) => text.length > MAX_NOTE_LENGTH)) {
        throw new AppError('noteTooLong', { maxLength: MAX_NOTE_LENGTH });
      }
      const photoPath = await media.savePhoto(photo.uri, MAX_PHOTO_SIZES.storage);
      await media.deleteFileOnFailure(photoPath, () =>
        insertCountedQuotes(bookId, photoPath, quotes),
      );
      quotes.forEach(() => analytics.trackEvent({ name: 'noteCreated', kind: 'scannedQuote' }));
    },
  };
}
