import type { Notifications } from '@/platform/notifications';
import type { FakeContext } from './device';

export function createFakeNotifications(_context: FakeContext) {
  return {} as Notifications;
}
