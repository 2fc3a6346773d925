import type { LibraryRecords } from '../libraryRecords';
import { type LibrarySnapshot, MEDIA_PATH_PATTERN, RECORD_SECTIONS } from './backupSchema';

export type RecordCounts = Record<keyof LibraryRecords, number>;

export function countRecords(records: LibraryRecords): RecordCounts {
  return Object.fromEntries(
    RECORD_SECTIONS.map((section) => [section, records[section].length]),
  ) as RecordCounts;
}

/** Returns the distinct media paths among `values`. */
export function filterMediaPaths(values: (string | null)[]): Set<string> {
  return new Set(
    values.filter((value): value is string => value !== null && MEDIA_PATH_PATTERN.test(value)),
  );
}

export function collectMediaPaths({ records, background }: LibrarySnapshot): Set<string> {
  return filterMediaPaths([
    background,
    ...records.books.map((book) => book.coverPath),
    ...records.quotes.map((quote) => quote.photoUri),
    ...records.voiceNotes.map((voiceNote) => voiceNote.fileUri),
  ]);
}
