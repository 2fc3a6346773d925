import { Screen } from '@/components/ui/Screen';

export function ShelfBackgroundScreen() {
  return <Screen title="ShelfBackground">{null}</Screen>;
}
