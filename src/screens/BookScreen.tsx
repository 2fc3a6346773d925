import { Screen } from '@/components/ui/Screen';

export function BookScreen() {
  return <Screen title="Book">{null}</Screen>;
}
