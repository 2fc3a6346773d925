import { getMainTitle, splitWords } from '../catalog/searchText';
import type { CatalogEntry } from './catalogQueries';
import { isWithinOneEdit } from './isWithinOneEdit';
import { ARTICLES, RESULT_LIMIT } from './planQueries';

/**
 * The relative likelihood that a reader who wants a book types a query of each form. An entry's
 * score is its weight times its popularity. Text is compared without spaces or punctuation.
 */
export const MATCH_WEIGHTS = {
  /** The whole title, an author's whole name, or the title together with an author. */
  whole: 3000,
  /** The start of a whole form. The weight rises towards `maxPrefix` with the share typed. */
  maxPrefix: 100,
  minPrefix: 10,
  surname: 30,
  wholeWithTypo: 15,
  /** Consecutive words from inside the title. */
  phrase: 3,
  /** Every word, in any position. */
  words: 1,
  partWithTypo: 0.1,
  /** Found only by a corrected or reduced query, and in none of the forms above. */
  approximate: 0.001,
};

export interface ScoredEntry {
  entry: CatalogEntry;
  weight: number;
  score: number;
  /** Whether the query is the whole name of one of the entry's authors, allowing for a typo. */
  isAuthorMatch: boolean;
  /** Equal for duplicate records of one book. */
  duplicateKey: string;
}

function listTitleForms(titleWords: string[], title: string): string[] {
  const mainTitle = getMainTitle(title);
  return (mainTitle === title ? [titleWords] : [titleWords, splitWords(mainTitle)])
    .flatMap((words) => [words, ARTICLES.has(words[0] ?? '') ? words.slice(1) : ['the', ...words]])
    .flatMap((words) =>
      words.includes('and') ? [words, words.filter((word) => word !== 'and')] : [words],
    )
    .map((words) => words.join(''));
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
  return isPrefixWithTypo(queryKey, form) ? MATCH_WEIGHTS.partWithTypo : 0;
}

/** Scores `entry` for the query whose joined words are `queryKey`, at no less than `minWeight`. */
export function scoreEntry(entry: CatalogEntry, queryKey: string, minWeight: number): ScoredEntry {
  const titleWords = splitWords(entry.title);
  const authorWords = entry.authors.map(splitWords);
  const titles = listTitleForms(titleWords, entry.title);
  const names = authorWords.flatMap(listNameForms);
  const surnames = authorWords.map((words) => words.at(-1) ?? '');

  const nameWeight = Math.max(0, ...names.map((name) => getFormWeight(queryKey, name)));
  const weights = [minWeight, nameWeight];
  if (titles.some((title) => title.includes(queryKey))) weights.push(MATCH_WEIGHTS.phrase);
  for (const surname of surnames) {
    if (surname === queryKey) weights.push(MATCH_WEIGHTS.surname);
    else if (isWithinOneEdit(queryKey, surname)) weights.push(MATCH_WEIGHTS.partWithTypo);
  }
  for (const [index, title] of titles.entries()) {
    const forms = [title];
    // A combined form applies only if the query extends past its first part.
    for (const name of [...names, ...surnames]) {
      if (queryKey.length > title.length) forms.push(title + name, `${title}by${name}`);
      if (queryKey.length > name.length) forms.push(name + title);
    }
    const weight = Math.max(...forms.map((form) => getFormWeight(queryKey, form)));
    // The title as printed outranks another book's shortened or extended title.
    weights.push(index === 0 && weight === MATCH_WEIGHTS.whole ? 4 * weight : weight);
  }
  const weight = Math.max(...weights);
  return {
    entry,
    weight,
    score: weight * (entry.popularity + 1),
    isAuthorMatch: weight === nameWeight && names.some((name) => isWithinOneEdit(queryKey, name)),
    duplicateKey: names[0] ? `${titles[0]} ${names[0]}` : entry.workId,
  };
}

/**
 * Returns the best entry of each work, likeliest first. The books of a named author stay together,
 * at the position of the most popular one.
 */
export function rankEntries(matches: ScoredEntry[]): CatalogEntry[] {
  const sorted = matches.toSorted((left, right) => right.score - left.score);
  const authorLeader = sorted.find((match) => match.isAuthorMatch);
  const getGroupScore = (match: ScoredEntry) =>
    match.isAuthorMatch && match.weight === authorLeader?.weight ? authorLeader.score : match.score;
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
