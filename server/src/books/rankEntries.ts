import { distance } from 'fastest-levenshtein';
import { getMainTitle, listAcronyms, splitWords } from '../catalog/searchText';
import { RESULT_LIMIT, type CatalogEntry } from './catalogQueries';
import { isWithinOneEdit } from './isWithinOneEdit';
import { ARTICLES, CONNECTIVES } from './planQueries';

/**
 * The relative likelihood that a reader who wants a book types a query of each form. An entry's
 * score is its weight times its popularity. Text is compared without spaces or punctuation.
 */
export const MATCH_WEIGHTS = {
  /** The whole title, an author's whole name, or the title together with an author. */
  whole: 3000,
  /** The start of a whole form. The weight rises towards `maxPrefix` with the share typed. */
  maxPrefix: 150,
  minPrefix: 50,
  surname: 90,
  wholeWithTypo: 15,
  /** Consecutive words from inside the title. */
  phrase: 3,
  acronym: 2,
  /** Every word, in any position. */
  words: 1,
  surnameWithTypo: 0.8,
  prefixWithTypo: 0.2,
  /** The whole title and a few other words, such as a series or a publisher. */
  extendedTitle: 0.05,
  /** Every word, shortened or misspelled. */
  similarWords: 0.02,
  /** Found only by a corrected or reduced query, and in none of the forms above. */
  approximate: 0.001,
};

/** Multipliers for forms other than the printed title, so that an exact title ranks higher. */
const NO_SUBTITLE_FACTOR = 0.3;
const REWORDED_FACTOR = 0.1;
const PARTIAL_NAME_FACTOR = 0.2;
/** The least share of a query that an extended title must cover. */
const MIN_TITLE_SHARE = 0.4;
/** Two words are similar if they differ by at most one edit for this many characters. */
const CHARACTERS_PER_EDIT = 3.3;

export interface ScoredEntry {
  entry: CatalogEntry;
  weight: number;
  score: number;
  /** Whether the query is the whole name of one of the entry's authors, allowing for a typo. */
  isAuthorMatch: boolean;
  /** Equal for duplicate records of one book. */
  duplicateKey: string;
}

/** Lists a title as printed, and reworded: with or without a leading article and "and". */
function listTitleForms(title: string, factor: number) {
  const printed = splitWords(title);
  return [printed, ARTICLES.has(printed[0] ?? '') ? printed.slice(1) : ['the', ...printed]]
    .flatMap((words) =>
      words.includes('and') ? [words, words.filter((word) => word !== 'and')] : [words],
    )
    .map((words) => ({
      key: words.join(''),
      factor: factor * (words === printed ? 1 : REWORDED_FACTOR),
    }));
}

function listNameForms(words: string[]): string[] {
  const [givenNames, surname] = [words.slice(0, -1), words.at(-1) ?? ''];
  const forms = [givenNames.join('') + surname, surname + givenNames.join('')];
  return givenNames.length > 1 ? [...forms, givenNames[0] + surname] : forms;
}

function isPrefixWithTypo(queryKey: string, form: string): boolean {
  return [-1, 0, 1].some((offset) =>
    isWithinOneEdit(queryKey, form.slice(0, queryKey.length + offset)),
  );
}

function getFormWeight(queryKey: string, form: string): number {
  if (form === queryKey) return MATCH_WEIGHTS.whole;
  if (form.startsWith(queryKey)) {
    const { minPrefix, maxPrefix } = MATCH_WEIGHTS;
    return minPrefix + (maxPrefix - minPrefix) * (queryKey.length / form.length) ** 2;
  }
  if (isWithinOneEdit(queryKey, form)) return MATCH_WEIGHTS.wholeWithTypo;
  return isPrefixWithTypo(queryKey, form) ? MATCH_WEIGHTS.prefixWithTypo : 0;
}

function hasSimilarWords(queryWords: string[], entryWords: string[]): boolean {
  const isSimilar = (queryWord: string, word: string) =>
    word.startsWith(queryWord) ||
    distance(queryWord, word) * CHARACTERS_PER_EDIT <= Math.max(queryWord.length, word.length);
  return queryWords.every(
    (queryWord) =>
      ARTICLES.has(queryWord) ||
      CONNECTIVES.has(queryWord) ||
      entryWords.some((word) => isSimilar(queryWord, word)),
  );
}

/** Scores `entry` for `queryWords`, at no less than `minWeight`. */
export function scoreEntry(
  entry: CatalogEntry,
  queryWords: string[],
  minWeight: number,
): ScoredEntry {
  const queryKey = queryWords.join('');
  const mainTitle = getMainTitle(entry.title);
  const titles = listTitleForms(entry.title, 1);
  if (mainTitle !== entry.title) titles.push(...listTitleForms(mainTitle, NO_SUBTITLE_FACTOR));
  const authorWords = entry.authors.map(splitWords);
  const names = authorWords.flatMap(listNameForms);
  const surnames = authorWords.map((words) => words.at(-1) ?? '');

  const weights = [minWeight];
  let wholeNameWeight = 0;
  for (const name of names) {
    const weight = getFormWeight(queryKey, name);
    if (isWithinOneEdit(queryKey, name)) wholeNameWeight = Math.max(wholeNameWeight, weight);
    else weights.push(PARTIAL_NAME_FACTOR * weight);
  }
  for (const surname of surnames) {
    if (surname === queryKey) weights.push(MATCH_WEIGHTS.surname);
    else if (isWithinOneEdit(queryKey, surname)) weights.push(MATCH_WEIGHTS.surnameWithTypo);
  }
  for (const { key, factor } of titles) {
    const forms = [key];
    // A combined form applies only if the query extends past its first part.
    for (const name of [...names, ...surnames]) {
      if (queryKey.length > key.length) forms.push(key + name, `${key}by${name}`);
      if (queryKey.length > name.length) forms.push(name + key);
    }
    weights.push(factor * Math.max(...forms.map((form) => getFormWeight(queryKey, form))));
    if (key.includes(queryKey)) weights.push(factor * MATCH_WEIGHTS.phrase);
    if (queryKey.includes(key) && key.length >= MIN_TITLE_SHARE * queryKey.length) {
      weights.push(factor * MATCH_WEIGHTS.extendedTitle);
    }
  }
  if (Math.max(wholeNameWeight, ...weights) < MATCH_WEIGHTS.words) {
    if (listAcronyms(entry.title).includes(queryKey)) weights.push(MATCH_WEIGHTS.acronym);
    const entryWords = splitWords(entry.title).concat(...authorWords);
    if (hasSimilarWords(queryWords, entryWords)) weights.push(MATCH_WEIGHTS.similarWords);
  }
  const weight = Math.max(wholeNameWeight, ...weights);
  return {
    entry,
    weight,
    score: weight * (entry.popularity + 1),
    isAuthorMatch: weight === wholeNameWeight,
    duplicateKey: names[0] ? `${titles[0]?.key} ${names[0]}` : entry.workId,
  };
}

/**
 * Returns the best entry of each work, likeliest first. The books of a named author stay together,
 * at the position of the most popular one.
 */
export function rankEntries(matches: ScoredEntry[]): CatalogEntry[] {
  const sorted = matches.toSorted((left, right) => right.score - left.score);
  const topAuthorMatch = sorted.find((match) => match.isAuthorMatch);
  const getGroupScore = (match: ScoredEntry) =>
    match.isAuthorMatch && match.weight === topAuthorMatch?.weight
      ? topAuthorMatch.score
      : match.score;
  const seenKeys = new Set<string>();
  return sorted
    .sort((left, right) => getGroupScore(right) - getGroupScore(left))
    .filter(({ entry, duplicateKey }) => {
      const isFirst = !seenKeys.has(entry.workId) && !seenKeys.has(duplicateKey);
      seenKeys.add(entry.workId).add(duplicateKey);
      return isFirst;
    })
    .slice(0, RESULT_LIMIT)
    .map((match) => match.entry);
}
