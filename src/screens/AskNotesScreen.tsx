import { Screen } from '@/components/ui/Screen';

export function AskNotesScreen() {
  return <Screen title="AskNotes">{null}</Screen>;
}
