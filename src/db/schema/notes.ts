import { integer, sqliteTable, sqliteView, text } from 'drizzle-orm/sqlite-core';
import { QUOTE_SOURCES } from '@/domain/notes/note';
import { NOTE_KINDS } from '@/domain/notes/noteEntry';

const createCommonColumns = () => ({
  id: text().primaryKey(),
  bookId: text().notNull(),
  createdAt: integer().notNull(),
  // Derived from the text or transcript by the note repository.
  searchKey: text().notNull(),
  indexTerms: text().notNull(),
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

/** The three tables as one list. Drizzle applies no casing to a view, so columns are named here. */
export const noteEntries = sqliteView('note_entries', {
  kind: text('kind', { enum: NOTE_KINDS }).notNull(),
  id: text('id').notNull(),
  bookId: text('book_id').notNull(),
  createdAt: integer('created_at').notNull(),
  sequence: integer('sequence').notNull(),
  searchKey: text('search_key').notNull(),
  indexTerms: text('index_terms').notNull(),
  bookTitle: text('book_title').notNull(),
  /** The fields that are particular to `kind`. */
  fields: text('fields', { mode: 'json' }).$type<object>().notNull(),
}).existing();
