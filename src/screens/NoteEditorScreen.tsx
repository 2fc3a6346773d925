import { Screen } from '@/components/ui/Screen';

export function NoteEditorScreen() {
  return <Screen title="NoteEditor">{null}</Screen>;
}
