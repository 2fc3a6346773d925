import { type BookRecord, getBookLength } from '../books/book';
import type { LocalDate } from '../localDate';
import type { Rating } from '../rating';
import { createRead, type Read } from './read';
import { validateRead } from './readValidation';

export interface FinishDetails {
  /** Null means "Read earlier". */
  finishedAt: LocalDate | null;
  rating: Rating | null;
}

export interface NewReadContext {
  /** The ID that a new read gets. */
  id: string;
  today: LocalDate;
}

/**
 * Returns the read of a new book on `book.shelf`: none on To read, an active one on Reading, and on
 * Finished one with `finishDetails`, which the other shelves ignore.
 */
export function createInitialRead(
  book: Pick<BookRecord, 'id' | 'shelf' | 'format' | 'pageCount' | 'audioMinutes'>,
  { id, today }: NewReadContext,
  { finishedAt, rating }: FinishDetails = { finishedAt: today, rating: null },
): Read | null {
  if (book.shelf === 'toRead') return null;
  const { format } = book;
  const fields = { id, bookId: book.id, format, length: getBookLength(book, format) };
  return validateRead(
    book.shelf === 'reading'
      ? createRead({ ...fields, status: 'active', startedAt: today })
      : createRead({ ...fields, status: 'finished', finishedAt, rating }),
    today,
  );
}
