import { CodedError } from './codedError';

export const ON_DEVICE_AI_ERROR_CODES = [
  /** The availability is not `available`. */
  'unavailable',
  /** The request exceeds the model's context. Retry once with fewer notes. */
  'contextExceeded',
  /** The model or its safety filter declined the request. */
  'refused',
  'unsupportedLanguage',
  /** The system is rate limiting the app, or the app is in the background. */
  'busy',
  /** Any other failure, an empty answer included. */
  'failed',
] as const;

export class OnDeviceAiError extends CodedError<(typeof ON_DEVICE_AI_ERROR_CODES)[number]> {}

/**
 * Budget for `instructions` and `prompt` together, which leaves room for the answer in a context
 * of 4,096 tokens. A token is 3 to 4 characters of English, or 1 of Chinese, Japanese or Korean.
 */
export const ON_DEVICE_AI_MAX_INPUT_TOKENS = 3000;

export type OnDeviceAiAvailability =
  | 'available'
  /** Android: the device supports the model, and `downloadModel` fetches it. */
  | 'downloadable'
  /** The system is fetching or preparing the model. */
  | 'downloading'
  /** iOS: Apple Intelligence is turned off in the system settings. */
  | 'disabled'
  | 'unsupported';

interface GenerationRequest {
  /** The app's own directions to the model. Never holds user text. */
  instructions: string;
  /** The question and the selected notes. */
  prompt: string;
}

/** The system's on-device language model. Methods reject with an `OnDeviceAiError`. */
export interface OnDeviceAi {
  /** Never rejects. The result can change while the app is in the background. */
  getAvailability(): Promise<OnDeviceAiAvailability>;
  /** Asks the system to fetch a `downloadable` model, and resolves once it is available. */
  downloadModel(): Promise<void>;
  /** Resolves to non-empty text. Requests share no history, and concurrent calls run in order. */
  generateText(request: GenerationRequest): Promise<string>;
}
