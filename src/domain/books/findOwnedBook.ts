import type { BookRecord } from './book';
import { getVolume, splitTitle, toMatchKey } from './titleParts';

export type BookIdentity = Pick<BookRecord, 'title' | 'authors' | 'isbn13'>;

const getBookVolume = ({ title }: BookIdentity) => getVolume(splitTitle(title).series ?? '');

/**
 * Finds `book` among `candidates` by ISBN, then by title and first author. Different volumes of a
 * series are different books; a title with no volume matches one only if there is no other.
 */
export function findOwnedBook<Owned extends BookIdentity>(
  book: BookIdentity,
  candidates: Owned[],
): Owned | null {
  const isbnMatch = book.isbn13 && candidates.find(({ isbn13 }) => isbn13 === book.isbn13);
  if (isbnMatch) return isbnMatch;
  const matchKey = toMatchKey(book);
  const titleMatches = candidates.filter((candidate) => toMatchKey(candidate) === matchKey);
  const volumeMatch = titleMatches.find(
    (candidate) => getBookVolume(candidate) === getBookVolume(book),
  );
  if (volumeMatch) return volumeMatch;
  const volumes = new Set([book, ...titleMatches].flatMap((match) => getBookVolume(match) ?? []));
  return volumes.size > 1 ? null : (titleMatches[0] ?? null);
}
