import type { Rating } from '../rating';
import type { BookFormat, Shelf } from './book';

export const BOOK_SORTS = [
  'relevance',
  'recent',
  'title',
  'author',
  'rating',
  'finishDate',
] as const;
/** `relevance` ranks matches of the filter's text, and equals `recent` when there is no text. */
export type BookSort = (typeof BOOK_SORTS)[number];

/** A book matches when it satisfies every field that is set. */
export interface BookFilter {
  shelf?: Shelf;
  /** Words of the title and authors in any order, or an ISBN. */
  text?: string;
  tag?: string;
  format?: BookFormat;
  /** A number is the lowest rating that matches. */
  rating?: Rating | 'unrated';
  /** Finished more than once, or finished and being read again. */
  isReread?: boolean;
  hasAbandonedRead?: boolean;
}
