import { Screen } from '@/components/ui/Screen';

export function ShareComposerScreen() {
  return <Screen title="ShareComposer">{null}</Screen>;
}
