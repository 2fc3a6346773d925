import { getBook } from '@/db/repositories/bookRepository';
import { countEntries, findEntries, listEntries } from '@/db/repositories/noteEntryRepository';
import { deleteEntryRow, upsertEntry } from '@/db/repositories/noteRepository';
import { AppError } from '@/domain/appError';
import type { NoteFilter, NoteReference, TextNoteEntry } from '@/domain/notes/noteEntry';
import type { PageRange } from '@/domain/pageRange';
import type { Dependencies } from '../serviceContext';
import { createNoteDeletion } from './noteDeletion';
import { createNoteExport } from './noteExport';
import { createVoiceNoteService } from './voiceNoteService';

/** No query has this cache scope, so a keystroke refreshes none of the screens under the editor. */
const DRAFT_SCOPE = 'noteDraft';

/** Names an existing note or quote or, without `id`, a new one. */
export interface DraftTarget {
  kind: TextNoteEntry['kind'];
  bookId: string;
  id?: string;
}

export function createNoteService(
  dependencies: Dependencies<
    'analytics' | 'clock' | 'createId' | 'database' | 'files' | 'media' | 'sharing' | 'speech'
  >,
) {
  const { analytics, clock, createId, database } = dependencies;

  const findEntry = async (reference: NoteReference) =>
    (await database.read((executor) => findEntries(executor, [reference])))[0] ?? null;

  const writeEntry = (entry: TextNoteEntry, scope?: string) =>
    database.write(async (executor) => {
      if (entry.text.trim() === '') return deleteEntryRow(executor, entry);
      await getBook(executor, entry.bookId);
      const timestamps = entry.kind === 'note' && { updatedAt: clock.now() };
      await upsertEntry(executor, { ...entry, ...timestamps, text: entry.text.trim() });
    }, scope);

  return {
    ...createNoteDeletion(dependencies),
    ...createNoteExport(dependencies),
    ...createVoiceNoteService(dependencies),
    findEntry,

    listEntries: (filter: NoteFilter, range: PageRange) =>
      database.read((executor) => listEntries(executor, filter, range)),

    countEntries: (filter: NoteFilter) =>
      database.read((executor) => countEntries(executor, filter)),

    /**
     * Returns the entry to edit. A new one has empty text and is not stored yet.
     * @throws AppError `bookNotFound`, `noteNotFound`
     */
    async openDraft({ kind, bookId, id }: DraftTarget): Promise<TextNoteEntry> {
      if (id) {
        const entry = await findEntry({ kind, id });
        if (!entry || entry.kind === 'voiceNote') throw new AppError('noteNotFound', { id });
        return entry;
      }
      const { title } = await database.read((executor) => getBook(executor, bookId));
      const common = { id: createId(), bookId, bookTitle: title, text: '', createdAt: clock.now() };
      return kind === 'note'
        ? { ...common, kind, updatedAt: common.createdAt }
        : { ...common, kind, page: null, photoUri: null, source: 'manual' };
    },

    /** Stores `entry` while it is being typed. Blank text removes its row. */
    saveDraft: (entry: TextNoteEntry) => writeEntry(entry, DRAFT_SCOPE),

    /** Like `saveDraft`, and refreshes the lists. */
    async commitDraft(entry: TextNoteEntry, isNew: boolean): Promise<void> {
      await writeEntry(entry);
      if (isNew && entry.text.trim())
        analytics.trackEvent({ name: 'noteCreated', kind: entry.kind });
    },
  };
}
