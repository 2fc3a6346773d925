import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { QUOTE_SOURCES } from '@/domain/notes/note';

const createCommonColumns = () => ({
  id: text().primaryKey(),
  bookId: text().notNull(),
  searchKey: text().notNull(),
  createdAt: integer().notNull(),
});

export const notes = sqliteTable('notes', {
  ...createCommonColumns(),
  text: text().notNull(),
  updatedAt: integer().notNull(),
});

export const quotes = sqliteTable('quotes', {
  ...createCommonColumns(),
  text: text().notNull(),
  photoUri: text(),
  page: integer(),
  source: text({ enum: QUOTE_SOURCES }).notNull(),
});

export const voiceNotes = sqliteTable('voice_notes', {
  ...createCommonColumns(),
  fileUri: text().notNull(),
  durationSec: integer().notNull(),
  transcript: text(),
  waveform: text({ mode: 'json' }).$type<number[]>().notNull(),
});
