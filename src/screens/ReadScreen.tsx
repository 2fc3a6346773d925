import { Screen } from '@/components/ui/Screen';

export function ReadScreen() {
  return <Screen title="Read">{null}</Screen>;
}
