import { parseIsbn } from '@hushleaf/contract/isbn';
import type { Pool } from 'pg';
import { splitWords } from '../catalog/searchText';
import {
  findEditions,
  findEntries,
  findWordNeighbors,
  readQueryStatistics,
  type CatalogEntry,
  type EntryQuery,
} from './catalogQueries';
import {
  listTypoCandidates,
  planCorrectedQueries,
  planLiteralQueries,
  planReducedQueries,
  type Term,
} from './planQueries';
import { MATCH_WEIGHTS, rankEntries, scoreEntry, type ScoredEntry } from './rankEntries';
import { listCoreWords, respellNumbers } from './rewriteQuery';

/** Later words still count in ranking, but not in retrieval. */
const MAX_TERM_COUNT = 16;
/** Shorter queries are one edit away from too many titles. */
const MIN_CORRECTED_LENGTH = 3;
/** The tiers of the 16,000 most popular works. */
const POPULAR_TIER_COUNT = 2;
/** Gives the whole match of a rewritten query about the score of a whole match with a typo. */
const REWRITE_FACTOR = 0.004;

interface MatchOptions {
  minWeight?: number;
  tierCount?: number;
}

function isCloseMatch(match: ScoredEntry): boolean {
  return match.weight > MATCH_WEIGHTS.approximate;
}

function hasWeightAbove(matches: ScoredEntry[], weight: number): boolean {
  return matches.some((match) => match.weight > weight);
}

/** Matches `words` as typed and then, unless `isLiteral`, corrected and reduced. */
async function matchWords(
  pool: Pool,
  words: string[],
  { isLiteral = false } = {},
): Promise<ScoredEntry[]> {
  const prefix = words.at(-1);
  if (!prefix) return [];
  const completeWords = [...new Set(words.slice(0, -1))].slice(0, MAX_TERM_COUNT - 1);
  const statistics = await readQueryStatistics(pool, completeWords, prefix);
  if (!statistics) return [];
  const terms: Term[] = [
    ...completeWords.map((word, index) => ({
      word,
      expression: word,
      entryCount: statistics.wordCounts[index] ?? 0,
    })),
    { word: prefix, expression: `${prefix}:*`, entryCount: statistics.prefixCount },
  ];

  const findMatches = async (
    queries: EntryQuery[],
    { minWeight = MATCH_WEIGHTS.approximate, tierCount }: MatchOptions = {},
  ) =>
    (await findEntries(pool, queries, tierCount)).map((entry) =>
      scoreEntry(entry, words, minWeight),
    );

  const literal = await findMatches(planLiteralQueries(words, terms), {
    minWeight: MATCH_WEIGHTS.words,
  });
  if (isLiteral || words.join('').length < MIN_CORRECTED_LENGTH) return literal;
  const bestScore = Math.max(0, ...literal.map((match) => match.score));
  const maxCorrectedScore = MATCH_WEIGHTS.wholeWithTypo * (statistics.maxPopularity + 1);
  if (bestScore >= maxCorrectedScore) return literal;

  const candidateWords = listTypoCandidates(terms).flatMap(({ word }) =>
    word.length > 1 ? word : [],
  );
  const neighbors = await findWordNeighbors(pool, candidateWords);
  // Only a popular work can outrank a title or name that starts with the text as typed.
  const hasPrefixMatch = hasWeightAbove(literal, MATCH_WEIGHTS.phrase);
  const corrected = await findMatches(planCorrectedQueries(words, terms, neighbors), {
    tierCount: hasPrefixMatch ? POPULAR_TIER_COUNT : undefined,
  });
  if (literal.length > 0) {
    // The text as typed has results, so a correction joins them only if it is likelier.
    const likelier = corrected.filter((match) => isCloseMatch(match) && match.score > bestScore);
    return [...literal, ...likelier];
  }
  if (hasWeightAbove(corrected, MATCH_WEIGHTS.similarWords)) return corrected;

  const reduced = await findMatches(planReducedQueries(terms));
  return [...corrected, ...reduced.filter(isCloseMatch)];
}

/** Searches by title, author or ISBN. Returns one entry per work, likeliest first. */
export async function searchCatalog(pool: Pool, query: string): Promise<CatalogEntry[]> {
  const isbn13 = parseIsbn(query);
  if (isbn13) return findEditions(pool, [isbn13]);

  const words = splitWords(query);
  const matches = await matchWords(pool, words);
  async function addRewrite(rewrittenWords: string[], options?: { isLiteral: boolean }) {
    if (rewrittenWords.join(' ') === words.join(' ')) return;
    for (const match of await matchWords(pool, rewrittenWords, options)) {
      matches.push({ ...match, score: match.score * REWRITE_FACTOR });
    }
  }
  // The last word matches as a prefix, so "two" alone would find "2001".
  if (words.length > 1 && !hasWeightAbove(matches, MATCH_WEIGHTS.maxPrefix)) {
    await addRewrite(respellNumbers(words), { isLiteral: true });
  }
  if (!hasWeightAbove(matches, MATCH_WEIGHTS.phrase)) await addRewrite(listCoreWords(query));
  return rankEntries(matches);
}
