import { Screen } from '@/components/ui/Screen';

export function NotesScreen() {
  return <Screen title="Notes">{null}</Screen>;
}
