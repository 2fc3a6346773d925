import type { LibraryRecords } from '../libraryRecords';
import { hashText } from '../text';
import type { HistoryChange, ReadHistory } from './readHistory';
import type { ShelfMove } from './shelfMoves';

export type UndoableAction = ShelfMove['type'] | 'addRead' | 'editRead' | 'deleteRead';

export type ReadLogRecords = Pick<LibraryRecords, 'sessions' | 'progressEntries'>;

/** What reverts the last action on a book. */
export interface UndoRecord {
  id: string;
  bookId: string;
  action: UndoableAction;
  /** `hashHistory` right after the action. The record applies only while the hash is the same. */
  historyHash: number;
  inverseChange: HistoryChange;
  /** The log of the read that the action deleted. */
  deletedLog: ReadLogRecords;
}

/** Hashes what the reader can change. It omits the cover, which downloads in the background. */
export function hashHistory({ book, reads }: ReadHistory): number {
  const { coverUrl, coverPath, spineColor, isLookupPending, ...fields } = book;
  return hashText(JSON.stringify([fields, reads]));
}
