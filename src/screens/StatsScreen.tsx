import { Screen } from '@/components/ui/Screen';

export function StatsScreen() {
  return <Screen title="Stats">{null}</Screen>;
}
