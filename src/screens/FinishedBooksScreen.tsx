import { Screen } from '@/components/ui/Screen';

export function FinishedBooksScreen() {
  return <Screen title="FinishedBooks">{null}</Screen>;
}
