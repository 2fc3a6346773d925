import {
  type AnswerRequest,
  buildAnswerPrompt,
  MAX_ANSWER_NOTE_LENGTH,
  MAX_ANSWER_TITLE_LENGTH,
} from '@hushleaf/contract/answers';
import { groupItems } from '../collections';
import { getEntryText, type NoteEntry } from '../notes/noteEntry';
import { sliceExcerpt } from '../text';
import { filterMatchingTerms, type QuestionTerm } from './question';

const LEADING_CONTEXT_LENGTH = 200;
const SENTENCE_PATTERN = /[^.!?。！？\n]{1,400}[^\s.!?。！？]{0,30}/g;
const MIN_EXCERPT_LENGTH = 650;

/** A note as the model receives it: `bookTitle` and `text` are within the request limits. */
export type SelectedNote = Pick<NoteEntry, 'kind' | 'id' | 'bookId' | 'bookTitle'> & {
  text: string;
};

/** Returns the offset of the part of `text` that matches most `terms`. */
function findExcerptStart(text: string, terms: QuestionTerm[], maxLength: number): number {
  if (text.length <= maxLength || terms.length === 0) return 0;
  let best = { index: 0, matchCount: 0 };
  for (const { 0: sentence, index } of text.matchAll(SENTENCE_PATTERN)) {
    const matchCount = filterMatchingTerms(terms, sentence).length;
    if (matchCount > best.matchCount) best = { index, matchCount };
    if (matchCount === terms.length) break;
  }
  return Math.max(0, best.index - LEADING_CONTEXT_LENGTH);
}

const createExcerpt = (text: string, terms: QuestionTerm[], maxLength: number) =>
  sliceExcerpt(text, findExcerptStart(text, terms, maxLength), maxLength);

export function toSelectedNote(entry: NoteEntry, terms: QuestionTerm[]): SelectedNote {
  return {
    kind: entry.kind,
    id: entry.id,
    bookId: entry.bookId,
    bookTitle: sliceExcerpt(entry.bookTitle, 0, MAX_ANSWER_TITLE_LENGTH),
    text: createExcerpt(getEntryText(entry).trim(), terms, MAX_ANSWER_NOTE_LENGTH),
  };
}

/** Notes are identified by index, so that no stored ID leaves the phone. */
export function toAnswerRequest(question: string, notes: SelectedNote[]): AnswerRequest {
  return {
    question,
    notes: notes.map(({ bookTitle, text }, index) => ({ id: String(index), bookTitle, text })),
  };
}

/** Counts 3 ASCII characters, or 1 other character, as a token. */
export function estimateTokenCount(question: string, notes: SelectedNote[]): number {
  const { instructions, prompt } = buildAnswerPrompt(toAnswerRequest(question, notes));
  const text = instructions + prompt;
  const nonAsciiLength = text.replace(/[ -~]/g, '').length;
  return Math.ceil((text.length - nonAsciiLength) / 3) + nonAsciiLength;
}

/** Shortens `notes`, then drops the last ones, until the prompt fits. The first note always stays. */
export function fitTokenBudget(
  question: { text: string; topicTerms: QuestionTerm[] },
  notes: SelectedNote[],
  maxTokenCount: number,
): SelectedNote[] {
  if (estimateTokenCount(question.text, notes) <= maxTokenCount) return notes;
  const fitted = notes.map((note) => ({
    ...note,
    text: createExcerpt(note.text, question.topicTerms, MIN_EXCERPT_LENGTH),
  }));
  while (fitted.length > 1 && estimateTokenCount(question.text, fitted) > maxTokenCount)
    fitted.pop();
  return fitted;
}

/**
 * Picks `count` of `entries`, which are newest first. Books get equal shares, and a book's share is
 * spread evenly over its entries. The result alternates between books, so that a prefix of it
 * covers them equally too.
 */
export function sampleAcrossBooks<Entry extends { bookId: string }>(
  entries: Entry[],
  count: number,
): Entry[] {
  const groups = [...groupItems(entries, ({ bookId }) => bookId).values()].slice(0, count);
  const shares = new Map<Entry[], number>();
  let remainingCount = count;
  [...groups]
    .sort((left, right) => left.length - right.length)
    .forEach((group, index) => {
      const share = Math.min(group.length, Math.floor(remainingCount / (groups.length - index)));
      shares.set(group, share);
      remainingCount -= share;
    });
  const samples = groups.map((group) => {
    const share = shares.get(group) ?? 0;
    return group.filter((_, index) => (index * share) % group.length < share);
  });
  return Array.from({ length: count }, (_, index) =>
    samples.flatMap((sample) => sample.slice(index, index + 1)),
  ).flat();
}
