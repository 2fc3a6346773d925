import { AppError } from '../appError';
import type { BookRecord, Shelf } from '../books/book';
import { groupItems } from '../collections';
import type { LibraryRecords } from '../libraryRecords';
import type { Read } from '../reads/read';
import { toEndedSession } from '../sessions/sessionTransitions';
import type { LibrarySnapshot } from './backupSchema';

function assertUnique(keys: unknown[]): void {
  if (new Set(keys).size !== keys.length) throw new AppError('backupInconsistent');
}

/** Returns a function that finds a record by ID, and throws if there is none. */
function createIdLookup<Item extends { id: string }>(items: Item[]): (id: string) => Item {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  if (itemsById.size !== items.length) throw new AppError('backupInconsistent');
  return (id) => {
    const item = itemsById.get(id);
    if (!item) throw new AppError('backupInconsistent', { id });
    return item;
  };
}

function deriveShelf(book: BookRecord, reads: Read[] = []): Shelf {
  if (reads.some((read) => read.status === 'active')) return 'reading';
  const isFinished = book.shelf !== 'toRead' && reads.some((read) => read.status === 'finished');
  return isFinished ? 'finished' : 'toRead';
}

/**
 * Returns the records to restore from `snapshot`, with active sessions ended at its creation.
 * Values that other records determine are derived again, so that a contradiction among them never
 * fails a restore.
 * @throws AppError `backupInconsistent` for duplicates and unresolved references, which no
 * database can have held.
 */
export function normalizeRecords({ records, createdAt }: LibrarySnapshot): LibraryRecords {
  const getBook = createIdLookup(records.books);
  const getRead = createIdLookup(records.reads);
  const getSession = createIdLookup(records.sessions);
  for (const items of [
    records.progressEntries,
    records.notes,
    records.quotes,
    records.voiceNotes,
  ]) {
    assertUnique(items.map((item) => item.id));
  }
  for (const items of [records.reads, records.notes, records.quotes, records.voiceNotes]) {
    for (const item of items) getBook(item.bookId);
  }
  assertUnique(records.goals.map((goal) => goal.year));
  assertUnique(records.reads.flatMap((read) => (read.status === 'active' ? read.bookId : [])));
  assertUnique(records.progressEntries.flatMap((entry) => entry.sessionId ?? []));

  const positions = new Map<string, number>();
  const getPosition = (readId: string) => positions.get(readId) ?? getRead(readId).startPosition;
  const progressEntries = records.progressEntries.map((entry) => ({ ...entry }));
  for (const entry of [...progressEntries].sort((left, right) => left.sequence - right.sequence)) {
    if (entry.sessionId !== null && getSession(entry.sessionId).readId !== entry.readId) {
      throw new AppError('backupInconsistent', { id: entry.id });
    }
    entry.startPosition = getPosition(entry.readId);
    entry.endPosition = Math.max(entry.startPosition, entry.endPosition);
    positions.set(entry.readId, entry.endPosition);
  }

  const readsByBookId = groupItems(records.reads, (read) => read.bookId);
  return {
    ...records,
    progressEntries,
    books: records.books.map((book) => ({
      ...book,
      shelf: deriveShelf(book, readsByBookId.get(book.id)),
    })),
    reads: records.reads.map((read) => ({
      ...read,
      length: read.length && Math.max(read.length, getPosition(read.id)),
    })),
    sessions: records.sessions.map((session) => ({
      ...toEndedSession(session, createdAt),
      bookId: getRead(session.readId).bookId,
    })),
  };
}
