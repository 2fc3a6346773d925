import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const progressEntries = sqliteTable('progress_entries', {
  id: text().primaryKey(),
  readId: text().notNull(),
  sessionId: text(),
  date: text().notNull(),
  startPosition: integer().notNull(),
  endPosition: integer().notNull(),
  sequence: integer().notNull(),
});
