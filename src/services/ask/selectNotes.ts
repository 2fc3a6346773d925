import type { Executor } from '@/db/database';
import { findEntries } from '@/db/repositories/noteEntryRepository';
import {
  listBookCandidates,
  listRecentReferences,
  rankEntries,
} from '@/db/repositories/noteRankingRepository';
import {
  findNamedBooks,
  isOverviewQuestion,
  type ParsedQuestion,
  parseQuestion,
  type QuestionTerm,
} from '@/domain/ask/question';
import { sampleAcrossBooks, type SelectedNote, toSelectedNote } from '@/domain/ask/selectedNotes';
import type { NoteReference } from '@/domain/notes/noteEntry';

/** Below the request's limit, so that the reader can check the list. */
const MAX_SELECTED_COUNT = 12;
/** How many notes with a literal match precede an overview. */
const MAX_LEADING_COUNT = 4;
const OVERVIEW_POOL_SIZE = 600;
/** A match is dropped if its score is below this fraction of the best one. */
const MIN_RELATIVE_SCORE = 0.25;

export interface NoteSelectionRequest {
  question: string;
  /** Limits the selection to one book. */
  bookId?: string;
  /** Selects an overview even though the question has a topic. */
  isOverview?: boolean;
}

async function selectMatches(executor: Executor, terms: QuestionTerm[], bookIds?: string[]) {
  const matches = await rankEntries(executor, { bookIds }, terms, MAX_SELECTED_COUNT);
  return matches.filter(({ score }) => score >= (matches[0]?.score ?? 0) * MIN_RELATIVE_SCORE);
}

async function selectOverview(
  executor: Executor,
  question: ParsedQuestion,
  bookIds?: string[],
): Promise<NoteReference[]> {
  const filter = { bookIds, kind: question.kind };
  const poolSize = question.isAboutRecentNotes ? MAX_SELECTED_COUNT : OVERVIEW_POOL_SIZE;
  // A query for each of a few books keeps one with many notes from filling the pool.
  const scopes =
    bookIds && bookIds.length <= MAX_SELECTED_COUNT ? bookIds.map((id) => [id]) : [bookIds];
  const pool = [];
  for (const scope of scopes) {
    pool.push(...(await listRecentReferences(executor, { ...filter, bookIds: scope }, poolSize)));
  }
  if (pool.length === 0 && question.kind) {
    return selectOverview(executor, { ...question, kind: undefined }, bookIds);
  }
  const terms = question.isAboutRecentNotes ? [] : question.broadTerms;
  return [
    ...(await rankEntries(executor, filter, terms, MAX_LEADING_COUNT)),
    ...sampleAcrossBooks(pool, MAX_SELECTED_COUNT),
  ];
}

async function selectReferences(
  executor: Executor,
  question: ParsedQuestion,
  { bookId, isOverview }: NoteSelectionRequest,
): Promise<NoteReference[]> {
  const scope = bookId ? [bookId] : undefined;
  const { namedBookIds, matchingBookIds, remainingTerms } = findNamedBooks(
    question,
    await listBookCandidates(executor, question, scope),
  );
  const bookIds = namedBookIds.length > 0 ? namedBookIds : scope;
  if (isOverview) return selectOverview(executor, question, bookIds);

  const prependToOverview = async (leading: NoteReference[], overviewBookIds?: string[]) => [
    ...leading,
    ...(await selectOverview(executor, question, overviewBookIds)),
  ];

  // A name can also be a topic, as "persuasion" is, so notes with every term count in any book.
  const mentions =
    namedBookIds.length > 0
      ? (await selectMatches(executor, question.topicTerms, scope)).filter(
          (match) => match.hasEveryTerm,
        )
      : [];
  if (remainingTerms.length === 0) {
    return prependToOverview(mentions.slice(0, MAX_LEADING_COUNT), bookIds);
  }
  const matches = [...mentions, ...(await selectMatches(executor, remainingTerms, bookIds))];
  if (question.isComparison && namedBookIds.length > 1) {
    return prependToOverview(matches.slice(0, MAX_SELECTED_COUNT / 2), namedBookIds);
  }
  // Notes on "Why We Sleep" concern sleep even if they omit the word.
  const hasPhraseMatch = remainingTerms.length > 1 && matches[0]?.hasEveryTerm;
  if (namedBookIds.length === 0 && matchingBookIds.length > 0 && !hasPhraseMatch) {
    return prependToOverview(matches, matchingBookIds);
  }
  return matches.length === 0 && isOverviewQuestion(question, remainingTerms, bookIds !== undefined)
    ? selectOverview(executor, question, bookIds)
    : matches;
}

/** Returns the notes that are relevant to a question, most relevant first; none if no note is. */
export async function selectNotes(
  executor: Executor,
  request: NoteSelectionRequest,
): Promise<SelectedNote[]> {
  const question = parseQuestion(request.question);
  const references = await selectReferences(executor, question, request);
  const distinct = new Map(references.map((reference) => [reference.id, reference]));
  const entries = await findEntries(executor, [...distinct.values()].slice(0, MAX_SELECTED_COUNT));
  return entries.map((entry) => toSelectedNote(entry, question.topicTerms));
}
