import dayjs from 'dayjs';
import { sql } from 'drizzle-orm';
import { createDatabase, type Executor } from '@/db/database';
import { listBookIds, listExportedBooks } from '@/db/repositories/csvExportRepository';
import { insertLibraryRecords } from '@/db/repositories/libraryRecordsRepository';
import { notes, quotes } from '@/db/schema/notes';
import { AppError } from '@/domain/appError';
import type { BookRecord } from '@/domain/books/book';
import { groupItems } from '@/domain/collections';
import type { ClippingsPlan } from '@/domain/import/clippings/clippingsPlan';
import type { BookRow } from '@/domain/import/csv/csvBooks';
import type { CsvPlan } from '@/domain/import/csv/csvPlan';
import type { ParseOptions } from '@/domain/import/importFile';
import { toLocalDate } from '@/domain/localDate';
import { type Rating, toStars } from '@/domain/rating';
import type { DeviceDependencies } from '@/services/dependencies';
import { launchServices } from '@/services/launchServices';
import { createFakeDevice } from '../fakes/device';
import { createMemoryState } from '../fakes/state';
import { openNodeConnection } from '../node/sqlite';
import { createLibraryBuilder } from '../sample/libraryBuilder';

const SEED_ID_PREFIX = 'seed-';

type SeedBook = Pick<BookRecord, 'title'> &
  Partial<BookRecord> & { quotes?: { text: string }[]; notes?: { text: string }[] };

interface InspectionOptions extends ParseOptions {
  fileName?: string;
  /** Books that are stored before the import. */
  library?: SeedBook[];
  /** Receives the error that the result reports by code. */
  onError?(error: AppError): void;
  /** Receives each row that has warnings. The result lists only those about dates. */
  onWarning?(row: BookRow): void;
}

const isImported = (id: string) => !id.startsWith(SEED_ID_PREFIX);
const describeRating = (rating: Rating | null) => rating && toStars(rating);
const describeTime = (epochMs: number) => dayjs(epochMs).format('YYYY-MM-DDTHH:mm:ss');
const listRowNumbers = (rows: BookRow[]) => rows.map((row) => row.rowNumber);

export function createSeedRecords(library: SeedBook[]) {
  const builder = createLibraryBuilder(SEED_ID_PREFIX);
  for (const { quotes: seedQuotes = [], notes: seedNotes = [], ...fields } of library) {
    const book = builder.addBook(fields);
    seedQuotes.forEach((quote) => builder.addQuote(book, quote.text));
    seedNotes.forEach((note) => builder.addNote(book, note.text));
  }
  return builder.records;
}

async function listImportedBooks(executor: Executor) {
  return listExportedBooks(executor, (await listBookIds(executor)).filter(isImported));
}

async function describeCsvImport(executor: Executor, plan: CsvPlan) {
  const { addedRows, mergedRows, duplicateRows, skippedRows, warningRows } = plan;
  return {
    format: plan.format,
    books: (await listImportedBooks(executor)).map(({ book, ...related }) => ({
      title: book.title,
      authors: book.authors,
      isbn13: book.isbn13,
      pageCount: book.pageCount,
      format: book.format,
      shelf: book.shelf,
      rating: describeRating(book.rating),
      tags: book.tags,
      createdAt: toLocalDate(book.createdAt),
      reads: related.reads.map(({ status, startedAt, finishedAt, readEarlier, rating }) => ({
        status,
        startedAt,
        finishedAt,
        readEarlier,
        rating: describeRating(rating),
      })),
      notes: related.notes,
    })),
    summary: {
      rowCount: addedRows.length + mergedRows.length + duplicateRows.length + skippedRows.length,
      mergedRows: listRowNumbers(mergedRows),
      duplicateRows: listRowNumbers(duplicateRows),
      missingTitleRows: listRowNumbers(skippedRows),
      unreadableDateRows: listRowNumbers(
        warningRows.filter((row) => row.warnings.includes('date')),
      ),
    },
  };
}

async function describeClippingsImport(
  executor: Executor,
  { format, entryCount, titles, skipCounts }: ClippingsPlan,
) {
  const newBooks = (await listImportedBooks(executor)).map(({ book }) => book).values();
  const quoteRows = (
    await executor
      .select()
      .from(quotes)
      .orderBy(sql`rowid`)
      .all()
  ).filter((row) => isImported(row.id));
  const noteRows = (
    await executor
      .select()
      .from(notes)
      .orderBy(sql`rowid`)
      .all()
  ).filter((row) => isImported(row.id));
  const quotesByBookId = groupItems(quoteRows, (row): string | undefined => row.bookId);
  const notesByBookId = groupItems(noteRows, (row): string | undefined => row.bookId);
  return {
    format,
    books: titles.map(({ target: { libraryBook } }) => {
      // New books are stored in the order of the plan's titles.
      const book = libraryBook ?? newBooks.next().value;
      return {
        title: book?.title,
        authors: book?.authors,
        isNew: !libraryBook,
        quotes: (quotesByBookId.get(book?.id) ?? []).map(({ text, page, createdAt }) => ({
          text,
          page,
          createdAt: describeTime(createdAt),
        })),
        notes: (notesByBookId.get(book?.id) ?? []).map(({ text, createdAt }) => ({
          text,
          createdAt: describeTime(createdAt),
        })),
      };
    }),
    summary: {
      entryCount,
      quoteCount: quoteRows.length,
      noteCount: noteRows.length,
      bookmarkCount: skipCounts.bookmark,
      clippingLimitCount: skipCounts.clippingLimit,
      emptyCount: skipCounts.empty,
      unreadableCount: skipCounts.unreadable,
      supersededCount: skipCounts.superseded,
      duplicateCount: skipCounts.duplicate,
    },
  };
}

/** Imports `bytes` with the app's services into an in-memory database and describes what was stored. */
export async function inspectImport(
  bytes: Uint8Array,
  { fileName = 'file', library = [], onError, onWarning, ...options }: InspectionOptions = {},
) {
  const connection = openNodeConnection();
  const uri = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  const database = await createDatabase(connection);
  try {
    const device = createFakeDevice({ createState: createMemoryState, getRealTime: Date.now });
    // Node has no picker, photo editor or cover palette, and an import uses none of them.
    const dependencies: Partial<DeviceDependencies> = {
      ...device,
      openDatabase: async () => database,
    };
    const { imports } = await launchServices(dependencies as DeviceDependencies);
    await database.write((executor) => insertLibraryRecords(executor, createSeedRecords(library)));

    const file = await imports.parseDocument(
      { uri, name: fileName, byteCount: bytes.length },
      options,
    );
    if ('prompt' in file) return { prompt: file.prompt };
    const plan = await imports.commitImport(file, { isLookupAllowed: false });
    if (plan.format !== 'clippings') plan.warningRows.forEach((row) => onWarning?.(row));
    return await database.read(async (executor) =>
      plan.format === 'clippings'
        ? describeClippingsImport(executor, plan)
        : describeCsvImport(executor, plan),
    );
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    onError?.(error);
    return { error: error.code, ...error.details };
  } finally {
    URL.revokeObjectURL(uri);
    await database.read(async () => connection.close());
  }
}
