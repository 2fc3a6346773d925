import type { TextRecognition } from '@/platform/textRecognition';
import type { FakeContext } from './device';

export function createFakeTextRecognition(_context: FakeContext) {
  return {} as TextRecognition;
}
