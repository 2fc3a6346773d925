import { CodedError } from './codedError';

export const TEXT_RECOGNITION_ERROR_CODES = [
  /** The file is missing or is not a decodable image. */
  'imageUnreadable',
  /** Any other failure. */
  'failed',
] as const;

export class TextRecognitionError extends CodedError<
  (typeof TEXT_RECOGNITION_ERROR_CODES)[number]
> {}

/** A word and its axis-aligned box, as fractions (0 to 1) of the image with a top-left origin. */
export interface RecognizedWord {
  /** Includes adjacent punctuation and a line-end hyphen; never contains whitespace. */
  text: string;
  /** Index of the recognizer's line, from 0. */
  lineIndex: number;
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface RecognizedPage {
  /** Image width in pixels. */
  width: number;
  /** Image height in pixels. */
  height: number;
  /**
   * Sorted by `lineIndex`, then in reading order within the line; empty if no text was found.
   * On a tilted or curved page the recognizer can split a printed line or misorder lines.
   */
  words: RecognizedWord[];
}

/** On-device text recognition. */
export interface TextRecognition {
  /**
   * Recognizes the words of the image at `imageUri`, a `file://` URI. Re-encode the photo upright
   * first and display that same file, so that the boxes align. Rejects with a
   * `TextRecognitionError`.
   */
  recognizeText(imageUri: string): Promise<RecognizedPage>;
}
