import { Screen } from '@/components/ui/Screen';

export function RestoreScreen() {
  return <Screen title="Restore">{null}</Screen>;
}
