import { Screen } from '@/components/ui/Screen';

export function SubscriptionScreen() {
  return <Screen title="Subscription">{null}</Screen>;
}
