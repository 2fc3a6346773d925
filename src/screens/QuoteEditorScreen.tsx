import { Screen } from '@/components/ui/Screen';

export function QuoteEditorScreen() {
  return <Screen title="QuoteEditor">{null}</Screen>;
}
