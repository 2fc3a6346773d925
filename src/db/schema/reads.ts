import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { BOOK_FORMATS } from '@/domain/books/book';
import { READ_STATUSES } from '@/domain/reads/read';
import type { HistoryChange } from '@/domain/reads/readHistory';
import type { ReadLogRecords, UndoableAction } from '@/domain/reads/undoRecord';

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

export const undoRecords = sqliteTable('undo_records', {
  bookId: text().primaryKey(),
  id: text().notNull(),
  action: text().$type<UndoableAction>().notNull(),
  historyHash: integer().notNull(),
  inverseChange: text({ mode: 'json' }).$type<HistoryChange>().notNull(),
  deletedLog: text({ mode: 'json' }).$type<ReadLogRecords>().notNull(),
});
