import { toAuthorKey, toTextKey } from '../../books/textKeys';
import { getVolume, splitTitle } from '../../books/titleParts';
import { appendToGroup } from '../../collections';
import { forEachInSteps, scaleSteps, type Steps } from '../../steps';
import type { ImportedBook, LibraryBook } from '../importedBook';
import { parseTitleLine } from './titleLine';

/** The book of a title line: a library book, or one that the import would create. */
export interface TargetBook extends Pick<ImportedBook, 'title' | 'authors'> {
  /** The ID of the library book, or the first title line of a new one. */
  key: string;
  libraryBook: LibraryBook | null;
}

// No author key or volume contains a tab.
const ANY_VALUE = '\tany';
const NO_VALUE = '\tnone';

interface KeyedTitle {
  /** Library books come first, then title lines in file order. */
  index: number;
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

function toKeyedTitle(target: TargetBook, index: number): KeyedTitle {
  const { baseTitle, mainTitle, series } = splitTitle(target.title);
  const fullKey = toTextKey(target.title);
  const baseKey = baseTitle === target.title ? fullKey : toTextKey(baseTitle);
  const mainKey = mainTitle === baseTitle ? baseKey : toTextKey(mainTitle);
  return {
    index,
    target,
    fullKey,
    baseKey,
    mainKey,
    volume: series && getVolume(series),
    authorKeys: target.authors.map(toAuthorKey),
  };
}

/** Author keys or a volume. Two titles are compatible if they share a value or either has none. */
type GetValues = (title: KeyedTitle) => string[];

const getAuthors: GetValues = (title) => title.authorKeys;
const getVolumes: GetValues = (title) => (title.volume ? [title.volume] : []);

/** Indexes titles so that a look-up visits only those compatible in each of `attributes`. */
function createTitleIndex(...attributes: GetValues[]) {
  const groups = new Map<string, KeyedTitle[]>();
  const listGroupKeys = (
    key: string,
    title: KeyedTitle,
    expandValues: (values: string[]) => string[],
  ) =>
    attributes.reduce(
      (prefixes, getValues) =>
        expandValues(getValues(title)).flatMap((value) =>
          prefixes.map((prefix) => `${prefix}\n${value}`),
        ),
      [key],
    );
  return {
    addTitle(key: string, title: KeyedTitle) {
      const groupKeys = listGroupKeys(key, title, (values) => [
        ANY_VALUE,
        ...(values.length > 0 ? values : [NO_VALUE]),
      ]);
      for (const groupKey of groupKeys) appendToGroup(groups, groupKey, title);
    },
    /** Each group is in insertion order. */
    findGroups: (key: string, title: KeyedTitle) =>
      listGroupKeys(key, title, (values) =>
        values.length > 0 ? [NO_VALUE, ...values] : [ANY_VALUE],
      ).map((groupKey) => groups.get(groupKey) ?? []),
  };
}

const sortByIndex = (titles: KeyedTitle[]) =>
  titles.sort((left, right) => left.index - right.index);

/** Returns a search for the partial matches of a title. It gives none if they have several full keys. */
function* createPartialSearch(titles: KeyedTitle[]): Steps<(title: KeyedTitle) => KeyedTitle[]> {
  const baseIndex = createTitleIndex(getAuthors, getVolumes);
  const mainIndex = createTitleIndex(getAuthors, getVolumes);
  yield* forEachInSteps(titles, (title) => {
    baseIndex.addTitle(title.baseKey, title);
    if (title.mainKey !== title.baseKey) mainIndex.addTitle(title.mainKey, title);
  });
  return (title) => {
    const matches: KeyedTitle[] = [];
    const groups = [
      ...baseIndex.findGroups(title.baseKey, title),
      ...baseIndex.findGroups(title.mainKey, title),
      ...mainIndex.findGroups(title.baseKey, title),
    ];
    for (const group of groups) {
      for (const other of group) {
        if (other.fullKey === title.fullKey) continue;
        if (matches[0] && other.fullKey !== matches[0].fullKey) return [];
        matches.push(other);
      }
    }
    return sortByIndex(matches);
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
        titles.length,
      ),
    );
  yield* scaleSteps(forEachInSteps([...library, ...titleLines], addTitle), 0, 0.5);

  const findPartialMatches = yield* scaleSteps(createPartialSearch(titles), 0.5, 0.8);
  const books = new Set(titles.slice(0, library.length));
  const bookIndex = createTitleIndex(getAuthors);
  for (const book of books) bookIndex.addTitle(book.fullKey, book);
  const targets = new Map<string, TargetBook>();
  function matchLine(line: KeyedTitle) {
    const match =
      sortByIndex(bookIndex.findGroups(line.fullKey, line).flatMap((group) => group[0] ?? []))[0] ??
      findPartialMatches(line).find(
        (book) => books.has(book) && findPartialMatches(book).length > 0,
      );
    targets.set(line.target.key, (match ?? line).target);
    if (match) return;
    books.add(line);
    bookIndex.addTitle(line.fullKey, line);
  }
  yield* scaleSteps(forEachInSteps(titles.slice(library.length), matchLine), 0.8, 1);
  return targets;
}
