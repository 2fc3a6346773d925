import type { Speech } from '@/platform/speech';
import type { FakeContext } from './device';

export function createFakeSpeech(_context: FakeContext) {
  return {} as Speech;
}
