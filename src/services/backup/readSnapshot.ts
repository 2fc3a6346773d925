import { readAllPages } from '@/db/bulk';
import type { Database } from '@/db/database';
import { listRecordPage, readLibraryRevision } from '@/db/repositories/backupRepository';
import { readSetting } from '@/db/repositories/settingRepository';
import { type LibrarySnapshot, RECORD_SECTIONS } from '@/domain/backup/backupSchema';
import { createEmptyRecords } from '@/domain/libraryRecords';
import { appSettings } from '@/domain/settings';
import type { Checkpoint } from '../cooperativeScheduling';
import type { Dependencies } from '../serviceContext';

async function readLibrary(read: Database['read'], checkpoint: Checkpoint) {
  const revision = await read(readLibraryRevision);
  const background = await read((executor) => readSetting(executor, appSettings.background));
  const records = createEmptyRecords();
  for (const [index, section] of RECORD_SECTIONS.entries()) {
    const rows = await readAllPages(
      (afterRowId) => read((executor) => listRecordPage(executor, section, afterRowId)),
      () => checkpoint(index / RECORD_SECTIONS.length),
    );
    (records[section] as unknown[]) = rows.map((row) => row.record);
  }
  return { revision, background, records };
}

/**
 * Reads the library as it was at one revision. Pages are separate database tasks, so screens keep
 * loading; only if a write came between them is the library read again in a single task.
 */
export async function readSnapshot(
  { clock, database }: Dependencies<'clock' | 'database'>,
  checkpoint: Checkpoint,
): Promise<LibrarySnapshot & { revision: number }> {
  const pagedLibrary = await readLibrary(database.read, checkpoint);
  const library = await database.read(async (executor) =>
    (await readLibraryRevision(executor)) === pagedLibrary.revision
      ? pagedLibrary
      : readLibrary(async (task) => task(executor), checkpoint),
  );
  return { ...library, createdAt: clock.now() };
}
