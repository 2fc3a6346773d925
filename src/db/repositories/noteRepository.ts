import { eq } from 'drizzle-orm';
import { toSearchKey } from '@/domain/books/textKeys';
import { toIndexTerms } from '@/domain/notes/indexTerms';
import type { Note, Quote, VoiceNote } from '@/domain/notes/note';
import { getEntryText, type NoteEntry, type NoteReference } from '@/domain/notes/noteEntry';
import { insertRows, isInList } from '../bulk';
import type { Executor } from '../database';
import { notes, quotes, voiceNotes } from '../schema/notes';

const TABLES = { note: notes, quote: quotes, voiceNote: voiceNotes };

const deriveKeys = (text: string) => ({
  searchKey: toSearchKey(text),
  indexTerms: toIndexTerms(text),
});

const addKeys = <Row extends { text: string }>(row: Row) => ({ ...row, ...deriveKeys(row.text) });

export function insertNotes(executor: Executor, records: Note[]): Promise<void> {
  return insertRows(executor, notes, records.map(addKeys));
}

export function insertQuotes(executor: Executor, records: Quote[]): Promise<void> {
  return insertRows(executor, quotes, records.map(addKeys));
}

export function insertVoiceNotes(executor: Executor, records: VoiceNote[]): Promise<void> {
  const rows = records.map((record) => ({ ...record, ...deriveKeys(record.transcript ?? '') }));
  return insertRows(executor, voiceNotes, rows);
}

export async function upsertEntry(executor: Executor, entry: NoteEntry): Promise<void> {
  const { kind, bookTitle, ...record } = entry;
  const row = { ...record, ...deriveKeys(getEntryText(entry)) };
  const table = TABLES[kind];
  await executor.insert(table).values(row).onConflictDoUpdate({ target: table.id, set: row });
}

export async function deleteEntryRow(executor: Executor, { kind, id }: NoteReference) {
  await executor.delete(TABLES[kind]).where(eq(TABLES[kind].id, id));
}

export async function updateTranscript(executor: Executor, id: string, transcript: string) {
  await executor
    .update(voiceNotes)
    .set({ transcript, ...deriveKeys(transcript) })
    .where(eq(voiceNotes.id, id));
}

/** Returns those of `paths` that a quote or voice note refers to. */
export async function filterReferencedPaths(executor: Executor, paths: string[]) {
  const rows = await executor
    .select({ path: quotes.photoUri })
    .from(quotes)
    .where(isInList(quotes.photoUri, paths))
    .union(
      executor
        .select({ path: voiceNotes.fileUri })
        .from(voiceNotes)
        .where(isInList(voiceNotes.fileUri, paths)),
    )
    .all();
  return rows.map(({ path }) => path);
}
