import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import { MEDIA_CHUNK_BYTES } from '@/domain/backup/backupEncoder';
import { BOOK_FORMATS, BOOK_SOURCES } from '@/domain/books/book';
import { addDays } from '@/domain/localDate';
import { QUOTE_SOURCES } from '@/domain/notes/note';
import { createLibraryBuilder } from '../../../dev/sample/libraryBuilder';

const SYNTAX_FRAGMENTS = [
  '\n',
  '\r\n',
  '"',
  '\\',
  '],',
  '\u2028',
  '\ufeff',
  '"checksum":"0"}',
  "'",
];

const createArrayArbitrary = (item, maxLength = 3) => fc.array(item, { maxLength });
const text = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1 }),
  fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), minLength: 1 }),
);
// Longer than a read block, so that blocks end inside multi-byte characters.
const noteText = fc.oneof({ arbitrary: text, weight: 30 }, fc.constant('葉📚é'.repeat(9_000)));
const date = fc.nat(3_000).map((dayCount) => addDays('2018-01-01', dayCount));
const rating = fc.option(fc.integer({ min: 1, max: 10 }));
const format = fc.constantFrom(...BOOK_FORMATS);
const length = fc.option(fc.integer({ min: 500, max: 2_000 }));
const mediaBytes = fc
  .tuple(
    fc.oneof(
      { arbitrary: fc.nat(300), weight: 6 },
      fc.constantFrom(0, MEDIA_CHUNK_BYTES - 1, MEDIA_CHUNK_BYTES, 2 * MEDIA_CHUNK_BYTES + 1),
    ),
    fc.uint8Array({ minLength: 7, maxLength: 7 }),
  )
  .map(([byteCount, pattern]) => Buffer.alloc(byteCount, pattern));

const readPlan = fc.record({
  status: fc.constantFrom('finished', 'abandoned', 'active'),
  date: fc.option(date),
  fields: fc.record({ rating, format, startPosition: fc.nat(50) }),
  log: createArrayArbitrary(
    fc.record({
      date,
      minutes: fc.option(fc.integer({ min: 1, max: 240 })),
      distance: fc.option(fc.nat(100)),
      blockedAppCount: fc.nat(5),
    }),
  ),
});

const bookPlan = fc.record({
  fields: fc.record({
    title: text,
    authors: createArrayArbitrary(text),
    isbn13: fc.option(fc.stringMatching(/^978\d{10}$/)),
    year: fc.option(fc.integer({ min: -800, max: 2026 })),
    coverUrl: fc.option(fc.nat().map((coverId) => `/covers/${coverId}`)),
    isLookupPending: fc.boolean(),
    pageCount: length,
    audioMinutes: length,
    format,
    rating,
    tags: fc.shuffledSubarray(['classics', 'Book club', 'شعر', 'a "quoted" tag']),
    source: fc.constantFrom(...BOOK_SOURCES),
  }),
  cover: fc.option(mediaBytes),
  isShelvedAgain: fc.boolean(),
  reads: createArrayArbitrary(readPlan),
  notes: createArrayArbitrary(noteText),
  quotes: createArrayArbitrary(
    fc.record({ text, page: length, source: fc.constantFrom(...QUOTE_SOURCES) }),
  ),
  quotePhoto: fc.option(mediaBytes),
  voiceNotes: createArrayArbitrary(
    fc.record({
      bytes: mediaBytes,
      durationSec: fc.nat(600),
      transcript: fc.option(text),
      waveform: createArrayArbitrary(fc.double({ min: 0, max: 1, noNaN: true })),
    }),
    2,
  ),
});

function addRead(builder, book, plan) {
  const status = plan.status === 'active' && book.shelf === 'reading' ? 'finished' : plan.status;
  const read = builder.addRead(book, {
    ...plan.fields,
    status,
    startedAt: plan.date,
    finishedAt: status === 'finished' ? plan.date : null,
    abandonedAt: status === 'abandoned' ? plan.date : null,
    sortDate: status === 'abandoned' && !plan.date ? '2019-01-01' : null,
  });
  if (status === 'active') book.shelf = 'reading';
  if (status === 'finished' && book.shelf === 'toRead') book.shelf = 'finished';
  let position = read.startPosition;
  for (const { distance, ...session } of plan.log) {
    position += distance ?? 0;
    if (session.minutes === null) {
      builder.addProgress(read, session.date, position);
    } else {
      const endPosition = distance === null ? undefined : position;
      builder.addSession(read, { ...session, blocking: session.blockedAppCount > 0, endPosition });
    }
  }
}

function buildLibrary({ books, goals, background }) {
  const builder = createLibraryBuilder();
  const media = {};
  function addMedia(bytes) {
    if (!bytes) return null;
    const path = `media/file-${Object.keys(media).length}-${crc32(bytes)}.bin`;
    media[path] = bytes;
    return path;
  }
  for (const plan of books) {
    const book = builder.addBook({
      ...plan.fields,
      shelf: 'toRead',
      coverPath: addMedia(plan.cover),
    });
    for (const read of plan.reads) addRead(builder, book, read);
    if (plan.isShelvedAgain && book.shelf === 'finished') book.shelf = 'toRead';
    for (const note of plan.notes) builder.addNote(book, note);
    const photoUri = addMedia(plan.quotePhoto);
    for (const quote of plan.quotes) builder.addQuote(book, quote.text, { ...quote, photoUri });
    for (const { bytes, ...fields } of plan.voiceNotes) {
      const { voiceNotes } = builder.records;
      const id = `voice-note-${voiceNotes.length}`;
      voiceNotes.push({
        ...fields,
        id,
        bookId: book.id,
        fileUri: addMedia(bytes),
        createdAt: book.createdAt,
      });
    }
  }
  return {
    records: { ...builder.records, goals },
    background: typeof background === 'string' ? background : addMedia(background),
    media,
  };
}

export const randomLibrary = fc
  .record({
    books: fc.array(bookPlan, { minLength: 1, maxLength: 6 }),
    goals: fc.uniqueArray(
      fc.record({
        year: fc.integer({ min: 2000, max: 2030 }),
        targetBooks: fc.integer({ min: 1, max: 500 }),
      }),
      { selector: (goal) => goal.year },
    ),
    background: fc.oneof(fc.constantFrom(null, 'walnut'), mediaBytes),
  })
  .map(buildLibrary);
