import { createAuthorToken, createTitleToken } from '../catalog/searchText';
import type { EntryQuery, WordNeighbor } from './catalogQueries';
import { isWithinOneEdit } from './isWithinOneEdit';

export const RESULT_LIMIT = 20;
/** Ranking reorders candidates, so the literal query fetches more than it returns. */
const CANDIDATE_LIMIT = 2 * RESULT_LIMIT;
/** At or below this entry count, filtering rows is cheaper than reading another posting list. */
const SELECTIVE_ENTRY_COUNT = 100;
/** Approximate cost of filtering one row, relative to reading one posting. */
const ROW_TO_POSTING_COST = 15;
const MAX_INDEX_TERM_COUNT = 5;
const MAX_SUSPECT_COUNT = 8;
const MAX_CORRECTION_COUNT = 24;
const MAX_WHOLE_CORRECTION_COUNT = 8;
/** Words that readers add: "dune by frank herbert", "pratchett and gaiman". */
const CONNECTIVES = new Set(['and', 'by']);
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
function planConjunction(allTerms: Term[], workLimit = RESULT_LIMIT): EntryQuery[] {
  const terms = sortByEntryCount(allTerms.filter((term) => !CONNECTIVES.has(term.expression)));
  const [rarest] = terms;
  if (!rarest?.entryCount) return [];
  // GIN skips through the posting list of a single word, but reads those of a prefix in full.
  const indexTerms = terms.filter((term) =>
    rarest.entryCount <= SELECTIVE_ENTRY_COUNT
      ? term === rarest
      : term.expression === term.word || term.entryCount < ROW_TO_POSTING_COST * rarest.entryCount,
  );
  const joinTerms = (list: Term[]) => list.map((term) => term.expression).join('&');
  const indexQuery = joinTerms(indexTerms.slice(0, MAX_INDEX_TERM_COUNT));
  return [{ indexQuery, rowFilter: joinTerms(terms), workLimit }];
}

/** Plans queries for entries whose whole title, or whole author name, is one of `phrases`. */
function planWholeMatches(phrases: string[][]): EntryQuery[] {
  if (phrases.length === 0) return [];
  return [createTitleToken, createAuthorToken].map((createToken) => {
    const expression = phrases.map(createToken).join('|');
    return { indexQuery: expression, rowFilter: expression, workLimit: RESULT_LIMIT };
  });
}

/** Plans the queries for the text as typed. */
export function planLiteralQueries(words: string[], terms: Term[]): EntryQuery[] {
  return [...planWholeMatches([words]), ...planConjunction(terms, CANDIDATE_LIMIT)];
}

/** Lists the terms that can hold a typo: the unknown ones or, if all are known, the rarest. */
export function listSuspects(terms: Term[]): Term[] {
  const required = terms.filter((term) => !CONNECTIVES.has(term.expression));
  const unknown = required.filter((term) => term.entryCount === 0);
  return (unknown.length ? unknown : sortByEntryCount(required)).slice(0, MAX_SUSPECT_COUNT);
}

/** Plans the queries for the text with a typo corrected or a surplus article removed. */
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
  const suspects = listSuspects(terms);
  // Unknown terms are corrected together, known ones one at a time.
  const suspectGroups = suspects[0]?.entryCount === 0 ? [suspects] : suspects.map((term) => [term]);
  const phrases = corrections
    .filter((row) => row.word === suspects[0]?.word)
    .slice(0, MAX_WHOLE_CORRECTION_COUNT)
    .map((row) => words.map((word) => (word === row.word ? row.neighbor : word)));
  return [
    ...planWholeMatches(phrases),
    ...suspectGroups.flatMap((group) =>
      planConjunction(terms.flatMap((term) => (group.includes(term) ? correctTerm(term) : term))),
    ),
    ...(ARTICLES.has(words[0] ?? '') ? planConjunction(terms.slice(1)) : []),
  ];
}

/**
 * Plans the queries for the text without a suspect term, or without that term and an adjacent
 * one. These cover a surplus word, several typos in one word and a misplaced space.
 */
export function planReducedQueries(terms: Term[]): EntryQuery[] {
  const suspects = listSuspects(terms);
  return terms
    .flatMap((term, index) =>
      index === 0 ? [[term]] : [[term], terms.slice(index - 1, index + 1)],
    )
    .filter((omitted) => omitted.some((term) => suspects.includes(term)))
    .flatMap((omitted) => planConjunction(terms.filter((term) => !omitted.includes(term))));
}
