import pLimit from 'p-limit';
import { speechModule } from '../../../modules/speech';
import { type Speech, SPEECH_ERROR_CODES, SpeechError } from '../speech';
import { createErrorConverter } from './errorConverter';

const convertError = createErrorConverter(SpeechError, SPEECH_ERROR_CODES);

export function createSpeech(): Speech {
  const runSerially = pLimit(1);

  return {
    getAvailability: (languageTag) => speechModule.getAvailability(languageTag).catch(convertError),
    requestPermission: () => speechModule.requestPermission().catch(convertError),
    transcribeFile: (fileUri, languageTag) =>
      runSerially(() => speechModule.transcribeFile(fileUri, languageTag)).catch(convertError),
  };
}
