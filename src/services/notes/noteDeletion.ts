import { getBook } from '@/db/repositories/bookRepository';
import { findEntries } from '@/db/repositories/noteEntryRepository';
import {
  deleteEntryRow,
  filterReferencedPaths,
  upsertEntry,
} from '@/db/repositories/noteRepository';
import { readSetting, writeSetting } from '@/db/repositories/settingRepository';
import { AppError } from '@/domain/appError';
import {
  getMediaPath,
  type NoteEntry,
  type NoteReference,
  UNDO_TIMEOUT_MS,
} from '@/domain/notes/noteEntry';
import { defineSetting } from '@/domain/settings';
import type { Dependencies } from '../serviceContext';

/** Stored, so that a file is still removed if the app is killed before the undo timeout. */
const pendingDeletionsSetting = defineSetting<{ id: string; path: string; deletedAt: number }[]>(
  'pendingMediaDeletions',
  [],
);

export function createNoteDeletion({
  clock,
  database,
  media,
}: Dependencies<'clock' | 'database' | 'media'>) {
  const restoreEntry = (entry: NoteEntry) =>
    database.write(async (executor) => {
      await getBook(executor, entry.bookId);
      if (getMediaPath(entry)) {
        const pending = await readSetting(executor, pendingDeletionsSetting);
        const remaining = pending.filter(({ id }) => id !== entry.id);
        if (remaining.length === pending.length) throw new AppError('noteUndoExpired');
        await writeSetting(executor, pendingDeletionsSetting, remaining);
      }
      await upsertEntry(executor, entry);
    });

  return {
    /**
     * Deletes an entry and returns the function that restores it. Its media file stays until
     * `purgeDeletedMedia` runs after the undo timeout.
     * @throws AppError `noteNotFound`
     */
    deleteEntry: (reference: NoteReference) =>
      database.write(async (executor) => {
        const [entry] = await findEntries(executor, [reference]);
        if (!entry) throw new AppError('noteNotFound', { id: reference.id });
        await deleteEntryRow(executor, entry);
        const path = getMediaPath(entry);
        if (path) {
          await writeSetting(executor, pendingDeletionsSetting, [
            ...(await readSetting(executor, pendingDeletionsSetting)),
            { id: entry.id, path, deletedAt: clock.now() },
          ]);
        }
        return () => restoreEntry(entry);
      }),

    /** Removes the files of expired deletions that no entry and no undoable deletion refers to. */
    async purgeDeletedMedia(): Promise<void> {
      const unusedPaths = await database.write(async (executor) => {
        const pending = await readSetting(executor, pendingDeletionsSetting);
        const undoable = pending.filter(
          ({ deletedAt }) => Math.abs(clock.now() - deletedAt) < UNDO_TIMEOUT_MS,
        );
        if (undoable.length === pending.length) return [];
        await writeSetting(executor, pendingDeletionsSetting, undoable);
        const paths = pending.map(({ path }) => path);
        const usedPaths = new Set([
          ...undoable.map(({ path }) => path),
          ...(await filterReferencedPaths(executor, paths)),
        ]);
        return paths.filter((path) => !usedPaths.has(path));
      }, 'settings');
      await media.deleteFiles(unusedPaths);
    },
  };
}
