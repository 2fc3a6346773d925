import { DraftEditor } from '@/components/notes/DraftEditor';
import type { ScreenProps } from '@/navigation/routes';

export function QuoteEditorScreen({ route: { params } }: ScreenProps<'QuoteEditor'>) {
  return <DraftEditor kind="quote" bookId={params.bookId} id={params.quoteId} />;
}
