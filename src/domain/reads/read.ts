import type { BookFormat } from '../books/book';
import type { LocalDate } from '../localDate';
import type { Rating } from '../rating';

export const READ_STATUSES = ['active', 'finished', 'abandoned'] as const;

/** One reading of a book. Lengths and positions are minutes for audio, otherwise pages. */
export interface Read {
  id: string;
  bookId: string;
  status: (typeof READ_STATUSES)[number];
  startedAt: LocalDate | null;
  finishedAt: LocalDate | null;
  abandonedAt: LocalDate | null;
  /** Orders an abandoned read whose `abandonedAt` is unknown. Never shown. */
  sortDate: LocalDate | null;
  readEarlier: boolean;
  rating: Rating | null;
  format: BookFormat;
  length: number | null;
  /** Position at which logging began. It counts toward no day. */
  startPosition: number;
  /** Creation order within the book; orders reads that have the same date. */
  sequence: number;
}

type RequiredFields = Pick<Read, 'id' | 'bookId' | 'status' | 'format' | 'length'>;

export function createRead(fields: RequiredFields & Partial<Read>): Read {
  return {
    startedAt: null,
    finishedAt: null,
    abandonedAt: null,
    sortDate: null,
    readEarlier: fields.status === 'finished' && !fields.finishedAt,
    rating: null,
    startPosition: 0,
    sequence: 0,
    ...fields,
  };
}

export function getEndDate(read: Read): LocalDate | null {
  return read.finishedAt ?? read.abandonedAt;
}
