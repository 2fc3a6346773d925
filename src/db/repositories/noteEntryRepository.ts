import { and, count, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { toSearchKey } from '@/domain/books/textKeys';
import {
  NOTE_KINDS,
  type NoteEntry,
  type NoteFilter,
  type NoteReference,
} from '@/domain/notes/noteEntry';
import type { PageRange } from '@/domain/pageRange';
import { isInList } from '../bulk';
import type { Executor } from '../database';
import { noteEntries } from '../schema/notes';

/** The order is total, so pages neither repeat nor skip an entry. */
export const NEWEST_FIRST = [
  desc(noteEntries.createdAt),
  desc(noteEntries.sequence),
  noteEntries.kind,
];

export function buildNoteCondition({ bookIds, kind, text }: NoteFilter): SQL | undefined {
  const words = text ? [...new Set(toSearchKey(text).split(' '))] : [];
  return and(
    // Unlike isInList's subquery, a list of values reaches the tables' indexes in aggregates too.
    bookIds && inArray(noteEntries.bookId, bookIds),
    kind && eq(noteEntries.kind, kind),
    ...words.map(
      (word) => sql`(instr(${noteEntries.searchKey}, ${word}) > 0
        or ${noteEntries.bookId} in (select books.id from books where instr(books.search_key, ${word}) > 0))`,
    ),
  );
}

async function selectEntries(
  executor: Executor,
  condition: SQL | undefined,
  { offset, limit }: PageRange,
): Promise<NoteEntry[]> {
  const { kind, id, bookId, bookTitle, createdAt, sequence, fields } = noteEntries;
  // SQLite merges the tables' indexes only if the ordering columns are in the result.
  const rows = await executor
    .select({ kind, id, bookId, bookTitle, createdAt, sequence, fields })
    .from(noteEntries)
    .where(condition)
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset)
    .all();
  return rows.map(({ sequence, fields, ...row }) => ({ ...row, ...fields }) as NoteEntry);
}

export function listEntries(executor: Executor, filter: NoteFilter, range: PageRange) {
  return selectEntries(executor, buildNoteCondition(filter), range);
}

/** Returns the entries that still exist, in the order of `references`. */
export async function findEntries(executor: Executor, references: NoteReference[]) {
  const ids = references.map(({ id }) => id);
  const entries = await selectEntries(executor, isInList(noteEntries.id, ids), {
    offset: 0,
    limit: ids.length * NOTE_KINDS.length,
  });
  return references.flatMap(
    ({ kind, id }) => entries.find((entry) => entry.kind === kind && entry.id === id) ?? [],
  );
}

export async function countEntries(executor: Executor, filter: NoteFilter): Promise<number> {
  const query = executor.select({ total: count() }).from(noteEntries);
  return (await query.where(buildNoteCondition(filter)).get())?.total ?? 0;
}
