import type { BookRecord } from './books/book';
import type { Note, Quote, VoiceNote } from './notes/note';
import type { ProgressEntry } from './progress/progressEntry';
import type { Read } from './reads/read';
import type { Session } from './sessions/session';
import type { Goal } from './stats/goal';

/** Every kind of record that belongs to the reader's library. */
export interface LibraryRecords {
  books: BookRecord[];
  reads: Read[];
  sessions: Session[];
  progressEntries: ProgressEntry[];
  notes: Note[];
  quotes: Quote[];
  voiceNotes: VoiceNote[];
  goals: Goal[];
}

export function createEmptyRecords(): LibraryRecords {
  return {
    books: [],
    reads: [],
    sessions: [],
    progressEntries: [],
    notes: [],
    quotes: [],
    voiceNotes: [],
    goals: [],
  };
}
