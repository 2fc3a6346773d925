import { Screen } from '@/components/ui/Screen';

export function ActiveSessionScreen() {
  return <Screen title="ActiveSession">{null}</Screen>;
}
