import { type Speech, type SpeechAvailability, SpeechError } from '@/platform/speech';
import type { FakeContext } from './device';

/** Recognises the same sentence in every recording. */
export function createFakeSpeech({ createState, files }: FakeContext) {
  const state = createState<{ availability: SpeechAvailability; transcript: string }>(
    'phone:speech',
    {
      availability: 'available',
      transcript:
        'The narrator keeps apologising, and each apology makes me trust her a little less.',
    },
  );
  const speech: Speech = {
    getAvailability: async () => state.getState().availability,
    async requestPermission() {
      if (state.getState().availability === 'permissionRequired') {
        state.setState({ availability: 'available' });
      }
      return state.getState().availability !== 'permissionDenied';
    },
    async transcribeFile(fileUri) {
      const { availability, transcript } = state.getState();
      if (availability === 'unsupported') throw new SpeechError('unsupported');
      if (availability !== 'available') throw new SpeechError('permissionDenied');
      if (!(await files.getSize(files.getPath(fileUri)))) throw new SpeechError('audioUnreadable');
      return transcript;
    },
  };
  return { ...speech, state };
}
