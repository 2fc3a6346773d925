import { Screen } from '@/components/ui/Screen';

export function TrendsScreen() {
  return <Screen title="Trends">{null}</Screen>;
}
