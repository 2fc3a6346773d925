import type { BookRecord } from '../books/book';
import type { LocalDate } from '../localDate';
import type { Read } from '../reads/read';

export interface ImportedRead extends Pick<
  Read,
  'status' | 'startedAt' | 'rating' | 'format' | 'length'
> {
  /** The date on which the read was finished or abandoned. */
  endedAt: LocalDate | null;
}

/** A book as a file describes it, before it has IDs. */
export interface ImportedBook extends Pick<
  BookRecord,
  | 'title'
  | 'authors'
  | 'isbn13'
  | 'year'
  | 'pageCount'
  | 'audioMinutes'
  | 'format'
  | 'shelf'
  | 'rating'
  | 'tags'
> {
  addedOn: LocalDate | null;
  /** In read order. */
  reads: ImportedRead[];
  notes: string[];
}

/** What an import needs of a book that is already stored. */
export interface LibraryBook extends Pick<
  BookRecord,
  'id' | 'title' | 'authors' | 'isbn13' | 'coverPath' | 'spineColor'
> {
  matchKey: string;
}
