import { sql } from 'drizzle-orm';
import { groupItems } from '@/domain/collections';
import type { ExportedBook } from '@/domain/export/libraryCsv';
import { isInList } from '../bulk';
import type { Executor } from '../database';
import { books } from '../schema/books';
import { notes } from '../schema/notes';
import { reads } from '../schema/reads';
import { bookColumns } from './bookRepository';

export async function listBookIds(executor: Executor): Promise<string[]> {
  const rows = await executor
    .select({ id: books.id })
    .from(books)
    .orderBy(sql`rowid`)
    .all();
  return rows.map((row) => row.id);
}

export async function listExportedBooks(
  executor: Executor,
  bookIds: string[],
): Promise<ExportedBook[]> {
  const bookRows = await executor
    .select(bookColumns)
    .from(books)
    .where(isInList(books.id, bookIds))
    .orderBy(sql`rowid`)
    .all();
  const readRows = await executor
    .select()
    .from(reads)
    .where(isInList(reads.bookId, bookIds))
    .orderBy(sql`sort_key`, reads.sequence)
    .all();
  const noteRows = await executor
    .select({ bookId: notes.bookId, text: notes.text })
    .from(notes)
    .where(isInList(notes.bookId, bookIds))
    .orderBy(notes.createdAt, sql`rowid`)
    .all();
  const readsByBookId = groupItems(readRows, (read) => read.bookId);
  const notesByBookId = groupItems(noteRows, (note) => note.bookId);
  return bookRows.map((book) => ({
    book,
    reads: readsByBookId.get(book.id) ?? [],
    notes: notesByBookId.get(book.id)?.map((note) => note.text) ?? [],
  }));
}
