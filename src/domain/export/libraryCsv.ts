import { toIsbn10 } from '@hushleaf/contract/isbn';
import type { Book } from '../books/book';
import { getSurname } from '../books/textKeys';
import { type LocalDate, toLocalDate } from '../localDate';
import { toStars } from '../rating';
import type { Read } from '../reads/read';
import { escapeFormula, formatQuotedList, quoteCell } from './csvCells';
import { formatReadHistory, READ_HISTORY_COLUMN } from './readHistoryColumn';

/** Separates a book's notes within the Private Notes cell. */
export const NOTE_SEPARATOR = '<br/><hr/><br/>';

const COLUMNS = [
  'Book Id',
  'Title',
  'Author',
  'Author l-f',
  'Additional Authors',
  'ISBN',
  'ISBN13',
  'My Rating',
  'Average Rating',
  'Publisher',
  'Binding',
  'Number of Pages',
  'Year Published',
  'Original Publication Year',
  'Date Read',
  'Date Added',
  'Bookshelves',
  'Bookshelves with positions',
  'Exclusive Shelf',
  'My Review',
  'Spoiler',
  'Private Notes',
  'Read Count',
  'Owned Copies',
  READ_HISTORY_COLUMN,
] as const;
const BINDINGS = { print: 'Print', ebook: 'ebook', audio: 'Audiobook' };
const SHELF_NAMES = { toRead: 'to-read', reading: 'currently-reading', finished: 'read' };

/** The byte order mark makes spreadsheets read the file as UTF-8. */
export const CSV_HEADER_LINE = `\ufeff${COLUMNS.join(',')}\r\n`;

export interface ExportedBook {
  book: Book;
  /** In read order. */
  reads: Read[];
  notes: string[];
}

const formatDate = (date: LocalDate | null) => date?.replace(/-/g, '/');

function toHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/\r\n?|\n/g, '<br/>');
}

function formatSurnameFirst(author: string): string {
  const surname = getSurname(author);
  return author.endsWith(` ${surname}`)
    ? `${surname}, ${author.slice(0, -surname.length - 1)}`
    : author;
}

/** Book Id stays empty because other trackers take it for a Goodreads ID. */
export function formatBookLine({ book, reads, notes }: ExportedBook): string {
  const [author = '', ...additionalAuthors] = book.authors;
  const isAbandoned = book.shelf === 'toRead' && reads.at(-1)?.status === 'abandoned';
  const cells: Partial<Record<(typeof COLUMNS)[number], string | number | null>> = {
    Title: book.title,
    Author: author,
    'Author l-f': formatSurnameFirst(author),
    'Additional Authors': formatQuotedList(additionalAuthors),
    ISBN: book.isbn13 && toIsbn10(book.isbn13),
    ISBN13: book.isbn13,
    'My Rating': toStars(book.displayRating ?? 0),
    Binding: BINDINGS[book.format] + (book.audioMinutes ? ` (${book.audioMinutes} minutes)` : ''),
    'Number of Pages': book.pageCount,
    'Original Publication Year': book.year,
    'Date Read': formatDate(book.lastFinishedAt),
    'Date Added': formatDate(toLocalDate(book.createdAt)),
    Bookshelves: formatQuotedList(book.tags),
    'Exclusive Shelf': isAbandoned ? 'did-not-finish' : SHELF_NAMES[book.shelf],
    'Private Notes': notes.map(toHtml).join(NOTE_SEPARATOR),
    // Goodreads counts the current read too.
    'Read Count': book.finishedReadCount + Number(isAbandoned || book.shelf === 'reading'),
    'Owned Copies': 0,
    [READ_HISTORY_COLUMN]: formatReadHistory(reads),
  };
  const texts = COLUMNS.map((column) => {
    const text = String(cells[column] ?? '');
    // Goodreads's ="…" notation keeps a spreadsheet from converting an ISBN to a number.
    return column.startsWith('ISBN') ? `="${text.replace(/[^\dX]/g, '')}"` : escapeFormula(text);
  });
  return `${texts.map(quoteCell).join(',')}\r\n`;
}
