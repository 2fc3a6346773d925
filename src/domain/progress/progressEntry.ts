import type { LocalDate } from '../localDate';

/** A logged change of position, in pages or, for an audio read, minutes. */
export interface ProgressEntry {
  id: string;
  readId: string;
  /** Null for progress logged without a timer. */
  sessionId: string | null;
  date: LocalDate;
  /** Always the previous entry's `endPosition`, or the read's `startPosition`. */
  startPosition: number;
  endPosition: number;
  /** Order within the read. */
  sequence: number;
}
