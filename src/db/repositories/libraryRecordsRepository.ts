import type { LibraryRecords } from '@/domain/libraryRecords';
import { insertRows } from '../bulk';
import type { Executor } from '../database';
import { progressEntries } from '../schema/progress';
import { sessions } from '../schema/sessions';
import { goals } from '../schema/stats';
import { insertBooks } from './bookRepository';
import { insertNotes, insertQuotes, insertVoiceNotes } from './noteRepository';
import { insertReads } from './readRepository';

/** Inserts `records` in foreign-key order. */
export async function insertLibraryRecords(
  executor: Executor,
  records: Partial<LibraryRecords>,
): Promise<void> {
  await insertBooks(executor, records.books ?? []);
  await insertReads(executor, records.reads ?? []);
  await insertRows(executor, sessions, records.sessions ?? []);
  await insertRows(executor, progressEntries, records.progressEntries ?? []);
  await insertNotes(executor, records.notes ?? []);
  await insertQuotes(executor, records.quotes ?? []);
  await insertVoiceNotes(executor, records.voiceNotes ?? []);
  await insertRows(executor, goals, records.goals ?? []);
}
