import type { OnDeviceAi } from '@/platform/onDeviceAi';
import type { FakeContext } from './device';

export function createFakeOnDeviceAi(_context: FakeContext) {
  return {} as OnDeviceAi;
}
