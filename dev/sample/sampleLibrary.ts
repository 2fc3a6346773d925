import type { BookRecord } from '@/domain/books/book';
import type { LibraryRecords } from '@/domain/libraryRecords';
import { addDays, DAY_MS, getYear, toLocalDate } from '@/domain/localDate';
import type { Read } from '@/domain/reads/read';
import { createLibraryBuilder } from './libraryBuilder';
import { SAMPLE_BOOKS } from './sampleBooks';

const READING_COUNT = 3;
const FINISHED_COUNT = 21;
const RATINGS = [10, 8, 7, 9, 8, 9, 6, 8, 10, 9, 5];
const LAST_CLASSIC_YEAR = 1880;
const TITLES_BY_TAG = {
  'book club': [
    'Middlemarch',
    'Emma',
    'Mrs Dalloway',
    'Little Women',
    'The Great Gatsby',
    'Dubliners',
    'Passing',
  ],
  gothic: ['Jane Eyre', 'Dracula', 'Frankenstein', 'Wuthering Heights', 'Villette'],
  translated: ['The Odyssey', 'Anna Karenina', 'Crime and Punishment', 'Madame Bovary', 'Germinal'],
  essays: ['Walden', 'A Room of One’s Own', 'Meditations'],
};

const QUOTES: Record<string, [text: string, page: number][]> = {
  Middlemarch: [
    ['It is a narrow mind which cannot look at a subject from various points of view.', 66],
  ],
  'Jane Eyre': [
    [
      'I am no bird; and no net ensnares me: I am a free human being with an independent will.',
      293,
    ],
  ],
  Walden: [
    [
      'I went to the woods because I wished to live deliberately, to front only the essential facts of life.',
      90,
    ],
  ],
  Persuasion: [['You pierce my soul. I am half agony, half hope.', 222]],
  Frankenstein: [['Beware; for I am fearless, and therefore powerful.', 206]],
};

const NOTES: Record<string, string[]> = {
  Middlemarch: [
    'Dorothea marries an idea rather than a man. Lydgate is about to make the same mistake about marriage.',
  ],
  'Jane Eyre': [
    'Rochester reads very differently at forty than he did at sixteen.',
    'She only goes back once she has her own money. Independence comes first, then love.',
  ],
  Walden: ['Self-reliance and independence, with laundry done at home.'],
  'Anna Karenina': [
    'The mowing chapters are the happiest pages in the book. Work as a kind of rest.',
  ],
};

function listTags({ title, year }: { title: string; year: number }): string[] {
  const tags = Object.entries(TITLES_BY_TAG).flatMap(([tag, titles]) =>
    titles.includes(title) ? tag : [],
  );
  return year <= LAST_CLASSIC_YEAR ? ['classics', ...tags] : tags;
}

/** Builds a library whose history ends the day before `now`, leaving out `excludedTitles`. */
export function buildSampleLibrary(now: number, excludedTitles: unknown[] = []): LibraryRecords {
  const builder = createLibraryBuilder(excludedTitles.length ? `${now}-` : 'sample-');
  const getDate = (daysAgo: number) => addDays(toLocalDate(now), -daysAgo);

  /** Adds a read with one session a day, the last one `daysAgo`, that reaches `fraction` of the book. */
  function addLoggedRead(
    book: BookRecord,
    daysAgo: number,
    fraction: number,
    fields?: Partial<Read>,
  ) {
    const sessionCount = Math.ceil(((book.pageCount ?? 0) * fraction) / 35);
    const read = builder.addRead(book, {
      status: fraction < 1 ? 'active' : 'finished',
      startedAt: getDate(daysAgo + sessionCount - 1),
      finishedAt: fraction < 1 ? null : getDate(daysAgo),
      ...fields,
    });
    for (let index = 1; index <= sessionCount; index++) {
      builder.addSession(read, {
        date: getDate(daysAgo + sessionCount - index),
        minutes: 25 + (((index + daysAgo) * 35) % 60),
        endPosition: Math.round(((read.length ?? 0) * fraction * index) / sessionCount),
        blocking: true,
        blockedAppCount: 3,
      });
    }
  }

  SAMPLE_BOOKS.forEach((sample, index) => {
    if (excludedTitles.includes(sample.title)) return;
    const finishedIndex = index - READING_COUNT;
    const shelf =
      finishedIndex < 0 ? 'reading' : finishedIndex < FINISHED_COUNT ? 'finished' : 'toRead';
    const daysAgo = shelf === 'finished' ? 2 + finishedIndex * (finishedIndex + 2) : 1 + index * 3;
    const isAudioReread = sample.title === 'Jane Eyre';
    const book = builder.addBook({
      ...sample,
      shelf,
      tags: listTags(sample),
      // The app then downloads the cover from the catalogue, as it does after an import.
      isLookupPending: true,
      lastActivityAt: now - daysAgo * DAY_MS,
      ...(index === 0 && { spineColor: '#2e6b5b' }),
      ...(isAudioReread && { format: 'audio', audioMinutes: 1150 }),
    });

    if (index === 0) builder.addRead(book, { status: 'finished', rating: 8 });
    if (isAudioReread) {
      builder.addRead(book, { status: 'finished', format: 'print', rating: 7 });
      addLoggedRead(book, 900, 1, { format: 'print', rating: 9 });
    }
    if (shelf === 'reading') addLoggedRead(book, daysAgo, 0.468 / (1 + index / 3));
    if (shelf === 'finished')
      addLoggedRead(book, daysAgo, 1, { rating: RATINGS[finishedIndex % RATINGS.length] });

    const createdAt = book.lastActivityAt;
    NOTES[book.title]?.forEach((text) =>
      builder.addNote(book, text, { createdAt: createdAt - DAY_MS }),
    );
    QUOTES[book.title]?.forEach(([text, page]) =>
      builder.addQuote(book, text, { page, createdAt }),
    );
  });

  builder.records.goals.push(
    ...[0, 1].map((yearsAgo) => ({ year: getYear(getDate(0)) - yearsAgo, targetBooks: 24 })),
  );
  return builder.records;
}
