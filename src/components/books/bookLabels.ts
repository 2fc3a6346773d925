import { t } from 'i18next';
import type { BookRecord } from '@/domain/books/book';
import { getSurname } from '@/domain/books/textKeys';
import { splitTitle } from '@/domain/books/titleParts';

/** Returns a spine's accessible name. It follows the lettering, which voice control users speak. */
export function getSpineLabel({ title, authors: [author] }: Pick<BookRecord, 'title' | 'authors'>) {
  const { mainTitle } = splitTitle(title);
  return author
    ? t('library.spineLabel', { title: mainTitle, surname: getSurname(author) })
    : mainTitle;
}

/** Formats a publication year, which is negative before the common era. */
export function formatYear(year: number): string {
  return year < 0 ? t('library.yearBce', { year: -year }) : String(year);
}
