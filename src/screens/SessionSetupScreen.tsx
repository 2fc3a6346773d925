import { Screen } from '@/components/ui/Screen';

export function SessionSetupScreen() {
  return <Screen title="SessionSetup">{null}</Screen>;
}
