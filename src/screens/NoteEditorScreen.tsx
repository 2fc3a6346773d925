import { DraftEditor } from '@/components/notes/DraftEditor';
import type { ScreenProps } from '@/navigation/routes';

export function NoteEditorScreen({ route: { params } }: ScreenProps<'NoteEditor'>) {
  return <DraftEditor kind="note" bookId={params.bookId} id={params.noteId} />;
}
