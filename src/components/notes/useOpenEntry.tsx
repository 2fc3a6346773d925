import { useNavigation } from '@react-navigation/native';
import { useOpenSheet } from '@/contexts/sheets';
import type { NoteEntry } from '@/domain/notes/noteEntry';
import { VoiceNoteSheet } from './VoiceNoteSheet';

/** Returns a function that opens a note's or quote's editor, or a voice note's sheet. */
export function useOpenEntry() {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  return ({ kind, id, bookId }: Pick<NoteEntry, 'kind' | 'id' | 'bookId'>) => {
    if (kind === 'note') navigation.navigate('NoteEditor', { bookId, noteId: id });
    else if (kind === 'quote') navigation.navigate('QuoteEditor', { bookId, quoteId: id });
    else openSheet(<VoiceNoteSheet voiceNoteId={id} />);
  };
}
