import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/contexts/services';
import type { TextNoteEntry } from '@/domain/notes/noteEntry';
import { showErrorToast, showUndoToast } from '@/hooks/toasts';
import { createDraftAutosave } from '@/services/notes/draftAutosave';

/** Keeps the status from alternating between "Saving" and "Saved" on each keystroke. */
const SAVED_STATUS_DELAY_MS = 500;

/** Holds the entry being edited, saves each change, and closes the draft on unmount. */
export function useDraftEditor(original: TextNoteEntry) {
  const { t } = useTranslation();
  const { notes } = useServices();
  const navigation = useNavigation();
  const [autosave] = useState(() => createDraftAutosave(notes, original));
  const [entry, setEntry] = useState(original);
  const [savedEntry, setSavedEntry] = useState(original);
  const [error, setError] = useState<unknown>(null);

  function changeEntry(newEntry: TextNoteEntry) {
    setEntry(newEntry);
    autosave.saveChange(newEntry).then(() => {
      setError(null);
      setTimeout(() => setSavedEntry(newEntry), SAVED_STATUS_DELAY_MS);
    }, setError);
  }

  function closeDraft(shouldDelete: boolean) {
    autosave
      .close({ shouldDelete })
      .then((undo) => undo && showUndoToast(t(`notes.deleted.${original.kind}`), undo))
      .catch(showErrorToast);
  }
  const closeOnUnmount = useEffectEvent(() => closeDraft(false));
  useEffect(() => () => closeOnUnmount(), []);

  function getSaveState() {
    if (error) return 'failed';
    if (entry.text.trim() === '') return 'idle';
    return entry === savedEntry ? 'saved' : 'saving';
  }

  return {
    entry,
    error,
    saveState: getSaveState(),
    changeEntry,
    deleteAndLeave() {
      closeDraft(true);
      navigation.goBack();
    },
  } as const;
}
