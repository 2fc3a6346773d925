import { Screen } from '@/components/ui/Screen';

export function ManualEntryScreen() {
  return <Screen title="ManualEntry">{null}</Screen>;
}
