import { and, count, desc, ne, or, sql } from 'drizzle-orm';
import type { ParsedQuestion, QuestionTerm } from '@/domain/ask/question';
import { toSearchKey } from '@/domain/books/textKeys';
import type { NoteFilter } from '@/domain/notes/noteEntry';
import { sumValues } from '@/domain/numbers';
import { isInList } from '../bulk';
import type { Executor } from '../database';
import { books } from '../schema/books';
import { noteEntries, notes, quotes, voiceNotes } from '../schema/notes';
import { buildNoteCondition, NEWEST_FIRST } from './noteEntryRepository';

const { kind, id, bookId, createdAt, sequence, indexTerms } = noteEntries;

/** A shorter stem is a substring of too many titles. */
const MIN_TITLE_STEM_LENGTH = 4;

const containsTerm = ({ pattern }: QuestionTerm) => sql`(instr(${indexTerms}, ${pattern}) > 0)`;

/** Lists the newest entries that have text to answer from. */
export function listRecentReferences(executor: Executor, filter: NoteFilter, limit: number) {
  return executor
    .select({ kind, id, bookId, createdAt, sequence })
    .from(noteEntries)
    .where(and(buildNoteCondition(filter), ne(noteEntries.searchKey, '')))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .all();
}

/**
 * Lists the entries that contain any of `terms`, best first. `score` is the sum of the inverse
 * document frequencies of the terms that an entry contains.
 */
export async function rankEntries(
  executor: Executor,
  filter: NoteFilter,
  terms: QuestionTerm[],
  limit: number,
) {
  if (terms.length === 0) return [];
  const condition = buildNoteCondition(filter);
  const matches = terms.map(containsTerm);
  const matchTotals = matches.map((match) => sql`total(${match})`);
  const statistics = await executor
    .select({
      entryCount: count(),
      frequencies: sql`json_array(${sql.join(matchTotals, sql`, `)})`.mapWith(
        (json: string) => JSON.parse(json) as number[],
      ),
    })
    .from(noteEntries)
    .where(condition)
    .get();
  // Integer weights make equal scores compare equal.
  const weights =
    statistics?.frequencies.map(
      (frequency) =>
        frequency && Math.round(1000 * Math.log(1 + statistics.entryCount / frequency)),
    ) ?? [];
  const maxScore = sumValues(weights);
  if (maxScore === 0) return [];
  const weightedMatches = weights.flatMap((weight, index) =>
    weight ? sql`${matches[index]} * ${weight}` : [],
  );

  const score = sql<number>`(${sql.join(weightedMatches, sql` + `)})`.as('score');
  // Filtering by score in SQL would compute it twice per row.
  const rows = await executor
    .select({ kind, id, createdAt, sequence, score })
    .from(noteEntries)
    .where(condition)
    .orderBy(desc(score), ...NEWEST_FIRST)
    .limit(limit)
    .all();
  return rows
    .filter((row) => row.score > 0)
    .map((row) => ({ ...row, hasEveryTerm: row.score === maxScore && !weights.includes(0) }));
}

/** Lists the books that have notes and share a word, or their whole title, with `question`. */
export function listBookCandidates(
  executor: Executor,
  question: ParsedQuestion,
  bookIds?: string[],
) {
  const hasEntries = [notes, quotes, voiceNotes].map(
    (table) => sql`exists (select 1 from ${table} where book_id = books.id)`,
  );
  const sharesWord = question.topicTerms
    .flatMap(({ word, pattern }) => {
      const stem = pattern.trim();
      return stem.length >= MIN_TITLE_STEM_LENGTH && stem !== word ? [word, stem] : word;
    })
    .map((text) => sql`instr(${books.searchKey}, ${toSearchKey(text)}) > 0`);
  const isTitleInQuestion = sql`instr(${toSearchKey(question.text)}, ${books.titleSortKey}) > 0`;
  return executor
    .select({ id: books.id, title: books.title, authors: books.authors })
    .from(books)
    .where(
      and(
        bookIds && isInList(books.id, bookIds),
        or(isTitleInQuestion, ...sharesWord),
        or(...hasEntries),
      ),
    )
    .all();
}
