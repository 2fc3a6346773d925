import { createAcronymToken, createAuthorToken, createTitleToken } from '../catalog/searchText';
import type { EntryQuery, WordNeighbor } from './catalogQueries';
import { isWithinOneEdit } from './isWithinOneEdit';

/** At or below this row count, filtering rows is cheaper than another index look-up. */
const SELECTIVE_ROW_COUNT = 20;
/** Approximate number of postings that GIN reads in the time it takes to filter one row. */
const WORD_POSTINGS_PER_ROW = 500;
const PREFIX_POSTINGS_PER_ROW = 50;
/** Assumed share of rows that remain after each further term. */
const TERM_SELECTIVITY = 0.2;
const MAX_TYPO_CANDIDATE_COUNT = 8;
const MAX_CORRECTION_COUNT = 24;
const MAX_WHOLE_CORRECTION_COUNT = 8;
const MAX_REDUCED_TERM_COUNT = 3;
const MAX_SHORT_QUERY_WORD_COUNT = 3;
/** The length of the prefix that retrieves candidates for a word with several typos. */
const STEM_LENGTH = 5;
/** Words that readers add: "dune by frank herbert", "pratchett and gaiman". */
export const CONNECTIVES = new Set(['and', 'by']);
export const ARTICLES = new Set(['the', 'a', 'an']);

export interface Term {
  word: string;
  /** A tsquery expression. Words contain no tsquery syntax, so it needs no quoting. */
  expression: string;
  entryCount: number;
}

function sortByEntryCount(terms: Term[]): Term[] {
  return terms.toSorted((left, right) => left.entryCount - right.entryCount);
}

/** Plans a query for entries that match every term. Returns no query if none can match. */
function planConjunction(allTerms: Term[]): EntryQuery[] {
  const terms = sortByEntryCount(allTerms.filter((term) => !CONNECTIVES.has(term.expression)));
  const [rarest] = terms;
  if (!rarest?.entryCount) return [];
  const indexTerms = [rarest];
  let rowCount = rarest.entryCount;
  for (const term of terms.slice(1)) {
    const postingsPerRow =
      term.expression === term.word ? WORD_POSTINGS_PER_ROW : PREFIX_POSTINGS_PER_ROW;
    if (rowCount <= SELECTIVE_ROW_COUNT || term.entryCount > postingsPerRow * rowCount) continue;
    indexTerms.push(term);
    rowCount *= TERM_SELECTIVITY;
  }
  const joinTerms = (list: Term[]) => list.map((term) => term.expression).join('&');
  return [{ indexQuery: joinTerms(indexTerms), rowFilter: joinTerms(terms) }];
}

function planExpression(expression: string): EntryQuery {
  return { indexQuery: expression, rowFilter: expression };
}

/** Plans queries for entries whose whole title, or whole author name, is one of `phrases`. */
function planWholeMatches(phrases: string[][]): EntryQuery[] {
  if (phrases.length === 0) return [];
  return [createTitleToken, createAuthorToken].map((createToken) =>
    planExpression(phrases.map(createToken).join('|')),
  );
}

/** Plans the queries for the text as typed. */
export function planLiteralQueries(words: string[], terms: Term[]): EntryQuery[] {
  const titlePrefixQuery = planExpression(`${createTitleToken(words)}:*`);
  return [...planWholeMatches([words]), titlePrefixQuery, ...planConjunction(terms)];
}

/** Lists the terms that can hold a typo: the unknown ones or, if all are known, the rarest. */
export function listTypoCandidates(terms: Term[]): Term[] {
  const required = terms.filter((term) => !CONNECTIVES.has(term.expression));
  const unknown = required.filter((term) => term.entryCount === 0);
  return (unknown.length ? unknown : sortByEntryCount(required)).slice(0, MAX_TYPO_CANDIDATE_COUNT);
}

/** Plans the queries for the text with a typo corrected, without its article, or as an acronym. */
export function planCorrectedQueries(
  words: string[],
  terms: Term[],
  neighbors: WordNeighbor[],
): EntryQuery[] {
  const corrections = neighbors.filter(
    ({ word, neighbor }) => word !== neighbor && isWithinOneEdit(word, neighbor),
  );
  const correctTerm = ({ word }: Term): Term[] => {
    // Any character can replace a one-character word, so such a term is left out.
    if (word.length === 1) return [];
    const options = corrections.filter((row) => row.word === word).slice(0, MAX_CORRECTION_COUNT);
    const expression = `(${options.map((row) => row.neighbor).join('|')})`;
    return [
      { word, expression, entryCount: options.reduce((sum, row) => sum + row.entryCount, 0) },
    ];
  };
  const typoCandidates = listTypoCandidates(terms);
  // Unknown terms are corrected together, known ones one at a time.
  const candidateGroups =
    typoCandidates[0]?.entryCount === 0 ? [typoCandidates] : typoCandidates.map((term) => [term]);
  // In a longer query the other words narrow the candidates enough.
  const phrases = (words.length <= MAX_SHORT_QUERY_WORD_COUNT ? corrections : [])
    .filter((row) => row.word === typoCandidates[0]?.word)
    .slice(0, MAX_WHOLE_CORRECTION_COUNT)
    .map((row) => words.map((word) => (word === row.word ? row.neighbor : word)));
  return [
    ...planWholeMatches(phrases),
    ...candidateGroups.flatMap((group) =>
      planConjunction(terms.flatMap((term) => (group.includes(term) ? correctTerm(term) : term))),
    ),
    ...(ARTICLES.has(words[0] ?? '') ? planConjunction(terms.slice(1)) : []),
    ...(words.length === 1 ? words.map(createAcronymToken).map(planExpression) : []),
  ];
}

/**
 * Plans the queries for each rare term alone, for the stem of each unknown term, and for the text
 * without one rare term or without that term and an adjacent one. These cover surplus words,
 * several typos and a misplaced space.
 */
export function planReducedQueries(terms: Term[]): EntryQuery[] {
  const rareTerms = sortByEntryCount(terms.filter((term) => term.entryCount > 0));
  const typoCandidates = listTypoCandidates(terms).slice(0, MAX_REDUCED_TERM_COUNT);
  const stemQueries = typoCandidates
    .filter(({ word, entryCount }) => entryCount === 0 && word.length > STEM_LENGTH)
    .map(({ word }) => planExpression(`${[...word].slice(0, STEM_LENGTH).join('')}:*`));
  const omissions = typoCandidates
    .map((term) => terms.indexOf(term))
    .flatMap((index) => [
      terms.toSpliced(index, 1),
      terms.toSpliced(index, 2),
      terms.toSpliced(Math.max(0, index - 1), 2),
    ]);
  return [...rareTerms.slice(0, MAX_REDUCED_TERM_COUNT).map((term) => [term]), ...omissions]
    .flatMap(planConjunction)
    .concat(stemQueries);
}
