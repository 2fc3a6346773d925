import type { SessionStatusPublisher } from '@/platform/sessionStatus';
import type { FakeContext } from './device';

export function createFakeSessionStatus(_context: FakeContext) {
  return {} as SessionStatusPublisher;
}
