import { toAuthorKey, toTextKey } from '../../books/textKeys';
import { getVolume, splitTitle } from '../../books/titleParts';
import { appendToGroup, groupItems } from '../../collections';
import { forEachInSteps, scaleSteps, type Steps } from '../../steps';
import type { ImportedBook, LibraryBook } from '../importedBook';
import { parseTitleLine } from './titleLine';

/** The book of a title line: a library book, or one that the import would create. */
export interface TargetBook extends Pick<ImportedBook, 'title' | 'authors'> {
  /** The ID of the library book, or the first title line of a new one. */
  key: string;
  libraryBook: LibraryBook | null;
}

interface KeyedTitle {
  target: TargetBook;
  fullKey: string;
  baseKey: string;
  mainKey: string;
  volume: string | null;
  authorKeys: string[];
}

export function toTargetBook(book: LibraryBook): TargetBook {
  return { key: book.id, title: book.title, authors: book.authors, libraryBook: book };
}

function toKeyedTitle(target: TargetBook): KeyedTitle {
  const { baseTitle, mainTitle, series } = splitTitle(target.title);
  const fullKey = toTextKey(target.title);
  const baseKey = baseTitle === target.title ? fullKey : toTextKey(baseTitle);
  const mainKey = mainTitle === baseTitle ? baseKey : toTextKey(mainTitle);
  return {
    target,
    fullKey,
    baseKey,
    mainKey,
    volume: series && getVolume(series),
    authorKeys: target.authors.map(toAuthorKey),
  };
}

function haveCompatibleAuthors(
  { authorKeys: left }: KeyedTitle,
  { authorKeys: right }: KeyedTitle,
): boolean {
  return left.length === 0 || right.length === 0 || left.some((key) => right.includes(key));
}

/** Returns a search for the partial matches of a title. It gives none if they have several full keys. */
function createPartialSearch(titles: KeyedTitle[]) {
  const titlesByBaseKey = groupItems(titles, (title) => title.baseKey);
  const titlesByMainKey = groupItems(titles, (title) => title.mainKey);
  return (title: KeyedTitle): KeyedTitle[] => {
    const isMatch = (other: KeyedTitle) =>
      other.fullKey !== title.fullKey &&
      (!other.volume || !title.volume || other.volume === title.volume) &&
      haveCompatibleAuthors(title, other);
    const candidateLists = new Set([
      titlesByBaseKey.get(title.baseKey),
      titlesByBaseKey.get(title.mainKey),
      titlesByMainKey.get(title.baseKey),
    ]);
    const matches = [...candidateLists].flatMap((candidates) => candidates?.filter(isMatch) ?? []);
    return matches.every((match) => match.fullKey === matches[0]?.fullKey) ? matches : [];
  };
}

/** Finds the book of each of the distinct `titleLines`, which are in file order. */
export function* matchTitleLines(
  titleLines: string[],
  library: LibraryBook[],
): Steps<Map<string, TargetBook>> {
  const titles: KeyedTitle[] = [];
  const addTitle = (source: LibraryBook | string) =>
    titles.push(
      toKeyedTitle(
        typeof source === 'string'
          ? { key: source, ...parseTitleLine(source), libraryBook: null }
          : toTargetBook(source),
      ),
    );
  yield* scaleSteps(forEachInSteps([...library, ...titleLines], addTitle), 0, 0.8);

  const findPartialMatches = createPartialSearch(titles);
  const books = new Set(titles.slice(0, library.length));
  const booksByFullKey = groupItems([...books], (book) => book.fullKey);
  const targets = new Map<string, TargetBook>();
  function matchLine(line: KeyedTitle) {
    const match =
      booksByFullKey.get(line.fullKey)?.find((book) => haveCompatibleAuthors(line, book)) ??
      findPartialMatches(line).find(
        (book) => books.has(book) && findPartialMatches(book).length > 0,
      );
    targets.set(line.target.key, (match ?? line).target);
    if (match) return;
    books.add(line);
    appendToGroup(booksByFullKey, line.fullKey, line);
  }
  yield* scaleSteps(forEachInSteps(titles.slice(library.length), matchLine), 0.8, 1);
  return targets;
}
