import type { PoolClient } from 'pg';
import type { CatalogWork } from './catalogWork';

const MAX_REDIRECT_DEPTH = 10;
/** The unit is the record, not the work, because popular works have thousands of editions. */
const FETCH_RECORD_COUNT = 2_000;

/** A work or an edition. */
interface JoinedRecord {
  workKey: string;
  popularity: number;
  isWork: boolean;
  title: string | null;
  authors: string[] | null;
  byStatement: string | null;
  year: number | null;
  coverId: number | null;
  pageCount: number | null;
  isbn13s: string[];
}

/**
 * Follows redirects, keeps the newest revision of each key, and orders the records so that those
 * of one work are adjacent. Popularity is the number of ratings, reading-log entries and editions.
 */
const JOIN_STATEMENTS = `
  analyze records (key, work_key), authors (key), redirects, events;

  create temporary table targets as
  with recursive latest as (
    select distinct on (key) key, target from redirects order by key, revision desc
  ), chains as (
    select key, target, 1 as depth from latest
    union all
    select chains.key, latest.target, depth + 1
    from chains join latest on latest.key = chains.target where depth < ${MAX_REDIRECT_DEPTH}
  )
  select distinct on (key) key, target from chains order by key, depth desc;
  analyze targets;

  create temporary table credits as
  select records.key, records.revision, json_agg(name order by position) as authors
  from records
  cross join unnest(author_keys) with ordinality credit (author_key, position)
  left join targets on targets.key = author_key
  join (select distinct on (key) key, name from authors order by key, revision desc) names
    on names.key = coalesce(target, author_key)
  group by records.key, records.revision;

  create temporary table event_totals as
  select coalesce(target, work_key) as work_key, count(*) as event_count
  from events left join targets on targets.key = work_key group by 1;
  analyze credits (key), event_totals;

  set cursor_tuple_fraction = 1;
  declare joined_records no scroll cursor with hold for
  select
    coalesce(target, latest.work_key) as "workKey",
    (coalesce(event_count, 0)
      + count(*) filter (where not is_work) over (partition by coalesce(target, latest.work_key))
    )::integer as popularity,
    is_work as "isWork", title, authors, by_statement as "byStatement", year,
    cover_id as "coverId", page_count as "pageCount", to_json(isbn13s) as isbn13s
  from (select distinct on (key) * from records order by key, revision desc) latest
  left join credits using (key, revision)
  left join targets on targets.key = latest.work_key
  left join event_totals on event_totals.work_key = coalesce(target, latest.work_key)
  order by popularity desc, "workKey", is_work desc, target nulls first, latest.key`;

/** Reads "Fyodor Dostoyevsky" from "by Fyodor Dostoyevsky ; translated by Jessie Coulson." */
function parseByStatement(statement: string): string[] {
  const name = statement
    .replace(/;.*|[[\]]/g, '')
    .replace(/^(?:(?:written|edited|compiled) )?by /i, '')
    .replace(/[ .,]+$/, '');
  return name ? [name] : [];
}

/** Merges a work's record, if present, and its editions. Returns no work if none has a title. */
function mergeRecords(records: JoinedRecord[]): CatalogWork[] {
  const titled = records.find((record) => record.title);
  if (!titled?.title) return [];
  const authors = records.find((record) => record.authors)?.authors;
  const byStatement = records.find((record) => record.byStatement)?.byStatement;
  const years = records.flatMap((record) => record.year ?? []);
  return [
    {
      id: titled.workKey,
      title: titled.title,
      authors: [...new Set(authors ?? parseByStatement(byStatement ?? ''))],
      year: years.length ? years.reduce((left, right) => Math.min(left, right)) : null,
      popularity: titled.popularity,
      coverId: titled.coverId,
      editions: records
        .filter((record) => !record.isWork)
        .flatMap(({ isbn13s, title, pageCount, coverId }) =>
          (isbn13s.length ? isbn13s : [null]).map((isbn13) => ({
            isbn13,
            title: title ?? undefined,
            pageCount,
            coverId,
          })),
        ),
    },
  ];
}

/** Joins the staging tables and yields batches of works in descending order of popularity. */
export async function* joinStagedWorks(client: PoolClient): AsyncGenerator<CatalogWork[]> {
  await client.query(JOIN_STATEMENTS);
  const pendingRecords: JoinedRecord[] = [];
  for (;;) {
    const { rows } = await client.query<JoinedRecord>(
      `fetch ${FETCH_RECORD_COUNT} from joined_records`,
    );
    if (rows.length === 0) break;
    const works: CatalogWork[] = [];
    for (const record of rows) {
      if (record.workKey !== pendingRecords[0]?.workKey)
        works.push(...mergeRecords(pendingRecords.splice(0)));
      pendingRecords.push(record);
    }
    yield works;
  }
  yield mergeRecords(pendingRecords);
  // Frees the staging tables' disk space before the indexes are built.
  await client.query('close joined_records; discard temporary');
}
