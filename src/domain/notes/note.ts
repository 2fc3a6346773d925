export const QUOTE_SOURCES = ['scan', 'clippings', 'manual'] as const;

export interface Note {
  id: string;
  bookId: string;
  text: string;
  createdAt: number;
  updatedAt: number;
}

export interface Quote {
  id: string;
  bookId: string;
  text: string;
  /** Relative to the document directory. Quotes marked on one photo share it. */
  photoUri: string | null;
  page: number | null;
  source: (typeof QUOTE_SOURCES)[number];
  createdAt: number;
}

export interface VoiceNote {
  id: string;
  bookId: string;
  /** Relative to the document directory. */
  fileUri: string;
  durationSec: number;
  transcript: string | null;
  /** Input levels from 0 to 1, evenly spaced over the recording. */
  waveform: number[];
  createdAt: number;
}
