import { toSearchKey } from '@/domain/books/textKeys';
import type { Note, Quote, VoiceNote } from '@/domain/notes/note';
import { insertRows } from '../bulk';
import type { Executor } from '../database';
import { notes, quotes, voiceNotes } from '../schema/notes';

const addSearchKey = <Row extends { text: string }>(row: Row) => ({
  ...row,
  searchKey: toSearchKey(row.text),
});

export function insertNotes(executor: Executor, records: Note[]): Promise<void> {
  return insertRows(executor, notes, records.map(addSearchKey));
}

export function insertQuotes(executor: Executor, records: Quote[]): Promise<void> {
  return insertRows(executor, quotes, records.map(addSearchKey));
}

export function insertVoiceNotes(executor: Executor, records: VoiceNote[]): Promise<void> {
  const rows = records.map((record) => ({
    ...record,
    searchKey: toSearchKey(record.transcript ?? ''),
  }));
  return insertRows(executor, voiceNotes, rows);
}
