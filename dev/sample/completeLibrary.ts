import type { LibraryRecords } from '@/domain/libraryRecords';
import { createLibraryBuilder } from './libraryBuilder';

/**
 * Builds a small library with every kind of record and media reference, for backup fixtures and
 * tests. `name` prefixes its IDs, titles and file names. Media files hold text, not real media.
 */
export function buildCompleteLibrary(name: string): {
  records: LibraryRecords;
  background: string;
  media: Record<string, Uint8Array>;
} {
  const media: Record<string, Uint8Array> = {};
  function addMedia(fileName: string): string {
    const path = `media/${name}-${fileName}`;
    media[path] = new TextEncoder().encode(`Content of ${path}`);
    return path;
  }

  const builder = createLibraryBuilder(`${name}-`);
  const book = builder.addBook({
    title: `${name}: Middlemarch`,
    authors: ['George Eliot'],
    isbn13: '9780141439549',
    year: 1871,
    pageCount: 880,
    audioMinutes: 2_100,
    shelf: 'reading',
    tags: ['classics', 'Book club'],
    coverUrl: '/covers/12',
    coverPath: addMedia('cover.jpg'),
  });
  builder.addRead(book, { status: 'finished', rating: 7 });
  const audioRead = builder.addRead(book, {
    status: 'finished',
    format: 'audio',
    startedAt: '2024-01-05',
    finishedAt: '2024-02-29',
    rating: 9,
  });
  builder.addSession(audioRead, { date: '2024-01-05', minutes: 45, endPosition: 60 });
  const activeRead = builder.addRead(book, {
    status: 'active',
    startedAt: '2026-06-01',
    startPosition: 10,
  });
  builder.addSession(activeRead, {
    date: '2026-06-02',
    minutes: 25,
    endPosition: 32,
    blocking: true,
    blockedAppCount: 3,
  });
  builder.addProgress(activeRead, '2026-06-03', 66);
  builder.addNote(book, 'Two lines,\n"quoted", with a \\ and an emoji 📚');
  builder.addQuote(
    book,
    'It is a narrow mind which cannot look at a subject from various points of view.',
    {
      page: 66,
      source: 'scan',
      photoUri: addMedia('page.jpg'),
    },
  );

  const abandonedBook = builder.addBook({
    title: `${name}: こころ`,
    authors: ['夏目漱石'],
    rating: 5,
  });
  builder.addRead(abandonedBook, { status: 'abandoned', abandonedAt: '2025-03-01' });
  builder.records.voiceNotes.push({
    id: `${name}-voice-note`,
    bookId: abandonedBook.id,
    fileUri: addMedia('voice.m4a'),
    durationSec: 12,
    transcript: 'Try this again in winter.',
    waveform: [0, 0.5, 1],
    createdAt: abandonedBook.createdAt,
  });
  builder.records.goals.push({ year: 2026, targetBooks: 24 });
  return { records: builder.records, background: addMedia('background.jpg'), media };
}
