import { Screen } from '@/components/ui/Screen';

export function ShelfScreen() {
  return <Screen title="Shelf">{null}</Screen>;
}
