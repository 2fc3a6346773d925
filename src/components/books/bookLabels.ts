import { t } from 'i18next';
import type { BookRecord } from '@/domain/books/book';

/** Returns the accessible name of a book: its title and first author. */
export function getBookLabel({ title, authors: [author] }: Pick<BookRecord, 'title' | 'authors'>) {
  return author ? t('library.bookLabel', { title, author }) : title;
}

/** Formats a publication year, which is negative before the common era. */
export function formatYear(year: number): string {
  return year < 0 ? t('library.yearBce', { year: -year }) : String(year);
}
