import { computeSha256 } from '../computeSha256';
import type { CatalogEdition, CatalogWork } from './catalogWork';
import type { CopyRow } from './copyRows';
import {
  createAcronymToken,
  createTitleToken,
  getMainTitle,
  listAcronyms,
  listAuthorTokens,
  listTitleTokens,
  splitWords,
} from './searchText';

/** Readers abbreviate only well-known titles. */
const MAX_ACRONYM_RANK = 2_000;

interface TitleGroup {
  title: string;
  editions: CatalogEdition[];
}

/** Groups the editions of `work` by title. The first group has the title of the work. */
function groupEditionsByTitle(work: CatalogWork): TitleGroup[] {
  if (work.editions.every(({ title = work.title }) => title === work.title)) return [work];
  const getKey = (title: string) => createTitleToken(splitWords(title));
  const groups = new Map<string, TitleGroup>();
  const workKey = getKey(work.title);
  groups.set(workKey, { title: work.title, editions: [] });
  for (const edition of work.editions) {
    const { title = work.title } = edition;
    const key = title === work.title ? workKey : getKey(title);
    const group = groups.get(key) ?? { title, editions: [] };
    group.editions.push(edition);
    groups.set(key, group);
  }
  return [...groups.values()];
}

/** Lists the editions whose title differs from the work's at most in its subtitle. */
function listSameTitleEditions(work: CatalogWork, groups: TitleGroup[]): CatalogEdition[] {
  if (groups.length === 1) return work.editions;
  const getKey = (title: string) => createTitleToken(splitWords(getMainTitle(title)));
  const workKey = getKey(work.title);
  return groups.flatMap(({ title, editions }) => (getKey(title) === workKey ? editions : []));
}

/**
 * Selects the ISBN and page count that a search result shows. The median page count avoids
 * abridged and omnibus editions.
 */
function selectTypicalEdition(editions: CatalogEdition[]): CatalogEdition {
  const paginated = editions.filter((edition) => edition.pageCount);
  const complete = paginated.filter((edition) => edition.isbn13);
  const candidates = (complete.length ? complete : paginated).sort(
    (left, right) => Number(left.pageCount) - Number(right.pageCount),
  );
  const median = candidates[Math.floor(candidates.length / 2)];
  return {
    isbn13: median?.isbn13 ?? editions.find((edition) => edition.isbn13)?.isbn13 ?? null,
    pageCount: median?.pageCount ?? null,
    coverId: median?.coverId ?? editions.find((edition) => edition.coverId)?.coverId,
  };
}

/** Converts `work` to rows of `entries` and `editions`. Entry IDs start at `firstEntryId`. */
export function createWorkRows(work: CatalogWork, workRank: number, firstEntryId: number) {
  const authors = JSON.stringify(work.authors);
  const workId = work.id ?? computeSha256(work.title + authors).slice(0, 16);
  const authorTokens = work.authors.flatMap(listAuthorTokens);
  const groups = groupEditionsByTitle(work);
  const maxGroupSize = groups.reduce((size, { editions }) => Math.max(size, editions.length), 1);
  const sameTitleEdition = selectTypicalEdition(listSameTitleEditions(work, groups));
  const anyEdition = selectTypicalEdition(work.editions);
  const workEdition = {
    isbn13: sameTitleEdition.isbn13 ?? anyEdition.isbn13,
    pageCount: sameTitleEdition.pageCount ?? anyEdition.pageCount,
    coverId: work.coverId ?? sameTitleEdition.coverId ?? anyEdition.coverId ?? null,
  };

  const editionsByIsbn = new Map<string, CopyRow>();
  const entries = groups.map(({ title, editions }, index): CopyRow => {
    const id = firstEntryId + index;
    for (const { isbn13, pageCount, coverId = null } of editions) {
      if (!isbn13 || editionsByIsbn.get(isbn13)?.page_count) continue;
      editionsByIsbn.set(isbn13, {
        isbn13,
        entry_id: id,
        page_count: pageCount,
        cover_id: coverId,
      });
    }
    const edition = index === 0 ? workEdition : selectTypicalEdition(editions);
    const popularityShare = index === 0 ? 1 : editions.length / maxGroupSize;
    const acronyms = workRank <= MAX_ACRONYM_RANK && index === 0 ? listAcronyms(title) : [];
    return {
      id,
      work_rank: workRank,
      popularity: Math.round(work.popularity * popularityShare),
      year: work.year,
      cover_id: edition.coverId ?? workEdition.coverId,
      page_count: edition.pageCount,
      isbn13: edition.isbn13,
      work_id: workId,
      title,
      authors,
      // Tokens contain no tsvector syntax, so the literal needs no quoting.
      search_vector: listTitleTokens(title)
        .concat(authorTokens, acronyms.map(createAcronymToken))
        .join(' '),
    };
  });
  return { entries, editions: [...editionsByIsbn.values()] };
}
