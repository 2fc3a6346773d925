import pLimit from 'p-limit';
import { onDeviceAiModule } from '../../../modules/on-device-ai';
import { ON_DEVICE_AI_ERROR_CODES, type OnDeviceAi, OnDeviceAiError } from '../onDeviceAi';
import { createErrorConverter } from './errorConverter';

const convertError = createErrorConverter(OnDeviceAiError, ON_DEVICE_AI_ERROR_CODES);

export function createOnDeviceAi(): OnDeviceAi {
  const runSerially = pLimit(1);

  return {
    getAvailability: () => onDeviceAiModule.getAvailability(),
    downloadModel: () => onDeviceAiModule.downloadModel().catch(convertError),
    async generateText({ instructions, prompt }) {
      const output = await runSerially(() =>
        onDeviceAiModule.generateText(instructions, prompt).catch(convertError),
      );
      const text = output.trim();
      if (!text) throw new OnDeviceAiError('failed', 'The model returned no text');
      return text;
    },
  };
}
