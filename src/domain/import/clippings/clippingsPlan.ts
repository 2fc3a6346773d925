import type { Shelf } from '../../books/book';
import { appendToGroup, groupItems } from '../../collections';
import { forEachInSteps, scaleSteps, type Steps } from '../../steps';
import { collapseWhitespace } from '../../text';
import type { LibraryBook } from '../importedBook';
import type { Clipping, ClippingsFile, EntrySkipReason } from './clippingsParser';
import { findSupersededIndexes } from './supersededHighlights';
import { matchTitleLines, type TargetBook, toTargetBook } from './titleMatching';

/** What the reader chose for a title that matches no library book. */
export type TitleChoice =
  { action: 'add'; shelf: Shelf } | { action: 'attach'; bookId: string } | { action: 'skip' };

/** Choices by `TargetBook.key`. */
export type TitleChoices = ReadonlyMap<string, TitleChoice>;

const DEFAULT_CHOICE: TitleChoice = { action: 'add', shelf: 'toRead' };

export type ClippingSkipReason = EntrySkipReason | 'superseded' | 'duplicate' | 'skippedTitle';

/** A quote or note of the library. */
export interface StoredClipping extends Pick<Clipping, 'kind' | 'text'> {
  bookId: string;
  createdAt: number;
}

/** One book of the file. */
export interface PlannedTitle {
  /** The result of matching by title. */
  source: TargetBook;
  /** Applies only if `source` is not a library book. */
  choice: TitleChoice;
  /** The book that receives `quotes` and `notes`. */
  target: TargetBook;
  quotes: Clipping[];
  notes: Clipping[];
}

export interface ClippingsPlan {
  format: 'clippings';
  entryCount: number;
  titles: PlannedTitle[];
  skipCounts: Record<ClippingSkipReason, number>;
}

interface Entry extends Pick<Clipping, 'pages' | 'locations'> {
  clipping: Clipping;
  collapsedText: string;
  title: PlannedTitle;
}

export function isNewBook({ target, choice }: PlannedTitle): boolean {
  return !target.libraryBook && choice.action === 'add';
}

/**
 * Returns the ID of the book that received each unmatched title in an earlier import, recognised by
 * a clipping with the same time and text. The reader attached the title, or has renamed the book.
 */
function* findEarlierTargets(
  clippings: Clipping[],
  sources: Map<string, TargetBook>,
  storedClippings: StoredClipping[],
): Steps<Map<string, string>> {
  const bookIds = new Map<string, string>();
  if (storedClippings.length === 0) return bookIds;
  const getIdentity = ({ createdAt, text }: Clipping | StoredClipping) => `${createdAt} ${text}`;
  const sourceKeys = new Map<string, string>();
  function indexClipping(clipping: Clipping) {
    const source = sources.get(clipping.titleLine);
    if (source && !source.libraryBook) sourceKeys.set(getIdentity(clipping), source.key);
  }
  function matchStoredClipping(stored: StoredClipping) {
    const key = sourceKeys.get(getIdentity(stored));
    if (key) bookIds.set(key, stored.bookId);
  }
  yield* scaleSteps(forEachInSteps(clippings, indexClipping), 0, 0.5);
  if (sourceKeys.size > 0)
    yield* scaleSteps(forEachInSteps(storedClippings, matchStoredClipping), 0.5, 1);
  return bookIds;
}

/** Adds the entries of one book to their titles, except superseded and duplicate ones. */
function* selectEntries(
  entries: Entry[],
  storedClippings: StoredClipping[],
  skipCounts: ClippingsPlan['skipCounts'],
): Steps<void> {
  const quoteTexts = new Set<string>();
  const noteTexts = new Set<string>();
  const getTexts = (kind: Clipping['kind']) => (kind === 'note' ? noteTexts : quoteTexts);
  const addStoredText = ({ kind, text }: StoredClipping) =>
    getTexts(kind).add(collapseWhitespace(text));
  yield* scaleSteps(forEachInSteps(storedClippings, addStoredText), 0, 0.2);

  const highlights = entries.filter((entry) => entry.clipping.kind === 'highlight');
  const supersededIndexes = yield* scaleSteps(findSupersededIndexes(highlights), 0.2, 0.8);
  const superseded = new Set([...supersededIndexes].map((index) => highlights[index]));
  function selectEntry(entry: Entry) {
    const { clipping, collapsedText, title } = entry;
    const texts = getTexts(clipping.kind);
    if (superseded.has(entry)) skipCounts.superseded++;
    else if (texts.has(collapsedText)) skipCounts.duplicate++;
    else {
      texts.add(collapsedText);
      (clipping.kind === 'note' ? title.notes : title.quotes).push(clipping);
    }
  }
  yield* scaleSteps(forEachInSteps(entries, selectEntry), 0.8, 1);
  yield 1;
}

export function* planClippingsImport(
  { clippings, entryCount, skipCounts: entrySkipCounts }: ClippingsFile,
  library: LibraryBook[],
  storedClippings: StoredClipping[],
  choices: TitleChoices,
): Steps<ClippingsPlan> {
  const titleLines = [...new Set(clippings.map((clipping) => clipping.titleLine))];
  const sources = yield* scaleSteps(matchTitleLines(titleLines, library), 0, 0.2);
  const earlierBookIds = yield* scaleSteps(
    findEarlierTargets(clippings, sources, storedClippings),
    0.2,
    0.3,
  );
  const booksById = new Map(library.map((book) => [book.id, book]));

  function planTitle(source: TargetBook): PlannedTitle {
    const bookId = earlierBookIds.get(source.key);
    const choice =
      choices.get(source.key) ?? (bookId ? { action: 'attach', bookId } : DEFAULT_CHOICE);
    const title = { source, choice: DEFAULT_CHOICE, target: source, quotes: [], notes: [] };
    if (source.libraryBook) return title;
    if (choice.action !== 'attach') return { ...title, choice };
    const book = booksById.get(choice.bookId);
    return book ? { ...title, choice, target: toTargetBook(book) } : title;
  }
  const titlesBySource = new Map<TargetBook | undefined, PlannedTitle>(
    [...sources.values()].map((source) => [source, planTitle(source)]),
  );

  const skipCounts = { ...entrySkipCounts, superseded: 0, duplicate: 0, skippedTitle: 0 };
  const entriesByBook = new Map<string, Entry[]>();
  function groupClipping(clipping: Clipping) {
    const { titleLine, text, pages, locations } = clipping;
    const title = titlesBySource.get(sources.get(titleLine));
    if (!title || title.choice.action === 'skip') skipCounts.skippedTitle++;
    else
      appendToGroup(entriesByBook, title.target.key, {
        clipping,
        title,
        pages,
        locations,
        collapsedText: collapseWhitespace(text),
      });
  }
  yield* scaleSteps(forEachInSteps(clippings, groupClipping), 0.3, 0.5);

  const storedByBook = groupItems(storedClippings, (stored) => stored.bookId);
  let progress = 0.5;
  for (const [key, entries] of entriesByBook) {
    const steps = selectEntries(entries, storedByBook.get(key) ?? [], skipCounts);
    const startProgress = progress;
    progress += (0.5 * entries.length) / clippings.length;
    yield* scaleSteps(steps, startProgress, progress);
  }
  return { format: 'clippings', entryCount, titles: [...titlesBySource.values()], skipCounts };
}
