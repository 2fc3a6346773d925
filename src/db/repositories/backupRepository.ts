import { getTableColumns, isNotNull, type SQL, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { RECORD_SECTIONS, recordSchemas } from '@/domain/backup/backupSchema';
import { filterMediaPaths, type RecordCounts } from '@/domain/backup/librarySnapshot';
import type { LibraryRecords } from '@/domain/libraryRecords';
import { appSettings } from '@/domain/settings';
import type { Executor } from '../database';
import { books } from '../schema/books';
import { notes, quotes, voiceNotes } from '../schema/notes';
import { progressEntries } from '../schema/progress';
import { reads } from '../schema/reads';
import { sessions } from '../schema/sessions';
import { goals } from '../schema/stats';
import { bookColumns } from './bookRepository';
import { readSetting } from './settingRepository';

const PAGE_SIZE = 500;
const TABLES: Record<keyof LibraryRecords, SQLiteTable> = {
  books,
  reads,
  sessions,
  progressEntries,
  notes,
  quotes,
  voiceNotes,
  goals,
};

export async function readLibraryRevision(executor: Executor): Promise<number> {
  const [row] = await executor.values<[number]>(sql`select revision from library_revision`);
  return row?.[0] ?? 0;
}

export async function hasBooks(executor: Executor): Promise<boolean> {
  return (await executor.values(sql`select 1 from ${books} limit 1`)).length > 0;
}

export async function countStoredRecords(executor: Executor): Promise<RecordCounts> {
  const queries = RECORD_SECTIONS.map(
    (section) => sql`select ${section}, count(*) from ${TABLES[section]}`,
  );
  const rows = await executor.values<[string, number]>(sql.join(queries, sql` union all `));
  return Object.fromEntries(rows) as RecordCounts;
}

/** Lists the next records in insertion order, with exactly the fields of the backup format. */
export function listRecordPage(
  executor: Executor,
  section: keyof LibraryRecords,
  afterRowId: number,
): Promise<{ rowId: number; record: unknown }[]> {
  const table = TABLES[section];
  const columns: Record<string, SQLiteColumn | SQL> =
    section === 'books' ? bookColumns : getTableColumns(table);
  const record = Object.fromEntries(
    Object.entries(columns).filter(([field]) => field in recordSchemas[section].shape),
  );
  return executor
    .select({ rowId: sql<number>`rowid`, record })
    .from(table)
    .where(sql`rowid > ${afterRowId}`)
    .orderBy(sql`rowid`)
    .limit(PAGE_SIZE)
    .all();
}

export async function listReferencedMedia(executor: Executor): Promise<Set<string>> {
  const queries = [books.coverPath, quotes.photoUri, voiceNotes.fileUri].map(
    (column) => sql`select ${column} from ${column.table} where ${isNotNull(column)}`,
  );
  const rows = await executor.values<[string]>(sql.join(queries, sql` union all `));
  return filterMediaPaths([await readSetting(executor, appSettings.background), ...rows.flat()]);
}

/** Deletes every goal and book and, by cascade, every record that belongs to a book. */
export async function deleteLibraryRecords(executor: Executor): Promise<void> {
  await executor.delete(books);
  await executor.delete(goals);
}
