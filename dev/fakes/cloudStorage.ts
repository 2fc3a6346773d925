import type { CloudStorage } from '@/platform/cloudStorage';
import type { FakeContext } from './device';

export function createFakeCloudStorage(_context: FakeContext) {
  return {} as CloudStorage;
}
