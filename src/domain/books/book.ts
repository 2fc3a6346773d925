import type { LocalDate } from '../localDate';
import type { Rating } from '../rating';

export const SHELVES = ['toRead', 'reading', 'finished'] as const;
export type Shelf = (typeof SHELVES)[number];

export const BOOK_FORMATS = ['print', 'ebook', 'audio'] as const;
export type BookFormat = (typeof BOOK_FORMATS)[number];

export const BOOK_SOURCES = ['search', 'scan', 'manual', 'import'] as const;

export const MAX_TITLE_LENGTH = 1_000;
export const MAX_PAGE_COUNT = 100_000;
export const MAX_AUDIO_MINUTES = 1_000 * 60;

/** The fields of a book that are written; `Book` adds those derived from its reads. */
export interface BookRecord {
  id: string;
  title: string;
  authors: string[];
  isbn13: string | null;
  year: number | null;
  /** Path of the cover on the API server. */
  coverUrl: string | null;
  /** Stored cover, relative to the document directory. */
  coverPath: string | null;
  /** Whether the download of `coverUrl`, or an ISBN look-up that the reader allowed, is still due. */
  isLookupPending: boolean;
  spineColor: string;
  pageCount: number | null;
  audioMinutes: number | null;
  format: BookFormat;
  shelf: Shelf;
  /** The book's own rating, shown only when none of its reads is rated. */
  rating: Rating | null;
  tags: string[];
  source: (typeof BOOK_SOURCES)[number];
  createdAt: number;
  /** When the book was last added, moved or read. Orders the shelves. */
  lastActivityAt: number;
}

/** The fields that the reader enters in the book form. */
export type BookDetails = Pick<
  BookRecord,
  'title' | 'authors' | 'isbn13' | 'year' | 'format' | 'pageCount' | 'audioMinutes'
>;

export interface Book extends BookRecord {
  /** Rating of the latest rated read, else `rating`. */
  displayRating: Rating | null;
  lastFinishedAt: LocalDate | null;
  finishedReadCount: number;
  abandonedReadCount: number;
}

/** Returns the length of `book` in the unit of `format`: minutes for audio, otherwise pages. */
export function getBookLength(
  book: Pick<BookRecord, 'pageCount' | 'audioMinutes'>,
  format: BookFormat,
): number | null {
  return format === 'audio' ? book.audioMinutes : book.pageCount;
}

/** Returns the largest valid length or position, in the unit of `format`. */
export function getMaxLength(format: BookFormat): number {
  return format === 'audio' ? MAX_AUDIO_MINUTES : MAX_PAGE_COUNT;
}
