import type { Executor } from '@/db/database';
import {
  listLibraryBooks,
  listStoredClippings,
  searchLibraryBooks,
} from '@/db/repositories/importRepository';
import { insertLibraryRecords } from '@/db/repositories/libraryRecordsRepository';
import { AppError } from '@/domain/appError';
import { planClippingsImport, type TitleChoices } from '@/domain/import/clippings/clippingsPlan';
import { planCsvImport } from '@/domain/import/csv/csvPlan';
import { decodeText } from '@/domain/import/fileText';
import {
  type DateOrderPrompt,
  type ImportFile,
  parseImportFile,
  type ParseOptions,
} from '@/domain/import/importFile';
import { type ImportPlan, listRecordBatches } from '@/domain/import/importRecords';
import { MAX_FILE_BYTE_COUNT, MAX_FILE_MEGABYTES } from '@/domain/import/limits';
import type { PickedDocument } from '@/platform/documentPicker';
import { CACHE_DIRECTORY } from '@/platform/files';
import {
  type Checkpoint,
  createCheckpoint,
  runSteps,
  scaleCheckpoint,
  type TaskOptions,
} from '../cooperativeScheduling';
import type { Dependencies } from '../serviceContext';
import { type CsvExportDependencies, exportCsv } from './csvExport';
import { createLookupWorker, type LookupDependencies } from './lookupWorker';

interface PlanOptions extends TaskOptions {
  choices?: TitleChoices;
}

interface CommitOptions extends PlanOptions {
  /** Whether the ISBNs of the new books may be sent to the server. */
  isLookupAllowed: boolean;
}

function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT)
    throw new AppError('importTooLarge', { limit: MAX_FILE_MEGABYTES });
}

/**
 * Returns a generator of ascending UUIDs that share the first 90 random bits of `randomId`. With
 * random IDs each batch would change pages throughout every index, and large imports would slow down.
 */
function createIdSequence(randomId: string): () => string {
  const prefix = randomId.slice(0, -8);
  let counter = 0;
  return () => prefix + (counter++).toString(16).padStart(8, '0');
}

async function createPlan(
  executor: Executor,
  file: ImportFile,
  checkpoint: Checkpoint,
  choices: TitleChoices = new Map(),
): Promise<ImportPlan> {
  const onPage = () => checkpoint(0);
  const library = await listLibraryBooks(executor, onPage);
  if (file.format !== 'clippings') return runSteps(planCsvImport(file, library), checkpoint);
  const storedClippings = await listStoredClippings(executor, onPage);
  return runSteps(planClippingsImport(file, library, storedClippings, choices), checkpoint);
}

export function createImportService(
  dependencies: CsvExportDependencies &
    LookupDependencies &
    Dependencies<'createId' | 'documentPicker'>,
) {
  const { analytics, clock, createId, database, documentPicker, files } = dependencies;

  async function readDocument(document: PickedDocument): Promise<Uint8Array> {
    assertFileSize(document.byteCount);
    const path = `${CACHE_DIRECTORY}/import-${createId()}`;
    try {
      await files.copyFromUri(document.uri, path);
      // Some file providers report no size to the picker.
      assertFileSize((await files.getSize(path)) ?? 0);
      return await files.readBytes(path);
    } finally {
      await files.deleteFile(path);
    }
  }

  return {
    ...createLookupWorker(dependencies),
    exportCsv: () => exportCsv(dependencies),
    pickDocument: () => documentPicker.pickDocument(),
    searchBooks: (query: string, limit: number) =>
      database.read((executor) => searchLibraryBooks(executor, query, limit)),

    /** @throws AppError `importTooLarge`, `notUtf8`, or one of `parseImportFile` */
    async parseDocument(
      document: PickedDocument,
      options: ParseOptions & TaskOptions = {},
    ): Promise<ImportFile | DateOrderPrompt> {
      const checkpoint = createCheckpoint(options);
      const text = decodeText(await readDocument(document));
      await checkpoint(0.1);
      const isClippingsExpected = options.isClippingsExpected || /clippings/i.test(document.name);
      return runSteps(
        parseImportFile(text, { ...options, isClippingsExpected }),
        scaleCheckpoint(checkpoint, 0.1, 1),
      );
    },

    /** Returns what `commitImport` would do now. Writes nothing. */
    previewImport: (file: ImportFile, options: PlanOptions = {}) =>
      database.read((executor) =>
        createPlan(executor, file, createCheckpoint(options), options.choices),
      ),

    /** Plans again, as the library may have changed since the preview, and writes in the same transaction. */
    async commitImport(file: ImportFile, options: CommitOptions): Promise<ImportPlan> {
      const checkpoint = createCheckpoint(options);
      const context = {
        createId: createIdSequence(createId()),
        now: clock.now(),
        isLookupAllowed: options.isLookupAllowed,
      };
      const committedPlan = await database.write(async (executor) => {
        const plan = await createPlan(
          executor,
          file,
          scaleCheckpoint(checkpoint, 0, 0.1),
          options.choices,
        );
        const batches = listRecordBatches(plan, context);
        for (const [index, createRecords] of batches.entries()) {
          await insertLibraryRecords(executor, createRecords());
          await checkpoint(0.1 + (0.9 * (index + 1)) / batches.length);
        }
        options.onProgress?.(1);
        return plan;
      });
      analytics.trackEvent({
        name: 'importCompleted',
        source: file.format === 'hushleaf' ? 'goodreads' : file.format,
      });
      return committedPlan;
    },
  };
}
