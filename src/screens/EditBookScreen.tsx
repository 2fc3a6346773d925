import { Screen } from '@/components/ui/Screen';

export function EditBookScreen() {
  return <Screen title="EditBook">{null}</Screen>;
}
