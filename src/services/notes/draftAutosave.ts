import { AppError } from '@/domain/appError';
import { MAX_NOTE_LENGTH, type TextNoteEntry } from '@/domain/notes/noteEntry';
import { createSerialQueue } from '@/domain/serialQueue';
import type { createNoteService } from './noteService';

type DraftStore = Pick<
  ReturnType<typeof createNoteService>,
  'saveDraft' | 'commitDraft' | 'deleteEntry'
>;

/**
 * Saves the edits of one editor, which opened with `original`. Changes that arrive during a write
 * are combined into the next one.
 */
export function createDraftAutosave(store: DraftStore, original: TextNoteEntry) {
  const isNew = original.text === '';
  const maxLength = Math.max(MAX_NOTE_LENGTH, original.text.length);
  const enqueue = createSerialQueue();
  let latest = original;
  let stored = original;
  let isClosed = false;

  const isBlank = () => latest.text.trim() === '';

  async function writeLatest(): Promise<void> {
    // A cleared entry keeps its original text until `close`, where its deletion can be undone.
    const entry = isBlank() ? original : latest;
    if (entry === stored) return;
    if (entry.text.length > maxLength) throw new AppError('noteTooLong', { maxLength });
    await store.saveDraft(entry);
    stored = entry;
  }

  return {
    /** Resolves once `entry`, or a later change, is stored. */
    async saveChange(entry: TextNoteEntry): Promise<void> {
      if (isClosed) return;
      latest = entry;
      await enqueue(writeLatest);
    },

    /**
     * Ends editing; later calls do nothing. If the entry is deleted, because `shouldDelete` is set
     * or its text was cleared, resolves to the function that restores it.
     */
    async close({ shouldDelete = false } = {}) {
      if (isClosed) return null;
      isClosed = true;
      return enqueue(async () => {
        if ((shouldDelete || isBlank()) && stored.text !== '') return store.deleteEntry(stored);
        if (latest !== original) await store.commitDraft(stored, isNew);
        return null;
      });
    },
  };
}
