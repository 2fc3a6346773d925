import { Screen } from '@/components/ui/Screen';

export function QuoteScanScreen() {
  return <Screen title="QuoteScan">{null}</Screen>;
}
