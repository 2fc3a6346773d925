import { Screen } from '@/components/ui/Screen';

export function AddBookScreen() {
  return <Screen title="AddBook">{null}</Screen>;
}
