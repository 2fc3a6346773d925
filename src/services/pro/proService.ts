import type { Dependencies } from '../serviceContext';
import { createBackgroundService } from './backgroundService';
import type { SubscriptionDependencies } from './entitlementSync';
import { createSubscriptionService } from './subscriptionService';

export function createProService(dependencies: SubscriptionDependencies & Dependencies<'media'>) {
  return { ...createSubscriptionService(dependencies), ...createBackgroundService(dependencies) };
}
