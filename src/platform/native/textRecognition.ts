import { textRecognitionModule } from '../../../modules/text-recognition';
import {
  TEXT_RECOGNITION_ERROR_CODES,
  type TextRecognition,
  TextRecognitionError,
} from '../textRecognition';
import { createErrorConverter } from './errorConverter';

const convertError = createErrorConverter(TextRecognitionError, TEXT_RECOGNITION_ERROR_CODES);

export function createTextRecognition(): TextRecognition {
  return {
    recognizeText: (imageUri) => textRecognitionModule.recognizeText(imageUri).catch(convertError),
  };
}
