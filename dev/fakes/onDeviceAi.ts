import {
  type OnDeviceAi,
  type OnDeviceAiAvailability,
  OnDeviceAiError,
} from '@/platform/onDeviceAi';
import { composeAnswer } from './composeAnswer';
import type { FakeContext } from './device';

const BYTES_PER_TOKEN = 3;

interface ModelState {
  availability: OnDeviceAiAvailability;
  failure: 'none' | 'busy' | 'refused' | 'unsupportedLanguage';
  contextTokenCount: number;
}

export function createFakeOnDeviceAi({ createState, network }: FakeContext) {
  const state = createState<ModelState>('phone:onDeviceAi', {
    availability: 'unsupported',
    failure: 'none',
    contextTokenCount: 4096,
  });
  const onDeviceAi: OnDeviceAi = {
    getAvailability: async () => state.getState().availability,
    async downloadModel() {
      if (state.getState().availability !== 'downloadable')
        throw new OnDeviceAiError('unavailable');
      if (!(await network.getState()).isConnected) throw new OnDeviceAiError('failed');
      state.setState({ availability: 'available' });
    },
    async generateText({ instructions, prompt }) {
      const { availability, failure, contextTokenCount } = state.getState();
      if (availability !== 'available') throw new OnDeviceAiError('unavailable');
      if (failure !== 'none') throw new OnDeviceAiError(failure);
      const tokenCount = new TextEncoder().encode(instructions + prompt).length / BYTES_PER_TOKEN;
      if (tokenCount > contextTokenCount) throw new OnDeviceAiError('contextExceeded');
      return composeAnswer(prompt);
    },
  };
  return { ...onDeviceAi, state };
}
