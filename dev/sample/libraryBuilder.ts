import { type BookRecord, getBookLength } from '@/domain/books/book';
import { createBookRecord } from '@/domain/books/createBookRecord';
import { createEmptyRecords } from '@/domain/libraryRecords';
import { type LocalDate, MINUTE_MS, toLocalNoon } from '@/domain/localDate';
import type { Note, Quote } from '@/domain/notes/note';
import { createRead, type Read } from '@/domain/reads/read';
import type { Session } from '@/domain/sessions/session';

const FIRST_CREATED_AT = Date.UTC(2020, 0, 1);

/**
 * Collects records for the sample library, tests and benchmarks. IDs are `idPrefix`, the kind and a
 * counter. The caller keeps each book's shelf consistent with its reads.
 */
export function createLibraryBuilder(idPrefix = '') {
  const records = createEmptyRecords();
  const positions = new Map<string, number>();
  let recordCount = 0;
  const createId = (kind: string) => `${idPrefix}${kind}-${++recordCount}`;
  const getCreatedAt = () => FIRST_CREATED_AT + recordCount * 1000;

  function appendRecord<Item>(list: Item[], record: Item): Item {
    list.push(record);
    return record;
  }

  /** Logs progress from the read's current position. */
  function addProgress(
    read: Read,
    date: LocalDate,
    endPosition: number,
    sessionId: string | null = null,
  ) {
    const startPosition = positions.get(read.id) ?? read.startPosition;
    positions.set(read.id, endPosition);
    return appendRecord(records.progressEntries, {
      id: createId('entry'),
      readId: read.id,
      sessionId,
      date,
      startPosition,
      endPosition,
      sequence: recordCount,
    });
  }

  return {
    records,
    addProgress,

    addBook: (fields: Pick<BookRecord, 'title'> & Partial<BookRecord>) =>
      appendRecord(
        records.books,
        createBookRecord({
          id: createId('book'),
          source: 'manual',
          createdAt: getCreatedAt(),
          ...fields,
        }),
      ),

    addRead(book: BookRecord, fields: Pick<Read, 'status'> & Partial<Read>) {
      const format = fields.format ?? book.format;
      const length = getBookLength(book, format);
      return appendRecord(
        records.reads,
        createRead({
          id: createId('read'),
          bookId: book.id,
          format,
          length,
          sequence: recordCount,
          ...fields,
        }),
      );
    },

    /** Adds a session that starts at noon of `date`, with a progress entry if `endPosition` is given. */
    addSession(
      read: Read,
      {
        date,
        minutes,
        endPosition,
        ...fields
      }: { date: LocalDate; minutes: number; endPosition?: number } & Partial<Session>,
    ) {
      const startedAt = toLocalNoon(date).getTime();
      const readMs = Math.round(minutes * MINUTE_MS);
      const session = appendRecord(records.sessions, {
        id: createId('session'),
        bookId: read.bookId,
        readId: read.id,
        state: 'ended',
        plannedMinutes: Math.ceil(minutes),
        startedAt,
        endedAt: startedAt + readMs,
        pausedAt: null,
        pausedMs: 0,
        readMs,
        startedOn: date,
        lastRanOn: date,
        blocking: false,
        blockedAppCount: 0,
        isLogPending: false,
        startPage: null,
        endPage: null,
        minutesListened: null,
        ...fields,
      });
      if (endPosition !== undefined) addProgress(read, session.lastRanOn, endPosition, session.id);
      return session;
    },

    addNote(book: BookRecord, text: string, fields?: Partial<Note>) {
      const createdAt = fields?.createdAt ?? getCreatedAt();
      return appendRecord(records.notes, {
        id: createId('note'),
        bookId: book.id,
        text,
        createdAt,
        updatedAt: createdAt,
        ...fields,
      });
    },

    addQuote: (book: BookRecord, text: string, fields?: Partial<Quote>) =>
      appendRecord(records.quotes, {
        id: createId('quote'),
        bookId: book.id,
        text,
        photoUri: null,
        page: null,
        source: 'manual',
        createdAt: getCreatedAt(),
        ...fields,
      }),
  };
}
