import { CodedError } from './codedError';

export const SPEECH_ERROR_CODES = [
  /** The device has no on-device recognizer for the language. */
  'unsupported',
  'permissionDenied',
  /** The file is missing or has no decodable audio track. */
  'audioUnreadable',
  /** Any other failure. */
  'failed',
] as const;

export class SpeechError extends CodedError<(typeof SPEECH_ERROR_CODES)[number]> {}

export type SpeechAvailability =
  | 'available'
  /** `requestPermission` has to be called first. */
  | 'permissionRequired'
  /** Only the system settings can grant the permission. */
  | 'permissionDenied'
  | 'unsupported';

/**
 * On-device transcription; audio never leaves the device. `languageTag` is a BCP 47 tag such as
 * `en-GB`; another installed region of the same language is used if that one is missing. Every
 * method rejects with a `SpeechError`.
 */
export interface Speech {
  /** Shows no prompt. */
  getAvailability(languageTag: string): Promise<SpeechAvailability>;
  /** Shows the system prompt if it is still unanswered. Resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Transcribes the recording at `fileUri`, a `file://` URI. Resolves to an empty string if it
   * holds no speech. Concurrent calls run in order.
   */
  transcribeFile(fileUri: string, languageTag: string): Promise<string>;
}
