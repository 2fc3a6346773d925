import type { ScreenTime } from '@/platform/screenTime';
import type { FakeContext } from './device';

export function createFakeScreenTime(_context: FakeContext) {
  return {} as ScreenTime;
}
