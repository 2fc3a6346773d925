import { Screen } from '@/components/ui/Screen';

export function LibraryScreen() {
  return <Screen title="Library">{null}</Screen>;
}
