import type { BookRecord } from './book';
import { getFallbackSpineColor } from './spineColor';

type RequiredFields = Pick<BookRecord, 'id' | 'title' | 'source' | 'createdAt'>;

/** Completes `fields` with the defaults of a new print book on To read. */
export function createBookRecord(fields: RequiredFields & Partial<BookRecord>): BookRecord {
  return {
    authors: [],
    isbn13: null,
    year: null,
    coverUrl: null,
    coverPath: null,
    isLookupPending: false,
    spineColor: getFallbackSpineColor(fields.title),
    pageCount: null,
    audioMinutes: null,
    format: 'print',
    shelf: 'toRead',
    rating: null,
    tags: [],
    lastActivityAt: fields.createdAt,
    ...fields,
  };
}
