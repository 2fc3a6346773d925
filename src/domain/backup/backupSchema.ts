import { z } from 'zod';
import { BOOK_FORMATS, BOOK_SOURCES, SHELVES } from '../books/book';
import type { LibraryRecords } from '../libraryRecords';
import { MINUTE_MS } from '../localDate';
import { QUOTE_SOURCES } from '../notes/note';
import { MAX_RATING } from '../rating';
import { READ_STATUSES } from '../reads/read';
import { MAX_SESSION_MINUTES, SESSION_STATES } from '../sessions/session';

export const FORMAT_NAME = 'hushleaf-backup';
export const SCHEMA_VERSION = 1;

/** A file directly in `media/`. */
export const MEDIA_PATH_PATTERN = /^media\/[A-Za-z0-9][\w-]{0,99}\.\w{1,10}$/;

const MAX_INSTANT_MS = Date.UTC(9999, 0, 1);
const MIN_INSTANT_MS = Date.UTC(100, 0, 1);

const id = z.string().min(1).max(200);
const instant = z.int().min(MIN_INSTANT_MS).max(MAX_INSTANT_MS);
const date = z.iso.date();
const count = z.int().nonnegative();
const length = z.int().positive().nullable();
const rating = z.int().min(1).max(MAX_RATING).nullable();
const format = z.enum(BOOK_FORMATS);
const mediaPath = z.string().regex(MEDIA_PATH_PATTERN);

function isInOrder<Value extends string | number>(
  first: Value | null,
  second: Value | null,
): boolean {
  return first === null || second === null || first <= second;
}

/**
 * The fields of each section, in file order. Limits follow the database's constraints and not the
 * forms' stricter ones, so that whatever was stored can be restored.
 */
export const recordSchemas = {
  books: z.object({
    id,
    title: z.string().min(1),
    authors: z.array(z.string()),
    isbn13: z
      .string()
      .regex(/^\d{13}$/)
      .nullable(),
    year: z.int().nullable(),
    coverUrl: z
      .string()
      .regex(/^\/covers\/[\w-]+$/)
      .nullable()
      .catch(null),
    coverPath: mediaPath.nullable(),
    isLookupPending: z.boolean(),
    spineColor: z.string().regex(/^#[\da-f]{6}$/i),
    pageCount: length,
    audioMinutes: length,
    format,
    shelf: z.enum(SHELVES),
    rating,
    tags: z.array(z.string()),
    source: z.enum(BOOK_SOURCES),
    createdAt: instant,
    lastActivityAt: instant,
  }),
  reads: z
    .object({
      id,
      bookId: id,
      status: z.enum(READ_STATUSES),
      startedAt: date.nullable(),
      finishedAt: date.nullable(),
      abandonedAt: date.nullable(),
      sortDate: date.nullable(),
      readEarlier: z.boolean(),
      rating,
      format,
      length,
      startPosition: count,
      sequence: z.int(),
    })
    .refine(
      ({ status, startedAt, finishedAt, abandonedAt, readEarlier }) =>
        isInOrder(startedAt, finishedAt ?? abandonedAt) &&
        readEarlier === (status === 'finished' && finishedAt === null) &&
        (finishedAt === null || status === 'finished') &&
        (abandonedAt === null || status === 'abandoned'),
    ),
  sessions: z
    .object({
      id,
      bookId: id,
      readId: id,
      state: z.enum(SESSION_STATES),
      plannedMinutes: z.int().min(1).max(MAX_SESSION_MINUTES),
      startedAt: instant,
      endedAt: instant.nullable(),
      pausedAt: instant.nullable(),
      pausedMs: z.int(),
      readMs: count,
      startedOn: date,
      lastRanOn: date,
      blocking: z.boolean(),
      blockedAppCount: count,
      isLogPending: z.boolean(),
      startPage: z.int().nullable(),
      endPage: z.int().nullable(),
      minutesListened: count.nullable(),
    })
    .refine(
      (session) =>
        session.readMs <= session.plannedMinutes * MINUTE_MS &&
        isInOrder(session.startPage, session.endPage) &&
        (session.state === 'ended') === (session.endedAt !== null) &&
        (session.state === 'paused') === (session.pausedAt !== null),
    ),
  progressEntries: z.object({
    id,
    readId: id,
    sessionId: id.nullable(),
    date,
    startPosition: count,
    endPosition: count,
    sequence: z.int(),
  }),
  notes: z.object({ id, bookId: id, text: z.string(), createdAt: instant, updatedAt: instant }),
  quotes: z.object({
    id,
    bookId: id,
    text: z.string(),
    photoUri: mediaPath.nullable(),
    page: length,
    source: z.enum(QUOTE_SOURCES),
    createdAt: instant,
  }),
  voiceNotes: z.object({
    id,
    bookId: id,
    fileUri: mediaPath,
    durationSec: count,
    transcript: z.string().nullable(),
    waveform: z.array(z.number().min(0).max(1).catch(0)),
    createdAt: instant,
  }),
  goals: z.object({ year: z.int().min(0).max(9999), targetBooks: z.int().positive() }),
} satisfies { [Section in keyof LibraryRecords]: z.ZodType<LibraryRecords[Section][number]> };

export const RECORD_SECTIONS = Object.keys(recordSchemas) as (keyof LibraryRecords)[];

export const headerSchema = z.object({
  createdAt: instant,
  /** The name of a built-in picture, or the reader's photo. */
  background: z.union([z.string().regex(/^\w{1,40}$/), mediaPath]).nullable(),
});

export const mediaChunkSchema = z.object({ path: mediaPath, offset: count, data: z.string() });

/** Everything in a backup except the bytes of its media files. */
export interface LibrarySnapshot extends z.infer<typeof headerSchema> {
  records: LibraryRecords;
}
