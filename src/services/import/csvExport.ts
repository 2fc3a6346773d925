import { listBookIds, listExportedBooks } from '@/db/repositories/csvExportRepository';
import { AppError } from '@/domain/appError';
import { splitIntoBatches } from '@/domain/collections';
import { CSV_HEADER_LINE, formatBookLine } from '@/domain/export/libraryCsv';
import { toLocalDate } from '@/domain/localDate';
import { CACHE_DIRECTORY } from '@/platform/files';
import { createCheckpoint } from '../cooperativeScheduling';
import type { Dependencies } from '../serviceContext';

const BOOKS_PER_BATCH = 500;

export type CsvExportDependencies = Dependencies<
  'analytics' | 'clock' | 'database' | 'files' | 'sharing'
>;

/**
 * Writes the library to a CSV file and opens the share sheet.
 * @throws AppError `noBooksToExport`
 */
export async function exportCsv({
  analytics,
  clock,
  database,
  files,
  sharing,
}: CsvExportDependencies): Promise<void> {
  const batches = splitIntoBatches(await database.read(listBookIds), BOOKS_PER_BATCH);
  if (batches.length === 0) throw new AppError('noBooksToExport');
  const path = `${CACHE_DIRECTORY}/hushleaf-library-${toLocalDate(clock.now())}.csv`;
  const checkpoint = createCheckpoint();
  const encoder = new TextEncoder();
  const writer = await files.openWriter(path);
  try {
    await writer.write(encoder.encode(CSV_HEADER_LINE));
    for (const [index, bookIds] of batches.entries()) {
      const books = await database.read((executor) => listExportedBooks(executor, bookIds));
      await writer.write(encoder.encode(books.map(formatBookLine).join('')));
      await checkpoint(index / batches.length);
    }
  } finally {
    await writer.close();
  }
  await sharing.shareFile(path, 'text/csv');
  analytics.trackEvent({ name: 'exportCompleted', format: 'csv' });
}
