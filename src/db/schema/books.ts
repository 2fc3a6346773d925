import { sql } from 'drizzle-orm';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { BOOK_FORMATS, BOOK_SOURCES, SHELVES } from '@/domain/books/book';

export const books = sqliteTable('books', {
  id: text().primaryKey(),
  title: text().notNull(),
  authors: text({ mode: 'json' }).$type<string[]>().notNull(),
  isbn13: text(),
  year: integer(),
  coverUrl: text(),
  coverPath: text(),
  isLookupPending: integer({ mode: 'boolean' }).notNull(),
  spineColor: text().notNull(),
  pageCount: integer(),
  audioMinutes: integer(),
  format: text({ enum: BOOK_FORMATS }).notNull(),
  shelf: text({ enum: SHELVES }).notNull(),
  rating: integer(),
  source: text({ enum: BOOK_SOURCES }).notNull(),
  createdAt: integer().notNull(),
  lastActivityAt: integer().notNull(),
  // Derived from title and authors by the book repository.
  matchKey: text().notNull(),
  searchKey: text().notNull(),
  titleSortKey: text().notNull(),
  authorSortKey: text().notNull(),
  // Derived from reads by triggers.
  latestReadRating: integer(),
  lastFinishedAt: text(),
  finishedReadCount: integer().notNull().default(0),
  abandonedReadCount: integer().notNull().default(0),
  displayRating: integer().generatedAlwaysAs(sql`coalesce(latest_read_rating, rating)`),
});

export const bookTags = sqliteTable('book_tags', {
  bookId: text().notNull(),
  position: integer().notNull(),
  tagKey: text().notNull(),
  name: text().notNull(),
});
