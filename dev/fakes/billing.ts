import type { Billing } from '@/platform/billing';
import type { FakeContext } from './device';

export function createFakeBilling(_context: FakeContext) {
  return {} as Billing;
}
