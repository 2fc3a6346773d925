import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { BOOK_FORMATS } from '@/domain/books/book';
import { READ_STATUSES } from '@/domain/reads/read';

export const reads = sqliteTable('reads', {
  id: text().primaryKey(),
  bookId: text().notNull(),
  status: text({ enum: READ_STATUSES }).notNull(),
  startedAt: text(),
  finishedAt: text(),
  abandonedAt: text(),
  sortDate: text(),
  readEarlier: integer({ mode: 'boolean' }).notNull(),
  rating: integer(),
  format: text({ enum: BOOK_FORMATS }).notNull(),
  length: integer(),
  startPosition: integer().notNull(),
  sequence: integer().notNull(),
});
