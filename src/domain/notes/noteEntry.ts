import { parseWholeNumber } from '../numbers';
import type { Note, Quote, VoiceNote } from './note';

export const NOTE_KINDS = ['note', 'quote', 'voiceNote'] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

export const MAX_NOTE_LENGTH = 100_000;
export const MAX_QUOTE_PAGE = 99_999;
/** How long a deletion can be undone, and so how long its media file is kept. */
export const UNDO_TIMEOUT_MS = 60_000;

type Entry<Kind extends NoteKind, Fields> = Fields & { kind: Kind; bookTitle: string };

export type TextNoteEntry = Entry<'note', Note> | Entry<'quote', Quote>;
type VoiceNoteEntry = Entry<'voiceNote', VoiceNote>;
/** A note, quote or voice note, as lists show it. */
export type NoteEntry = TextNoteEntry | VoiceNoteEntry;
export type NoteReference = Pick<NoteEntry, 'kind' | 'id'>;

export interface NoteFilter {
  bookIds?: string[];
  kind?: NoteKind;
  /** Each word must occur in the entry, or in the title or authors of its book. */
  text?: string;
}

export function getEntryText(entry: NoteEntry): string {
  return entry.kind === 'voiceNote' ? (entry.transcript ?? '') : entry.text;
}

export function getMediaPath(entry: NoteEntry): string | null {
  if (entry.kind === 'note') return null;
  return entry.kind === 'quote' ? entry.photoUri : entry.fileUri;
}

/** Returns null for a blank field and undefined for text that is no valid page. */
export function parseQuotePage(text: string): number | null | undefined {
  if (text.trim() === '') return null;
  const page = parseWholeNumber(text);
  return page && page <= MAX_QUOTE_PAGE ? page : undefined;
}
